import type { Position } from '../records/parts';
import { planeAround, type Point } from './plane';

const ORIGIN: Point = [0, 0];

/** A map runs this on every corner of a farm before the engine has warmed up, when unpacking a pair is slow. */
function squaredDistanceToSegment(point: Point, from: Point, to: Point): number {
  const x = point[0] - from[0];
  const y = point[1] - from[1];
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  const along = Math.min(Math.max((x * dx + y * dy) / (dx * dx + dy * dy || 1), 0), 1);
  return (x - along * dx) ** 2 + (y - along * dy) ** 2;
}

/** A path without the points that move it by less than a distance on the ground (Douglas–Peucker). */
export function simplified(path: Position[], toleranceM: number): Position[] {
  if (!path[0]) return path;
  const points = path.map(planeAround(path[0]).toMetres);
  const kept = new Set([0, path.length - 1]);
  const stretches = [{ first: 0, last: path.length - 1 }];
  for (const { first, last } of stretches) {
    const from = points[first] ?? ORIGIN;
    const to = points[last] ?? ORIGIN;
    let farthest = 0;
    let most = toleranceM ** 2;
    for (let index = first + 1; index < last; index++) {
      const away = squaredDistanceToSegment(points[index] ?? ORIGIN, from, to);
      if (away <= most) continue;
      farthest = index;
      most = away;
    }
    if (farthest) {
      kept.add(farthest);
      stretches.push({ first, last: farthest }, { first: farthest, last });
    }
  }
  return path.filter((_, index) => kept.has(index));
}
