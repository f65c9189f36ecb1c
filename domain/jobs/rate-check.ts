import type { Payload } from '../records';
import type { RateCheck } from '../records/job';
import { fold } from '../search';
import { convertRate, exceeds, isConcentration, type Rate } from '../units';

type Label = Pick<Payload<'product'>, 'unit' | 'labelMinRate' | 'labelMaxRate' | 'seedsPerBag' | 'cropLabels'>;

export const cropLabelFor = (product: Pick<Label, 'cropLabels'>, crop: string | null) =>
  crop ? product.cropLabels.find((label) => fold(label.crop) === fold(crop)) : undefined;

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

type Line = Rate & { productId: string };

interface Mix {
  lines: readonly Line[];
  waterRateLha: number | null;
}

/** How much of a line's product the whole mix gives, in that line's unit: two lines of one product add up. */
function combinedRate(line: Line, { lines, waterRateLha }: Mix, product: Label | undefined): Rate {
  const context = { waterRateLha, seedsPerBag: product?.seedsPerBag };
  const rate = lines
    .filter((other) => other.productId === line.productId)
    .reduce((sum, other) => sum + (convertRate(other, line.unit, context) ?? 0), 0);
  return { rate, unit: line.unit };
}

export const checkLine = (line: Line, mix: Mix, product: Label | undefined, crops: (string | null)[]) =>
  checkRate(combinedRate(line, mix, product), product, mix.waterRateLha, crops);

/** All that a line's check turns on. A reason for going above the label holds for as long as this is unchanged. */
export function doseKey(line: Line, mix: Mix, product: Label | undefined): string {
  const { rate, unit } = combinedRate(line, mix, product);
  const waterMatters = isConcentration(unit) !== (!!product && isConcentration(product.unit));
  return `${rate} ${unit} ${waterMatters ? mix.waterRateLha : ''}`;
}
