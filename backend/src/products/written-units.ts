import { fold } from '../../../domain/search';
import { rateUnits, type AmountUnit, type RateUnit } from '../../../domain/units';

// Units and currencies as people write them, in English, Spanish and Portuguese.

const amountNames: Record<AmountUnit, RegExp> = {
  L: /^(l|lts?|ltrs?|lit(re|er|ro)s?)$/,
  mL: /^(mls?|cc|cm3|mill?ilit(re|er|ro)s?)$/,
  kg: /^(kgs?|(k|qu)ilos?|(k|qu)ilogram[oa]?s?)$/,
  g: /^(g|grs?|gms?|gram[oa]?s?)$/,
  // A "ton" is left out: it is 907 kg to some and 1,000 kg to others.
  t: /^(t|tn|mt|tonnes?|toneladas?)$/,
  'fl oz': /^(floz|ozfl|fluid(oz|ounces?))$/,
  pt: /^(pts?|pints?)$/,
  qt: /^(qts?|quarts?)$/,
  gal: /^(gals?|gallons?|galon(es)?|galao|galoes)$/,
  oz: /^((dry)?ozs?|ozwt|ounces?|onzas?)$/,
  lb: /^(lbs?|pounds?|libras?)$/,
  seeds: /^(seeds?|sds|kernels?|semillas?|sementes?|sem)$/,
  bags: /^(bags?|bolsas?|sac[oa]s?|scs?)$/,
};

const basisNames = {
  ha: /^(has?|hect(are|area)s?)$/,
  ac: /^(a|ac|acres?)$/,
  '100 L': /^(hl|100(l|lts?|lit(re|er|ro)s?))((of|de|d)?(water|agua))?$/,
  '100 gal': /^100(gals?|gallons?)((of)?water)?$/,
};

/** Either half may be missing, as in "L" or "per ha". */
export interface WrittenUnit {
  amount?: AmountUnit | '%';
  per?: keyof typeof basisNames;
}

const lookUp = <K extends string>(names: Record<K, RegExp>, text: string) =>
  (Object.keys(names) as K[]).find((name) => names[name].test(text));

/** Null for text that is no unit. */
export function readUnit(written: string): WrittenUnit | null {
  if (!written) return {};
  const text = fold(written.normalize('NFKC'))
    .replace(/[ .·]?(ha|ac)\^?[-−]1$/, '/$1')
    .replace(/\b(per|por|cada)\b/, '/')
    .replace(/\bp\.? ?c\b/, '')
    .replace(/[\s.'()[\]]/g, '')
    .replace(/^tons?\/ha/, 't/ha');
  if (/^%(v\/?v)?$/.test(text)) return { amount: '%', per: '100 L' };
  const [top = '', bottom = '', more] = text.split('/');
  const [amount, per] = [lookUp(amountNames, top), lookUp(basisNames, bottom)];
  return more !== undefined || (top && !amount) || (bottom && !per) ? null : { amount, per };
}

export const rateUnitOf = ({ amount, per }: WrittenUnit): RateUnit | undefined =>
  amount === '%' ? '% v/v' : rateUnits.find((unit) => unit === `${amount}/${per}`);

/** The unit that ends a heading, as in "Max rate (mL/ha)" or "dose_l_ha". Null if one is there but is not known. */
export function unitInHeading(heading: string): WrittenUnit | null {
  const text = heading
    .slice(0, 200)
    .replace(/_(?:per_)?(ha|ac)$/i, '/$1')
    .replaceAll('_', ' ');
  const bracketed = /[([]([^)\]]*[/%][^)\]]*)/.exec(text)?.[1];
  if (bracketed) return readUnit(bracketed.replace(/\/\s*(season|year|yr|campaña|año|safra|ano|ciclo)\s*$/i, ''));
  const words = text.split(/\s+|(?=[/(])/);
  return words.map((_, start) => readUnit(words.slice(start).join(' '))).find(Boolean) ?? {};
}

const signs = {
  '€': 'EUR',
  '£': 'GBP',
  R$: 'BRL',
  US$: 'USD',
  U$S: 'USD',
  U$D: 'USD',
  U$: 'USD',
  AU$: 'AUD',
  A$: 'AUD',
  CA$: 'CAD',
  C$: 'CAD',
  NZ$: 'NZD',
  MX$: 'MXN',
};
const currencyNames = new Map([
  ...Object.entries(signs),
  ...Intl.supportedValuesOf('currency').map((code) => [code, code] as const),
]);

/** Takes a currency's sign or code out of a text. A bare `$` names none. */
export function withoutCurrency(written: string): { text: string; currency?: string } {
  let currency: string | undefined;
  const text = written.replace(/U\$[SD]|(?:\b[a-z]{1,2}(?=\$))?\p{Sc}|(?<!\p{L})[a-z]{3}(?!\p{L})/giu, (word) => {
    const named = currencyNames.get(word.toUpperCase());
    currency ??= named;
    return named || /\p{Sc}/u.test(word) ? '' : word;
  });
  return { text: text.trim(), currency };
}
