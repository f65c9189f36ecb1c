import geodesic from 'geographiclib-geodesic';
import { limits } from '../limits';
import type { Boundary, Position } from '../records/parts';
import { Refusal } from '../refusal';

export const MIN_FIELD_HA = 0.01;

export type Bounds = [west: number, south: number, east: number, north: number];

/** A boundary's parts, each an outer ring followed by its holes. */
export const partsOf = (boundary: Boundary): Position[][][] =>
  boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;

export function ringAreaHa(ring: Position[]): number {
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
  for (const [longitude, latitude] of positions) {
    west = Math.min(west, longitude);
    east = Math.max(east, longitude);
    south = Math.min(south, latitude);
    north = Math.max(north, latitude);
  }
  return west <= east ? [west, south, east, north] : null;
}

export const cornersOf = (boundary: Boundary) => partsOf(boundary).flatMap((rings) => rings.flatMap((ring) => ring));

/** The area of a boundary that is fit to be a field; any other is refused. */
export function measureField(boundary: Boundary): number {
  const max = limits.boundaryVertices;
  if (cornersOf(boundary).length > max) {
    throw new Refusal('boundary_too_detailed', `A boundary can have at most ${max} points.`, { max });
  }
  if (partsOf(boundary).some((rings) => rings.some((ring) => ring.length < 4))) {
    throw new Refusal('boundary_too_few_points', 'A boundary needs at least 3 points.');
  }
  const areaHa = areaHaOf(boundary);
  if (!(areaHa >= MIN_FIELD_HA)) throw new Refusal('boundary_too_small', 'A field must cover at least 0.01 ha.');
  return areaHa;
}
