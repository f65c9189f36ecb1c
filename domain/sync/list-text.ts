import { inChunks } from '../lists';
import type { Entity, RecordOf } from '../records';
import { once } from '../remembered';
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

/** A record, or its JSON. */
export type Listed = RecordOf | string;

export const asRecord = (item: Listed) => (typeof item === 'string' ? (JSON.parse(item) as RecordOf) : item);

export const jsonArray = (items: Listed[]) =>
  `[${items.map((item) => (typeof item === 'string' ? item : JSON.stringify(item))).join()}]`;

// A boundary is most of a field, and lists and totals never look at it. So in a block it stays text until it is read.

const withBoundaryAsText = (record: RecordOf) =>
  'boundary' in record ? { ...record, boundary: JSON.stringify(record.boundary) } : record;

function parseBoundaryOnRead(record: { boundary?: string }) {
  const text = record.boundary;
  return text ? Object.defineProperty(record, 'boundary', { get: once((): unknown => JSON.parse(text)) }) : record;
}

function packBlock(items: Listed[]) {
  const records = items.map(asRecord).map(withBoundaryAsText);
  return JSON.stringify({ count: records.length, column: toColumn(records) } satisfies Block);
}

function unpackBlock(text: string) {
  const { column, count } = JSON.parse(text) as Block;
  return (fromColumn(column, count) as object[]).map(parseBoundaryOnRead);
}

export const packedList = (items: Listed[]) =>
  items.length < FEWEST_TO_PACK ? jsonArray(items) : inChunks(items, BLOCK_RECORDS).map(packBlock).join(BLOCK_BREAK);

/** Parses a list, or some of its blocks. */
export const recordsIn = <E extends Entity>(text: string) =>
  (text.startsWith('[')
    ? JSON.parse(text)
    : text.split(BLOCK_BREAK).filter(Boolean).flatMap(unpackBlock)) as RecordOf<E>[];
