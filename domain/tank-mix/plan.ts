import { lineTotal } from '../money/cost';
import type { Product } from '../records';
import { exceeds, isConcentration, perHectare, type Quantity, type Rate } from '../units';

export const tankLimitsL = { min: 1, max: 20_000 } as const;

/** Where a product does not say how it is applied, a dry rate above this is taken to be spread. */
const HEAVIEST_SPRAYED_KG_HA = 25;

/** Seed and spread products stay out of the tank. */
export function goesInTank(line: Rate, product?: Pick<Product, 'method'> | null): boolean {
  if (isConcentration(line.unit)) return true;
  const each = perHectare(line);
  if (!each || each.dimension === 'seeds' || each.dimension === 'bags') return false;
  if (product?.method) return product.method === 'spray';
  return each.dimension === 'volume' || (line.unit !== 't/ha' && !exceeds(each.value, HEAVIEST_SPRAYED_KG_HA));
}

/** Rounds up, but not for the last digits of a division: 300 ÷ (3000 ÷ 70) is 7, not 8. */
export function wholeNeeded(count: number): number {
  const nearest = Math.round(count);
  return exceeds(count, nearest) ? nearest + 1 : nearest;
}

export interface Load {
  areaHa: number;
  /** The level to fill to with water, products included. */
  mixL: number;
  /** One amount for each line, in order. */
  products: Quantity[];
}

export interface TankPlan {
  tanks: number;
  /** Every tank but a part-filled last one. */
  fullTanks: number;
  full: Load;
  last: Load;
  total: Load;
  /** The liquid products alone are more than the mix. */
  overfilled: boolean;
}

interface TankJob {
  tankL: number;
  waterRateLha: number;
  areaHa: number;
  /** Only those that go in the tank. */
  lines: readonly Rate[];
}

/** Null unless there is water, an area, and a tank within the limits. */
export function planTanks({ tankL, waterRateLha, areaHa, lines }: TankJob): TankPlan | null {
  if (!(waterRateLha > 0 && areaHa > 0 && tankL >= tankLimitsL.min && tankL <= tankLimitsL.max)) return null;
  const load = (hectares: number): Load => ({
    areaHa: hectares,
    mixL: hectares * waterRateLha,
    products: lines.flatMap((line) => lineTotal(line, hectares, waterRateLha) ?? []),
  });
  const full = load(tankL / waterRateLha);
  const tanks = wholeNeeded(areaHa / full.areaHa);
  const partFilled = exceeds(tanks, areaHa / full.areaHa);
  const liquidL = full.products.reduce((sum, { value, dimension }) => sum + (dimension === 'volume' ? value : 0), 0);
  return {
    tanks,
    fullTanks: partFilled ? tanks - 1 : tanks,
    full,
    last: partFilled ? load(areaHa - (tanks - 1) * full.areaHa) : full,
    total: load(areaHa),
    overfilled: exceeds(liquidL, tankL),
  };
}
