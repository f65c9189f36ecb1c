import type { Boundary, Position } from '../records/parts';
import { partsOf, wound } from './boundary';

/** Receivers leave loops a few centimetres wide, which change no figure that anyone reads. */
const HARMLESS_SHARE = 0.0001;
/** Bounds the work on a comb-like outline, of which only some bands are then measured. */
const MOST_CROSSINGS = 200_000;

type Edge = [from: Position, to: Position];

/** Cuts closed rings into east–west bands at their corners, each with the edges that run through it. */
function bandsOf(rings: Position[][]) {
  const levels = [...new Set(rings.flatMap((ring) => ring.map((corner) => corner[1])))].sort((a, b) => a - b);
  const rank = new Map(levels.map((level, index) => [level, index]));
  const spans = rings.flatMap((ring) =>
    ring.map((from, index) => {
      const to = ring[index + 1] ?? from;
      const [a, b] = [rank.get(from[1]) ?? 0, rank.get(to[1]) ?? 0];
      return { edge: [from, to] satisfies Edge, first: Math.min(a, b), end: Math.max(a, b) };
    }),
  );
  const stride = Math.ceil(spans.reduce((sum, { first, end }) => sum + end - first, 1) / MOST_CROSSINGS);
  const bands = levels.map((south, index) => ({
    south,
    height: (levels[index + 1] ?? south) - south,
    edges: [] as Edge[],
  }));
  for (const { edge, first, end } of spans) {
    for (let index = Math.ceil(first / stride) * stride; index < end; index += stride) bands[index]?.edges.push(edge);
  }
  return bands;
}

/**
 * Whether adding up the rings would count some ground twice or take away ground that was never there: a ring that
 * crosses itself, parts that overlap, or a hole outside its part. Rings that merely touch are sound.
 */
export function isTangled(boundary: Boundary): boolean {
  let [sound, miscounted] = [0, 0];
  for (const { south, height, edges } of bandsOf(partsOf(wound(boundary, 'anticlockwise')).flat())) {
    // Two lines, since one could pass exactly through the point where edges cross.
    for (const y of [south + height / 4, south + (height * 3) / 4]) {
      const crossings = edges
        .map(([a, b]) => ({ x: a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1]), step: a[1] > b[1] ? 1 : -1 }))
        .sort((a, b) => a.x - b.x);
      let [depth, west] = [0, 0];
      for (const { x, step } of crossings) {
        if (depth === 1) sound += (x - west) * height;
        else if (depth) miscounted += (x - west) * height * Math.abs(depth);
        depth += step;
        west = x;
      }
    }
  }
  return miscounted > sound * HARMLESS_SHARE;
}
