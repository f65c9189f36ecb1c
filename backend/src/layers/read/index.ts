import { Refusal } from '../../../../domain/refusal';
import { shapefilesIn } from '../../geo-files/shapefile';
import { filesIn, isZip } from '../../geo-files/unzip';
import type { PointFile } from '../points';
import { readModus } from './modus';
import { readShapefiles } from './shapefile';
import { readPointTable } from './table';

const isJsonOrXml = (bytes: Uint8Array) =>
  /^\s*([{<]|\[\s*[{\]])/.test(new TextDecoder().decode(bytes.subarray(0, 200)));

const readText = (bytes: Uint8Array) => (isJsonOrXml(bytes) ? readModus(bytes) : readPointTable(bytes));

/** Reads any yield or soil file, going by what it holds and not by its name. */
export async function readPoints(bytes: Uint8Array, fileName: string): Promise<PointFile> {
  if (!isZip(bytes) && /\.(shp|shx|dbf|prj)$/i.test(fileName)) {
    const message = 'A shapefile is several files. Zip its .shp, .dbf and .prj files together, and choose the zip.';
    throw new Refusal('layer_not_zipped', message);
  }
  const files = filesIn(bytes, fileName);
  const shapefiles = shapefilesIn(files);
  if (shapefiles.length) return readShapefiles(shapefiles);
  if (!isZip(bytes) || files.some(({ path }) => path === 'xl/workbook.xml')) return readText(bytes);
  const [only, another] = files.filter(({ path }) => /\.(csv|txt|json|xml)$/i.test(path) && !/taskdata/i.test(path));
  if (only && !another) return readText(only.bytes);
  throw new Refusal(
    'layer_zip_contents',
    'The zip file must hold point shapefiles, or else a single CSV, Ag Leader text or Modus file.',
  );
}
