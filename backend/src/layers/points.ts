import type { Bounds } from '../../../domain/geometry/boundary';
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

export function boundsOver({ longitudes, latitudes }: Places, from: number, to: number): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (let row = from; row < to; row++) {
    const x = longitudes[row] ?? 0;
    const y = latitudes[row] ?? 0;
    if (x < bounds[0]) bounds[0] = x;
    if (y < bounds[1]) bounds[1] = y;
    if (x > bounds[2]) bounds[2] = x;
    if (y > bounds[3]) bounds[3] = y;
  }
  return bounds;
}

/** Marks some places in a list, and counts those that were not marked before. */
export function markEach(marks: Uint8Array, indexes: Uint32Array) {
  let fresh = 0;
  for (let at = 0; at < indexes.length; at++) {
    const index = indexes[at] ?? 0;
    if (!marks[index]) fresh++;
    marks[index] = 1;
  }
  return fresh;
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

function totalsOf(values: Float64Array) {
  const totals = { count: 0, sum: 0, min: Infinity, max: -Infinity };
  for (let row = 0; row < values.length; row++) {
    const value = values[row] ?? 0;
    if (!Number.isFinite(value)) continue;
    totals.count++;
    totals.sum += value;
    if (value < totals.min) totals.min = value;
    if (value > totals.max) totals.max = value;
  }
  return totals;
}

export function summarise(values: Float64Array) {
  const { count, sum, min, max } = totalsOf(values);
  return { count, min, mean: sum / count, max };
}

/** The cell of each point. They must all be inside the frame. */
export function cellsOf(frame: Frame, { longitudes, latitudes }: Places): Uint32Array {
  const cells = new Uint32Array(longitudes.length);
  for (let row = 0; row < cells.length; row++) cells[row] = cellAt(frame, longitudes[row] ?? 0, latitudes[row] ?? 0);
  return cells;
}
