export const HA_PER_ACRE = 0.40468564224;
export const LITRES_PER_GALLON = 3.785411784;
export const KG_PER_POUND = 0.45359237;

export const unitSystems = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof unitSystems)[number];

export type Dimension = 'volume' | 'mass' | 'seeds' | 'bags';

/** An amount in its dimension's base unit: litres, kilograms, seeds or bags. */
export interface Quantity {
  value: number;
  dimension: Dimension;
}

export const amountUnits = [
  'L',
  'mL',
  'kg',
  'g',
  't',
  'fl oz',
  'pt',
  'qt',
  'gal',
  'oz',
  'lb',
  'seeds',
  'bags',
] as const;
export type AmountUnit = (typeof amountUnits)[number];

const amounts: Record<AmountUnit, Quantity> = {
  L: { value: 1, dimension: 'volume' },
  mL: { value: 0.001, dimension: 'volume' },
  'fl oz': { value: LITRES_PER_GALLON / 128, dimension: 'volume' },
  pt: { value: LITRES_PER_GALLON / 8, dimension: 'volume' },
  qt: { value: LITRES_PER_GALLON / 4, dimension: 'volume' },
  gal: { value: LITRES_PER_GALLON, dimension: 'volume' },
  kg: { value: 1, dimension: 'mass' },
  g: { value: 0.001, dimension: 'mass' },
  t: { value: 1000, dimension: 'mass' },
  oz: { value: KG_PER_POUND / 16, dimension: 'mass' },
  lb: { value: KG_PER_POUND, dimension: 'mass' },
  seeds: { value: 1, dimension: 'seeds' },
  bags: { value: 1, dimension: 'bags' },
};

// prettier-ignore
export const rateUnits = [
  'L/ha', 'mL/ha', 'kg/ha', 'g/ha', 't/ha', 'seeds/ha', 'bags/ha',
  'fl oz/ac', 'pt/ac', 'qt/ac', 'gal/ac', 'oz/ac', 'lb/ac', 'seeds/ac', 'bags/ac',
  '% v/v',
  'L/100 L', 'mL/100 L', 'kg/100 L', 'g/100 L',
  'fl oz/100 gal', 'pt/100 gal', 'qt/100 gal', 'gal/100 gal', 'oz/100 gal', 'lb/100 gal',
] as const;
export type RateUnit = (typeof rateUnits)[number];

export interface Rate {
  rate: number;
  unit: RateUnit;
}

/** What some conversions need: the water for concentrations, the bag size for seed. */
interface RateContext {
  waterRateLha?: number | null;
  seedsPerBag?: number | null;
}

type Basis = 'ha' | 'ac' | '100 L' | '100 gal';

const unitParts = Object.fromEntries(
  rateUnits.map((unit) => {
    const [amount, per] = (unit === '% v/v' ? 'L/100 L' : unit).split('/');
    return [unit, { amount, per }];
  }),
) as Record<RateUnit, Readonly<{ amount: AmountUnit; per: Basis }>>;

export const splitRateUnit = (unit: RateUnit) => unitParts[unit];

export function quantityOf(value: number, unit: AmountUnit): Quantity {
  return { value: value * amounts[unit].value, dimension: amounts[unit].dimension };
}

/** Null when the two cannot be compared: mass against volume, or seed with no bag size. */
export function amountIn(quantity: Quantity, unit: AmountUnit, seedsPerBag?: number | null): number | null {
  const target = amounts[unit];
  if (quantity.dimension === target.dimension) return quantity.value / target.value;
  if (!seedsPerBag) return null;
  if (quantity.dimension === 'bags' && unit === 'seeds') return quantity.value * seedsPerBag;
  if (quantity.dimension === 'seeds' && unit === 'bags') return quantity.value / seedsPerBag;
  return null;
}

const basisSize: Record<Basis, number> = { ha: 1, ac: HA_PER_ACRE, '100 L': 100, '100 gal': 100 * LITRES_PER_GALLON };

export const isConcentration = (unit: RateUnit) => splitRateUnit(unit).per.startsWith('100');

/** What one hectare receives. Null for a concentration with no water rate. */
export function perHectare({ rate, unit }: Rate, waterRateLha?: number | null): Quantity | null {
  const { amount, per } = splitRateUnit(unit);
  const carrier = isConcentration(unit) ? waterRateLha : 1;
  return carrier ? quantityOf((rate * carrier) / basisSize[per], amount) : null;
}

export function convertRate(from: Rate, unit: RateUnit, context: RateContext = {}): number | null {
  if (from.unit === unit) return from.rate;
  // Between two concentrations the water cancels out.
  const water = isConcentration(from.unit) && isConcentration(unit) ? 100 : context.waterRateLha;
  const given = perHectare(from, water);
  const step = perHectare({ rate: 1, unit }, water);
  if (!given || !step) return null;
  const { amount } = splitRateUnit(unit);
  const value = amountIn(given, amount, context.seedsPerBag);
  return value === null ? null : (value * amounts[amount].value) / step.value;
}

/** `a > b`, ignoring the last digits that a unit conversion disturbs. */
export const exceeds = (a: number, b: number) => a - b > Math.abs(b) * 1e-9;
