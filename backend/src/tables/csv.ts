import { Refusal } from '../../../domain/refusal';
import { Byte } from './bytes';
import type { Rows } from './read';

const BYTE_ORDER_MARK = Buffer.from('\ufeff');
/** The comma is last because it loses ties: it may be a decimal mark. */
const separators = [...Buffer.from('\t;|,')];
const SAMPLE_BYTES = 64_000;
const SAMPLE_ROWS = 100;
/** Far more than any spreadsheet has in a row. */
const MAX_CELLS = 100_000;

export const notATable = () =>
  new Refusal('table_unreadable', 'This file cannot be read as a table. Save it as XLSX or as CSV UTF-8.');

const strayQuote = (row: number) =>
  new Refusal('table_quotes', `Row ${row} has a quotation mark that is not closed.`, { row });

/** Files joined from several sources mix their line endings, so any of them ends a row. */
function cellEnd(bytes: Buffer, from: number, separator: number): number {
  let at = from;
  for (; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === separator || byte === Byte.LineFeed || byte === Byte.Return) break;
  }
  return at;
}

/** The first quotation mark that is not doubled, or else the end of the bytes. */
function closingQuote(bytes: Buffer, from: number): number {
  for (let at = from; at < bytes.length; at++)
    if (bytes[at] === Byte.Quote && bytes[++at] !== Byte.Quote) return at - 1;
  return bytes.length;
}

/**
 * Steps through a CSV's rows, noting where each cell lies. CSV libraries make a string of every cell,
 * which for a harvest's millions takes longer than all the rest of reading it.
 */
export class CsvRows implements Rows {
  number = 0;
  length = 0;
  /** Each cell's bytes, inside any quotation marks. */
  readonly starts: number[] = [];
  readonly ends: number[] = [];
  hasStrayQuote = false;
  private nextRow = 0;

  constructor(
    readonly bytes: Buffer,
    private readonly separator: number,
  ) {}

  advance(): boolean {
    while (this.splitNext()) {
      // A stray quote swallows the rows after it, so reading on would lose them silently.
      if (this.hasStrayQuote) throw strayQuote(this.number);
      if (!this.isBlank()) return true;
    }
    return false;
  }

  /** Moves on one row, whatever it holds. */
  splitNext(): boolean {
    const { bytes, separator, starts, ends } = this;
    if (this.nextRow >= bytes.length) return false;
    this.hasStrayQuote = false;
    let length = 0;
    let end = this.nextRow - 1;
    do {
      const start = end + 1;
      if (bytes[start] === Byte.Quote) {
        const close = closingQuote(bytes, start + 1);
        end = cellEnd(bytes, close, separator);
        if (end === close || (end > close + 1 && bytes.toString('utf8', close + 1, end).trim())) {
          this.hasStrayQuote = true;
        }
        starts[length] = start + 1;
        ends[length] = close;
      } else {
        starts[length] = start;
        ends[length] = end = cellEnd(bytes, start, separator);
      }
      if (++length > MAX_CELLS) throw notATable();
    } while (end < bytes.length && bytes[end] === separator);
    this.nextRow =
      end + (end + 1 < bytes.length && bytes[end] === Byte.Return && bytes[end + 1] === Byte.LineFeed ? 2 : 1);
    this.length = length;
    this.number++;
    return true;
  }

  at(column: number): string {
    if (column >= this.length) return '';
    const start = this.starts[column] ?? 0;
    const text = this.bytes.toString('utf8', start, this.ends[column]);
    return this.bytes[start - 1] === Byte.Quote ? text.replaceAll('""', '"').replace(/\r\n?/g, '\n') : text;
  }

  private isBlank(): boolean {
    for (let column = 0; column < this.length; column++) {
      const start = this.starts[column] ?? 0;
      if (start === this.ends[column]) continue;
      const first = this.bytes[start] ?? 0;
      const isPrintable = first > Byte.Space && first < Byte.Delete;
      if (isPrintable || this.at(column).trim()) return false;
    }
    return true;
  }
}

/** How many of the first lines a separator splits into the same number of cells. */
function evenLines(bytes: Buffer, separator: number): number {
  const counts = new Map<number, number>();
  const row = new CsvRows(bytes.subarray(0, SAMPLE_BYTES), separator);
  while (row.number < SAMPLE_ROWS && row.splitNext()) {
    if (row.length > 1 && !row.hasStrayQuote) counts.set(row.length, (counts.get(row.length) ?? 0) + 1);
  }
  return Math.max(0, ...counts.values());
}

export function openCsv(file: Buffer): Rows {
  if (file.includes(0)) throw notATable();
  let bytes = file;
  while (BYTE_ORDER_MARK.equals(bytes.subarray(0, 3))) bytes = bytes.subarray(3);
  const scored = separators.map((separator) => ({ separator, score: evenLines(bytes, separator) }));
  return new CsvRows(bytes, scored.reduce((best, each) => (each.score > best.score ? each : best)).separator);
}
