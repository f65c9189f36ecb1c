import type { Position } from '../records/parts';

/** Metres east and north of a plane's origin. */
export type Point = [x: number, y: number];

const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS = Math.PI / 180;

/** Nine decimals of a degree are a tenth of a millimetre; more only lengthen the record. */
export const trimmed = (position: Position): Position => [
  Math.round(position[0] * 1e9) / 1e9,
  Math.round(position[1] * 1e9) / 1e9,
];

/** A flat map in metres, true to the WGS84 ellipsoid over the few kilometres around its origin. */
export function planeAround([longitude, latitude]: Position) {
  const squeeze = 1 - ECCENTRICITY_SQUARED * Math.sin(latitude * RADIANS) ** 2;
  const perDegreeEast = (RADIANS * EQUATOR_RADIUS_M * Math.cos(latitude * RADIANS)) / Math.sqrt(squeeze);
  const perDegreeNorth = (RADIANS * EQUATOR_RADIUS_M * (1 - ECCENTRICITY_SQUARED)) / squeeze ** 1.5;
  return {
    toMetres: (at: Position): Point => [(at[0] - longitude) * perDegreeEast, (at[1] - latitude) * perDegreeNorth],
    toPosition: ([x, y]: Point) => trimmed([longitude + x / perDegreeEast, latitude + y / perDegreeNorth]),
  };
}

export const metresBetween = (from: Position, to: Position) => Math.hypot(...planeAround(from).toMetres(to));

/** A ring's flat area in its own units: positive if it runs anticlockwise. */
export function signedArea(ring: readonly Point[]): number {
  let previous = ring.at(-1);
  if (!previous) return 0;
  const base = previous[1];
  let twice = 0;
  for (const point of ring) {
    twice += (previous[0] - point[0]) * (previous[1] - base + (point[1] - base));
    previous = point;
  }
  return twice / 2;
}
