import type { Boundary } from '../records/parts';

// What a printed document says, already in the reader's language and units. ./pdf decides where it goes.

export interface Column {
  title: string;
  /** Relative to the table's other columns. */
  width: number;
  numeric?: boolean;
}

/** A value, or a value with smaller lines of detail beneath it. */
export type Cell = string | string[];

export interface TableRow {
  cells: Cell[];
  /** Runs the width of the table, under the cells. */
  note?: string;
  total?: boolean;
}

export interface TableBlock {
  kind: 'table';
  columns: Column[];
  /** Read once, a row at a time, so a long register need not be worded all at once. */
  rows: Iterable<TableRow>;
}

export interface MapBlock {
  kind: 'map';
  /** A field shows its `number` where its name does not fit. */
  fields: { boundary: Boundary; name: string; number: string; faded: boolean }[];
  neighbours: { boundary: Boundary; name: string }[];
  scale: { metresPerUnit: number; label(units: number): string };
}

export type Block =
  | { kind: 'heading'; text: string; hint?: string }
  | { kind: 'text'; text: string }
  | { kind: 'notice'; title: string; text: string }
  /** A fact with no value is a line to write on. */
  | { kind: 'facts'; facts: { label: string; value: string }[] }
  | TableBlock
  | MapBlock;

export interface Paper {
  /** What kind of document this is. It heads every page. */
  kind: string;
  title: string;
  subtitle: string;
  language: string;
  size: 'A4' | 'Letter';
  landscape?: boolean;
  footer: string;
  pageLabel(page: number, pages: number): string;
  blocks: Block[];
}

export type Weight = 'regular' | 'bold';
export type Ink = 'text' | 'soft' | 'brand' | 'tint' | 'fill' | 'rule' | 'ground' | 'white' | 'alert' | 'alertTint';

/** SVG paths with round ends, in a square. */
export interface Drawing {
  size: number;
  paths: { d: string; fill?: string; stroke?: string; strokeWidth?: number }[];
}

export interface Stationery {
  fonts: Record<Weight, Uint8Array>;
  logo: Drawing;
  /** As `#rrggbb`. */
  inks: Record<Ink, string>;
}
