import { nameFromFile, type BoundaryPreview } from '../../../domain/imports/boundaries';
import { limits } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusal';
import { readPolygons, shapefilesIn, type PolygonFeature } from '../geo-files/shapefile';
import { taskDataIn } from '../geo-files/task-data';
import { filesIn, isZip, type NamedFile } from '../geo-files/unzip';
import { columnsOf, suggestCropColumn, suggestNameColumn } from './columns';
import { readGeoJson } from './geojson';
import { readKml } from './kml';
import { toField } from './mend';
import { readPartfields } from './partfields';

/** KML and GeoJSON are known by their content, since downloads and mail programs change names. */
function readText({ bytes }: NamedFile): PolygonFeature[][] {
  const decoder = new TextDecoder();
  const start = decoder.decode(bytes.subarray(0, 4096)).trimStart();
  if (start.startsWith('<') && /<(kml:)?kml\b/.test(start)) return [readKml(decoder.decode(bytes))];
  const isGeoJson = /^[[{]/.test(start) && (bytes.includes('"coordinates"') || bytes.includes('"Feature'));
  return isGeoJson ? [readGeoJson(decoder.decode(bytes))] : [];
}

function readFeatures(bytes: Uint8Array, fileName: string): PolygonFeature[] {
  if (!bytes.length) throw new Refusal('boundaries_empty', 'The file is empty.');
  if (/\.(shp|shx|dbf|prj)$/i.test(fileName) && !isZip(bytes)) {
    throw new Refusal(
      'shapefile_not_zipped',
      'A shapefile is several files. Zip the .shp, .dbf and .prj together, and choose the zip.',
    );
  }
  const files = filesIn(bytes, fileName);
  const sources = [
    ...shapefilesIn(files).map(readPolygons),
    ...taskDataIn(files).map(readPartfields),
    ...files.flatMap(readText),
  ];
  if (!sources.length) {
    throw new Refusal(
      'boundaries_unreadable',
      'This is not a zipped shapefile, nor a KML, KMZ, GeoJSON or ISOXML file in UTF-8.',
    );
  }
  return sources.flat();
}

/** The fields in a file, and the shapes in it that cannot be fields. */
export function readBoundaries(bytes: Uint8Array, fileName: string): BoundaryPreview {
  const features = readFeatures(bytes, fileName);
  const max = limits.importedFields;
  if (!features.some((feature) => feature.boundary)) {
    throw new Refusal(
      'boundaries_none',
      'The file has no coordinates of field outlines. Points and lines cannot be fields.',
    );
  }
  if (features.length > max) {
    throw new Refusal('boundaries_too_many', `The file is too large: it holds more than ${max} shapes.`, { max }, 413);
  }

  const columns = columnsOf(features);
  const names = suggestNameColumn(columns);
  const preview: BoundaryPreview = {
    fields: [],
    skipped: [],
    columns: columns.map((column) => column.name),
    nameColumn: names?.name ?? null,
    cropColumn: suggestCropColumn(columns)?.name ?? null,
  };
  features.forEach(({ boundary }, index) => {
    const name = names?.values[index] || nameFromFile(fileName, index, features.length);
    try {
      if (!boundary) throw new Refusal('boundary_missing', 'It has no outline.');
      preview.fields.push({ name, ...toField(boundary), values: columns.map(({ values }) => values[index] ?? '') });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      preview.skipped.push({ name, code: error.code, reason: error.message, params: error.params });
    }
  });
  return preview;
}
