import { contains, overlaps, type Bounds } from '../../../domain/geometry/boundary';
import { cellAt, frameOver, maskOf, type Frame } from '../../../domain/layers/grid';
import { layerLimits } from '../../../domain/layers/import';
import type { Boundary, Position } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';
import { boundsOver, type Places } from './points';

const MASK_METRES = 0.5;
const MASK_CELLS = 2_000_000;
const STRETCH_ROWS = 128;

/** Adds to `found`, after its first `count`, the rows of a stretch that lie in some bounds. Gives the new count. */
function addInBounds(
  { longitudes, latitudes }: Places,
  from: number,
  bounds: Bounds,
  found: Uint32Array,
  count: number,
) {
  const [west, south, east, north] = bounds;
  const to = Math.min(longitudes.length, from + STRETCH_ROWS);
  let next = count;
  for (let row = from; row < to; row++) {
    const x = longitudes[row] ?? 0;
    const y = latitudes[row] ?? 0;
    // One test for both sides, which the processor foresees even when points are in no order.
    if ((x - west) * (east - x) >= 0 && (y - south) * (north - y) >= 0) found[next++] = row;
  }
  return next;
}

/** Moves the rows that fall on a mask to the front, and counts them. */
function keepMasked({ longitudes, latitudes }: Places, rows: Uint32Array, frame: Frame, mask: Uint8Array) {
  let count = 0;
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at] ?? 0;
    const cell = cellAt(frame, longitudes[row] ?? 0, latitudes[row] ?? 0);
    if (cell !== -1 && mask[cell]) rows[count++] = row;
  }
  return count;
}

/**
 * Finds the rows of the points inside each boundary that it is given. Samples are tested exactly, and a harvest against
 * a fine mask. Each call writes over the mask and rows of the one before, since fresh memory is slow to come by.
 */
export function clipperOf({ longitudes, latitudes }: Places): (boundary: Boundary) => Uint32Array {
  const places = { longitudes, latitudes };
  const found = new Uint32Array(longitudes.length);
  // Points that were logged together lie together, so a field passes over most of them a stretch at a time.
  const stretches = Array.from({ length: Math.ceil(found.length / STRETCH_ROWS) }, (_, index) => {
    const from = index * STRETCH_ROWS;
    return { from, bounds: boundsOver(places, from, Math.min(found.length, from + STRETCH_ROWS)) };
  });
  let mask = new Uint8Array();

  return (boundary) => {
    const frame = frameOver(boundary, MASK_METRES, MASK_CELLS);
    const count = stretches
      .filter(({ bounds }) => overlaps(bounds, frame.bounds))
      .reduce((before, { from }) => addInBounds(places, from, frame.bounds, found, before), 0);
    const near = found.subarray(0, count);
    if (!count || found.length <= layerLimits.samples) {
      return near.filter((row) => {
        const position: Position = [longitudes[row] ?? 0, latitudes[row] ?? 0];
        return cellAt(frame, ...position) !== -1 && contains(boundary, position);
      });
    }
    const size = frame.columns * frame.rows;
    mask = size > mask.length ? new Uint8Array(size) : mask.fill(0, 0, size);
    return near.subarray(0, keepMasked(places, near, frame, maskOf(frame, boundary, mask)));
  };
}

export function notOverFarm([west, south, east, north]: Bounds) {
  const near = { latitude: ((south + north) / 2).toFixed(3), longitude: ((west + east) / 2).toFixed(3) };
  return new Refusal(
    'layer_not_over_farm',
    `The file is not over any field of this farm. Its points lie near latitude ${near.latitude}, longitude ${near.longitude}. Add the field first, or open the farm that has it.`,
    near,
  );
}
