import { strFromU8, strToU8 } from 'fflate';
import Type from 'typebox';
import { Compile } from 'typebox/compile';
import { boundsOf, cornersOf, type Bounds } from '../geometry/boundary';
import { Amount, Boundary, shape } from '../records/parts';
import { Refusal } from '../refusal';
import type { RateUnit } from '../units';

/** What a cell holds where nothing is applied. */
export const NO_ZONE = -1;

const Count = Type.Integer({ minimum: 1 });
const Degrees = Type.Number({ exclusiveMinimum: 0, maximum: 1 });

/** Cells run east from the south-west corner, and rows run north. Each holds the number of its zone. */
const ZoneGrid = shape({
  west: Type.Number({ minimum: -180, maximum: 180 }),
  south: Type.Number({ minimum: -90, maximum: 90 }),
  cellWidth: Degrees,
  cellHeight: Degrees,
  columns: Count,
  rows: Count,
  cells: Type.Array(Type.Integer()),
});
export type ZoneGrid = Type.Static<typeof ZoneGrid>;
export type Frame = Omit<ZoneGrid, 'cells'>;

const rates = Type.Array(Type.Array(Amount), { minItems: 1 });

/** Where each zone lies, and its rate in each column: `rates[zone][column]`. Every format is read into this. */
const RateMap = Type.Union([shape({ rates, boundaries: Type.Array(Boundary) }), shape({ rates, grid: ZoneGrid })]);
export type RateMap = Type.Static<typeof RateMap>;
export type Zones = { boundaries: Boundary[] } | { grid: ZoneGrid };

export interface PrescriptionPreview {
  format: 'shapefile' | 'isoxml';
  /** A shapefile's columns have no unit. `task` and `column` say where in `tasks` the rates are. */
  rates: { name: string; unit: RateUnit | null; min: number; max: number; task: number; column: number }[];
  /** A task with no boundaries has one rate for wherever it is used. */
  tasks: { name: string; map: RateMap }[];
}

export function rangeOf(map: Pick<RateMap, 'rates'>, column: number) {
  let [min, max] = [Infinity, 0];
  for (const zone of map.rates) {
    min = Math.min(min, zone[column] ?? 0);
    max = Math.max(max, zone[column] ?? 0);
  }
  return { min: Math.min(min, max), max };
}

export function boundsOfZones(zones: Zones): Bounds {
  if ('boundaries' in zones) return boundsOf(zones.boundaries.flatMap(cornersOf)) ?? [0, 0, 0, 0];
  const { west, south, cellWidth, cellHeight, columns, rows } = zones.grid;
  return [west, south, west + columns * cellWidth, south + rows * cellHeight];
}

export const encodeRateMap = (map: RateMap) => strToU8(JSON.stringify({ version: 1, map }));

export function decodeRateMap(bytes: Uint8Array): RateMap {
  try {
    const { version, map } = JSON.parse(strFromU8(bytes)) as { version: unknown; map: unknown };
    if (version === 1 && Compile(RateMap).Check(map)) {
      const whole =
        'grid' in map
          ? map.grid.cells.length === map.grid.columns * map.grid.rows
          : map.boundaries.length === map.rates.length;
      if (whole) return map;
    }
  } catch {
    // Bytes that are not JSON are refused like any other damage.
  }
  throw new Refusal('rate_map_unreadable', 'The rates in this controller file cannot be read. Attach it again.');
}
