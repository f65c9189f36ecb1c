import path from 'node:path';
import type { Geometry } from 'geojson';
import { parseDbf, parseShp } from 'shpjs';
import { boundaryOf } from '../../../domain/geometry/boundary';
import type { Boundary } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';
import { projectionOf } from './projection';
import { nestRings } from './rings';
import { orRefuse, type UploadedFile } from './unzip';

export interface ShapefileSet {
  name: string;
  shp: Buffer;
  dbf?: UploadedFile;
  prj?: string;
  cpg?: string;
}

export interface PolygonFeature {
  /** In WGS84 degrees, with closed rings. Null if the feature is a point, a line or empty. */
  boundary: Boundary | null;
  properties: Record<string, unknown>;
}

const SHAPE_TYPE_AT = 32;
const polygonTypes = [5, 15, 25];

/** Each .shp with the files that belong to it, whatever their letter case. */
export function shapefilesIn(files: readonly UploadedFile[]): ShapefileSet[] {
  const byPath = new Map(files.map((file) => [file.path.toLowerCase(), file]));
  return files
    .filter((file) => /\.shp$/i.test(file.path))
    .map((file) => {
      const beside = (extension: string) => byPath.get(file.path.toLowerCase().replace(/shp$/, extension));
      return {
        name: path.posix.parse(file.path).name,
        shp: file.bytes,
        dbf: beside('dbf'),
        prj: beside('prj')?.bytes.toString().trim(),
        cpg: beside('cpg')?.bytes.toString().trim(),
      };
    });
}

export const shapefileDamaged = (name: string) =>
  new Refusal('shapefile_damaged', `The shapefile “${name}” is damaged or cut short. Export it again.`, { name });

function ringsOf(lines: Geometry | null) {
  if (lines?.type === 'LineString') return [lines.coordinates];
  return lines?.type === 'MultiLineString' ? lines.coordinates : [];
}

function readFeatures({ name, shp, dbf: table, prj, cpg }: ShapefileSet): PolygonFeature[] {
  const dbf = table?.bytes;
  if (shp.readInt32BE(0) !== 9994 || shp.readInt32BE(24) * 2 > shp.length) throw shapefileDamaged(name);
  const type = shp.readInt32LE(SHAPE_TYPE_AT);
  if (!polygonTypes.includes(type)) return [];
  // shpjs drops rings that are wound the wrong way. Lines have the same layout, and it keeps all of those.
  const asLines = Buffer.from(shp);
  asLines.writeInt32LE(type - 2, SHAPE_TYPE_AT);
  const shapes = parseShp(asLines);
  if (dbf && (dbf.readUInt32LE(4) !== shapes.length || rowStart(dbf, shapes.length) > dbf.length)) {
    throw shapefileDamaged(name);
  }
  const rows = dbf ? parseDbf(dbf, Buffer.from(cpg || 'windows-1252')) : [];
  const toDegrees = projectionOf(prj);
  return shapes.flatMap((lines, index) => {
    const deleted = dbf?.[rowStart(dbf, index)] === '*'.charCodeAt(0);
    if (deleted) return [];
    const parts = nestRings(ringsOf(lines).map((ring) => ring.map(([x = NaN, y = NaN]) => toDegrees(x, y))));
    return { boundary: parts.length ? boundaryOf(parts) : null, properties: rows[index] ?? {} };
  });
}

const rowStart = (dbf: Buffer, row: number) => dbf.readUInt16LE(8) + row * dbf.readUInt16LE(10);

/** A shapefile's polygons; none if it holds points or lines. A blank number is NaN. */
export const readPolygons = (set: ShapefileSet) =>
  orRefuse(
    () => readFeatures(set),
    () => shapefileDamaged(set.name),
  );
