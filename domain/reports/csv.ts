import Papa from 'papaparse';
import { decimalMark } from '../numbers';

export type CsvValue = string | number | null | undefined;

/** What a spreadsheet would run as a formula. A plain negative number is not one. */
const FORMULA = /^(?!-\d+(?:[.,]\d+)?$)(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/**
 * A table that Excel opens rightly in a language: with a byte-order mark for the accents, and semicolons
 * where the comma is the decimal mark. Every value is quoted, so no other separator can split one.
 */
export function writeCsv(rows: CsvValue[][], locale: string): Uint8Array {
  const mark = decimalMark(locale);
  const asText = (value: CsvValue) =>
    typeof value === 'number' ? String(Number(value.toPrecision(12))).replace('.', mark) : value || null;
  const text = Papa.unparse(
    rows.map((row) => row.map(asText)),
    { delimiter: mark === ',' ? ';' : ',', quotes: true, escapeFormulae: FORMULA },
  );
  return new TextEncoder().encode(`\uFEFF${text}\r\n`);
}
