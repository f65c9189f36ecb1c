import { closed, contains, extentOf, diagonalOf, within } from '../../../domain/geometry/boundary';
import { signedArea } from '../../../domain/geometry/plane';
import type { Boundary, Position } from '../../../domain/records/parts';

const PROBES = 8;

function encloses(outer: Boundary, inner: Boundary, ring: Position[]) {
  if (!diagonalOf(extentOf(inner)).every((corner) => within(extentOf(outer), corner))) return false;
  const stride = Math.ceil(ring.length / PROBES);
  return ring.every((corner, index) => index % stride !== 0 || contains(outer, corner));
}

/** Sorts loose rings into parts and their holes by where they lie, since many writers wind them the wrong way. */
export function nestRings(rings: Position[][]): Position[][][] {
  if (rings.length === 1) return [rings.map(closed)];
  const largestFirst = rings
    .map((ring) => ({ ring: closed(ring), area: signedArea(ring) }))
    .filter(({ ring }) => ring.length >= 4)
    .sort((a, b) => Math.abs(b.area) - Math.abs(a.area));
  const parts: Position[][][] = [];
  const placed: { shape: Boundary; area: number; part?: Position[][] }[] = [];
  for (const { ring, area } of largestFirst) {
    const shape: Boundary = { type: 'Polygon', coordinates: [ring] };
    // A ring wound as a hole is still one where it strays a little over its part's edge.
    const mostlyIn = (outer: Boundary) => ring.filter((corner) => contains(outer, corner)).length > ring.length * 0.6;
    const around = placed.findLast(
      (other) => encloses(other.shape, shape, ring) || (other.part && other.area * area < 0 && mostlyIn(other.shape)),
    );
    const part = around?.part ? undefined : [ring];
    if (part) parts.push(part);
    else around?.part?.push(ring);
    placed.push({ shape, area, part });
  }
  return parts;
}
