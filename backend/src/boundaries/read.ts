import type { Feature, FeatureCollection } from 'geojson';
import shp from 'shpjs';
import { Check } from 'typebox/value';
import { measureField } from '../../../domain/geometry/measure';
import type { BoundaryPreview } from '../../../domain/imports/boundaries';
import { Boundary } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';

async function readFeatures(bytes: Buffer, fileName: string): Promise<Feature[]> {
  try {
    const read = /\.zip$/i.test(fileName)
      ? await shp(bytes)
      : (JSON.parse(new TextDecoder().decode(bytes)) as FeatureCollection | Feature);
    return [read].flat().flatMap((item) => (item.type === 'Feature' ? [item] : [...item.features]));
  } catch {
    throw new Refusal('boundaries_unreadable', 'This is not a zipped shapefile or a GeoJSON file.');
  }
}

function nameOf({ properties }: Feature, index: number): string {
  const entries = Object.entries(properties ?? {});
  const named = entries.find(([key]) => /name|field|paddock/i.test(key)) ?? entries[0];
  return String(named?.[1] ?? '').trim() || String(index + 1);
}

export async function readBoundaries(bytes: Buffer, fileName: string): Promise<BoundaryPreview> {
  const preview: BoundaryPreview = { fields: [], skipped: [] };
  for (const [index, feature] of (await readFeatures(bytes, fileName)).entries()) {
    const name = nameOf(feature, index);
    const { geometry } = feature;
    if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') {
      preview.skipped.push({ name, code: 'not_a_polygon', reason: 'This shape is not a polygon.' });
      continue;
    }
    const boundary: unknown = { type: geometry.type, coordinates: geometry.coordinates };
    if (!Check(Boundary, boundary)) {
      throw new Refusal(
        'not_degrees',
        'The coordinates are not in degrees, and there is no .prj file to say what they are.',
      );
    }
    try {
      preview.fields.push({ name, ...measureField(boundary) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      preview.skipped.push({ name, code: error.code, reason: error.message });
    }
  }
  return preview;
}
