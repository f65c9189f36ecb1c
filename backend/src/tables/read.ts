import { Refusal } from '../../../domain/refusal';
import { readCsv } from './csv';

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

function tableOf(sheet: Cell[][], knows?: KnowsHeading) {
  const rows: Cell[][] = [];
  const rowNumbers: number[] = [];
  sheet.forEach((row, index) => {
    if (!row.some(isFilled)) return;
    rows.push(row);
    rowNumbers.push(index + 1);
  });
  const scores = rows.slice(0, HEADER_ROWS).map((row) => headerScore(row, knows));
  const score = Math.max(0, ...scores);
  const start = score ? scores.indexOf(score) + 1 : 0;
  const header = rows[start - 1]?.map(textOf) ?? [];
  return { score, table: { header, rows: rows.slice(start), rowNumbers: rowNumbers.slice(start) } };
}

/** Reads a CSV with any usual separator, or the sheet of an XLSX that has the best header. */
export async function readTable(bytes: Uint8Array, knows?: KnowsHeading): Promise<Table> {
  const sheets = [readCsv(bytes)];
  const [best] = sheets
    .map((sheet) => tableOf(sheet, knows))
    .filter(({ table }) => table.rows.length)
    .sort((a, b) => b.score - a.score);
  if (!best) throw new Refusal('table_empty', 'This file has no rows of data.');
  return best.table;
}
