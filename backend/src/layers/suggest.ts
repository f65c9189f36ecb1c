import { isExists } from 'date-fns/isExists';
import type { Bounds } from '../../../domain/geometry/boundary';
import { layerLimits, type ColumnSummary, type LayerPreview } from '../../../domain/layers/import';
import type { YieldUnit } from '../../../domain/layers/yield-units';
import { bushelOf } from '../../../domain/money/yield';
import { columnsFor, saysDry, saysWet, splitHeading, statedYieldUnit, wordsOf } from './headings';
import { summarise, type Column, type PointFile } from './points';

/** The one unit in which a mean of this size is a believable harvest in that part of the world, if there is just one. */
function likelyUnit(heading: string, mean: number, [west, south]: Bounds): YieldUnit | null {
  const northAmerica = west < -50 && south > 24;
  if (!northAmerica) {
    if (/vol/.test(wordsOf(heading))) return null;
    return mean < 18 ? 't/ha' : mean > 400 ? 'kg/ha' : null;
  }
  if (mean > 400) return /vol/.test(wordsOf(heading)) ? null : 'lb/ac';
  return /vol/.test(wordsOf(heading)) || (mean > 35 && !/mas/.test(wordsOf(heading))) ? 'bu/ac' : null;
}

export function describeColumn({ name, values }: Column, bbox: Bounds): ColumnSummary {
  const summary = summarise(values);
  const { unit } = splitHeading(name);
  const stated = statedYieldUnit(name);
  // A heading that names some other unit leaves nothing to guess.
  const guess = unit ? null : likelyUnit(name, summary.mean, bbox);
  return { name, ...summary, unit, asYield: { unit: stated ?? guess, stated: !!stated, wet: saysWet(name) } };
}

/** Dry yield is what gets sold, so it comes before any other, and wet yield last. */
function likeliestYield(columns: ColumnSummary[]): ColumnSummary | undefined {
  const merit = ({ name, asYield }: ColumnSummary) =>
    (saysDry(name) ? 4 : asYield.wet ? -4 : 0) + (asYield.stated ? 2 : asYield.unit ? 1 : 0);
  return columnsFor('yield', columns)
    .filter(({ name, max }) => max > 0 && !/goal|target|meta/.test(wordsOf(name)))
    .sort((a, b) => merit(b) - merit(a))[0];
}

function cropOf(file: PointFile, fileName: string): string | null {
  const written = columnsFor('crop', file.columns).map(({ name }) => file.textAt(name, 0));
  const naming = [...written, file.title ?? '', fileName].map(wordsOf).find(bushelOf);
  const crop = naming?.split(' ').find(bushelOf);
  return crop ? crop.charAt(0).toUpperCase() + crop.slice(1) : null;
}

/** Unix time in 1992, before which there were no yield monitors. Smaller numbers are some other clock. */
const FIRST_MONITORS = 7e8;

/** Null for what is no date, and for one such as 3/4/2026 that could be either of two. */
function dateFrom(text: string): string | null {
  if (/^\d{9,10}$/.test(text)) return +text > FIRST_MONITORS ? new Date(+text * 1000).toISOString().slice(0, 10) : null;
  const [, a = 0, b = 0, c = 0] = (
    /^(\d{1,4})[-/.](\d\d?)[-/.](\d{1,4})/.exec(text) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(text) ??
    []
  ).map(Number);
  const orders: [number, number, number][] =
    a > 31
      ? [[a, b, c]]
      : [
          [c, a, b],
          [c, b, a],
        ];
  const dates = new Set(
    orders
      .filter(([year, month, day]) => year > 1900 && isExists(year, month - 1, day))
      .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join('-')),
  );
  return dates.size === 1 ? ([...dates][0] ?? null) : null;
}

export function suggest(file: PointFile, columns: ColumnSummary[], fileName: string): LayerPreview['suggested'] {
  const harvested = likeliestYield(columns);
  const isHarvest = harvested || columnsFor('flow', columns).length || file.longitudes.length > layerLimits.samples;
  const capturedOn =
    columnsFor('date', file.columns)
      .map(({ name }) => dateFrom(file.textAt(name, 0)))
      .find(Boolean) ?? null;
  return isHarvest
    ? { kind: 'yield', column: harvested?.name ?? null, crop: cropOf(file, fileName), capturedOn }
    : {
        kind: 'sampling',
        column: (columnsFor('soil', columns)[0] ?? columns[0])?.name ?? null,
        crop: null,
        capturedOn,
      };
}
