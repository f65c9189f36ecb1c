import { inChunks } from '../lists';
import type { Entity, RecordOf } from '../records';
import { fromColumn, toColumn, type Column } from './columns';

// A list is a JSON array. Each item is a record, or a block of records written as columns.

interface Block {
  count: number;
  column: Column;
}

/** Few enough for a slow phone to read or write between two key presses. */
export const BLOCK_RECORDS = 250;
const FEWEST_TO_PACK = 4;

/** JSON holds a bare tab only as white space, so one between blocks lets a list be cut up without parsing it. */
export const BLOCK_BREAK = '\t';

export const jsonArray = (items: string[]) => `[${items.join()}]`;

export const packBlock = (records: RecordOf[]) =>
  JSON.stringify({ count: records.length, column: toColumn(records) } satisfies Block);

/** Takes each record's JSON. A block is parsed only in its turn, so the whole list is never in memory as objects. */
export function packedList(items: string[]): string {
  if (items.length < FEWEST_TO_PACK) return jsonArray(items);
  const blocks = inChunks(items, BLOCK_RECORDS).map((some) =>
    packBlock(some.map((json) => JSON.parse(json) as RecordOf)),
  );
  return `[${blocks.join(`,${BLOCK_BREAK}`)}]`;
}

/** Parses a list, or a stretch of one that was cut at its breaks. */
export function recordsIn<E extends Entity>(text: string): RecordOf<E>[] {
  const records: unknown[] = [];
  const items = text.slice(Math.max(0, text.indexOf('{')), text.lastIndexOf('}') + 1);
  for (const item of JSON.parse(`[${items}]`) as (RecordOf | Block)[]) {
    if ('id' in item) records.push(item);
    else records.push(...fromColumn(item.column, item.count));
  }
  return records as RecordOf<E>[];
}
