import { difference, intersection, union } from 'polyclip-ts';
import { boundaryOf, cornersOf, mapRings, partsOf } from '../../../domain/geometry/boundary';
import { meeting } from '../../../domain/geometry/loops';
import { crossesItself, measureField } from '../../../domain/geometry/measure';
import { planeAround, trimmed } from '../../../domain/geometry/plane';
import { simplified } from '../../../domain/geometry/simplify';
import { limits } from '../../../domain/limits';
import type { Boundary } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';
import { orRefuse } from '../geo-files/unzip';

/** Each is tried in turn on a boundary with too many points. All are finer than a receiver can measure. */
const THINNING_M = [0.02, 0.1, 0.3];
/** Beyond these, thinning or redrawing would take minutes, and the shape is a scribble rather than a field. */
const MOST_POINTS_TO_THIN = 200_000;
const MOST_CROSSINGS = 300;

/** Without the rings that enclose nothing. */
const solid = (boundary: Boundary) =>
  boundaryOf(
    partsOf(boundary)
      .filter(([outer = []]) => outer.length >= 4)
      .map((rings) => rings.filter((ring) => ring.length >= 4)),
  );

function thinned(boundary: Boundary): Boundary {
  let result = boundary;
  for (const toleranceM of THINNING_M) {
    const count = cornersOf(result).length;
    if (count <= limits.boundaryVertices || count > MOST_POINTS_TO_THIN) break;
    result = mapRings(boundary, (ring) => simplified(ring, toleranceM));
  }
  return result;
}

function isScribble(boundary: Boundary): boolean {
  const { toMetres } = planeAround(cornersOf(boundary)[0] ?? [0, 0]);
  const edges = partsOf(boundary)
    .flat()
    .flatMap((ring) => ring.slice(1).map((to, index) => ({ from: toMetres(ring[index] ?? to), to: toMetres(to) })));
  let crossings = 0;
  return edges.some(({ from, to }, index) =>
    edges.slice(index + 2).some((other) => {
      const along = meeting(from, to, other.from, other.to) ?? 0;
      return along > 0.001 && along < 0.999 && ++crossings > MOST_CROSSINGS;
    }),
  );
}

/** The ground that a tangled boundary covers. A "hole" that lies wholly outside its part is another part. */
function untangled(boundary: Boundary): Boundary {
  if (isScribble(boundary)) throw crossesItself();
  const pieces = partsOf(boundary).flatMap(([outer = [], ...inner]) => {
    const rings = inner.map((ring) => [ring]);
    const holes = rings.filter((ring) => intersection([outer], ring).length);
    return [...difference([outer], ...holes), ...rings.filter((ring) => !holes.includes(ring))];
  });
  return boundaryOf(union(pieces));
}

/** A shape from a file as a field's boundary, or a Refusal that says why it cannot be one. */
export function toField(shape: Boundary) {
  const boundary = solid(mapRings(thinned(shape), (ring) => ring.map(trimmed)));
  try {
    return { ...measureField(boundary), mended: false };
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== crossesItself().code) throw error;
    return { ...measureField(orRefuse(() => untangled(boundary), crossesItself)), mended: true };
  }
}
