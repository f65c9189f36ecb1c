import { writeShapefile } from '../geometry/shapefile';
import { Refusal } from '../refusal';
import { patchesOf } from './raster';
import type { RateMap } from './rate-map';

const MAX_POLYGONS = 100_000;
const COLUMN_NAME_LENGTH = 10;
const MAX_DECIMALS = 8;

/** Text as plain letters, digits and underscores, which every display and file system accepts. */
export const plainName = (text: string, length: number) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\W_]+/g, '_')
    .replace(/^_/, '')
    .slice(0, length)
    .replace(/_$/, '');

/** The names that rate columns get in a shapefile, which the operator picks from on the display. */
export function columnNames(columns: readonly { name: string }[]): string[] {
  const names = columns.map(({ name }) => plainName(name, COLUMN_NAME_LENGTH).toUpperCase());
  const usable = new Set(names.filter((name) => /^[A-Z]/.test(name))).size === names.length;
  return usable ? names : names.map((_, index) => (names.length > 1 ? `RATE${index + 1}` : 'RATE'));
}

function decimalsFor({ rates }: RateMap, column: number) {
  let decimals = 2;
  for (const { [column]: rate = 0 } of rates)
    while (decimals < MAX_DECIMALS && Number(rate.toFixed(decimals)) !== rate) decimals++;
  return decimals;
}

/** A WGS84 shapefile's files, with the rates in the units that they were given in. */
export function writeRateShapefile(stem: string, map: RateMap, columns: readonly { name: string }[]) {
  const patches = patchesOf(map, MAX_POLYGONS);
  if (!patches)
    throw new Refusal('shapefile_too_detailed', 'This map has too many different cells for a shapefile. Use ISOXML.');
  const { shp, shx, dbf, prj } = writeShapefile(
    columnNames(columns).map((name, column) => ({ name, decimals: decimalsFor(map, column) })),
    patches.map(({ zone, boundary }) => ({ boundary, values: map.rates[zone] ?? [] })),
  );
  return { [`${stem}.dbf`]: dbf, [`${stem}.prj`]: prj, [`${stem}.shx`]: shx, [`${stem}.shp`]: shp };
}
