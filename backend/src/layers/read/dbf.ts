import type { UploadedFile } from '../../geo-files/unzip';
import { decimalMarkOf, type DecimalMark } from '../../tables/numbers';
import { textOf } from '../../tables/read';
import { checkSize } from '../points';
import { markByte, readPlain } from './decimal';
import { resultIn } from './results';

const DELETED = 0x2a;
const TEXT_SAMPLE = 200;

interface DbfField {
  name: string;
  numeric: boolean;
  encoding: BufferEncoding;
  /** Where the field begins in a row. */
  start: number;
  width: number;
}

/** Rows `from` up to `to`, which lie one after another in `bytes`. */
interface Block {
  bytes: Buffer;
  rowBytes: number;
  from: number;
  to: number;
}

function readHeader(opening: Buffer, fileBytes: number, codePage: string) {
  const [count, firstRow, rowBytes] = [opening.readUInt32LE(4), opening.readUInt16LE(8), opening.readUInt16LE(10)];
  const encoding = /utf-?8|65001/i.test(codePage) ? 'utf8' : 'latin1';
  const fields: DbfField[] = [];
  let start = 1;
  for (let at = 32; at + 32 <= firstRow && opening.readUInt8(at) !== 0x0d; at += 32) {
    const [name] = opening.toString(encoding, at, at + 11).split('\0');
    const numeric = /[NF]/.test(opening.toString('latin1', at + 11, at + 12));
    const width = opening.readUInt8(at + 16);
    fields.push({ name: textOf(name), numeric, encoding, start, width });
    start += width;
  }
  if (start > rowBytes || firstRow + count * rowBytes > fileBytes) throw new RangeError('Short table');
  checkSize(count, fields.length);
  const columns = fields.map((field) => ({ field, name: field.name, values: new Float64Array(count) }));
  return { count, firstRow, rowBytes, columns, deleted: new Uint8Array(count) };
}

function textIn({ bytes, rowBytes, from }: Block, { encoding, start, width }: DbfField, row: number) {
  const at = start + (row - from) * rowBytes;
  return textOf(bytes.toString(encoding, at, at + width));
}

function readField(block: Block, field: DbfField, mark: DecimalMark, values: Float64Array) {
  const { bytes, rowBytes, from, to } = block;
  const { numeric, start, width } = field;
  const point = markByte(mark);
  for (let row = from, at = start; row < to; row++, at += rowBytes) {
    if (readPlain(bytes, at, at + width, point, values, row)) continue;
    // A numeric field never groups thousands, so a comma in one is a decimal mark.
    const text = textIn(block, field, row);
    values[row] = resultIn(numeric ? text.replace(',', '.') : text, mark);
  }
}

function markDeleted({ bytes, rowBytes, from, to }: Block, deleted: Uint8Array) {
  for (let row = from, at = 0; row < to; row++, at += rowBytes) deleted[row] = Number(bytes[at] === DELETED);
}

/** The decimal mark of a text field, or undefined if it holds no numbers. */
function markOf(sample: string[]): DecimalMark | undefined {
  const mark = decimalMarkOf(sample) ?? (sample.some((text) => text.includes(',')) ? null : '.');
  return sample.some((text) => !Number.isNaN(resultIn(text, mark))) ? mark : undefined;
}

/** Reads a shapefile's table into columns, while it is being unpacked. It throws a RangeError if it is cut short. */
export async function readDbf(dbf: UploadedFile, codePage = '') {
  let table: ReturnType<typeof readHeader> | undefined;
  const blocks: Block[] = [];
  /** The start of the row that the last part ended in. */
  let unfinished: Buffer = Buffer.alloc(0);

  for await (const part of dbf.parts()) {
    const rows = table ? part : part.subarray((table = readHeader(part, dbf.size, codePage)).firstRow);
    const { count, rowBytes, columns, deleted } = table;
    const missing = rowBytes - unfinished.length;
    for (const bytes of [Buffer.concat([unfinished, rows.subarray(0, missing)]), rows.subarray(missing)]) {
      const from = blocks.at(-1)?.to ?? 0;
      const block = { bytes, rowBytes, from, to: Math.min(count, from + Math.floor(bytes.length / rowBytes)) };
      blocks.push(block);
      markDeleted(block, deleted);
      for (const { field, values } of columns) if (field.numeric) readField(block, field, '.', values);
      unfinished = bytes.subarray(bytes.length - (bytes.length % rowBytes));
    }
  }
  if (!table) throw new RangeError('Empty table');
  const { count, columns, deleted } = table;

  function textAt(field: DbfField | undefined, row: number) {
    const block = blocks.find(({ to }) => row < to);
    return block && field ? textIn(block, field, row) : '';
  }
  // Laboratories' results are often joined on as text.
  const size = Math.min(count, TEXT_SAMPLE);
  for (const { field, values } of columns.filter(({ field }) => !field.numeric)) {
    const sample = new Set(Array.from({ length: size }, (_, at) => textAt(field, Math.floor((at * count) / size))));
    const mark = markOf([...sample]);
    if (mark === undefined) values.fill(NaN);
    else for (const block of blocks) readField(block, field, mark, values);
  }

  return {
    count,
    columns,
    deleted,
    textAt: (column: string, row: number) => textAt(columns.find(({ name }) => name === column)?.field, row),
  };
}
