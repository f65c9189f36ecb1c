import { XMLBuilder } from 'fast-xml-parser';
import { strToU8 } from 'fflate';
import { partsOf } from '../geometry/boundary';
import type { Field } from '../records';
import type { Boundary } from '../records/parts';
import { Refusal } from '../refusal';
import { convertRate, type RateUnit } from '../units';
import { MAX_STEPS, setpoints } from './ddi';
import { cellsOver, rasterise } from './raster';
import { boundsOfZones, type RateMap } from './rate-map';

/** Everything that goes into a machine's file. */
interface Prescription {
  name: string;
  farmName: string;
  field: Pick<Field, 'name' | 'boundary' | 'areaHa'> | undefined;
  map: RateMap;
  columns: { name: string; product: string; unit: RateUnit; mean: number; seedsPerBag: number | null }[];
}

const FINEST_CELL_METRES = 2;
const MAX_CELLS = 100_000;
const ROUNDING_ALLOWED = 0.01;
const zoneCodes = { grid: 0, fallback: 1, positionLost: 2, outOfField: 3 };

/** Names hold 32 characters, and XML has no way to write control characters. */
const designator = (text: string) =>
  [...text.replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, ' ')].slice(0, 32).join('').trim() || '-';

const degrees = (value: number) => value.toFixed(9);

/** How a column's rates become whole steps of its DDI. */
function meterFor({ unit, seedsPerBag, product, mean }: Prescription['columns'][number]) {
  for (const setpoint of setpoints) {
    const factor = convertRate({ rate: setpoint.steps, unit }, setpoint.unit, { seedsPerBag });
    if (factor === null) continue;
    const stepsOf = (rate: number) => {
      const steps = Math.round(rate * factor);
      if (steps <= MAX_STEPS && Math.abs(steps - rate * factor) <= rate * factor * ROUNDING_ALLOWED) return steps;
      const message = `ISOXML cannot hold a rate of ${rate} ${unit} exactly enough. Use a shapefile, or vary the tank mix.`;
      throw new Refusal('isoxml_rate_unfit', message, { rate, unit });
    };
    return { ...setpoint, product, stepsOf, average: Math.round(mean * factor) };
  }
  const message = `ISOXML counts seeds, not bags. Enter the seeds per bag of ${product} first.`;
  throw new Refusal('isoxml_needs_bag_size', message, { name: product });
}

const polygonsOf = (boundary: Boundary) =>
  partsOf(boundary).map((rings) => ({
    $: { A: 1 },
    LSG: rings.map((ring, index) => ({
      $: { A: index ? 2 : 1 },
      PNT: ring.map(([longitude, latitude]) => ({ $: { A: 2, C: degrees(latitude), D: degrees(longitude) } })),
    })),
  }));

/** The files of a TASKDATA folder: one planned task with a grid of type 2. */
export function writeIsoxml({ name, farmName, field, map, columns }: Prescription, version: 3 | 4) {
  const meters = columns.map(meterFor);
  const grid = 'grid' in map ? map.grid : rasterise(map, cellsOver(boundsOfZones(map), FINEST_CELL_METRES, MAX_CELLS));
  const steps = map.rates.map((zone) => meters.map((meter, column) => meter.stepsOf(zone[column] ?? 0)));
  const cells = new DataView(new ArrayBuffer(grid.cells.length * meters.length * 4));
  grid.cells.forEach((zone, cell) =>
    steps[zone]?.forEach((value, column) => cells.setInt32((cell * meters.length + column) * 4, value, true)),
  );

  const zone = (code: number, title: string, applies: boolean) => ({
    $: { A: code, B: title },
    PDV: meters.map(({ ddi, average }, index) => ({
      $: { A: ddi, B: applies ? average : 0, C: `PDT${index + 1}`, E: `VPN${index + 1}` },
    })),
  });
  const taskData = {
    $: {
      VersionMajor: version,
      VersionMinor: 3,
      ManagementSoftwareManufacturer: 'Fieldfare',
      ManagementSoftwareVersion: '1',
      DataTransferOrigin: 1,
    },
    CTR: { $: { A: 'CTR1', B: designator(farmName) } },
    FRM: { $: { A: 'FRM1', B: designator(farmName), I: 'CTR1' } },
    PFD: {
      $: {
        A: 'PFD1',
        C: designator(field?.name ?? name),
        D: Math.round((field?.areaHa ?? 0) * 10_000),
        E: 'CTR1',
        F: 'FRM1',
      },
      PLN: field && polygonsOf(field.boundary),
    },
    PDT: meters.map(({ product }, index) => ({ $: { A: `PDT${index + 1}`, B: designator(product) } })),
    VPN: meters.map((meter, index) => ({
      $: { A: `VPN${index + 1}`, B: 0, C: 1 / meter.steps, D: meter.decimals, E: meter.unit },
    })),
    TSK: {
      $: {
        A: 'TSK1',
        B: designator(name),
        C: 'CTR1',
        D: 'FRM1',
        E: 'PFD1',
        G: 1,
        H: zoneCodes.fallback,
        I: zoneCodes.positionLost,
        J: zoneCodes.outOfField,
      },
      TZN: [
        zone(zoneCodes.grid, 'Grid', false),
        zone(zoneCodes.fallback, 'Default', true),
        zone(zoneCodes.positionLost, 'Position lost', true),
        zone(zoneCodes.outOfField, 'Out of field', false),
      ],
      GRD: {
        $: {
          A: degrees(grid.south),
          B: degrees(grid.west),
          C: grid.cellHeight.toFixed(15),
          D: grid.cellWidth.toFixed(15),
          E: grid.columns,
          F: grid.rows,
          G: 'GRD00001',
          H: cells.byteLength,
          I: 2,
          J: zoneCodes.grid,
        },
      },
    },
  };
  const xml = new XMLBuilder({
    ignoreAttributes: false,
    attributesGroupName: '$',
    attributeNamePrefix: '',
    suppressBooleanAttributes: false,
    suppressEmptyNode: true,
    format: true,
  }).build({ ISO11783_TaskData: taskData });
  return {
    'GRD00001.BIN': new Uint8Array(cells.buffer),
    'TASKDATA.XML': strToU8(`<?xml version="1.0" encoding="UTF-8"?>\n${xml}`),
  };
}
