import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import geodesic from 'geographiclib-geodesic';
import polylabel from 'polylabel';
import type { Boundary, Position } from '../records/parts';
import { perObject } from '../remembered';
import { planeAround, signedArea } from './plane';

export type Bounds = [west: number, south: number, east: number, north: number];

/** A boundary's parts, each an outer ring followed by its holes. */
export const partsOf = (boundary: Boundary): Position[][][] =>
  boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;

export const boundaryOf = (parts: Position[][][]): Boundary =>
  parts[0] && parts.length === 1
    ? { type: 'Polygon', coordinates: parts[0] }
    : { type: 'MultiPolygon', coordinates: parts };

/** The boundary with each ring changed. Ring 0 of a part is its outer one. */
export const mapRings = (boundary: Boundary, change: (ring: Position[], index: number) => Position[]): Boundary =>
  boundary.type === 'Polygon'
    ? { type: 'Polygon', coordinates: boundary.coordinates.map(change) }
    : { type: 'MultiPolygon', coordinates: boundary.coordinates.map((rings) => rings.map(change)) };

export const cornersOf = (boundary: Boundary) => ([] as Position[]).concat(...partsOf(boundary).flat());

/** The ring, ending where it starts. */
export function closed(ring: Position[]): Position[] {
  const [first, last] = [ring[0], ring.at(-1)];
  return !first || (first[0] === last?.[0] && first[1] === last[1]) ? ring : [...ring, first];
}

/** Outer rings run the way named, and holes the other way. */
export const wound = (boundary: Boundary, outer: 'clockwise' | 'anticlockwise') =>
  mapRings(boundary, (ring, index) => {
    const wantsClockwise = (outer === 'clockwise') === (index === 0);
    return signedArea(ring) < 0 === wantsClockwise ? ring : [...ring].reverse();
  });

function ringAreaHa(ring: Position[]): number {
  const polygon = geodesic.Geodesic.WGS84.Polygon(false);
  for (const [longitude, latitude] of ring) polygon.AddPoint(latitude, longitude);
  return Math.abs(polygon.Compute(false, true).area ?? 0) / 10_000;
}

/** Geodesic area on the WGS84 ellipsoid, less the holes. */
export function areaHaOf(boundary: Boundary): number {
  return partsOf(boundary)
    .flatMap((rings) => rings.map((ring, index) => ringAreaHa(ring) * (index ? -1 : 1)))
    .reduce((sum, area) => sum + area, 0);
}

export function boundsOf(positions: Iterable<Position>): Bounds | null {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { 0: longitude, 1: latitude } of positions) {
    west = Math.min(west, longitude);
    east = Math.max(east, longitude);
    south = Math.min(south, latitude);
    north = Math.max(north, latitude);
  }
  return west <= east ? [west, south, east, north] : null;
}

export const overlaps = (a: Bounds, b: Bounds) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const within = (bounds: Bounds, [x, y]: Position) =>
  x >= bounds[0] && x <= bounds[2] && y >= bounds[1] && y <= bounds[3];

export const extentOf = perObject((boundary: Boundary): Bounds => boundsOf(cornersOf(boundary)) ?? [0, 0, 0, 0]);

export const diagonalOf = ([west, south, east, north]: Bounds): Position[] => [
  [west, south],
  [east, north],
];

export const boundsAround = (shapes: readonly { boundary: Boundary }[]) =>
  boundsOf(shapes.flatMap(({ boundary }) => diagonalOf(extentOf(boundary))));

/** Whether a position is on the land: inside a part, and not in one of its holes. */
export const contains = (boundary: Boundary, position: Position) =>
  within(extentOf(boundary), position) && booleanPointInPolygon(position, boundary);

/** The largest circle that fits in the largest part. */
export const innerCircle = perObject((boundary: Boundary) => {
  const size = ([outer = []]: Position[][]) => Math.abs(signedArea(outer));
  const rings = partsOf(boundary).reduce((largest, part) => (size(part) > size(largest) ? part : largest));
  const plane = planeAround(rings[0]?.[0] ?? [0, 0]);
  const flat = rings.map((ring) => ring.map(plane.toMetres));
  const pole = polylabel(flat, Math.sqrt(size(flat)) / 50 || 1);
  return { centre: plane.toPosition([pole[0], pole[1]]), radiusM: pole.distance };
});

/** A point well inside a field. A centroid can fall outside it, or in a hole. */
export const pointInside = (boundary: Boundary): Position => innerCircle(boundary).centre;
