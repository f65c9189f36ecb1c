import { decimalMarkOf, numberIn, type DecimalMark } from '../../tables/numbers';
import { textOf } from '../../tables/read';
import { checkSize } from '../points';

const SPACE = 0x20;
/** Marks a deleted row, and fills a blank number. */
const STAR = 0x2a;
const MINUS = 0x2d;
const POINT = 0x2e;
const ZERO = 0x30;
const TEXT_SAMPLE = 200;
const powersOfTen = Float64Array.from({ length: 256 }, (_, power) => Number(`1e${power}`));

interface DbfField {
  name: string;
  numeric: boolean;
  /** Where the field begins in the first row. */
  start: number;
  width: number;
}

/** A plain decimal, read straight from its bytes: making a string of each of millions would take most of an import. */
function plainNumber(bytes: Uint8Array, start: number, end: number): number | undefined {
  let at = start;
  while (at < end && bytes[at] === SPACE) at++;
  if (at === end || bytes[at] === STAR) return NaN;
  const sign = bytes[at] === MINUS ? -1 : 1;
  if (sign < 0) at++;
  const first = at;
  let digits = 0;
  let point = -1;
  for (; at < end; at++) {
    const byte = bytes[at] ?? 0;
    if (byte >= ZERO && byte <= ZERO + 9) digits = digits * 10 + (byte - ZERO);
    else if (byte === POINT && point < 0) point = at;
    else return undefined;
  }
  if (end - first === (point < 0 ? 0 : 1)) return NaN;
  return (sign * digits) / (point < 0 ? 1 : (powersOfTen[end - point - 1] ?? NaN));
}

/** Reads a shapefile's table into columns. It throws a RangeError if the table is cut short. */
export function readDbf(dbf: Buffer, codePage = '') {
  const [count, firstRow, rowBytes] = [dbf.readUInt32LE(4), dbf.readUInt16LE(8), dbf.readUInt16LE(10)];
  const encoding = /utf-?8|65001/i.test(codePage) ? 'utf8' : 'latin1';
  const fields: DbfField[] = [];
  let rowEnd = firstRow + 1;
  for (let at = 32; at + 32 <= firstRow && dbf.readUInt8(at) !== 0x0d; at += 32) {
    const [name] = dbf.toString(encoding, at, at + 11).split('\0');
    const width = dbf.readUInt8(at + 16);
    fields.push({
      name: textOf(name),
      numeric: /[NF]/.test(dbf.toString('latin1', at + 11, at + 12)),
      start: rowEnd,
      width,
    });
    rowEnd += width;
  }
  if (rowEnd - firstRow > rowBytes || firstRow + count * rowBytes > dbf.length) throw new RangeError('Short table');
  checkSize(count, fields.length);

  const textIn = ({ start, width }: DbfField, row: number) =>
    textOf(dbf.toString(encoding, start + row * rowBytes, start + row * rowBytes + width));

  function numbersIn(field: DbfField): Float64Array {
    const values = new Float64Array(count);
    let mark: DecimalMark = '.';
    if (!field.numeric) {
      // Laboratories' results are often joined to the points as text.
      const size = Math.min(count, TEXT_SAMPLE);
      const sample = Array.from({ length: size }, (_, at) => textIn(field, Math.floor((at * count) / size)));
      mark = decimalMarkOf(sample) ?? (sample.some((text) => text.includes(',')) ? null : '.');
      if (sample.every((text) => Number.isNaN(numberIn(text, mark)))) return values.fill(NaN);
    }
    for (let row = 0, at = field.start; row < count; row++, at += rowBytes) {
      values[row] = (mark === '.' ? plainNumber(dbf, at, at + field.width) : undefined) ?? slowly(field, row, mark);
    }
    return values;
  }

  function slowly(field: DbfField, row: number, mark: DecimalMark) {
    const text = textIn(field, row);
    // A numeric field never groups thousands, so a comma in one is a decimal mark.
    return numberIn(field.numeric ? text.replace(',', '.') : text, mark);
  }

  return {
    count,
    columns: fields.map((field) => ({ name: field.name, values: numbersIn(field) })),
    isDeleted: (row: number) => dbf[firstRow + row * rowBytes] === STAR,
    textAt(column: string, row: number) {
      const field = fields.find(({ name }) => name === column);
      return field ? textIn(field, row) : '';
    },
  };
}
