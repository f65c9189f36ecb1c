import { layerLimits } from '../../../../domain/layers/import';
import { Refusal } from '../../../../domain/refusal';
import { decimalMarkOf } from '../../tables/numbers';
import { eachRow, textOf, type Cell } from '../../tables/read';
import { checkSize, type PointFile } from '../points';
import { columnReader } from './cells';
import { findLayout } from './layout';
import { placesFromWkt } from './wkt';

type Row = [cells: Cell[], rowNumber: number];

/** Enough rows to find the header beneath any titles, and to tell the decimal mark. */
const OPENING_ROWS = 60;

/** Works out a table's layout from its opening rows, and gathers those and all later ones into columns. */
function gatherer(opening: Row[]) {
  const { headings, firstRow, place } = findLayout(opening.map(([cells]) => cells));
  const sample = opening.slice(firstRow).map(([cells]) => cells);
  // Degrees are never grouped in thousands, so any mark in them is the file's decimal mark.
  const degrees = 'x' in place ? sample.map((cells) => `${cells[place.x]} ${cells[place.y]}`).join(' ') : '';
  const fileMark = /\d,\d/.test(degrees) ? ',' : /\d\.\d/.test(degrees) ? '.' : decimalMarkOf(sample.flat());
  const found = headings.map((heading, column) =>
    columnReader(
      heading,
      sample.map((cells) => cells[column] ?? ''),
      fileMark,
    ),
  );
  const names = found.map(({ name }) => name);
  const readers = found.map(({ readInto }) => readInto);
  const written: Cell[][] = [];
  const geometries: string[] = [];
  let capacity = 4096;
  let columns = headings.map(() => new Float64Array(capacity));
  let count = 0;

  function add(cells: Cell[], row: number) {
    // The extra cell has pushed the others along, under the wrong headings.
    if (cells.length > headings.length && cells.slice(headings.length).some(textOf)) {
      throw new Refusal('layer_ragged_row', `Row ${row} has more cells than the file has headings.`, { row });
    }
    checkSize(count + 1, headings.length);
    if (count === capacity) {
      capacity *= 4;
      columns = columns.map((values) => {
        const longer = new Float64Array(capacity);
        longer.set(values);
        return longer;
      });
    }
    for (let column = 0; column < columns.length; column++) {
      const values = columns[column];
      if (values) readers[column]?.(values, count, cells[column] ?? '');
    }
    if ('wkt' in place) geometries.push(textOf(cells[place.wkt]));
    // A copy, since V8 would otherwise learn that the parser's rows live long, and collect all later ones slowly.
    if (count++ < layerLimits.samples) written.push(cells.slice());
  }

  function finish(): PointFile {
    const valuesOf = (column: number) => columns[column]?.subarray(0, count) ?? new Float64Array();
    return {
      ...('x' in place ? { longitudes: valuesOf(place.x), latitudes: valuesOf(place.y) } : placesFromWkt(geometries)),
      columns: names.map((name, column) => ({ name, values: valuesOf(column) })),
      textAt: (column, row) => textOf(written[row]?.[names.indexOf(column)]),
    };
  }

  for (const row of opening.slice(firstRow)) add(...row);
  return { add, finish };
}

/** Reads a CSV, a spreadsheet or Ag Leader's advanced text, a row at a time. */
export async function readPointTable(bytes: Uint8Array): Promise<PointFile> {
  const opening: Row[] = [];
  let table: ReturnType<typeof gatherer> | undefined;
  await eachRow(bytes, (cells, rowNumber) => {
    if (table) table.add(cells, rowNumber);
    else if (opening.push([cells, rowNumber]) === OPENING_ROWS) table = gatherer(opening);
  });
  return (table ?? gatherer(opening)).finish();
}
