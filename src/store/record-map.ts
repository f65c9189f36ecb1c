import type { Entity, RecordOf } from '../../domain/records';
import { tagsOf } from '../../domain/rules';
import { recordsIn } from '../../domain/sync/list-text';
import { TagIndex } from '../../domain/sync/tag-index';

/** Records of one kind by id. They are parsed, and indexed by tag, only when first asked for. */
export class RecordMap<E extends Entity> {
  private readonly parsed = new Map<string, RecordOf<E>>();
  /** The text of records and the ids of deleted ones, in the order they came. */
  private readonly unparsed: (string | string[])[] = [];
  private index: TagIndex | undefined;
  /** Each record that has changed since it was indexed, as the index has it. */
  private readonly unindexed = new Map<string, RecordOf<E> | undefined>();

  constructor(readonly entity: E) {}

  get byId(): ReadonlyMap<string, RecordOf<E>> {
    if (this.unparsed.length) this.parse();
    return this.parsed;
  }

  setFromText(text: string) {
    this.unparsed.push(text);
  }

  delete(ids: string[]) {
    this.unparsed.push(ids);
  }

  set(record: RecordOf<E>) {
    if (this.unparsed.length) this.parse();
    this.willChange(record.id);
    this.parsed.set(record.id, record);
  }

  idsTagged(tag: string): readonly string[] {
    return this.updateIndex().ids(tag);
  }

  /** Indexes up to `most` records, so that the work can be spread out ahead of need. */
  updateIndex(most = Infinity): TagIndex {
    const { byId, entity } = this;
    if (!this.index) for (const id of byId.keys()) this.unindexed.set(id, undefined);
    this.index ??= new TagIndex();
    for (const [id, before] of this.unindexed) {
      if (most-- <= 0) break;
      this.index.move(id, tagsOf(entity, before), tagsOf(entity, byId.get(id)));
      this.unindexed.delete(id);
    }
    return this.index;
  }

  private willChange(id: string) {
    if (this.index && !this.unindexed.has(id)) this.unindexed.set(id, this.parsed.get(id));
  }

  private parse() {
    for (const change of this.unparsed.splice(0)) {
      if (typeof change === 'string') {
        for (const record of recordsIn<E>(change)) this.set(record);
        continue;
      }
      for (const id of change) {
        this.willChange(id);
        this.parsed.delete(id);
      }
    }
  }
}
