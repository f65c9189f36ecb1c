import { partsOf, type Bounds } from '../geometry/boundary';
import { frameOver } from '../layers/grid';
import type { Boundary, Position } from '../records/parts';
import { NO_ZONE, type Frame, type ZoneGrid, type Zones } from './rate-map';

// prettier-ignore
export const rectangle = ([west, south, east, north]: Bounds): Boundary => ({
  type: 'Polygon',
  coordinates: [[[west, south], [east, south], [east, north], [west, north], [west, south]]],
});

/** Cells over some bounds: as fine as `finestMetres`, or as coarse as it takes to need about `maxCells`. */
export function cellsOver(bounds: Bounds, finestMetres: number, maxCells: number): Frame {
  const [west, south, east, north] = bounds;
  const { columns, rows } = frameOver(rectangle(bounds), finestMetres, maxCells);
  return { west, south, columns, rows, cellWidth: (east - west) / columns, cellHeight: (north - south) / rows };
}

/** The position this many cells east and north of a frame's corner. */
export const positionIn = (frame: Frame, column: number, row: number): Position => [
  frame.west + column * frame.cellWidth,
  frame.south + row * frame.cellHeight,
];

/** Gives `zone` to each cell whose centre is inside a polygon. */
function paint(
  { west, south, cellWidth, cellHeight, columns, rows, cells }: ZoneGrid,
  rings: Position[][],
  zone: number,
) {
  const crossings = new Map<number, number[]>();
  for (const ring of rings) {
    const points = ring.map(([x, y]): Position => [(x - west) / cellWidth - 0.5, (y - south) / cellHeight - 0.5]);
    points.forEach(([x, y], index) => {
      const [fromX, fromY] = points.at(index - 1) ?? [x, y];
      const end = Math.min(rows, Math.ceil(Math.max(y, fromY)));
      for (let row = Math.max(0, Math.ceil(Math.min(y, fromY))); row < end; row++) {
        const found = crossings.get(row) ?? [];
        found.push(fromX + ((row - fromY) * (x - fromX)) / (y - fromY));
        crossings.set(row, found);
      }
    });
  }
  for (const [row, found] of crossings) {
    const edges = found.sort((a, b) => a - b).map((x) => row * columns + Math.min(columns, Math.max(0, Math.ceil(x))));
    for (let edge = 0; edge + 1 < edges.length; edge += 2) cells.fill(zone, edges[edge], edges[edge + 1]);
  }
}

/** The zone at the centre of each of a frame's cells. */
export function rasterise(zones: Zones, frame: Frame): ZoneGrid {
  const grid = { ...frame, cells: new Array<number>(frame.columns * frame.rows).fill(NO_ZONE) };
  if ('boundaries' in zones) {
    zones.boundaries.forEach((boundary, zone) => partsOf(boundary).forEach((rings) => paint(grid, rings, zone)));
    return grid;
  }
  const source = zones.grid;
  for (let row = 0; row < frame.rows; row++) {
    const y = Math.floor((frame.south + (row + 0.5) * frame.cellHeight - source.south) / source.cellHeight);
    for (let column = 0; y >= 0 && y < source.rows && column < frame.columns; column++) {
      const x = Math.floor((frame.west + (column + 0.5) * frame.cellWidth - source.west) / source.cellWidth);
      if (x < 0 || x >= source.columns) continue;
      grid.cells[row * frame.columns + column] = source.cells[y * source.columns + x] ?? NO_ZONE;
    }
  }
  return grid;
}

interface Patch {
  zone: number;
  boundary: Boundary;
}

/** Zones as polygons, or null if that takes more than `limit`. A grid gives rectangles of like cells. */
export function patchesOf(zones: Zones, limit = Infinity): Patch[] | null {
  if ('boundaries' in zones)
    return zones.boundaries.length > limit ? null : zones.boundaries.map((boundary, zone) => ({ zone, boundary }));

  const { columns, rows, cells } = zones.grid;
  const blocks: { zone: number; left: number; right: number; bottom: number; top: number }[] = [];
  const latestFrom = new Map<number, (typeof blocks)[number]>();
  for (let row = 0; row < rows; row++) {
    for (let left = 0, right = 1; left < columns; left = right++) {
      const zone = cells[row * columns + left] ?? NO_ZONE;
      while (right < columns && cells[row * columns + right] === zone) right++;
      const below = latestFrom.get(left);
      if (below?.top === row && below.right === right && below.zone === zone) below.top++;
      else if (zone !== NO_ZONE) {
        const block = { zone, left, right, bottom: row, top: row + 1 };
        latestFrom.set(left, block);
        if (blocks.push(block) > limit) return null;
      }
    }
  }
  return blocks.map(({ zone, left, right, bottom, top }) => ({
    zone,
    boundary: rectangle([...positionIn(zones.grid, left, bottom), ...positionIn(zones.grid, right, top)]),
  }));
}
