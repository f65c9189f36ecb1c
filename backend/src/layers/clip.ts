import { contains, overlaps, type Bounds } from '../../../domain/geometry/boundary';
import { frameOver, maskOf } from '../../../domain/layers/grid';
import { layerLimits } from '../../../domain/layers/import';
import type { Boundary } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';
import { cellsOf, rowsWhere, type Places } from './points';

const MASK_METRES = 0.5;
const MASK_CELLS = 2_000_000;

/** The rows of the points inside a boundary. Samples are tested exactly, and a harvest against a fine mask. */
export function rowsInside(boundary: Boundary, { longitudes, latitudes }: Places, bbox: Bounds): Uint32Array {
  const frame = frameOver(boundary, MASK_METRES, MASK_CELLS);
  if (!overlaps(frame.bounds, bbox)) return new Uint32Array();
  const cells = cellsOf(frame, { longitudes, latitudes });
  if (cells.length <= layerLimits.samples) {
    return rowsWhere(
      cells.length,
      (row) => cells[row] !== -1 && contains(boundary, [longitudes[row] ?? 0, latitudes[row] ?? 0]),
    );
  }
  const mask = maskOf(frame, boundary);
  return rowsWhere(cells.length, (row) => cells[row] !== -1 && mask[cells[row] ?? 0] === 1);
}

export function notOverFarm([west, south, east, north]: Bounds) {
  const near = { latitude: ((south + north) / 2).toFixed(3), longitude: ((west + east) / 2).toFixed(3) };
  return new Refusal(
    'layer_not_over_farm',
    `The file is not over any field of this farm. Its points lie near latitude ${near.latitude}, longitude ${near.longitude}. Add the field first, or open the farm that has it.`,
    near,
  );
}
