import { Refusal } from '../../../../domain/refusal';
import { projectionOf, type ToDegrees } from '../../geo-files/projection';
import { shapefileDamaged, type ShapefileSet } from '../../geo-files/shapefile';
import { refuse } from '../../geo-files/unzip';
import { checkSize, joined, type Places, type PointFile } from '../points';
import { readDbf } from './dbf';

const FILE_CODE = 9994;
const HEADER_BYTES = 100;

/** Where x lies in a record of each type: Point and MultiPoint, each plain, with Z and with M. */
const xOffsets: Record<number, number> = { 1: 4, 11: 4, 21: 4, 8: 40, 18: 40, 28: 40 };

/** Fills in the place of each point that has one, and gives the byte after the last point. */
function readPlaces(shp: DataView, xOffset: number, deleted: Uint8Array, toDegrees: ToDegrees, places: Places) {
  const { longitudes, latitudes } = places;
  let at = HEADER_BYTES;
  for (let row = 0; row < deleted.length; row++) {
    const x = at + 8 + xOffset;
    const isNull = shp.getInt32(at + 8, true) === 0;
    at += 8 + shp.getUint32(at + 4) * 2;
    if (isNull || x + 16 > at || deleted[row] || !(Math.abs(shp.getFloat64(x, true)) < 1e38)) continue;
    const position = toDegrees(shp.getFloat64(x, true), shp.getFloat64(x + 8, true));
    longitudes[row] = position[0];
    latitudes[row] = position[1];
  }
  return at;
}

async function readOne({ name, shp, dbf, prj, cpg }: ShapefileSet): Promise<PointFile | undefined> {
  if (shp.readInt32BE(0) !== FILE_CODE) throw shapefileDamaged(name);
  const xOffset = xOffsets[shp.readInt32LE(32)];
  if (!xOffset) return undefined;
  if (!dbf) {
    const message = `The shapefile “${name}” came without its .dbf file. Zip its .shp, .dbf and .prj files together.`;
    throw new Refusal('layer_no_dbf', message, { name });
  }
  const { count, columns, textAt, deleted } = await readDbf(dbf, cpg);
  const view = new DataView(shp.buffer, shp.byteOffset, shp.length);
  const places = { longitudes: new Float64Array(count), latitudes: new Float64Array(count) };
  const end = readPlaces(view, xOffset, deleted, projectionOf(prj), places);
  // More points than rows means that the two files do not belong together.
  if (end + 8 < Math.min(shp.length, view.getUint32(24) * 2)) throw shapefileDamaged(name);
  return { ...places, columns, textAt, title: name };
}

function merged(files: PointFile[]): PointFile {
  const names = [...new Set(files.flatMap(({ columns }) => columns.map(({ name }) => name)))];
  const longitudes = joined(files.map((file) => file.longitudes));
  checkSize(longitudes.length, names.length);
  const valuesIn = (file: PointFile, column: string) =>
    file.columns.find(({ name }) => name === column)?.values ?? new Float64Array(file.longitudes.length).fill(NaN);
  return {
    longitudes,
    latitudes: joined(files.map((file) => file.latitudes)),
    columns: names.map((name) => ({ name, values: joined(files.map((file) => valuesIn(file, name))) })),
    title: files.map(({ title }) => title).join(' '),
    textAt(column, row) {
      let start = 0;
      const file = files.find((each) => row < (start += each.longitudes.length));
      return file?.textAt(column, row - start + file.longitudes.length) ?? '';
    },
  };
}

/** Reads the point shapefiles of an archive as one file, since farm software exports one for each field or load. */
export async function readShapefiles(sets: ShapefileSet[]): Promise<PointFile> {
  const files: PointFile[] = [];
  let points = 0;
  for (const set of sets) {
    const file = await readOne(set).catch((cause) => refuse(cause, () => shapefileDamaged(set.name)));
    if (!file) continue;
    checkSize((points += file.longitudes.length), file.columns.length);
    files.push(file);
  }
  if (files.length) return merged(files);
  throw new Refusal('layer_not_points', 'This shapefile holds polygons or lines. Export the data as points.');
}
