import { limits } from '../limits';
import { sumBy } from '../lists';
import type { Boundary } from '../records/parts';
import { Refusal } from '../refusal';
import { areaHaOf, closed, mapRings, partsOf } from './boundary';
import { isTangled } from './tangles';

const MIN_FIELD_HA = 0.01;

export const tooFewPoints = () => new Refusal('boundary_too_few_points', 'A boundary needs at least 3 points.');

export const tooSmall = () => new Refusal('boundary_too_small', 'A field must cover at least 0.01 ha.');

export const crossesItself = () =>
  new Refusal('boundary_crosses_itself', 'The boundary crosses or overlaps itself, so it has no single inside.');

/** A boundary that is fit to be a field, with its rings closed, and its area. Any other is refused. */
export function measureField(given: Boundary): { boundary: Boundary; areaHa: number } {
  const boundary = mapRings(given, closed);
  const rings = partsOf(boundary).flat();
  const max = limits.boundaryVertices;
  if (sumBy(rings, (ring) => ring.length) > max) {
    throw new Refusal('boundary_too_detailed', `A boundary can have at most ${max} points.`, { max });
  }
  if (!rings.length || rings.some((ring) => ring.length < 4)) throw tooFewPoints();
  if (isTangled(boundary)) throw crossesItself();
  const areaHa = areaHaOf(boundary);
  if (!(areaHa >= MIN_FIELD_HA)) throw tooSmall();
  return { boundary, areaHa };
}
