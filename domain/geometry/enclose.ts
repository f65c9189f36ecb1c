import { buffer } from '@turf/buffer';
import type { Boundary, Position } from '../records/parts';
import { Refusal } from '../refusal';
import { closed, contains, mapRings, pointInside, wound } from './boundary';
import { loopsOf } from './loops';
import { crossesItself, measureField, tooFewPoints, tooSmall } from './measure';
import { planeAround, signedArea, trimmed } from './plane';

export const MAX_OFFSET_M = 50;

/** Where the boundary lies from the track, whichever way round the track was driven. */
export interface Offset {
  side: 'outward' | 'inward';
  distanceM: number;
}

/** A loop outside the field is a turn on the headland if it is no larger than this, in square metres. */
const largestTurn = (fieldArea: number) => Math.min(Math.max(fieldArea / 10, 100), 2500);

/** The land inside a track, without the small loops left by jitter, turns and driving past the start. */
export function enclose(path: Position[]): { inside: Boundary; clockwise: boolean } {
  if (!path[0] || path.length < 3) throw tooFewPoints();
  const plane = planeAround(path[0]);
  const [main, ...others] = loopsOf(path.map(plane.toMetres))
    .map((loop) => ({
      inside: { type: 'Polygon', coordinates: [closed(loop.map(plane.toPosition))] } satisfies Boundary,
      area: Math.abs(signedArea(loop)),
      clockwise: signedArea(loop) < 0,
    }))
    .sort((a, b) => b.area - a.area);
  if (!main) throw tooSmall();
  const lobes = others.filter(({ area }) => area > largestTurn(main.area));
  if (lobes.some(({ inside }) => !contains(main.inside, pointInside(inside)))) throw crossesItself();
  return main;
}

/** The field whose boundary lies at an offset from the land inside a track. */
export function offsetField(inside: Boundary, { side, distanceM }: Offset) {
  const driven = measureField(wound(inside, 'anticlockwise'));
  if (!distanceM) return driven;
  const moved = buffer(driven.boundary, side === 'outward' ? distanceM : -distanceM, { units: 'meters' });
  if (!moved) throw new Refusal('offset_too_large', 'Nothing is left inside this offset. Make the offset smaller.');
  const boundary = mapRings(moved.geometry as Boundary, (ring) => ring.map(trimmed));
  return measureField(wound(boundary, 'anticlockwise'));
}

/** The driver's hand that the boundary is on. */
export const handOf = (side: Offset['side'], clockwise: boolean) =>
  (side === 'outward') === clockwise ? 'left' : 'right';
