import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../../../domain/refusal';
import { unzip } from '../geo-files/unzip';
import { notATable } from './csv';
import { markPercentages, Percentage, storedNumber } from './percentages';
import type { Cell } from './read';

const UNZIPPED_BYTES = 150 * 2 ** 20;
const MAX_CELLS = 10_000_000;
/** What an empty row costs in memory, counted in cells. */
const ROW_CELLS = 8;

/** The parser fills in every cell up to the last one used, so a stray value far out would exhaust memory. */
function cellsSpanned(xml: Buffer): number {
  if (!xml.includes('sheetData')) return 0;
  let [rows, columns] = [0, 0];
  for (const [, letters = '', digits] of xml.toString('latin1').matchAll(/\Wr\s*=\s*["'](?:([A-Z]{0,3})(\d+)["'])?/g)) {
    if (!digits) throw notATable();
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * (columns + ROW_CELLS);
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'number' || value instanceof Percentage) return value;
  return value instanceof Date ? String(value.toJSON()).slice(0, 10) : String(value ?? '');
}

/** Each sheet's rows. The parser is given only what the bounded unzip has let through. */
export async function readSheets(bytes: Uint8Array): Promise<Cell[][][]> {
  const parts = unzip(bytes, UNZIPPED_BYTES).filter(({ path }) => /\.(xml|rels)$/.test(path));
  if (parts.reduce((cells, part) => cells + cellsSpanned(part.bytes), 0) > MAX_CELLS) {
    const message = 'The sheet has too many cells. Delete its spare rows and columns, or save it as CSV UTF-8.';
    throw new Refusal('sheet_too_large', message, undefined, 413);
  }
  try {
    const checked = zipSync(Object.fromEntries(markPercentages(parts).map((part) => [part.path, part.bytes])), {
      level: 0,
    });
    const sheets = await readExcelFile(Buffer.from(checked.buffer), { parseNumber: storedNumber });
    return sheets.map(({ data }) => data.map((row) => row.map(cellOf)));
  } catch (cause) {
    throw Object.assign(notATable(), { cause });
  }
}
