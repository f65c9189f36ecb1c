import { can, type Actor } from '../permissions';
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
