import { checkRate } from '../jobs/rate-check';
import type { Job, Product } from '../records';
import type { FileRate } from '../records/controller-file';
import { convertRate, isConcentration, type Rate } from '../units';

type Plan = Pick<Job, 'lines' | 'waterRateLha'>;

/** A product's rate, with the water that carries it. */
interface Dose extends Rate {
  productId: string;
  waterRateLha: number | null;
}

/** Six significant digits, rounded down so that a rate at the label's limit never tips over it. */
export function tidyRate(rate: number): number {
  const [digits = '', exponent] = rate.toExponential(10).split('e');
  return Number(`${digits.slice(0, 7)}e${exponent}`);
}

/** What each product gets where a column reads `value`. More tank mix carries more of everything in it. */
export function dosesAt(column: FileRate, value: number, { lines, waterRateLha }: Plan): Dose[] {
  const metered = { rate: value, unit: column.unit };
  if (column.productId) return [{ ...metered, productId: column.productId, waterRateLha }];
  const water = convertRate(metered, 'L/ha');
  if (water === null || !waterRateLha || !column.mixedProductIds.length) return [];
  return lines.map(({ productId, rate, unit }) => ({
    productId,
    rate: isConcentration(unit) ? rate : (rate * water) / waterRateLha,
    unit,
    waterRateLha: water,
  }));
}

/** Each product's highest rate in a column, checked against its label. */
export function checkHighest(
  column: FileRate,
  job: Plan,
  crop: string | null,
  productOf: (id: string) => Product | undefined,
) {
  return dosesAt(column, column.max, job).map((dose) => {
    const product = productOf(dose.productId);
    return { dose, product, check: checkRate(dose, product, dose.waterRateLha, [crop]) };
  });
}
