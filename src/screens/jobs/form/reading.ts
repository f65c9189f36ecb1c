import { remainingAreaHa } from '../../../../domain/jobs/chain';
import { checkLine, doseKey } from '../../../../domain/jobs/rate-check';
import { tradeUnit } from '../../../../domain/products/units';
import type { Field, Job } from '../../../../domain/records';
import type { JobLine } from '../../../../domain/records/job';
import { factsOf } from '../../../../domain/rules/job-lines';
import type { Format, ReadNumber } from '../../../i18n/format';
import { readRate } from '../../catalogue/RateInput';
import { areaEntry, type Coverage, type Entry, type FormTools, type LineValues } from './values';

/** Overlaps and headlands take a treated area past the mapped one, but not this far. */
const MOST_OVERLAP = 1.25;

export const readEntry = (entry: Entry, read: (text: string) => ReadNumber): ReadNumber =>
  entry.exact === undefined ? read(entry.text) : { value: entry.exact };

/** The area that an actual covers on one field. A field that is no longer on the farm has none to start from. */
export function readCoverage(format: Format, field: Field | undefined, chain: Job[], coverage: Coverage = {}) {
  const entry = coverage.area ?? (field ? areaEntry(format, remainingAreaHa(chain, field)) : { text: '' });
  const max = field && field.areaHa * MOST_OVERLAP;
  const { value, error } = readEntry(entry, (text) =>
    format.readNumber(text, { measure: 'area', positive: true, required: !!field, max }),
  );
  return { entry, error, treatedAreaHa: value, moreToDo: coverage.moreToDo ?? false };
}

interface Mix {
  lines: LineValues[];
  waterRateLha: number | null;
  crops: (string | null)[];
  /** A recorded actual keeps the check of its day for as long as its dose stays. */
  recorded: boolean;
}

/** Each typed line with its check and its errors, and as a job line once its rate reads. */
export function readLines({ format, products }: FormTools, { lines, waterRateLha, crops, recorded }: Mix) {
  const rated = lines.map((values) => ({
    values,
    rate: readEntry(values.rate, (rate) => readRate(format, { rate, unit: values.unit })),
  }));
  const mix = { waterRateLha, lines: rated.map(({ values, rate }) => ({ ...values, rate: rate.value ?? 0 })) };

  return rated.map(({ values, rate }) => {
    const { id, productId, unit, saved } = values;
    const product = products.get(productId);
    const typed = { id, productId, unit, rate: rate.value ?? 0 };
    const dose = doseKey(typed, mix, product);
    const asSaved = saved?.dose === dose;
    const check = asSaved && (recorded || !product) ? saved.check : checkLine(typed, mix, product, crops);
    // This device cannot check a product that has left the catalogue, but the server still does.
    const asksReason = rate.value !== null && (check === 'above' || !product);
    const reason = asksReason && values.reason.dose === dose ? values.reason.text : '';
    const needsReason = check === 'above' ? !(recorded && asSaved) : !asSaved;
    const costUnit = values.costUnit ?? tradeUnit(unit, format.unitSystem);
    const price = readEntry(values.price, (text) => format.readNumber(text, { required: !!values.costUnit }));
    const line: JobLine = {
      ...typed,
      costPerUnit: price.value,
      costUnit: price.value === null ? null : costUnit,
      rateCheck: check,
      overrideReason: reason,
      overriddenBy: null,
      product: product && !(recorded && saved) ? factsOf(product, crops[0] ?? null) : values.product,
    };
    return {
      values,
      product,
      dose,
      costUnit,
      reason,
      asksReason,
      line: rate.value === null ? undefined : line,
      rateError: rate.error,
      priceError: price.error,
      lacksReason: asksReason && needsReason && !reason.trim(),
    };
  });
}

export type LineReading = ReturnType<typeof readLines>[number];
