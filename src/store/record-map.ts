import type { Entity, RecordOf } from '../../domain/records';
import { rulesFor } from '../../domain/rules';

/** Records of one kind by id, with an index by tag that is built when first asked for. */
export class RecordMap<E extends Entity> {
  readonly byId = new Map<string, RecordOf<E>>();
  private idsByTag: Map<string, Set<string>> | undefined;

  constructor(readonly entity: E) {}

  set(record: RecordOf<E>) {
    this.byId.set(record.id, record);
    if (this.idsByTag) this.index(this.idsByTag, record);
  }

  tagsOf(record: RecordOf<E>): string[] {
    return rulesFor(this.entity).tags?.(record) ?? [];
  }

  /** The ids of records that carry a tag, or once did. */
  candidates(tag: string): Iterable<string> {
    if (!this.idsByTag) {
      this.idsByTag = new Map();
      for (const record of this.byId.values()) this.index(this.idsByTag, record);
    }
    return this.idsByTag.get(tag) ?? [];
  }

  private index(idsByTag: Map<string, Set<string>>, record: RecordOf<E>) {
    for (const tag of this.tagsOf(record)) idsByTag.set(tag, (idsByTag.get(tag) ?? new Set<string>()).add(record.id));
  }
}
