import { bushelOf } from '../money/yield';
import { HA_PER_ACRE, KG_PER_POUND } from '../units';

export const yieldUnits = ['t/ha', 'kg/ha', 'dt/ha', 'sc/ha', 'bu/ac', 'lb/ac', 'ton/ac'] as const;
export type YieldUnit = (typeof yieldUnits)[number];

const POUND_PER_ACRE = KG_PER_POUND / 1000 / HA_PER_ACRE;

const byWeight = {
  't/ha': 1,
  'kg/ha': 0.001,
  'dt/ha': 0.1,
  'sc/ha': 0.06,
  'lb/ac': POUND_PER_ACRE,
  'ton/ac': 2000 * POUND_PER_ACRE,
};

/** How many t/ha one of a unit is. Null for bushels of a crop that has no standard bushel. */
export function tonnesPerHectare(unit: YieldUnit, crop: string | null): number | null {
  if (unit !== 'bu/ac') return byWeight[unit];
  const bushel = bushelOf(crop);
  return bushel && bushel.pounds * POUND_PER_ACRE;
}

/** Above this a reading is a sensor's fault, or silage. */
const WETTEST_GRAIN_PERCENT = 50;

/** The share of wet grain's weight that is left at its standard moisture. Drier grain is sold as weighed. */
export function shrink(moisturePercent: number, standardPercent: number): number {
  return Math.min(1, (100 - moisturePercent) / (100 - standardPercent));
}

export const isGrainMoisture = (percent: number) => percent > 0 && percent <= WETTEST_GRAIN_PERCENT;
