import type { FarmOptions } from '../../../domain/account';
import type { Locale } from '../../../domain/account-input';
import { Refusal } from '../../../domain/refusal';

const currencies = Intl.supportedValuesOf('currency');
const timeZones = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];

/** A zone's name as the time zone database spells it. */
export function readTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new Refusal('unknown_time_zone', 'This time zone is not known. Choose one from the list.');
  }
}

export function readCurrency(typed: string): string {
  const code = typed.toUpperCase();
  if (!currencies.includes(code))
    throw new Refusal('unknown_currency', 'This currency is not known. Choose one from the list.');
  return code;
}

function describeZone(timeZone: string, locale: Locale) {
  const name = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find((part) => part.type === 'timeZoneName');
  const [place = timeZone, ...regions] = timeZone.replaceAll('_', ' ').split('/').reverse();
  return { value: timeZone, label: place, detail: [...regions, name?.value].join(' · ') };
}

const described = new Map<Locale, FarmOptions>();

export function farmOptions(locale: Locale): FarmOptions {
  const names = new Intl.DisplayNames(locale, { type: 'currency' });
  const options = described.get(locale) ?? {
    timeZones: timeZones.map((timeZone) => describeZone(timeZone, locale)),
    currencies: currencies.map((code) => ({ value: code, label: code, detail: names.of(code) ?? '' })),
  };
  described.set(locale, options);
  return options;
}
