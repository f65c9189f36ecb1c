import { closed, contains, extentOf, overlaps } from '../../../domain/geometry/boundary';
import { signedArea } from '../../../domain/geometry/plane';
import type { Boundary, Position } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';

const PROBES = 16;
const MOST_RINGS = 20_000;

function describe(ring: Position[]) {
  const shape: Boundary = { type: 'Polygon', coordinates: [ring] };
  const probes = ring.slice(1).filter((_, index) => index % Math.ceil(ring.length / PROBES) === 0);
  return { ring, shape, probes, extent: extentOf(shape), area: signedArea(ring) };
}
type Ring = ReturnType<typeof describe>;

/** A ring that is wound as a hole is still one where it strays over the edge, as a waterway does. */
function liesIn(inner: Ring, outer: Ring) {
  if (!overlaps(inner.extent, outer.extent)) return false;
  const share = inner.probes.filter((corner) => contains(outer.shape, corner)).length / inner.probes.length;
  return share >= (inner.area * outer.area < 0 ? 0.5 : 1);
}

/** Sorts loose rings into parts and their holes by where they lie, since many writers wind them the wrong way. */
export function nestRings(rings: Position[][]): Position[][][] {
  if (rings.length === 1) return [rings.map(closed)];
  if (rings.length > MOST_RINGS) {
    throw new Refusal('shape_too_complex', 'A shape in the file has too many separate parts.', undefined, 413);
  }
  const largestFirst = rings
    .map(closed)
    .filter((ring) => ring.length >= 4)
    .map(describe)
    .sort((a, b) => Math.abs(b.area) - Math.abs(a.area));
  const parts = new Map<Ring | undefined, Position[][]>();
  const placed: Ring[] = [];
  for (const next of largestFirst) {
    const part = parts.get(placed.findLast((other) => liesIn(next, other)));
    if (part) part.push(next.ring);
    else parts.set(next, [next.ring]);
    placed.push(next);
  }
  return [...parts.values()];
}
