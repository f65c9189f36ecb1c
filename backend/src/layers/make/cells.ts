import { cellAt, type Frame } from '../../../../domain/layers/grid';
import type { Places } from '../points';

/** The cell of each point. They must all lie within the frame. */
export function cellsOf(frame: Frame, { longitudes, latitudes }: Places): Uint32Array {
  const cells = new Uint32Array(longitudes.length);
  for (let row = 0; row < cells.length; row++) cells[row] = cellAt(frame, longitudes[row] ?? 0, latitudes[row] ?? 0);
  return cells;
}
