import type { TFunction } from 'i18next';
import { labelRange } from '../../../../domain/jobs/rate-check';
import type { Product } from '../../../../domain/records';
import { convertRate, type RateUnit } from '../../../../domain/units';
import type { Format } from '../../../i18n/format';

const DIGITS = 4;

/** Limits are rounded towards the inside of the range, so that typing one as it is shown stays within the label. */
function rounded(value: number, round: (value: number) => number) {
  const scale = 10 ** (DIGITS - Math.ceil(Math.log10(value)));
  return round(Number((value * scale).toPrecision(12))) / scale;
}

/** The range that suits every crop of the job, in the unit that the rate is being typed in if it converts. */
export function labelRangeText(
  { t, format }: { t: TFunction; format: Format },
  product: Product,
  typedUnit: RateUnit,
  { crops, waterRateLha }: { crops: (string | null)[]; waterRateLha: number | null },
): string {
  const factor = convertRate({ rate: 1, unit: product.unit }, typedUnit, { ...product, waterRateLha });
  const shown = (rate: number) => format.rate({ rate, unit: factor ? typedUnit : product.unit });
  const ranges = (crops.length ? crops : [null]).map((crop) => labelRange(product, crop));
  const least = Math.max(...ranges.map(({ min }) => min ?? 0)) * (factor ?? 1);
  const most = Math.min(...ranges.map(({ max }) => max ?? Infinity)) * (factor ?? 1);
  const min = least > 0 && least < most ? rounded(least, Math.ceil) : null;
  if (most === Infinity) return min ? t('jobs.label.from', { rate: shown(min) }) : product.activeIngredient;
  const rate = shown(rounded(most, Math.floor));
  return min
    ? t('jobs.label.range', { min: min.toLocaleString(format.locale, { maximumSignificantDigits: 8 }), rate })
    : t('jobs.label.upTo', { rate });
}
