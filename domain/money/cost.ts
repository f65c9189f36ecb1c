import { priceOf } from '../rules/prices';
import { amountIn, perHectare, type AmountUnit, type Quantity, type Rate } from '../units';

/** A sum of money. It is incomplete when a price was missing, and then holds only what is known. */
export interface Sum {
  amount: number;
  complete: boolean;
}

interface PricedLine extends Rate {
  costPerUnit: number | null;
  costUnit: AmountUnit | null;
  product?: { seedsPerBag: number | null } | null;
}

export const nothingSpent: Sum = { amount: 0, complete: true };

export const addSums = (a: Sum, b: Sum): Sum => ({ amount: a.amount + b.amount, complete: a.complete && b.complete });

/** How much product an area takes. Null for a concentration with no water rate. */
export function lineTotal(line: Rate, areaHa: number, waterRateLha: number | null): Quantity | null {
  const each = perHectare(line, waterRateLha);
  return each && { value: each.value * areaHa, dimension: each.dimension };
}

/** Null when there is no price, or none that fits the rate: a price per kilogram says nothing of litres. */
export function lineCost(line: PricedLine, areaHa: number, waterRateLha: number | null): number | null {
  const price = priceOf(line);
  const total = lineTotal(line, areaHa, waterRateLha);
  if (!price || !total) return null;
  const bought = amountIn(total, price.costUnit, line.product?.seedsPerBag);
  return bought === null ? null : bought * price.costPerUnit;
}

export function jobCost(job: { lines: readonly PricedLine[]; waterRateLha: number | null }, areaHa: number): Sum {
  return job.lines.reduce((sum, line) => {
    const cost = lineCost(line, areaHa, job.waterRateLha);
    return addSums(sum, { amount: cost ?? 0, complete: cost !== null });
  }, nothingSpent);
}
