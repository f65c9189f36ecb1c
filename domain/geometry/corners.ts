import type { Boundary, Position } from '../records/parts';
import { boundaryOf, closed, partsOf } from './boundary';
import { trimmed } from './plane';

/** A boundary being drawn: its parts, each a list of rings that do not repeat their first corner. */
export type Sketch = Position[][][];

export interface CornerAddress {
  part: number;
  ring: number;
  index: number;
}

export const emptySketch: Sketch = [[[]]];

export const sketchOf = (boundary: Boundary): Sketch =>
  partsOf(boundary).map((rings) => rings.map((ring) => ring.slice(0, -1)));

export const sketchBoundary = (sketch: Sketch) => boundaryOf(sketch.map((rings) => rings.map(closed)));

/** Every corner, with the one that follows it. */
export const cornersIn = (sketch: Sketch) =>
  sketch.flatMap((rings, part) =>
    rings.flatMap((corners, ring) =>
      corners.map((position, index) => ({
        address: { part, ring, index },
        position,
        next: corners[(index + 1) % corners.length] ?? position,
      })),
    ),
  );

const spliced = (sketch: Sketch, at: CornerAddress, removed: number, added: Position[]): Sketch =>
  sketch.map((rings, part) =>
    rings.map((corners, ring) =>
      part === at.part && ring === at.ring
        ? [...corners.slice(0, at.index), ...added.map(trimmed), ...corners.slice(at.index + removed)]
        : corners,
    ),
  );

export const insertCorner = (sketch: Sketch, at: CornerAddress, position: Position) =>
  spliced(sketch, at, 0, [position]);

export const appendCorner = (sketch: Sketch, position: Position) =>
  insertCorner(sketch, { part: 0, ring: 0, index: Infinity }, position);

export const moveCorner = (sketch: Sketch, at: CornerAddress, position: Position) => spliced(sketch, at, 1, [position]);

/** A hole or an extra part goes altogether once it has fewer than three corners. */
export function removeCorner(sketch: Sketch, at: CornerAddress): Sketch {
  const parts = spliced(sketch, at, 1, []).map((rings) =>
    rings.filter((corners, ring) => !ring || corners.length >= 3),
  );
  return parts.length > 1 ? parts.filter(([outer = []]) => outer.length >= 3) : parts;
}
