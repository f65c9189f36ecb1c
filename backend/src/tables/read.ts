import { Refusal } from '../../../domain/refusal';
import { asBuffer, isZip } from '../geo-files/unzip';
import { openCsv } from './csv';
import type { Percentage } from './percentages';
import { readSheets } from './xlsx';

/** A CSV's cells are all text, untrimmed. A spreadsheet's numbers stay numbers. */
export type Cell = string | number | Percentage;

/** Steps through a table's rows, and stands at one of them. */
export interface Rows {
  /** Moves to the next row that is not empty. False if there is none. */
  advance(): boolean;
  /** The row's number, as a spreadsheet shows it. */
  readonly number: number;
  /** How many cells it has. */
  readonly length: number;
  /** Blank beyond the last cell. */
  at(column: number): Cell;
}

export interface Table {
  /** Empty when the file starts straight with its data. */
  header: string[];
  /** The rows under the header, less empty ones. A row may be shorter or longer than the header. */
  rows: Cell[][];
  /** Each row's number, as a spreadsheet shows it. */
  rowNumbers: number[];
}

type KnowsHeading = (heading: string) => boolean;

/** How far down a header may stand, beneath titles and notes. */
const HEADER_ROWS = 30;

export const textOf = (cell: Cell | undefined) =>
  String(cell ?? '')
    .replace(/[\u200b\u00ad]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

const isFilled = (cell: Cell) => typeof cell !== 'string' || cell.trim() !== '';

export const cellsIn = (row: Rows) => Array.from({ length: row.length }, (_, column) => row.at(column));

/** Rows that are already in memory. Without `numbers`, they count from 1. */
export class ListedRows implements Rows {
  number = 0;
  length = 0;
  private index = -1;

  constructor(
    private readonly rows: Cell[][],
    private readonly numbers: number[] = [],
  ) {}

  advance(): boolean {
    let cells: Cell[] | undefined;
    do cells = this.rows[++this.index];
    while (cells && !cells.some(isFilled));
    this.number = this.numbers[this.index] ?? this.index + 1;
    this.length = cells?.length ?? 0;
    return !!cells;
  }

  at(column: number): Cell {
    return this.rows[this.index]?.[column] ?? '';
  }
}

const knownIn = (row: Cell[], knows: KnowsHeading) => new Set(row.map(textOf).filter(knows)).size;

/** A header is mostly words. Headings that the caller knows count for far more than others. */
function headerScore(row: Cell[], knows: KnowsHeading): number {
  const filled = row.filter(isFilled).map(textOf);
  const words = filled.filter((text) => /^\D*\p{L}/u.test(text.slice(0, 100)));
  const known = knownIn(words, knows);
  const isHeader = known ? words.length * 2 > filled.length : words.length === filled.length;
  return isHeader ? known * 1000 + words.length : 0;
}

/**
 * The rows, titles and header included, of a CSV with any usual separator or of an XLSX.
 * Of several sheets it takes the one with the most known headings, or else the longest.
 */
export async function openTable(bytes: Uint8Array, knows: KnowsHeading = () => false): Promise<Rows> {
  if (!isZip(bytes)) return openCsv(asBuffer(bytes));
  const [best] = (await readSheets(bytes))
    .map((rows) => ({ rows, known: Math.max(0, ...rows.slice(0, HEADER_ROWS).map((row) => knownIn(row, knows))) }))
    .sort((a, b) => b.known - a.known || b.rows.length - a.rows.length);
  return new ListedRows(best?.rows ?? []);
}

export async function readTable(
  bytes: Uint8Array,
  knows: KnowsHeading,
  most: { rows: number; columns: number },
): Promise<Table> {
  const rows: Cell[][] = [];
  const rowNumbers: number[] = [];
  const row = await openTable(bytes, knows);
  while (row.advance()) {
    const cells = cellsIn(row);
    if (rows.length > most.rows || cells.slice(most.columns).some(isFilled)) throw tooLarge(most);
    rows.push(cells.slice(0, most.columns));
    rowNumbers.push(row.number);
  }
  const scores = rows.slice(0, HEADER_ROWS).map((row) => headerScore(row, knows));
  const start = scores.indexOf(Math.max(1, ...scores)) + 1;
  if (start === rows.length) throw new Refusal('table_empty', 'This file has no rows of data.');
  return { header: rows[start - 1]?.map(textOf) ?? [], rows: rows.slice(start), rowNumbers: rowNumbers.slice(start) };
}

function tooLarge({ rows, columns }: { rows: number; columns: number }) {
  const message = `The table is over the limit of ${rows} rows or ${columns} columns. Split it up.`;
  return new Refusal('table_too_large', message, { rows, columns }, 413);
}
