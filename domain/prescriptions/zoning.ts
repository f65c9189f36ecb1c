import { contours } from 'd3-contour';
import { difference, intersection } from 'polyclip-ts';
import { areaHaOf, boundaryOf, extentOf, partsOf } from '../geometry/boundary';
import { signedArea, trimmed } from '../geometry/plane';
import { simplified } from '../geometry/simplify';
import type { Boundary, Position } from '../records/parts';
import { cellsOver, positionIn, rasterise } from './raster';
import { NO_ZONE, type Frame } from './rate-map';
import { meanOf, surfaceOf, type ZoneSource } from './surface';

export const zoneCounts = [2, 3, 4, 5, 6];

export interface Zone {
  boundary: Boundary;
  areaHa: number;
  /** The layer's average there. Null for a whole field at one rate. */
  mean: number | null;
}

const CELL_METRES = 10;
const MAX_CELLS = 2500;
const MARGIN_CELLS = 2;
const SMALLEST_PATCH_CELLS = 4;
const OUTLINE_TOLERANCE_M = 2;
const CLUSTERING_PASSES = 20;

/** Reaches past the boundary, because a contour turns in at the edge of its frame. */
function frameAround(boundary: Boundary): Frame {
  const frame = cellsOver(extentOf(boundary), CELL_METRES, MAX_CELLS);
  const [west, south] = positionIn(frame, -MARGIN_CELLS, -MARGIN_CELLS);
  return { ...frame, west, south, columns: frame.columns + 2 * MARGIN_CELLS, rows: frame.rows + 2 * MARGIN_CELLS };
}

/** Groups like values by k-means. Values that hardly differ give fewer groups than were asked for. */
function clusterMeans(values: number[], count: number): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  if (high - low <= Math.abs(high) * 1e-6) return [meanOf(values)];
  let means = Array.from({ length: count }, (_, index) => low + ((index + 0.5) / count) * (high - low));
  for (let pass = 0; pass < CLUSTERING_PASSES; pass++) {
    const breaks = breaksBetween(means);
    const groups = means.map((): number[] => []);
    for (const value of values) groups[breaks.findIndex((limit) => value < limit)]?.push(value);
    means = groups.filter((group) => group.length).map(meanOf);
  }
  return means;
}

/** The value at which each group ends. */
const breaksBetween = (means: number[]) => means.map((mean, index) => (mean + (means[index + 1] ?? Infinity)) / 2);

function groundAbove(limit: number, values: number[], frame: Frame): Position[][][] {
  const { coordinates } = contours().size([frame.columns, frame.rows]).contour(values, limit);
  const isWorkable = (ring: Position[] = []) => Math.abs(signedArea(ring)) >= SMALLEST_PATCH_CELLS;
  const onEarth = (ring: Position[]) => ring.map(([x, y]) => trimmed(positionIn(frame, x, y)));
  return (coordinates as Position[][][])
    .filter(([outer]) => isWorkable(outer))
    .map((rings) => rings.filter(isWorkable).map((ring) => simplified(onEarth(ring), OUTLINE_TOLERANCE_M)));
}

/** Divides a whole field into at most `count` zones, lowest first. None if the source has no values there. */
export function zonesFrom(source: ZoneSource, boundary: Boundary, count: number): Zone[] {
  const frame = frameAround(boundary);
  const values = surfaceOf(source, frame) ?? [];
  const { cells } = rasterise({ boundaries: [boundary] }, frame);
  const inField = values.filter((_, cell) => cells[cell] !== NO_ZONE);
  if (!inField.length) return [];

  const means = clusterMeans(inField, count);
  // Each zone is cut from what the lower ones left, so zones neither overlap nor leave gaps.
  let left = partsOf(boundary);
  return breaksBetween(means).flatMap((limit, index) => {
    let parts = left;
    if (limit < Infinity) {
      const higher = groundAbove(limit, values, frame);
      parts = difference(left, higher);
      left = intersection(left, higher);
    }
    const zone = boundaryOf(parts);
    return parts.length ? { boundary: zone, areaHa: areaHaOf(zone), mean: means[index] ?? null } : [];
  });
}
