import { areaHaOf } from '../geometry/boundary';
import { sumOf } from '../lists';
import type { Field } from '../records';
import { cellsOver, rasterise, rectangle } from './raster';
import { boundsOfZones, NO_ZONE, rangeOf, type Zones } from './rate-map';

const SAMPLES = 250_000;

interface Spread {
  /** The hectares of each zone that count in a total. */
  zoneAreas: Map<number, number>;
  /** The field's area; or the zones' own, if they lie wholly outside it. */
  areaHa: number;
  coverage: number;
}

function areasOfCells(cells: number[], areaHa: number) {
  const counts = new Map<number, number>();
  for (const zone of cells) if (zone !== NO_ZONE) counts.set(zone, (counts.get(zone) ?? 0) + 1);
  return new Map([...counts].map(([zone, count]) => [zone, (count / cells.length) * areaHa]));
}

const hectaresIn = (areas: Map<number, number>) => sumOf([...areas.values()]);

/** How much of a field each zone takes. Ground beyond the boundary is not treated, so it is not counted. */
export function spreadOver(zones: Zones, field: Pick<Field, 'boundary' | 'areaHa'>): Spread {
  const outline = { boundaries: [field.boundary] };
  const frame = cellsOver(boundsOfZones(outline), 0.1, SAMPLES);
  const inField = rasterise(outline, frame).cells;
  const sampled = rasterise(zones, frame).cells.filter((_, cell) => inField[cell] !== NO_ZONE);
  const onField = areasOfCells(sampled, field.areaHa);
  if (onField.size)
    return { zoneAreas: onField, areaHa: field.areaHa, coverage: Math.min(1, hectaresIn(onField) / field.areaHa) };

  const zoneAreas =
    'grid' in zones
      ? areasOfCells(zones.grid.cells, areaHaOf(rectangle(boundsOfZones(zones))))
      : new Map(zones.boundaries.map((boundary, zone) => [zone, areaHaOf(boundary)]));
  return { zoneAreas, areaHa: hectaresIn(zoneAreas), coverage: 0 };
}

/** A column's lowest, highest and average rate. Ground with no zone counts as zero in the average. */
export function summarise(rates: number[][], column: number, { zoneAreas, areaHa }: Omit<Spread, 'coverage'>) {
  let total = 0;
  for (const [zone, area] of zoneAreas) total += area * (rates[zone]?.[column] ?? 0);
  return { ...rangeOf({ rates }, column), mean: areaHa && total / areaHa };
}
