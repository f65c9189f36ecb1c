import { decimalMarkOf, type DecimalMark } from '../../tables/numbers';
import { textOf } from '../../tables/read';
import { checkSize } from '../points';
import { markByte, readPlain } from './decimal';
import { resultIn } from './results';

const DELETED = 0x2a;
const TEXT_SAMPLE = 200;
/** Few enough rows to stay in the processor's cache while each of their fields is read. */
const BLOCK_ROWS = 256;

interface DbfField {
  name: string;
  numeric: boolean;
  /** Where the field begins in the first row. */
  start: number;
  width: number;
  values: Float64Array;
}

function markDeleted(dbf: Buffer, firstRow: number, rowBytes: number, deleted: Uint8Array, from: number, to: number) {
  for (let row = from; row < to; row++) deleted[row] = Number(dbf[firstRow + row * rowBytes] === DELETED);
}

/** Reads a field's plain cells until it meets any other, and gives that one's row. */
function readPlainRows(dbf: Buffer, field: DbfField, rowBytes: number, mark: number, from: number, to: number) {
  const { start, width, values } = field;
  for (let row = from; row < to; row++) {
    const at = start + row * rowBytes;
    if (!readPlain(dbf, at, at + width, mark, values, row)) return row;
  }
  return to;
}

/** Reads a shapefile's table into columns. It throws a RangeError if the table is cut short. */
export function readDbf(dbf: Buffer, codePage = '') {
  const [count, firstRow, rowBytes] = [dbf.readUInt32LE(4), dbf.readUInt16LE(8), dbf.readUInt16LE(10)];
  const encoding = /utf-?8|65001/i.test(codePage) ? 'utf8' : 'latin1';
  const layout: Omit<DbfField, 'values'>[] = [];
  let rowEnd = firstRow + 1;
  for (let at = 32; at + 32 <= firstRow && dbf.readUInt8(at) !== 0x0d; at += 32) {
    const [name] = dbf.toString(encoding, at, at + 11).split('\0');
    const width = dbf.readUInt8(at + 16);
    layout.push({
      name: textOf(name),
      numeric: /[NF]/.test(dbf.toString('latin1', at + 11, at + 12)),
      start: rowEnd,
      width,
    });
    rowEnd += width;
  }
  if (rowEnd - firstRow > rowBytes || firstRow + count * rowBytes > dbf.length) throw new RangeError('Short table');
  checkSize(count, layout.length);
  const fields = layout.map(({ name, numeric, start, width }) => ({
    name,
    numeric,
    start,
    width,
    values: new Float64Array(count),
  }));

  const textIn = ({ start, width }: DbfField, row: number) =>
    textOf(dbf.toString(encoding, start + row * rowBytes, start + row * rowBytes + width));

  /** A field's decimal mark, or undefined if it holds no numbers. Laboratories' results are often joined on as text. */
  function markOf(field: DbfField): DecimalMark | undefined {
    if (field.numeric) return '.';
    const size = Math.min(count, TEXT_SAMPLE);
    const sample = Array.from({ length: size }, (_, at) => textIn(field, Math.floor((at * count) / size)));
    const mark = decimalMarkOf(sample) ?? (sample.some((text) => text.includes(',')) ? null : '.');
    return sample.some((text) => !Number.isNaN(resultIn(text, mark))) ? mark : undefined;
  }

  function readRows(field: DbfField, mark: DecimalMark | undefined, from: number, to: number) {
    if (mark === undefined) return void field.values.fill(NaN, from, to);
    for (let row = from; row < to; row++) {
      row = readPlainRows(dbf, field, rowBytes, markByte(mark), row, to);
      if (row === to) break;
      // A numeric field never groups thousands, so a comma in one is a decimal mark.
      const text = textIn(field, row);
      field.values[row] = resultIn(field.numeric ? text.replace(',', '.') : text, mark);
    }
  }

  const deleted = new Uint8Array(count);
  const marks = fields.map(markOf);
  for (let from = 0; from < count; from += BLOCK_ROWS) {
    const to = Math.min(count, from + BLOCK_ROWS);
    markDeleted(dbf, firstRow, rowBytes, deleted, from, to);
    fields.forEach((field, index) => readRows(field, marks[index], from, to));
  }

  return {
    count,
    columns: fields,
    deleted,
    textAt(column: string, row: number) {
      const field = fields.find(({ name }) => name === column);
      return field ? textIn(field, row) : '';
    },
  };
}
