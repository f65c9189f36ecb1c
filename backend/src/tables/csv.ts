import Papa from 'papaparse';
import { Refusal } from '../../../domain/refusal';

/** The comma is last because it loses ties: it may be a decimal mark. */
const separators = ['\t', ';', '|', ','];
const SAMPLE_CHARS = 64_000;

/** How many of the first lines a separator splits into the same number of cells. */
function evenLines(sample: string, delimiter: string): number {
  const counts = new Map<number, number>();
  for (const { length } of Papa.parse<string[]>(sample, { delimiter, preview: 100 }).data) {
    if (length > 1) counts.set(length, (counts.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...counts.values());
}

/** Papa Parse's own guess is thrown by title rows and decimal commas. */
function separatorOf(text: string): string {
  const scores = separators.map((separator) => evenLines(text.slice(0, SAMPLE_CHARS), separator));
  return separators[scores.indexOf(Math.max(...scores))] ?? ',';
}

export const notATable = () =>
  new Refusal('table_unreadable', 'This file cannot be read as a table. Save it as XLSX or as CSV UTF-8.');

export function eachCsvRow(bytes: Uint8Array, visit: (cells: string[], rowNumber: number) => void) {
  // Files joined from several sources mix their line endings.
  const text = new TextDecoder().decode(bytes).replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  if (text.includes('\0')) throw notATable();
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    // Fast mode splits the whole file into lines first, which takes twice as long.
    fastMode: false,
    step({ data, errors }) {
      row += 1;
      // A stray quote swallows the rows after it, so reading on would lose them silently.
      if (errors.length)
        throw new Refusal('table_quotes', `Row ${row} has a quotation mark that is not closed.`, { row });
      visit(data, row);
    },
  });
}
