import { amountIn, quantityOf, splitRateUnit, type AmountUnit, type RateUnit, type UnitSystem } from '../units';

/** Whether a rate can be counted in a unit: litres in gallons or seeds in bags, but not litres in kilograms. */
export const countsIn = (rateUnit: RateUnit, unit: AmountUnit) =>
  amountIn(quantityOf(1, splitRateUnit(rateUnit).amount), unit, 1) !== null;

export const isSeedUnit = (unit: RateUnit) => countsIn(unit, 'bags');

export function belongsTo(unit: RateUnit, unitSystem: UnitSystem): boolean {
  const { per } = splitRateUnit(unit);
  return unit === '% v/v' || (per === 'ha' || per === '100 L') === (unitSystem === 'metric');
}

/** The unit in which a product with this rate is usually sold. */
export function tradeUnit(unit: RateUnit, unitSystem: UnitSystem): AmountUnit {
  const usual = unitSystem === 'metric' ? (['L', 'kg'] as const) : (['gal', 'lb'] as const);
  return usual.find((each) => countsIn(unit, each)) ?? 'bags';
}
