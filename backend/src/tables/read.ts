import { Refusal } from '../../../domain/refusal';
import { eachCsvRow } from './csv';

/** A CSV's cells are all text, untrimmed. A spreadsheet's numbers stay numbers. */
export type Cell = string | number;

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

const isFilled = (cell: Cell) => typeof cell === 'number' || cell.trim() !== '';

/** A header is mostly words. Headings that the caller knows count for far more than others. */
function headerScore(row: Cell[], knows?: KnowsHeading): number {
  const filled = row.filter(isFilled).map(textOf);
  const words = filled.filter((text) => /^[^\d]*\p{L}/u.test(text.slice(0, 100)));
  if (words.length * 2 <= filled.length) return 0;
  const distinct = [...new Set(words)];
  return distinct.length + (knows ? distinct.filter(knows).length * 1000 : 0);
}

/** Visits every row that is not empty, titles and header included, of a CSV with any usual separator. */
export async function eachRow(bytes: Uint8Array, visit: (cells: Cell[], rowNumber: number) => void) {
  eachCsvRow(bytes, (cells, rowNumber) => cells.some(isFilled) && visit(cells, rowNumber));
}

export async function readTable(bytes: Uint8Array, knows?: KnowsHeading): Promise<Table> {
  const rows: Cell[][] = [];
  const rowNumbers: number[] = [];
  await eachRow(bytes, (cells, rowNumber) => {
    rows.push(cells);
    rowNumbers.push(rowNumber);
  });
  const scores = rows.slice(0, HEADER_ROWS).map((row) => headerScore(row, knows));
  const start = scores.indexOf(Math.max(1, ...scores)) + 1;
  if (start === rows.length) throw new Refusal('table_empty', 'This file has no rows of data.');
  return { header: rows[start - 1]?.map(textOf) ?? [], rows: rows.slice(start), rowNumbers: rowNumbers.slice(start) };
}
