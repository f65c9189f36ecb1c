import type { Entity, RecordOf } from '../../domain/records';
import { rulesFor } from '../../domain/rules';

/** Records of one kind by id. They are parsed, and indexed by tag, only when first asked for. */
export class RecordMap<E extends Entity> {
  private readonly parsed = new Map<string, RecordOf<E>>();
  private readonly unparsed: { json: string; deleted: string[] }[] = [];
  private idsByTag: Map<string, Set<string>> | undefined;

  constructor(readonly entity: E) {}

  get byId(): ReadonlyMap<string, RecordOf<E>> {
    if (this.unparsed.length) this.catchUp();
    return this.parsed;
  }

  /** Takes a JSON array of records, and the ids of others that are gone. */
  apply(json: string, deleted: string[]) {
    this.unparsed.push({ json, deleted });
  }

  set(record: RecordOf<E>) {
    if (this.unparsed.length) this.catchUp();
    this.parsed.set(record.id, record);
    if (this.idsByTag) this.index(this.idsByTag, record);
  }

  tagsOf(record: RecordOf<E>): string[] {
    return rulesFor(this.entity).tags?.(record) ?? [];
  }

  /** The ids of records that carry a tag, or once did. */
  candidates(tag: string): Iterable<string> {
    const records = this.byId;
    if (!this.idsByTag) {
      this.idsByTag = new Map();
      for (const record of records.values()) this.index(this.idsByTag, record);
    }
    return this.idsByTag.get(tag) ?? [];
  }

  private catchUp() {
    for (const { json, deleted } of this.unparsed.splice(0)) {
      for (const record of JSON.parse(json) as RecordOf<E>[]) this.set(record);
      for (const id of deleted) this.parsed.delete(id);
    }
  }

  private index(idsByTag: Map<string, Set<string>>, record: RecordOf<E>) {
    for (const tag of this.tagsOf(record)) {
      if (!idsByTag.get(tag)?.add(record.id)) idsByTag.set(tag, new Set([record.id]));
    }
  }
}
