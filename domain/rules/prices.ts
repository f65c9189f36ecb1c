import { can, type Actor } from '../permissions';
import type { Payload } from '../records';
import { splitRateUnit, type AmountUnit, type RateUnit } from '../units';

interface Price {
  costPerUnit: number | null;
  costUnit: AmountUnit | null;
}

export const noPrice: Price = { costPerUnit: null, costUnit: null };

export const seesMoney = (viewer: Actor) => can(viewer.role, 'seeMoney');

/** A price with its unit named. One given without a unit is per unit of the rate beside it. */
export function priceOf(priced: (Price & { unit: RateUnit }) | undefined) {
  if (!priced || priced.costPerUnit === null) return undefined;
  return { costPerUnit: priced.costPerUnit, costUnit: priced.costUnit ?? splitRateUnit(priced.unit).amount };
}

/** A product's price on a farm. Catalogues travel between farms, and a price in another currency is no price. */
export const cataloguePrice = (product: Payload<'product'> | undefined, currency: string) =>
  (product?.costCurrency ?? currency) === currency ? priceOf(product) : undefined;
