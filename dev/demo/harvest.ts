import { frameOver, maskOf } from '../../domain/layers/grid';
import type { Boundary, Position } from '../../domain/records/parts';

/** Positions this many metres apart inside a boundary, row by row as a machine would drive. */
export function positionsOver(boundary: Boundary, metres: number): Position[] {
  const frame = frameOver(boundary, metres, Infinity);
  const {
    bounds: [west, south, east, north],
    columns,
    rows,
  } = frame;
  const positions: Position[] = [];
  maskOf(frame, boundary).forEach((inside, cell) => {
    const [x, y] = [((cell % columns) + 0.5) / columns, (Math.floor(cell / columns) + 0.5) / rows];
    if (inside) positions.push([west + x * (east - west), north - y * (north - south)]);
  });
  return positions;
}

/** How good the ground is at a place, from about -1 to 1. Each `seed` gives another pattern of ridges and hollows. */
export function groundAt([longitude, latitude]: Position, seed = 0): number {
  const [x, y] = [longitude * 900 + seed * 7, latitude * 1100 + seed * 3];
  return (
    0.55 * Math.sin(0.5 * x + 1.3 * Math.sin(0.43 * y)) +
    0.3 * Math.sin(1.1 * y + 1.6 * Math.cos(0.8 * x)) +
    0.15 * Math.sin(2.3 * x + 1.7 * y + 2 * Math.sin(1.9 * y))
  );
}

/** A repeatable jitter from -1 to 1. */
export const jitter = (index: number) => (Math.sin(index * 12.9898) * 43_758.5453) % 1;

/** What a monitor logs as its `index`th point, with the zeros and spikes that real ones have. */
export function loggedYield(position: Position, index: number, meanTHa: number): number {
  const fault = index % 53 === 0 ? 0 : index % 131 === 0 ? 4 : 1;
  return meanTHa * fault * (1 + 0.3 * groundAt(position) + 0.08 * jitter(index));
}
