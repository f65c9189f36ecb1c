import { parseNumber } from '../../../domain/numbers';
import { Refusal } from '../../../domain/refusal';
import { readPolygons, type ShapefileSet } from '../geo-files/shapefile';
import type { ReadTask } from './task';

/** Columns that mapping programs add of their own accord. */
const bookkeeping = /^(f?id|objectid|shape_(area|leng|len))$/i;

/** A cell's rate: null if it is blank, NaN if it is no rate. Some programs store their numbers as text. */
function rateIn(cell: unknown): number | null | 'ambiguous' {
  if (typeof cell === 'number') return Number.isNaN(cell) ? null : cell;
  if (typeof cell !== 'string') return cell === null || cell === undefined ? null : NaN;
  const parsed = parseNumber(cell.replaceAll('\0', ''), 'en');
  if (parsed.kind === 'ambiguous') return parsed.kind;
  if (parsed.kind === 'empty') return null;
  return parsed.kind === 'number' ? parsed.value : NaN;
}

const couldBeRate = (rate: ReturnType<typeof rateIn>) => typeof rate !== 'number' || (rate >= 0 && rate <= 1e12);

/** A shapefile's polygons with each column that could hold rates. A blank rate applies nothing. */
export function readRateShapefile(set: ShapefileSet): ReadTask[] {
  const zones = readPolygons(set).flatMap(({ boundary, properties }) => (boundary ? { boundary, properties } : []));
  if (!zones[0]) return [];
  const columns = Object.keys(zones[0].properties)
    .filter((name) => !bookkeeping.test(name))
    .map((name) => ({ name, cells: zones.map(({ properties }) => rateIn(properties[name])) }))
    .filter(({ cells }) => cells.every(couldBeRate) && cells.some(Boolean));
  if (!columns.length) {
    throw new Refusal(
      'prescription_no_rate_column',
      'The shapefile has no column of rates. Its .dbf file must be in the zip, with a column of numbers that are zero or more.',
    );
  }
  const rates = zones.map(({ properties }, zone) =>
    columns.map(({ name, cells }) => {
      const rate = cells[zone] ?? 0;
      if (rate !== 'ambiguous') return rate;
      const value = String(properties[name]);
      throw new Refusal(
        'prescription_rate_ambiguous',
        `The comma in “${value}”, in the column ${name}, could mark decimals or thousands. Save the column as numbers, not text.`,
        { value, name },
      );
    }),
  );
  const map = { rates, boundaries: zones.map(({ boundary }) => boundary) };
  return [{ name: set.name, columns: columns.map(({ name }) => ({ name, unit: null })), map }];
}
