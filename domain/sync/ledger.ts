import type { Entity, RecordOf } from '../records';
import type { RecordMeta } from '../records/parts';
import { tagsOf } from '../rules';
import type { Lookup } from '../rules/types';
import { formatStamp, nextTick } from './stamp';
import { TagIndex } from './tag-index';

export interface Row {
  entity: Entity;
  record: RecordOf;
  deleted: boolean;
}

export interface WrittenRow extends Row {
  json: string;
  tags: string[];
}

/** The rows that a batch of changes is judged against, and the rows that the batch has written. */
export class Ledger implements Lookup {
  readonly rows = new Map<string, Row>();
  readonly written = new Map<string, WrittenRow>();
  private readonly unsaved = new Map<string, WrittenRow>();
  private readonly tagsById = new Map<string, string[]>();
  private readonly index = new TagIndex();

  constructor(public clock: number) {}

  /** The next stamp. No two rows share one, so a page can end after any of them. */
  tick(): string {
    this.clock = nextTick(this.clock);
    return formatStamp(this.clock);
  }

  load(row: Row) {
    const { id } = row.record;
    const tags = row.deleted ? [] : tagsOf(row.entity, row.record);
    this.index.move(id, this.tagsById.get(id) ?? [], tags);
    this.tagsById.set(id, tags);
    this.rows.set(id, row);
    return tags;
  }

  write(row: Row, json = JSON.stringify(row.record)) {
    const written = { json, tags: this.load(row), ...row };
    this.written.set(row.record.id, written);
    this.unsaved.set(row.record.id, written);
  }

  /** The rows written since this was last called. */
  takeUnsaved(): WrittenRow[] {
    const rows = [...this.unsaved.values()];
    this.unsaved.clear();
    return rows;
  }

  find = <E extends Entity>(entity: E, id: string) => {
    const row = this.rows.get(id);
    return row?.entity === entity ? (row.record as RecordMeta as RecordOf<E>) : undefined;
  };

  tagged = <E extends Entity>(entity: E, tag: string) =>
    this.index
      .ids(tag)
      .map((id) => this.find(entity, id))
      .filter((record) => record !== undefined);
}
