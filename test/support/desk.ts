import { i18n } from '../../src/i18n';
import { createFormat } from '../../src/i18n/format';
import type { Desk } from '../../src/screens/audit/papers/desk';

/** What a screen hands to a document's writer, for a farm whose records `table` gives. */
export function deskFor(farm, table, locale = 'en', unitSystem: 'metric' | 'imperial' = 'metric'): Desk {
  const t = i18n.getFixedT(locale);
  return {
    t,
    farm,
    format: createFormat({ t, locale, unitSystem, currency: farm.currency, timeZone: farm.timeZone }),
    lookup: { find: (entity, id) => table(entity).get(id), tagged: (entity, tag) => table(entity).tagged(tag) },
    author: 'Mia Manager',
    now: new Date(),
  };
}

export const wholeRegister = {
  seasonId: null,
  from: null,
  to: null,
  fieldId: null,
  productId: null,
  order: 'date',
} as const;
