import { extentOf, partsOf, type Bounds } from '../geometry/boundary';
import type { Boundary, Position } from '../records/parts';

/** Equal cells over some bounds, numbered row by row from the north-west corner. */
export interface Frame {
  bounds: Bounds;
  columns: number;
  rows: number;
}

export interface Grid extends Frame {
  /** One value a cell, NaN where there is none. */
  values: Float32Array;
}

const METRES_PER_DEGREE = 111_195;

/** How far some bounds reach from west to east and from south to north. Good to 1% across a farm. */
export function spanInMetres([west, south, east, north]: Bounds): [width: number, height: number] {
  const narrowing = Math.cos(((south + north) * Math.PI) / 360);
  return [(east - west) * METRES_PER_DEGREE * narrowing, (north - south) * METRES_PER_DEGREE];
}

/** A frame over a boundary. Its cells are `cellMetres` across, or as much larger as keeps them near `maxCells`. */
export function frameOver(boundary: Boundary, cellMetres: number, maxCells: number): Frame {
  const bounds = extentOf(boundary);
  const [width, height] = spanInMetres(bounds);
  const cell = Math.max(cellMetres, Math.sqrt((width * height) / maxCells), Math.max(width, height) / maxCells);
  return { bounds, columns: Math.ceil(width / cell) || 1, rows: Math.ceil(height / cell) || 1 };
}

/** The number of the cell that holds a position, or -1 outside the frame. */
export function cellAt({ bounds, columns, rows }: Frame, longitude: number, latitude: number): number {
  const x = (longitude - bounds[0]) / (bounds[2] - bounds[0]);
  const y = (bounds[3] - latitude) / (bounds[3] - bounds[1]);
  return x >= 0 && x < 1 && y >= 0 && y < 1 ? ((y * rows) | 0) * columns + ((x * columns) | 0) : -1;
}

export function valueAt(grid: Grid, [longitude, latitude]: Position): number | null {
  const value = grid.values[cellAt(grid, longitude, latitude)] ?? NaN;
  return Number.isNaN(value) ? null : value;
}

const firstFrom = (at: number, count: number) => Math.min(count, Math.max(0, Math.ceil(at)));

/** Adds the cell at which an edge, measured in cells, crosses the middle of each row. */
function addCrossings(crossings: number[], [x1, y1]: Position, [x2, y2]: Position, columns: number, rows: number) {
  const end = firstFrom(Math.max(y1, y2), rows);
  for (let row = firstFrom(Math.min(y1, y2), rows); row < end; row++) {
    crossings.push(row * columns + firstFrom(x1 + ((row - y1) / (y2 - y1)) * (x2 - x1), columns));
  }
}

/** 1 for each cell whose centre is inside the boundary, and 0 for the rest. A `mask` to fill must be clear. */
export function maskOf(frame: Frame, boundary: Boundary, mask = new Uint8Array(frame.columns * frame.rows)) {
  const { columns, rows } = frame;
  const [west, south, east, north] = frame.bounds;
  const inCells = ([longitude, latitude]: Position): Position => [
    ((longitude - west) / (east - west)) * columns - 0.5,
    ((north - latitude) / (north - south)) * rows - 0.5,
  ];

  for (const rings of partsOf(boundary)) {
    // Each row is crossed an even number of times, so in cell order the crossings pair up into runs.
    const crossings: number[] = [];
    for (const corners of rings.map((ring) => ring.map(inCells))) {
      corners.forEach((corner, index) =>
        addCrossings(crossings, corner, corners[(index + 1) % corners.length] ?? corner, columns, rows),
      );
    }
    const ordered = new Uint32Array(crossings).sort();
    for (let at = 0; at < ordered.length; at += 2) mask.fill(1, ordered[at], ordered[at + 1]);
  }
  return mask;
}
