import { asStored } from '../../../../domain/layers/file';
import { frameOver, maskOf, spanInMetres, type Frame, type Grid } from '../../../../domain/layers/grid';
import type { Boundary } from '../../../../domain/records/parts';
import { cellsOf, summarise, type Places } from '../points';

const CELL_METRES = 5;
const MAX_CELLS = 100_000;

/** Roughly how far apart the points are, over the part of the field that they cover. */
function spacingOf(boundary: Boundary, places: Places): number {
  const count = places.longitudes.length;
  const coarse = frameOver(boundary, CELL_METRES, Math.ceil(count / 8));
  const visited = new Uint8Array(coarse.columns * coarse.rows);
  cellsOf(coarse, places).forEach((cell) => (visited[cell] = 1));
  const [width, height] = spanInMetres(coarse.bounds);
  return Math.sqrt((width * height * visited.reduce((sum, one) => sum + one, 0)) / visited.length / count);
}

/** Spreads each cell over two neighbours each way, which at 5 m bridges the passes of a 20 m header. */
function spread(cells: Float64Array, { columns, rows }: Frame): Float64Array {
  /** Spreads along rows and turns the grid over, so that doing it twice covers both directions. */
  function pass(from: Float64Array, width: number, height: number) {
    const to = new Float64Array(from.length);
    const line = new Float64Array(width + 4);
    for (let y = 0; y < height; y++) {
      line.set(from.subarray(y * width, (y + 1) * width), 2);
      for (let x = 0; x < width; x++) {
        const near = (line[x + 1] ?? 0) + (line[x + 3] ?? 0);
        to[x * height + y] = 3 * (line[x + 2] ?? 0) + 2 * near + (line[x] ?? 0) + (line[x + 4] ?? 0);
      }
    }
    return to;
  }
  return pass(pass(cells, columns, rows), rows, columns);
}

/**
 * Averages points into equal cells, each point by the `ground` that it stands for if that is known.
 * The mean is weighted by that ground too. Without it, each cell counts once, so slow going weighs no more.
 */
export function gridPoints(boundary: Boundary, places: Places, values: Float64Array, ground?: Float64Array) {
  const frame = frameOver(boundary, Math.max(CELL_METRES, 0.75 * spacingOf(boundary, places)), MAX_CELLS);
  const mask = maskOf(frame, boundary);
  const sums = new Float64Array(mask.length);
  const weights = new Float64Array(mask.length);
  const cells = cellsOf(frame, places);
  for (let row = 0; row < cells.length; row++) {
    const cell = cells[row] ?? 0;
    const weight = ground ? (ground[row] ?? 0) : 1;
    const weighted = (values[row] ?? 0) * weight;
    if (!(weighted > 0)) continue;
    sums[cell] = (sums[cell] ?? 0) + weighted;
    weights[cell] = (weights[cell] ?? 0) + weight;
    // A sliver of field can hold a point and no cell's centre.
    mask[cell] = 1;
  }

  const [nearSums, nearWeights] = [spread(sums, frame), spread(weights, frame)];
  const grid: Grid = { ...frame, values: new Float32Array(mask.length).fill(NaN) };
  let inField = 0;
  let mapped = 0;
  let total = 0;
  for (let cell = 0; cell < mask.length; cell++) {
    if (!mask[cell]) continue;
    inField++;
    const value = (nearSums[cell] ?? 0) / (nearWeights[cell] ?? 0);
    if (Number.isNaN(value)) continue;
    mapped++;
    total += value;
    grid.values[cell] = asStored(value);
  }
  const mean = ground ? summarise(sums).mean / summarise(weights).mean : total / mapped;
  return { grid, mean, coverage: mapped / inField };
}
