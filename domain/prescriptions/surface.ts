import { planeAround } from '../geometry/plane';
import { valueAt, type Grid } from '../layers/grid';
import { sumOf } from '../lists';
import type { Position } from '../records/parts';
import { positionIn } from './raster';
import type { Frame } from './rate-map';

/** What zones are drawn from: a yield grid, or one measure of some soil samples. */
export type ZoneSource = { grid: Grid } | { positions: Position[]; values: (number | null)[] };

const SMOOTHING_PASSES = 2;
const READINGS = [0.25, 0.75];

/** Each cell becomes the mean of the known cells around it, so gaps also close by a cell. */
function blurred(values: number[], { columns, rows }: Frame, gapsOnly: boolean): number[] {
  return values.map((own, cell) => {
    if (gapsOnly && !Number.isNaN(own)) return own;
    const [column, row] = [cell % columns, Math.floor(cell / columns)];
    let [sum, count] = [0, 0];
    for (let y = Math.max(0, row - 1); y <= Math.min(rows - 1, row + 1); y++) {
      for (let x = Math.max(0, column - 1); x <= Math.min(columns - 1, column + 1); x++) {
        const value = values[y * columns + x] ?? NaN;
        if (Number.isNaN(value)) continue;
        sum += value;
        count++;
      }
    }
    return sum / count;
  });
}

const eachCell = ({ columns, rows }: Frame, value: (column: number, row: number) => number) =>
  Array.from({ length: columns * rows }, (_, cell) => value(cell % columns, Math.floor(cell / columns)));

export const meanOf = (values: number[]) => sumOf(values) / values.length;

/** Smoothed, because a machine cannot follow a yield monitor's noise from one pass to the next. */
function fromGrid(grid: Grid, frame: Frame) {
  let values = eachCell(frame, (column, row) =>
    meanOf(
      READINGS.flatMap((x) => READINGS.flatMap((y) => valueAt(grid, positionIn(frame, column + x, row + y)) ?? [])),
    ),
  );
  if (values.every(Number.isNaN)) return null;
  for (let pass = 0; pass < SMOOTHING_PASSES || values.some(Number.isNaN); pass++)
    values = blurred(values, frame, pass >= SMOOTHING_PASSES);
  return values;
}

/** Weighted by the inverse square of distance. */
function fromSamples(positions: Position[], values: (number | null)[], frame: Frame) {
  const { toMetres } = planeAround([frame.west, frame.south]);
  const samples = positions.map(toMetres).flatMap(([x, y], index) => {
    const value = values[index];
    return typeof value === 'number' ? { x, y, value } : [];
  });
  if (!samples.length) return null;
  return eachCell(frame, (column, row) => {
    const [east, north] = toMetres(positionIn(frame, column + 0.5, row + 0.5));
    let [sum, weights] = [0, 0];
    for (const { x, y, value } of samples) {
      const weight = 1 / (1 + (x - east) ** 2 + (y - north) ** 2);
      sum += value * weight;
      weights += weight;
    }
    return sum / weights;
  });
}

/** A value for every cell of a frame, or null if the source has none there. */
export const surfaceOf = (source: ZoneSource, frame: Frame): number[] | null =>
  'grid' in source ? fromGrid(source.grid, frame) : fromSamples(source.positions, source.values, frame);
