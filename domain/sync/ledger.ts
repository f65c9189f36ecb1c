import type { Entity, RecordOf } from '../records';
import type { RecordMeta } from '../records/parts';
import { rulesFor } from '../rules';
import type { Lookup } from '../rules/types';
import { formatStamp, nextTick } from './stamp';

export interface Row {
  entity: Entity;
  record: RecordOf;
  deleted: boolean;
}

export const tagsOf = ({ entity, record, deleted }: Row) => (deleted ? [] : (rulesFor(entity).tags?.(record) ?? []));

/** The rows that a batch of changes is judged against, and the rows that the batch has written. */
export class Ledger implements Lookup {
  readonly rows = new Map<string, Row>();
  readonly written = new Map<string, Row>();
  private readonly idsByTag = new Map<string, Set<string>>();

  constructor(public clock: number) {}

  /** The next stamp. No two rows share one, so a page can end after any of them. */
  tick(): string {
    this.clock = nextTick(this.clock);
    return formatStamp(this.clock);
  }

  load(row: Row) {
    const { id } = row.record;
    const previous = this.rows.get(id);
    for (const tag of previous ? tagsOf(previous) : []) this.idsByTag.get(tag)?.delete(id);
    for (const tag of tagsOf(row)) this.idsByTag.set(tag, (this.idsByTag.get(tag) ?? new Set<string>()).add(id));
    this.rows.set(id, row);
  }

  write(row: Row) {
    this.load(row);
    this.written.set(row.record.id, row);
  }

  find = <E extends Entity>(entity: E, id: string) => {
    const row = this.rows.get(id);
    return row?.entity === entity ? (row.record as RecordMeta as RecordOf<E>) : undefined;
  };

  tagged = <E extends Entity>(entity: E, tag: string) =>
    [...(this.idsByTag.get(tag) ?? [])].map((id) => this.find(entity, id)).filter((record) => record !== undefined);
}
