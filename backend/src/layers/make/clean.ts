import { frameOver } from '../../../../domain/layers/grid';
import type { Boundary } from '../../../../domain/records/parts';
import { cellsOf, type Places } from '../points';

/** Wide enough to take in several passes, so that one bad pass cannot vouch for itself. */
const BLOCK_METRES = 40;
const POINTS_PER_BLOCK = 30;
const FEWEST_TO_JUDGE_BY = 8;
const FIELD_SAMPLE = 2000;

/** Tukey's outer fences. The spread has a floor, so that an even crop does not make spikes of its ripples. */
function fencesOf(values: Float32Array): [low: number, high: number] {
  values.sort();
  const quartile = (which: number) => values[Math.floor(((values.length - 1) * which) / 4)] ?? NaN;
  const reach = 3 * Math.max(quartile(3) - quartile(1), quartile(2) * 0.1);
  return [quartile(1) - reach, quartile(3) + reach];
}

/** The positive values, ordered by block, and where each block's run ends. */
function groupByBlock(values: Float64Array, blocks: Int32Array, blockCount: number) {
  const ends = new Uint32Array(blockCount + 1);
  for (let row = 0; row < values.length; row++) {
    const next = (blocks[row] ?? 0) + 1;
    if ((values[row] ?? 0) > 0) ends[next] = (ends[next] ?? 0) + 1;
  }
  for (let block = 1; block <= blockCount; block++) ends[block] = (ends[block] ?? 0) + (ends[block - 1] ?? 0);
  const grouped = new Float32Array(ends[blockCount] ?? 0);
  for (let row = 0; row < values.length; row++) {
    const block = blocks[row] ?? 0;
    const value = values[row] ?? 0;
    if (!(value > 0)) continue;
    grouped[ends[block] ?? 0] = value;
    ends[block] = (ends[block] ?? 0) + 1;
  }
  return { grouped, ends };
}

/**
 * Blanks out zeros and spikes, in place, and counts them. A spike is judged against its own part
 * of the field, so a patch that really is poor stays on the map.
 */
export function cleanYield(boundary: Boundary, places: Places, values: Float64Array) {
  const frame = frameOver(boundary, BLOCK_METRES, Math.ceil(values.length / POINTS_PER_BLOCK));
  const blocks = cellsOf(frame, places);
  const { grouped, ends } = groupByBlock(values, blocks, frame.columns * frame.rows);
  const stride = Math.ceil(grouped.length / FIELD_SAMPLE) || 1;
  const wholeField = fencesOf(
    new Float32Array(Math.ceil(grouped.length / stride)).map((_, at) => grouped[at * stride] ?? NaN),
  );
  const fences = Array.from(ends, (end, block) => {
    const neighbours = grouped.subarray(ends[block - 1] ?? 0, end);
    return neighbours.length < FEWEST_TO_JUDGE_BY ? wholeField : fencesOf(neighbours);
  });

  let kept = 0;
  for (let row = 0; row < values.length; row++) {
    const value = values[row] ?? 0;
    const fence = fences[blocks[row] ?? 0] ?? wholeField;
    if (value > 0 && value >= fence[0] && value <= fence[1]) kept++;
    else values[row] = NaN;
  }
  return { zeros: values.length - grouped.length, spikes: grouped.length - kept };
}
