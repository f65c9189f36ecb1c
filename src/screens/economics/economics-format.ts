import type { TFunction } from 'i18next';
import type { Sum } from '../../../domain/money/cost';
import { yieldUnit } from '../../../domain/money/yield';
import type { Format } from '../../i18n/format';

const NO_FIGURE = '–';

/** Yields and sums of money in the user's units. */
export function createEconomicsFormat(t: TFunction, format: Format) {
  function moneyPerArea(perHa: number) {
    const amount = perHa / format.shown('area', 1);
    return `${format.money(amount)}/${format.unitOf('area')}`;
  }
  const money = (sum: Sum, areaHa?: number) => (areaHa ? moneyPerArea(sum.amount / areaHa) : format.money(sum.amount));
  return {
    moneyPerArea,
    yield(tonnesPerHa: number | null, crop: string | null) {
      if (tonnesPerHa === null) return NO_FIGURE;
      const { unit, tHa } = yieldUnit(format.unitSystem, crop);
      return `${format.number(tonnesPerHa / tHa, { 't/ha': 2, 'bu/ac': 1, 'lb/ac': 0 }[unit])} ${unit}`;
    },
    /** With `areaHa`, per area. A missing price makes a cost "at least" so much, and never zero. */
    cost(sum: Sum | null, areaHa?: number): string {
      if (!sum) return NO_FIGURE;
      if (sum.complete) return money(sum, areaHa);
      return sum.amount ? `≥ ${money(sum, areaHa)}` : t('economics.incomplete');
    },
    /** With `areaHa`, per area. A missing price makes a margin "at most" so much. */
    margin: (sum: Sum | null, areaHa?: number) =>
      sum ? `${sum.complete ? '' : '≤ '}${money(sum, areaHa)}` : NO_FIGURE,
  };
}
