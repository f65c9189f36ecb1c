import { fold } from '../search';
import { HA_PER_ACRE, KG_PER_POUND, type UnitSystem } from '../units';

const grains = [
  { names: /\b(corn|maize|maiz|milho)\b/, pounds: 56, moisturePercent: 15.5 },
  { names: /\b(soy|soya|soya?beans?|soja)\b/, pounds: 60, moisturePercent: 13 },
  { names: /\b(wheat|durum|trigo)\b/, pounds: 60, moisturePercent: 13.5 },
  { names: /\b(barley|cebada|cevada)\b/, pounds: 48, moisturePercent: 14.5 },
  { names: /\b(oats?|avena|aveia)\b/, pounds: 32, moisturePercent: 14 },
  { names: /\b(sorghum|milo|sorgo)\b/, pounds: 56, moisturePercent: 13 },
  { names: /\b(canola|rapeseed|oilseed rape|colza)\b/, pounds: 50, moisturePercent: 8.5 },
];

/** These share a grain's name, but are not sold by its bushel. */
const notGrain =
  /\b(silage|hay|forage|sweet|pop|silo|ensilaje|ensilado|heno|forraje\w*|dulce|silagem|feno|forrage\w*|doce|verde|pipoca|sarraceno|mourisco)\b/;

/** A crop's standard bushel, from its name in any of the app's languages. A mixed crop has none. */
export function bushelOf(crop: string | null | undefined): { pounds: number; moisturePercent: number } | null {
  const name = fold(crop ?? '');
  const [grain, another] = grains.filter(({ names }) => names.test(name));
  return grain && !another && !notGrain.test(name) ? grain : null;
}

/** The unit in which a user reads a crop's yield, and how many t/ha one of it is. */
export function yieldUnit(unitSystem: UnitSystem, crop: string | null | undefined) {
  if (unitSystem === 'metric') return { unit: 't/ha', tHa: 1 } as const;
  const bushel = bushelOf(crop);
  return {
    unit: bushel ? 'bu/ac' : 'lb/ac',
    tHa: ((bushel?.pounds ?? 1) * KG_PER_POUND) / 1000 / HA_PER_ACRE,
  } as const;
}
