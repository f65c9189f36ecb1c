import { XMLBuilder } from 'fast-xml-parser';
import { strToU8, zipSync } from 'fflate';
import type { Boundary, Position } from '../records/parts';
import { partsOf, wound } from './boundary';
import { writeShapefile } from './shapefile';

interface ExportedField {
  name: string;
  crop: string | null;
  areaHa: number;
  boundary: Boundary;
}

const AREA_DECIMALS = 4;

function toGeoJson(fields: readonly ExportedField[]) {
  const features = fields.map(({ name, crop, areaHa, boundary }) => ({
    type: 'Feature',
    properties: { name, crop, area_ha: Number(areaHa.toFixed(AREA_DECIMALS)) },
    geometry: wound(boundary, 'anticlockwise'),
  }));
  return strToU8(JSON.stringify({ type: 'FeatureCollection', features }));
}

/** XML has no way to write control characters, even escaped. */
const printable = (text: string) => text.replace(/[^\t\n\r\u0020-\ufffd]/g, ' ');

const linearRing = (ring: Position[]) => ({ LinearRing: { coordinates: ring.map(([x, y]) => `${x},${y}`).join(' ') } });

function toPlacemark({ name, crop, areaHa, boundary }: ExportedField) {
  const Polygon = partsOf(wound(boundary, 'anticlockwise')).map(([outer = [], ...holes]) => ({
    outerBoundaryIs: linearRing(outer),
    innerBoundaryIs: holes.map(linearRing),
  }));
  const Data = [
    { '@_name': 'crop', value: printable(crop ?? '') },
    { '@_name': 'area_ha', value: areaHa.toFixed(AREA_DECIMALS) },
  ];
  return {
    name: printable(name),
    styleUrl: '#field',
    ExtendedData: { Data },
    ...(Polygon.length > 1 ? { MultiGeometry: { Polygon } } : { Polygon }),
  };
}

function toKml(fields: readonly ExportedField[]) {
  // Without a style, Google Earth fills each field with solid white.
  const Style = { '@_id': 'field', LineStyle: { color: 'ffffffff', width: 2 }, PolyStyle: { color: '401f7a1f' } };
  const document = {
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    kml: { '@_xmlns': 'http://www.opengis.net/kml/2.2', Document: { Style, Placemark: fields.map(toPlacemark) } },
  };
  return strToU8(new XMLBuilder({ ignoreAttributes: false, format: true }).build(document));
}

function toZippedShapefile(fields: readonly ExportedField[]) {
  const files = writeShapefile(
    [{ name: 'name' }, { name: 'crop' }, { name: 'area_ha', decimals: AREA_DECIMALS }],
    fields.map(({ name, crop, areaHa, boundary }) => ({ boundary, values: [name, crop, areaHa] })),
  );
  return zipSync(Object.fromEntries(Object.entries(files).map(([extension, bytes]) => [`fields.${extension}`, bytes])));
}

export const boundaryFormats = {
  shapefile: { extension: 'zip', mimeType: 'application/zip', write: toZippedShapefile },
  kml: { extension: 'kml', mimeType: 'application/vnd.google-earth.kml+xml', write: toKml },
  geojson: { extension: 'geojson', mimeType: 'application/geo+json', write: toGeoJson },
};
export type BoundaryFormat = keyof typeof boundaryFormats;
