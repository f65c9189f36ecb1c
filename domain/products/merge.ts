import type { CropLabel } from '../records/label';
import { Refusal } from '../refusal';
import { fold } from '../search';
import { convertRate, type RateUnit } from '../units';
import type { ImportedProduct } from './import';

/** Two products, or two crops, with the same key are one. */
export const nameKey = (name: string) => fold(name.replace(/[®™]/g, '')).replace(/\s+/g, ' ');

/** The same label limits in another unit. One that cannot be converted becomes NaN. */
function inUnit(product: ImportedProduct, unit: RateUnit | undefined, seedsPerBag: number | null): ImportedProduct {
  const from = product.unit;
  if (!from || !unit || from === unit) return product;
  const convert = (rate: number | null) =>
    rate === null ? null : Number(convertRate({ rate, unit: from }, unit, { seedsPerBag })?.toPrecision(12));
  return {
    ...product,
    unit,
    labelMinRate: convert(product.labelMinRate),
    labelMaxRate: convert(product.labelMaxRate),
    cropLabels: product.cropLabels.map((label) => ({
      ...label,
      minRate: convert(label.minRate),
      maxRate: convert(label.maxRate),
      seasonMax: convert(label.seasonMax),
    })),
  };
}

const withoutBlanks = <T extends object>(values: T) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => (value ?? '') !== '')) as Partial<T>;

function mergeCrops(base: CropLabel[], update: CropLabel[]): CropLabel[] {
  const labels = new Map(base.map((label) => [nameKey(label.crop), label]));
  for (const label of update) {
    const before = labels.get(nameKey(label.crop));
    labels.set(nameKey(label.crop), before ? { ...before, ...withoutBlanks(label), crop: before.crop } : label);
  }
  return [...labels.values()];
}

export const unitsClash = (first: string, second: string) =>
  new Refusal(
    'product_units_clash',
    `This product has limits in both ${first} and ${second}, which cannot be converted.`,
    {
      first,
      second,
    },
  );

/** A product with what an update says laid over it, all in one unit. A blank never replaces a value. */
export function mergeProduct(
  base: ImportedProduct,
  update: ImportedProduct,
  unit = update.unit ?? base.unit,
): ImportedProduct {
  const seedsPerBag = update.seedsPerBag ?? base.seedsPerBag;
  const [before, after] = [inUnit(base, unit, seedsPerBag), inUnit(update, unit, seedsPerBag)];
  const merged = {
    ...before,
    ...withoutBlanks(after),
    name: before.name,
    // A unit with no price beside it must not be attached to the old price.
    costUnit: after.costPerUnit === null ? before.costUnit : (after.costUnit ?? before.costUnit),
    cropLabels: mergeCrops(before.cropLabels, after.cropLabels),
  };
  if ([merged, ...merged.cropLabels].some((values) => Object.values(values).some(Number.isNaN))) {
    throw unitsClash(String(base.unit), String(update.unit));
  }
  return merged;
}
