import type { Payload } from '../records';
import type { RateCheck } from '../records/job';
import { convertRate, exceeds, type Rate } from '../units';

type Label = Pick<Payload<'product'>, 'unit' | 'labelMinRate' | 'labelMaxRate' | 'seedsPerBag' | 'cropLabels'>;

const cropKey = (crop: string) => crop.trim().toLowerCase();

export const cropLabelFor = (product: Pick<Label, 'cropLabels'>, crop: string | null) =>
  crop ? product.cropLabels.find((label) => cropKey(label.crop) === cropKey(crop)) : undefined;

/** The label's range for a crop, in the product's unit. The general range fills what the crop lacks. */
export function labelRange(product: Label, crop: string | null) {
  const own = cropLabelFor(product, crop);
  return { min: own?.minRate ?? product.labelMinRate, max: own?.maxRate ?? product.labelMaxRate };
}

const worstFirst: RateCheck[] = ['above', 'below', 'unknown', 'ok'];

/** Checks a rate against the label for each crop that it will reach, and gives the worst result. */
export function checkRate(
  line: Rate,
  product: Label | undefined,
  waterRateLha: number | null = null,
  crops: (string | null)[] = [],
): RateCheck {
  if (!product) return 'unknown';
  const rate = convertRate(line, product.unit, { waterRateLha, seedsPerBag: product.seedsPerBag });
  if (rate === null) return 'unknown';
  const results = (crops.length ? crops : [null]).map((crop): RateCheck => {
    const { min, max } = labelRange(product, crop);
    if (max !== null && exceeds(rate, max)) return 'above';
    if (min !== null && exceeds(min, rate)) return 'below';
    // With no maximum, no rate is known to be safe.
    return max === null ? 'unknown' : 'ok';
  });
  return worstFirst.find((result) => results.includes(result)) ?? 'unknown';
}
