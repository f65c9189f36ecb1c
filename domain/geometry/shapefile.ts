import { strToU8 } from 'fflate';
import { sumBy } from '../lists';
import type { Boundary } from '../records/parts';
import { boundsAround, closed, extentOf, partsOf, wound, type Bounds } from './boundary';

interface ShapeColumn {
  /** At most 10 ASCII characters. */
  name: string;
  /** Makes the column numeric. Without it, the column holds text. */
  decimals?: number;
}

interface ShapeRow {
  boundary: Boundary;
  /** One for each column. */
  values: (string | number | null)[];
}

const WGS84 =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';
const HEADER_BYTES = 100;
const POLYGON = 5;
const LONGEST_TEXT = 254;
const SPACE = 0x20;

function writeDoubles(view: DataView, at: number, values: readonly number[]) {
  values.forEach((value, index) => view.setFloat64(at + index * 8, value, true));
}

/** An empty .shp or .shx. Both give lengths and offsets in 16-bit words. */
function withHeader(bodyBytes: number, bounds: Bounds) {
  const view = new DataView(new ArrayBuffer(HEADER_BYTES + bodyBytes));
  view.setInt32(0, 9994);
  view.setInt32(24, view.byteLength / 2);
  view.setInt32(28, 1000, true);
  view.setInt32(32, POLYGON, true);
  writeDoubles(view, 36, bounds);
  return view;
}

function writeShapes(rows: readonly ShapeRow[]) {
  const records = rows.map(({ boundary }) => {
    const rings = partsOf(wound(boundary, 'clockwise')).flat().map(closed);
    const points = sumBy(rings, (ring) => ring.length);
    return { rings, points, bounds: extentOf(boundary), bytes: 44 + rings.length * 4 + points * 16 };
  });
  const all = boundsAround(rows) ?? [0, 0, 0, 0];
  const bodyBytes = sumBy(records, ({ bytes }) => 8 + bytes);
  const [shp, shx] = [withHeader(bodyBytes, all), withHeader(records.length * 8, all)];

  let at = HEADER_BYTES;
  records.forEach(({ rings, points, bounds, bytes }, index) => {
    shx.setInt32(HEADER_BYTES + index * 8, at / 2);
    shx.setInt32(HEADER_BYTES + index * 8 + 4, bytes / 2);
    shp.setInt32(at, index + 1);
    shp.setInt32(at + 4, bytes / 2);
    shp.setInt32(at + 8, POLYGON, true);
    writeDoubles(shp, at + 12, bounds);
    shp.setInt32(at + 44, rings.length, true);
    shp.setInt32(at + 48, points, true);
    let written = 0;
    rings.forEach((ring, part) => {
      shp.setInt32(at + 52 + part * 4, written, true);
      for (const [x, y] of ring) writeDoubles(shp, at + 52 + rings.length * 4 + 16 * written++, [x, y]);
    });
    at += 8 + bytes;
  });
  return { shp: new Uint8Array(shp.buffer), shx: new Uint8Array(shx.buffer) };
}

function cellOf(value: string | number | null | undefined, decimals: number | undefined): Uint8Array {
  const bytes = strToU8(
    typeof value === 'number' && decimals !== undefined ? value.toFixed(decimals) : `${value ?? ''}`,
  );
  let end = LONGEST_TEXT;
  // Never cuts through the middle of a character.
  while ((bytes[end] ?? 0) >> 6 === 0b10) end--;
  return bytes.subarray(0, end);
}

function writeTable(columns: readonly ShapeColumn[], rows: readonly ShapeRow[]) {
  const filled = columns.map(({ name, decimals }, index) => {
    const cells = rows.map(({ values }) => cellOf(values[index], decimals));
    const width = cells.reduce((widest, cell) => Math.max(widest, cell.length), (decimals ?? 0) + 2);
    return { name, decimals, cells, width };
  });
  const headerBytes = 33 + filled.length * 32;
  const rowBytes = filled.reduce((sum, { width }) => sum + width, 1);
  const dbf = new Uint8Array(headerBytes + rows.length * rowBytes + 1).fill(SPACE, headerBytes);
  const view = new DataView(dbf.buffer);
  const today = new Date();
  dbf.set([3, today.getFullYear() - 1900, today.getMonth() + 1, today.getDate()]);
  view.setUint32(4, rows.length, true);
  view.setUint16(8, headerBytes, true);
  view.setUint16(10, rowBytes, true);
  dbf[headerBytes - 1] = 0x0d;
  dbf[dbf.length - 1] = 0x1a;

  let start = headerBytes + 1;
  filled.forEach(({ name, decimals, cells, width }, index) => {
    const numeric = decimals !== undefined;
    dbf.set(strToU8(name).subarray(0, 10), 32 + index * 32);
    dbf.set([(numeric ? 'N' : 'C').charCodeAt(0), 0, 0, 0, 0, width, decimals ?? 0], 43 + index * 32);
    cells.forEach((cell, row) => dbf.set(cell, start + row * rowBytes + (numeric ? width - cell.length : 0)));
    start += width;
  });
  return dbf;
}

/** The files of a polygon shapefile in WGS84 with UTF-8 text, by extension. */
export const writeShapefile = (
  columns: readonly ShapeColumn[],
  rows: readonly ShapeRow[],
): Record<'shp' | 'shx' | 'dbf' | 'prj' | 'cpg', Uint8Array> => ({
  ...writeShapes(rows),
  dbf: writeTable(columns, rows),
  prj: strToU8(WGS84),
  cpg: strToU8('UTF-8'),
});
