import { frameOver } from '../../../../domain/layers/grid';
import type { Boundary } from '../../../../domain/records/parts';
import { cellsOf, type Places } from '../points';

/** Wide enough to take in several passes, so that one bad pass cannot vouch for itself. */
const BLOCK_METRES = 40;
const POINTS_PER_BLOCK = 30;
const FEWEST_TO_JUDGE_BY = 8;
const FIELD_SAMPLE = 2000;

type Fences = [low: number, high: number];

/** Tukey's outer fences. The spread has a floor, so that an even crop does not make spikes of its ripples. */
function fencesOf(values: Float32Array): Fences {
  // Positive numbers are in the same order as their bits, which sort three times as fast.
  new Uint32Array(values.buffer, values.byteOffset, values.length).sort();
  const quartile = (which: number) => values[Math.floor(((values.length - 1) * which) / 4)] ?? NaN;
  const reach = 3 * Math.max(quartile(3) - quartile(1), quartile(2) * 0.1);
  return [quartile(1) - reach, quartile(3) + reach];
}

/** How many positive values each block has. */
function countByBlock(values: Float64Array, blocks: Uint32Array, blockCount: number) {
  const counts = new Uint32Array(blockCount);
  for (let row = 0; row < values.length; row++) {
    const block = blocks[row] ?? 0;
    if ((values[row] ?? 0) > 0) counts[block] = (counts[block] ?? 0) + 1;
  }
  return counts;
}

/** The positive values, ordered by block. Each block's edge moves from where its run starts to where it ends. */
function groupByBlock(values: Float64Array, blocks: Uint32Array, edges: Uint32Array, count: number) {
  const grouped = new Float32Array(count);
  for (let row = 0; row < values.length; row++) {
    const block = blocks[row] ?? 0;
    const value = values[row] ?? 0;
    if (!(value > 0)) continue;
    grouped[edges[block] ?? 0] = value;
    edges[block] = (edges[block] ?? 0) + 1;
  }
  return grouped;
}

/** Blanks all but the positive values inside their block's fences, and counts those. */
function keepWithin(values: Float64Array, blocks: Uint32Array, fences: Fences[]) {
  let kept = 0;
  for (let row = 0; row < values.length; row++) {
    const value = values[row] ?? 0;
    const fence = fences[blocks[row] ?? 0];
    if (fence && value > 0 && value >= fence[0] && value <= fence[1]) kept++;
    else values[row] = NaN;
  }
  return kept;
}

/**
 * Blanks out zeros and spikes, in place, and counts them. A spike is judged against its own part
 * of the field, so a patch that really is poor stays on the map.
 */
export function cleanYield(boundary: Boundary, places: Places, values: Float64Array) {
  const frame = frameOver(boundary, BLOCK_METRES, Math.ceil(values.length / POINTS_PER_BLOCK));
  const blocks = cellsOf(frame, places);
  let positives = 0;
  const edges = countByBlock(values, blocks, frame.columns * frame.rows).map((count) => (positives += count) - count);
  const grouped = groupByBlock(values, blocks, edges, positives);
  const stride = Math.ceil(grouped.length / FIELD_SAMPLE) || 1;
  const wholeField = fencesOf(
    new Float32Array(Math.ceil(grouped.length / stride)).map((_, at) => grouped[at * stride] ?? NaN),
  );
  const fences = Array.from(edges, (end, block) => {
    const neighbours = grouped.subarray(edges[block - 1] ?? 0, end);
    return neighbours.length < FEWEST_TO_JUDGE_BY ? wholeField : fencesOf(neighbours);
  });
  return { zeros: values.length - positives, spikes: positives - keepWithin(values, blocks, fences) };
}
