import { asStored } from '../../../../domain/layers/file';
import { frameOver, maskOf, spanInMetres, type Frame, type Grid } from '../../../../domain/layers/grid';
import type { Boundary } from '../../../../domain/records/parts';
import { cellsOf, markEach, summarise, type Places } from '../points';

const CELL_METRES = 5;
const MAX_CELLS = 100_000;

// Each long loop has a small function to itself, which V8 compiles early and only once.

/** Roughly how far apart the points are, over the part of the field that they cover. */
function spacingOf(boundary: Boundary, places: Places): number {
  const count = places.longitudes.length;
  const coarse = frameOver(boundary, CELL_METRES, Math.ceil(count / 8));
  const visited = new Uint8Array(coarse.columns * coarse.rows);
  const [width, height] = spanInMetres(coarse.bounds);
  return Math.sqrt((width * height * markEach(visited, cellsOf(coarse, places))) / visited.length / count);
}

/** Spreads along rows and turns the grid over, so that doing it twice covers both directions. */
function spreadAndTurn(from: Float64Array, width: number, height: number) {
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

/** Spreads each cell over two neighbours each way, which at 5 m bridges the passes of a 20 m header. */
const spread = (cells: Float64Array, { columns, rows }: Frame) =>
  spreadAndTurn(spreadAndTurn(cells, columns, rows), rows, columns);

/** Each cell's weighted sum, and its weight. */
function tally(cells: Uint32Array, values: Float64Array, ground: Float64Array | undefined, mask: Uint8Array) {
  const tallies = { sums: new Float64Array(mask.length), weights: new Float64Array(mask.length) };
  const { sums, weights } = tallies;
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
  return tallies;
}

/** Turns sums into means in place, blank outside the mask, and counts the cells inside it. */
function divideWithin(mask: Uint8Array, sums: Float64Array, weights: Float64Array) {
  let inside = 0;
  for (let cell = 0; cell < mask.length; cell++) {
    sums[cell] = mask[cell] ? (sums[cell] ?? 0) / (weights[cell] ?? 0) : NaN;
    inside += mask[cell] ?? 0;
  }
  return inside;
}

function allAsStored(means: Float64Array) {
  const stored = new Float32Array(means.length);
  for (let cell = 0; cell < means.length; cell++) stored[cell] = asStored(means[cell] ?? 0);
  return stored;
}

/**
 * Averages points into equal cells, each point by the `ground` that it stands for if that is known.
 * The mean is weighted by that ground too. Without it, each cell counts once, so slow going weighs no more.
 */
export function gridPoints(boundary: Boundary, places: Places, values: Float64Array, ground?: Float64Array) {
  const frame = frameOver(boundary, Math.max(CELL_METRES, 0.75 * spacingOf(boundary, places)), MAX_CELLS);
  const mask = maskOf(frame, boundary);
  const { sums, weights } = tally(cellsOf(frame, places), values, ground, mask);
  const means = spread(sums, frame);
  const inField = divideWithin(mask, means, spread(weights, frame));
  const mapped = summarise(means);
  const grid: Grid = { ...frame, values: allAsStored(means) };
  const mean = ground ? summarise(sums).mean / summarise(weights).mean : mapped.mean;
  return { grid, mean, coverage: mapped.count / inField };
}
