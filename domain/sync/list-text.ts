import { inChunks } from '../lists';
import type { Entity, RecordOf } from '../records';
import { fromColumn, toColumn, type Column } from './columns';

// A list of records is either a JSON array, or blocks of records that are each written as one column.

interface Block {
  count: number;
  column: Column;
}

/** Few enough for a slow phone to read or write between two key presses. */
export const BLOCK_RECORDS = 200;
const FEWEST_TO_PACK = 4;

/** `JSON.stringify` never writes a bare tab, so a list can be cut between blocks without parsing it. */
export const BLOCK_BREAK = '\t';

export const jsonArray = (items: string[]) => `[${items.join()}]`;

// A boundary is most of a field, and lists and totals never look at it. So in a block it stays text until it is read.

const withBoundaryAsText = (record: RecordOf) =>
  'boundary' in record ? { ...record, boundary: JSON.stringify(record.boundary) } : record;

function parseBoundaryOnRead(record: { boundary?: string }) {
  const text = record.boundary;
  let parsed: unknown;
  return text ? Object.defineProperty(record, 'boundary', { get: () => (parsed ??= JSON.parse(text)) }) : record;
}

export const packBlock = (records: RecordOf[]) =>
  JSON.stringify({ count: records.length, column: toColumn(records.map(withBoundaryAsText)) } satisfies Block);

function unpackBlock(text: string) {
  const { column, count } = JSON.parse(text) as Block;
  return (fromColumn(column, count) as object[]).map(parseBoundaryOnRead);
}

/** Takes each record's JSON. A block is parsed only in its turn, so the whole list is never in memory as objects. */
export function packedList(items: string[]): string {
  if (items.length < FEWEST_TO_PACK) return jsonArray(items);
  return inChunks(items, BLOCK_RECORDS)
    .map((some) => packBlock(some.map((json) => JSON.parse(json) as RecordOf)))
    .join(BLOCK_BREAK);
}

/** Parses a list, or some of its blocks. */
export const recordsIn = <E extends Entity>(text: string) =>
  (text.startsWith('[')
    ? JSON.parse(text)
    : text.split(BLOCK_BREAK).filter(Boolean).flatMap(unpackBlock)) as RecordOf<E>[];
