import { layerLimits } from '../../../../domain/layers/import';
import { Refusal } from '../../../../domain/refusal';
import { decimalMarkOf } from '../../tables/numbers';
import { cellsIn, ListedRows, openTable, textOf, type Cell, type Rows } from '../../tables/read';
import { columnsFor } from '../headings';
import { checkSize, mostPoints, type PointFile } from '../points';
import { ColumnReader } from './cells';
import { findLayout, type Layout } from './layout';
import { placesFromWkt } from './wkt';

/** Enough rows to find the header beneath any titles, and to tell the decimal mark. */
const OPENING_ROWS = 60;

const raggedRow = (row: number) =>
  new Refusal('layer_ragged_row', `Row ${row} has more cells than the file has headings.`, { row });

function readersFor({ headings, place }: Layout, sample: Cell[][]) {
  // Degrees are never grouped in thousands, so any mark in them is the file's decimal mark.
  const degrees = 'x' in place ? sample.map((cells) => `${cells[place.x]} ${cells[place.y]}`).join(' ') : '';
  const fileMark = /\d,\d/.test(degrees) ? ',' : /\d\.\d/.test(degrees) ? '.' : decimalMarkOf(sample.flat());
  return headings.map((heading, column) => {
    const cells = sample.map((row) => row[column] ?? '');
    return new ColumnReader(column, heading, cells, fileMark);
  });
}

/** Reads a row's cells into their columns, after `count` rows before it. */
function readRow(row: Rows, readers: ColumnReader[], count: number) {
  // The extra cell has pushed the others along, under the wrong headings.
  for (let column = readers.length; column < row.length; column++) {
    if (textOf(row.at(column))) throw raggedRow(row.number);
  }
  if (count === readers[0]?.values.length) {
    checkSize(count + 1, readers.length);
    makeRoom(readers, 2 * count + 1);
  }
  for (const reader of readers) reader.read(row, count);
}

function makeRoom(readers: ColumnReader[], count: number) {
  for (const reader of readers) reader.makeRoom(Math.min(count, mostPoints(readers.length)));
}

/** Gives the new count. */
function readRows(rows: Rows, readers: ColumnReader[], before: number) {
  let count = before;
  while (rows.advance()) readRow(rows, readers, count++);
  return count;
}

/** Reads a CSV, a spreadsheet or Ag Leader's advanced text. Its opening rows show how to read them all. */
export async function readPointTable(bytes: Uint8Array): Promise<PointFile> {
  const rows = await openTable(bytes);
  const opening: Cell[][] = [];
  const numbers: number[] = [];
  while (opening.length < OPENING_ROWS && rows.advance()) {
    opening.push(cellsIn(rows));
    numbers.push(rows.number);
  }
  const layout = findLayout(opening);
  const { firstRow, place } = layout;
  const sample = opening.slice(firstRow);
  const readers = readersFor(layout, sample);
  columnsFor('sampleName', readers)[0]?.keepText(layerLimits.samples);
  if ('wkt' in place) readers[place.wkt]?.keepText(layerLimits.points);
  const likelyCount = (bytes.length * sample.length) / (sample.join().length + 1);
  makeRoom(readers, Math.ceil(1.2 * likelyCount));

  const count = readRows(rows, readers, readRows(new ListedRows(sample, numbers.slice(firstRow)), readers, 0));
  const columns = readers.map(({ name, values }) => ({ name, values: values.subarray(0, count) }));
  const valuesOf = (column: number) => columns[column]?.values ?? new Float64Array();
  return {
    ...('x' in place
      ? { longitudes: valuesOf(place.x), latitudes: valuesOf(place.y) }
      : placesFromWkt(readers[place.wkt]?.texts ?? [])),
    columns,
    textAt: (column, row) => readers.find(({ name }) => name === column)?.texts[row] ?? '',
  };
}
