import { checkLine } from '../jobs/rate-check';
import type { Job, Product } from '../records';
import type { FileRate } from '../records/controller-file';
import { goesInTank } from '../tank-mix/plan';
import { convertRate, isConcentration, type Rate } from '../units';

type Plan = Pick<Job, 'lines' | 'waterRateLha'>;
export type ProductOf = (id: string) => Product | undefined;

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
export function dosesAt(column: FileRate, value: number, { lines, waterRateLha }: Plan, productOf: ProductOf): Dose[] {
  const metered = { rate: value, unit: column.unit };
  if (column.productId) return [{ ...metered, productId: column.productId, waterRateLha }];
  const water = convertRate(metered, 'L/ha');
  if (water === null || !waterRateLha || !column.mixedProductIds.length) return [];
  const inTank = lines.filter((line) => goesInTank(line, productOf(line.productId)));
  return inTank.map(({ productId, rate, unit }) => ({
    productId,
    rate: isConcentration(unit) ? rate : (rate * water) / waterRateLha,
    unit,
    waterRateLha: water,
  }));
}

/** Each product's highest rate in a column, checked against its label. */
export function checkHighest(column: FileRate, job: Plan, crop: string | null, productOf: ProductOf) {
  const doses = dosesAt(column, column.max, job, productOf);
  return doses.map((dose) => {
    const product = productOf(dose.productId);
    return {
      dose,
      product,
      check: checkLine(dose, { lines: doses, waterRateLha: dose.waterRateLha }, product, [crop]),
    };
  });
}
