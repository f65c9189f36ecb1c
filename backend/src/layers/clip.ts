import { contains, overlaps, type Bounds } from '../../../domain/geometry/boundary';
import { cellAt, frameOver, maskOf } from '../../../domain/layers/grid';
import { layerLimits } from '../../../domain/layers/import';
import type { Boundary } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';
import { rowsWhere, type Places } from './points';

const MASK_METRES = 0.5;
const MASK_CELLS = 2_000_000;

/** The rows of the points inside a boundary. Samples are tested exactly, and a harvest against a fine mask. */
export function rowsInside(boundary: Boundary, { longitudes, latitudes }: Places, bbox: Bounds): Uint32Array {
  const frame = frameOver(boundary, MASK_METRES, MASK_CELLS);
  if (!overlaps(frame.bounds, bbox)) return new Uint32Array();
  const mask = longitudes.length > layerLimits.samples && maskOf(frame, boundary);
  return rowsWhere(longitudes.length, (row) => {
    const longitude = longitudes[row] ?? NaN;
    const latitude = latitudes[row] ?? NaN;
    const cell = cellAt(frame, longitude, latitude);
    return cell >= 0 && (mask ? mask[cell] === 1 : contains(boundary, [longitude, latitude]));
  });
}

export function notOverFarm([west, south, east, north]: Bounds) {
  const near = { latitude: ((south + north) / 2).toFixed(3), longitude: ((west + east) / 2).toFixed(3) };
  return new Refusal(
    'layer_not_over_farm',
    `The file is not over any field of this farm. Its points lie near latitude ${near.latitude}, longitude ${near.longitude}. Add the field first, or open the farm that has it.`,
    near,
  );
}
