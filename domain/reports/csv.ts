import Papa from 'papaparse';
import { inChunks } from '../lists';
import { decimalMark } from '../numbers';

export type CsvValue = string | number | null | undefined;

/** What a spreadsheet would run as a formula. A plain negative number is not one. */
const FORMULA = /^(?!-\d+(?:[.,]\d+)?$)(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Papa Parse builds its text from a few pieces for each cell. Joining a batch at a time lets those go early. */
const BATCH_ROWS = 100;
const DIGITS = 12;

function digitsOf(value: number) {
  const text = String(value);
  return text.length <= DIGITS ? text : String(Number(value.toPrecision(DIGITS)));
}

/**
 * A table that Excel opens rightly in a language: with a byte-order mark for the accents, and semicolons
 * where the comma is the decimal mark. Every value is quoted, so no other separator can split one.
 */
export function writeCsv(rows: CsvValue[][], locale: string): Uint8Array {
  const mark = decimalMark(locale);
  const asText = (value: CsvValue) => (typeof value === 'number' ? digitsOf(value).replace('.', mark) : value || null);
  const settings = { delimiter: mark === ',' ? ';' : ',', quotes: true, escapeFormulae: FORMULA };
  const parts = ['\uFEFF'];
  for (const some of inChunks(rows, BATCH_ROWS)) {
    const batch = some.map((row) => row.map(asText));
    parts.push([Papa.unparse(batch, settings), '\r\n'].join(''));
  }
  return new TextEncoder().encode(parts.join(''));
}
