import { layerLimits } from '../../../../domain/layers/import';
import { Refusal } from '../../../../domain/refusal';
import { decimalMarkOf } from '../../tables/numbers';
import { cellsIn, eachRow, rowOf, textOf, type Row } from '../../tables/read';
import { columnsFor } from '../headings';
import { checkSize, mostPoints, type PointFile } from '../points';
import { ColumnReader } from './cells';
import { findLayout } from './layout';
import { placesFromWkt } from './wkt';

/** Enough rows to find the header beneath any titles, and to tell the decimal mark. */
const OPENING_ROWS = 60;

const raggedRow = (row: number) =>
  new Refusal('layer_ragged_row', `Row ${row} has more cells than the file has headings.`, { row });

/** Works out a table's layout from its opening rows, and gathers those and all later ones into columns. */
function gatherer(opening: Row[], fileBytes: number) {
  const openingCells = opening.map(cellsIn);
  const { headings, firstRow, place } = findLayout(openingCells);
  const sample = openingCells.slice(firstRow);
  // Degrees are never grouped in thousands, so any mark in them is the file's decimal mark.
  const degrees = 'x' in place ? sample.map((cells) => `${cells[place.x]} ${cells[place.y]}`).join(' ') : '';
  const fileMark = /\d,\d/.test(degrees) ? ',' : /\d\.\d/.test(degrees) ? '.' : decimalMarkOf(sample.flat());
  const readers = headings.map((heading, column) => {
    const cells = sample.map((row) => row[column] ?? '');
    return new ColumnReader(column, heading, cells, fileMark);
  });
  const [naming] = columnsFor('sampleName', readers);
  const sampleNames: string[] = [];
  const geometries: string[] = [];
  const likelyCount = Math.ceil((1.2 * fileBytes * sample.length) / (sample.join().length + 1));
  let capacity = 0;
  let count = 0;

  function add(row: Row) {
    // The extra cell has pushed the others along, under the wrong headings.
    for (let column = readers.length; column < row.length; column++) {
      if (textOf(row.at(column))) throw raggedRow(row.number);
    }
    if (count === capacity) {
      checkSize(count + 1, readers.length);
      capacity = Math.min(Math.max(likelyCount, 2 * count + 1), mostPoints(readers.length));
      for (const reader of readers) reader.makeRoom(capacity);
    }
    for (const reader of readers) reader.read(row, count);
    if ('wkt' in place) geometries.push(textOf(row.at(place.wkt)));
    if (naming && count < layerLimits.samples) sampleNames.push(textOf(row.at(naming.column)));
    count++;
  }

  function finish(): PointFile {
    const columns = readers.map(({ name, values }) => ({ name, values: values.subarray(0, count) }));
    const valuesOf = (column: number) => columns[column]?.values ?? new Float64Array();
    const firstIn = (column: string) => textOf(sample[0]?.[columns.findIndex(({ name }) => name === column)]);
    return {
      ...('x' in place ? { longitudes: valuesOf(place.x), latitudes: valuesOf(place.y) } : placesFromWkt(geometries)),
      columns,
      textAt: (column, row) => (column === naming?.name ? (sampleNames[row] ?? '') : firstIn(column)),
    };
  }

  opening.slice(firstRow).forEach(add);
  return { add, finish };
}

/** Reads a CSV, a spreadsheet or Ag Leader's advanced text, a row at a time. */
export async function readPointTable(bytes: Uint8Array): Promise<PointFile> {
  const opening: Row[] = [];
  let table: ReturnType<typeof gatherer> | undefined;
  await eachRow(bytes, (row) => {
    if (table) table.add(row);
    else if (opening.push(rowOf(cellsIn(row), row.number)) === OPENING_ROWS) table = gatherer(opening, bytes.length);
  });
  return (table ?? gatherer(opening, bytes.length)).finish();
}
