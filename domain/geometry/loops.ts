import type { Point } from './plane';

/** Lines that come this close count as meeting. */
const TOUCH_M = 0.01;
const STRAIGHT_M = 0.05;

/** How far along a→b it meets c→d, from 0 to 1. Null if they do not meet, or are parallel. */
export function meeting(a: Point, b: Point, c: Point, d: Point): number | null {
  if (Math.max(a[0], b[0]) + TOUCH_M < Math.min(c[0], d[0])) return null;
  if (Math.max(c[0], d[0]) + TOUCH_M < Math.min(a[0], b[0])) return null;
  const turn = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  if (Math.abs(turn) < 1e-9) return null;
  const along = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / turn;
  const alongOther = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / turn;
  return isOn(along, a, b) && isOn(alongOther, c, d) ? along : null;
}

const lengthOf = (from: Point, to: Point) => Math.hypot(to[0] - from[0], to[1] - from[1]);

const isOn = (share: number, from: Point, to: Point) => Math.abs(share - 0.5) <= 0.5 + TOUCH_M / lengthOf(from, to);

/** A corner that is in line with its neighbours encloses nothing, whether it lies between them or beyond. */
const isIdle = (a: Point, corner: Point, b: Point) =>
  Math.abs((b[0] - a[0]) * (corner[1] - a[1]) - (b[1] - a[1]) * (corner[0] - a[0])) <= STRAIGHT_M * lengthOf(a, b);

function withoutSpikes(ring: Point[]): Point[] {
  const kept = [...ring];
  for (let index = 0; index < kept.length && kept.length > 2; index++) {
    const [before, corner, after] = [kept.at(index - 1), kept[index], kept[(index + 1) % kept.length]];
    if (before && corner && after && isIdle(before, corner, after)) {
      kept.splice(index, 1);
      index = Math.max(index - 2, -1);
    }
  }
  return kept;
}

/** Closes a path and cuts it wherever it meets itself, giving open rings that do not. */
export function loopsOf(path: Point[]): Point[][] {
  const loops: Point[][] = [];
  const walked = path.slice(0, 1);
  for (const next of [...path.slice(1), ...walked]) {
    for (let hit = firstMeeting(walked, next); hit; hit = firstMeeting(walked, next)) {
      loops.push([hit.point, ...walked.splice(hit.index + 1)]);
      walked.push(hit.point);
    }
    walked.push(next);
  }
  return [...loops, walked.slice(0, -1)].map(withoutSpikes).filter((loop) => loop.length >= 3);
}

function firstMeeting(walked: Point[], next: Point): { index: number; point: Point } | undefined {
  const from = walked.at(-1) ?? next;
  let [index, nearest] = [-1, Infinity];
  for (let earlier = 0; earlier < walked.length - 2; earlier++) {
    const along = meeting(from, next, walked[earlier] ?? from, walked[earlier + 1] ?? from);
    if (along !== null && along < nearest) [index, nearest] = [earlier, along];
  }
  if (index < 0) return undefined;
  return { index, point: [from[0] + (next[0] - from[0]) * nearest, from[1] + (next[1] - from[1]) * nearest] };
}
