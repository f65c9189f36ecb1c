import type { Position } from '../records/parts';
import { planeAround, type Point } from './plane';

function distanceToSegment([x, y]: Point, [fromX, fromY]: Point, [toX, toY]: Point): number {
  const [dx, dy] = [toX - fromX, toY - fromY];
  const along = Math.min(Math.max(((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy || 1), 0), 1);
  return Math.sqrt((x - fromX - along * dx) ** 2 + (y - fromY - along * dy) ** 2);
}

/** A path without the points that move it by less than a distance on the ground (Douglas–Peucker). */
export function simplified(path: Position[], toleranceM: number): Position[] {
  if (!path[0]) return path;
  const points = path.map(planeAround(path[0]).toMetres);
  const at = (index: number) => points[index] ?? [0, 0];
  const kept = new Set([0, path.length - 1]);
  const stretches: [number, number][] = [[0, path.length - 1]];
  for (const [first, last] of stretches) {
    let [farthest, distance] = [0, toleranceM];
    for (let index = first + 1; index < last; index++) {
      const away = distanceToSegment(at(index), at(first), at(last));
      if (away > distance) [farthest, distance] = [index, away];
    }
    if (farthest) {
      kept.add(farthest);
      stretches.push([first, farthest], [farthest, last]);
    }
  }
  return path.filter((_, index) => kept.has(index));
}
