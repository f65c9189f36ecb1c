import { lineCost, lineTotal } from '../money/cost';
import type { Job } from '../records';
import type { FileRate } from '../records/controller-file';
import { cataloguePrice, noPrice, priceOf } from '../rules/prices';
import { checkHighest, dosesAt, type ProductOf } from './doses';

/** For each product that a column meters: its label check, and how much of it the file uses at what cost. */
export function usageOf(
  column: FileRate,
  areaHa: number,
  job: Pick<Job, 'lines' | 'waterRateLha'>,
  crop: string | null,
  productOf: ProductOf,
  currency: string,
) {
  const averages = dosesAt(column, column.mean, job, productOf);
  return checkHighest(column, job, crop, productOf).map(({ dose: highest, product, check }, index) => {
    const average = averages[index] ?? highest;
    const line = job.lines.find(({ productId }) => productId === highest.productId);
    const facts = product ?? line?.product;
    const price = priceOf(line) ?? cataloguePrice(product, currency) ?? noPrice;
    return {
      name: facts?.name ?? column.name,
      highest,
      check,
      total: lineTotal(average, areaHa, average.waterRateLha),
      cost: lineCost({ ...average, ...price, product: facts }, areaHa, average.waterRateLha),
    };
  });
}
