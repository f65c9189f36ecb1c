import type { GeoJSON, Geometry, Position as LoosePosition } from 'geojson';
import { boundaryOf, closed } from '../../../domain/geometry/boundary';
import { Refusal } from '../../../domain/refusal';
import { inDegrees, projectionOf, type ToDegrees } from '../geo-files/projection';
import type { PolygonFeature } from '../geo-files/shapefile';
import { orRefuse } from '../geo-files/unzip';

/** Runs of EPSG codes that are UTM zones, on datums within two metres of WGS84. */
const utmCodes = [
  { first: 32601, last: 32660, zone: 1 },
  { first: 32701, last: 32760, zone: 1, south: true },
  { first: 25828, last: 25838, zone: 28 },
  { first: 26901, last: 26923, zone: 1 },
  { first: 28348, last: 28358, zone: 48, south: true },
  { first: 7846, last: 7859, zone: 46, south: true },
  { first: 31965, last: 31976, zone: 11 },
  { first: 31977, last: 31985, zone: 17, south: true },
];
const WEB_MERCATOR = 3857;

const asDegrees: ToDegrees = (x, y) => {
  if (inDegrees(x, y)) return [x, y];
  throw new Refusal(
    'not_longitude_latitude',
    'The coordinates are not longitude and latitude in degrees, in that order. Export the file again in WGS 84.',
  );
};

/** GeoJSON is meant to be in degrees, but GIS programs still write a `crs` that says otherwise. */
function projectionNamed(crs = ''): ToDegrees {
  const code = Number(/EPSG.*\D(\d+)$/i.exec(crs.slice(0, 100))?.[1]);
  if (code === WEB_MERCATOR) return projectionOf(`EPSG:${code}`);
  const utm = utmCodes.find(({ first, last }) => code >= first && code <= last);
  if (!utm) return asDegrees;
  return projectionOf(`+proj=utm +zone=${utm.zone + code - utm.first} ${utm.south ? '+south ' : ''}+datum=WGS84`);
}

type Content = NonNullable<GeoJSON<Geometry | null>>;

/** Some programs write `POLYGON` or `polygon`. */
const is = <T extends Content['type']>(content: Content | null, type: T): content is Extract<Content, { type: T }> =>
  String(content?.type).trim().toLowerCase() === type.toLowerCase();

function partsIn(geometry: Geometry | null): LoosePosition[][][] {
  if (is(geometry, 'Polygon')) return [geometry.coordinates];
  if (is(geometry, 'MultiPolygon')) return geometry.coordinates;
  if (is(geometry, 'GeometryCollection')) return geometry.geometries.flatMap(partsIn);
  if (!is(geometry, 'LineString')) return [];
  // A path that ends where it began is how some people draw a field.
  return String(geometry.coordinates[0]) === String(geometry.coordinates.at(-1)) ? [[geometry.coordinates]] : [];
}

export function featuresIn(content: Content, toDegrees = asDegrees): PolygonFeature[] {
  if (!content) return [];
  if (is(content, 'FeatureCollection')) return content.features.flatMap((each) => featuresIn(each, toDegrees));
  const [geometry, properties] = is(content, 'Feature') ? [content.geometry, content.properties] : [content];
  const parts = partsIn(geometry)
    .filter(([outer]) => outer?.length)
    .map((rings) => rings.map((ring) => closed(ring.map(([x, y]) => toDegrees(Number(x ?? NaN), Number(y ?? NaN))))));
  return [
    {
      boundary: parts.length ? boundaryOf(parts) : null,
      properties: (typeof properties === 'object' && properties) || {},
    },
  ];
}

export const readGeoJson = (text: string) =>
  orRefuse(
    () =>
      [JSON.parse(text) as GeoJSON & { crs?: { properties?: { name?: string } } }]
        .flat()
        .flatMap((content) => featuresIn(content, projectionNamed(content.crs?.properties?.name))),
    () => new Refusal('geojson_damaged', 'The GeoJSON file is damaged or cut short. Export it again.'),
  );
