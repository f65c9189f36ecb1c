import { cellAt, type Frame } from '../../../domain/layers/grid';
import { layerLimits } from '../../../domain/layers/import';
import { Refusal } from '../../../domain/refusal';

/** Points are held column by column, because a harvest has too many for an object each. */
export interface Places {
  longitudes: Float64Array;
  latitudes: Float64Array;
}

export interface Column {
  name: string;
  /** NaN for a blank or for text. */
  values: Float64Array;
}

/** A file as a reader gives it. */
export interface PointFile extends Places {
  columns: Column[];
  /** A cell as written. Only the first row, and the names of the first `layerLimits.samples`, need be at hand. */
  textAt(column: string, row: number): string;
  /** The name of the file inside an archive. */
  title?: string;
}

export const mostPoints = (columns: number) => Math.min(layerLimits.points, Math.floor(layerLimits.values / columns));

/** Call it before making room for the points. */
export function checkSize(points: number, columns: number) {
  if (columns > layerLimits.columns) {
    const max = layerLimits.columns;
    throw new Refusal('layer_too_wide', `The file has more than ${max} columns.`, { max }, 413);
  }
  const max = mostPoints(columns);
  if (points > max) {
    const message = `The file is too large: it has more than ${max} points. Export one field at a time.`;
    throw new Refusal('layer_too_many_points', message, { max }, 413);
  }
}

export const noPositions = () =>
  new Refusal(
    'layer_no_positions',
    'The samples or points in this file have no positions. It needs coordinates: longitude and latitude, in decimal degrees.',
  );

export function pick(values: Float64Array, rows: Uint32Array): Float64Array {
  const picked = new Float64Array(rows.length);
  for (let at = 0; at < rows.length; at++) picked[at] = values[rows[at] ?? 0] ?? 0;
  return picked;
}

/** Multiplies in place, by one factor or by one for each row. */
export function multiply(values: Float64Array, by: number | Float64Array): Float64Array {
  for (let row = 0; row < values.length; row++)
    values[row] = (values[row] ?? 0) * (typeof by === 'number' ? by : (by[row] ?? 0));
  return values;
}

export const pickPlaces = (places: Places, rows: Uint32Array): Places => ({
  longitudes: pick(places.longitudes, rows),
  latitudes: pick(places.latitudes, rows),
});

export function rowsWhere(count: number, test: (row: number) => boolean): Uint32Array {
  const rows = new Uint32Array(count);
  let found = 0;
  for (let row = 0; row < count; row++) if (test(row)) rows[found++] = row;
  return rows.slice(0, found);
}

export function joined(parts: Float64Array[]): Float64Array {
  if (parts[0] && parts.length === 1) return parts[0];
  const whole = new Float64Array(parts.reduce((count, part) => count + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

export function summarise(values: Float64Array) {
  let count = 0;
  let sum = 0;
  let min = Infinity;
  let max = -Infinity;
  for (let row = 0; row < values.length; row++) {
    const value = values[row] ?? 0;
    if (!Number.isFinite(value)) continue;
    count++;
    sum += value;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { count, min, mean: sum / count, max };
}

/** The cell of each point, or -1 for one outside the frame. */
export function cellsOf(frame: Frame, { longitudes, latitudes }: Places): Int32Array {
  const cells = new Int32Array(longitudes.length);
  for (let row = 0; row < cells.length; row++) cells[row] = cellAt(frame, longitudes[row] ?? 0, latitudes[row] ?? 0);
  return cells;
}
