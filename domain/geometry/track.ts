import type { Position } from '../records/parts';
import { metresBetween, planeAround } from './plane';
import { simplified } from './simplify';

export const WORST_ACCURACY_M = 15;
/** Resuming this close to the pause is carrying on from the same spot. */
const SAME_SPOT_M = 15;
const SILENCE_MS = 15_000;
/** A straight line longer than this, where nothing was recorded, is pointed out. */
const LONG_JUMP_M = 50;
const TRACK_TOLERANCE_M = 0.3;
/** Bends smaller than this are steering and GPS noise, not corners. */
const CORNER_TOLERANCE_M = 4;
const IN_LINE_RADIANS = Math.PI / 15;

export interface TracePoint {
  position: Position;
  /** Milliseconds since 1970. */
  at: number;
  /** The first point after a pause. */
  resumed?: true;
}

/** A straight line in the track that nobody drove. */
export interface Gap {
  /** The index of the point after it. */
  id: number;
  cause: 'pause' | 'signal' | 'finish';
  line: [from: Position, to: Position];
  lengthM: number;
  /** The drive back to the field after a pause. It is no part of the track unless the user joins it. */
  wayBack?: Position[];
}

interface Track {
  path: Position[];
  gaps: Gap[];
}

export const isAccurate = (accuracyM: number | null) =>
  accuracyM !== null && accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M;

function causeOfGap(before: TracePoint, point: TracePoint): Gap['cause'] | undefined {
  const silent = point.at - before.at > SILENCE_MS;
  if (!point.resumed && !silent) return undefined;
  const apart = metresBetween(before.position, point.position);
  if (point.resumed) return apart > SAME_SPOT_M ? 'pause' : undefined;
  return apart > LONG_JUMP_M ? 'signal' : undefined;
}

function stretchesOf(points: readonly TracePoint[]) {
  const stretches: { id: number; cause?: Gap['cause']; path: Position[] }[] = [];
  points.forEach((point, id) => {
    const before = points[id - 1];
    const cause = before && causeOfGap(before, point);
    if (!before || cause) stretches.push({ id, cause, path: [] });
    stretches.at(-1)?.path.push(point.position);
  });
  return stretches.map((stretch) => ({ ...stretch, path: simplified(stretch.path, TRACK_TOLERANCE_M) }));
}

function runsStraight(before: Position | undefined, middle: Position, after: Position | undefined) {
  if (!before || !after) return false;
  const { toMetres } = planeAround(middle);
  const [[backX, backY], [onX, onY]] = [toMetres(before), toMetres(after)];
  return Math.abs(Math.atan2(backX * onY - backY * onX, -(backX * onX + backY * onY))) < IN_LINE_RADIANS;
}

/** Where a stretch that follows a pause is back on the boundary: its corner nearest the pause, before it leads away. */
function rejoinsAt(earlier: Position[], paused: Position, stretch: Position[]): number {
  const corners = simplified(stretch, CORNER_TOLERANCE_M);
  let [nearest = paused] = corners;
  const lastCorner = simplified(earlier, CORNER_TOLERANCE_M).at(-2);
  if (runsStraight(lastCorner, paused, nearest) || runsStraight(paused, nearest, corners[1])) return 0;
  for (const corner of corners) {
    const ratio = metresBetween(paused, corner) / metresBetween(paused, nearest);
    if (ratio > 1.5) break;
    if (ratio < 1) nearest = corner;
  }
  return stretch.indexOf(nearest);
}

const gapBetween = (id: number, cause: Gap['cause'], from: Position, to: Position): Gap => ({
  id,
  cause,
  line: [from, to],
  lengthM: metresBetween(from, to),
});

/** The line that recorded points describe. `joined` names the gaps whose way back is part of the boundary. */
export function trackOf(points: readonly TracePoint[], joined: readonly number[] = []): Track {
  let path: Position[] = [];
  const gaps: Gap[] = [];
  for (const { id, cause, path: stretch } of stretchesOf(points)) {
    const from = path.at(-1);
    const rejoin = from && cause === 'pause' ? rejoinsAt(path, from, stretch) : 0;
    const kept = joined.includes(id) ? stretch : stretch.slice(rejoin);
    if (from && cause && kept[0]) {
      gaps.push({
        ...gapBetween(id, cause, from, kept[0]),
        wayBack: rejoin ? stretch.slice(0, rejoin + 1) : undefined,
      });
    }
    path = path.concat(kept);
  }
  const [start, end] = [path[0], path.at(-1)];
  if (start && end && metresBetween(end, start) > LONG_JUMP_M) gaps.push(gapBetween(0, 'finish', end, start));
  return { path, gaps };
}
