import type { TFunction } from 'i18next';
import { fromCalendarDate } from '../../domain/dates';
import { numberToInput, parseNumber, type NumberKind } from '../../domain/numbers';
import { keptIn, once } from '../../domain/remembered';
import {
  HA_PER_ACRE,
  KG_PER_POUND,
  LITRES_PER_GALLON,
  type AmountUnit,
  type Quantity,
  type Rate,
  type RateUnit,
  type UnitSystem,
} from '../../domain/units';

/** Stored values are metric. Each measure gives both units, and how much of the metric one is in the US one. */
const measures = {
  area: ['ha', 'ac', HA_PER_ACRE],
  volume: ['L', 'gal', LITRES_PER_GALLON],
  mass: ['kg', 'lb', KG_PER_POUND],
  waterRate: ['L/ha', 'gal/ac', LITRES_PER_GALLON / HA_PER_ACRE],
  length: ['m', 'ft', 0.3048],
  speed: ['km/h', 'mph', 1.609344],
} as const;
export type Measure = keyof typeof measures;

interface Settings {
  t: TFunction;
  locale: string;
  unitSystem: UnitSystem;
  currency?: string;
  timeZone?: string;
}

interface NumberRules {
  kind?: NumberKind;
  required?: boolean;
  /** Zero is allowed unless this is set. Negative numbers need a negative `min`. */
  positive?: boolean;
  /** Bounds, like the result, are metric when a measure is named. */
  min?: number;
  max?: number;
  measure?: Measure;
}

export type ReadNumber = { value: number | null; error?: undefined } | { value: null; error: string };

export function createFormat({ t, locale, unitSystem, currency = 'USD', timeZone }: Settings) {
  const imperial = unitSystem === 'imperial';
  const formats = new Map<string, Intl.NumberFormat>();
  const using = (options: Intl.NumberFormatOptions) =>
    keptIn(formats, JSON.stringify(options), () => new Intl.NumberFormat(locale, options));
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clock = { hour: 'numeric', minute: '2-digit', timeZone } as const;
  const dates = once(() => new Intl.DateTimeFormat(locale, day));
  const times = once(() => new Intl.DateTimeFormat(locale, clock));
  const instants = once(() => new Intl.DateTimeFormat(locale, { ...day, ...clock }));

  /** Never rounds a small amount away to nothing. */
  const number = (value: number, decimals = 2) =>
    using(
      value !== 0 && decimals > 0 && Math.abs(value) < 0.1
        ? { maximumSignificantDigits: 2 }
        : { maximumFractionDigits: decimals },
    ).format(value);
  const unitOf = (measure: Measure) => measures[measure][imperial ? 1 : 0];
  const shown = (measure: Measure, metric: number) => (imperial ? metric / measures[measure][2] : metric);
  const measure = (name: Measure, metric: number, decimals = 2) =>
    `${number(shown(name, metric), decimals)} ${unitOf(name)}`;
  const unit = (name: RateUnit | AmountUnit) =>
    name.replace('seeds', () => t('common.units.seeds')).replace('bags', () => t('common.units.bags'));

  function quantity({ value, dimension }: Quantity): string {
    if (dimension === 'seeds' || dimension === 'bags')
      return `${number(value, dimension === 'seeds' ? 0 : 1)} ${unit(dimension)}`;
    const large = shown(dimension, value);
    if (large === 0 || large >= 1) return measure(dimension, value);
    const small = {
      volume: imperial ? [128, 'fl oz'] : [1000, 'mL'],
      mass: imperial ? [16, 'oz'] : [1000, 'g'],
    } satisfies Record<string, [number, string]>;
    const [steps, name] = small[dimension];
    return `${number(large * steps, 1)} ${name}`;
  }

  function readNumber(
    typed: string,
    { kind, required, positive, min = 0, max = 1e12, measure: name }: NumberRules = {},
  ): ReadNumber {
    const parsed = parseNumber(typed, locale, kind);
    const wrong = (error: string) => ({ value: null, error });
    if (parsed.kind === 'empty') return required ? wrong(t('common.number.required')) : { value: null };
    if (parsed.kind === 'invalid') return wrong(t('common.number.invalid'));
    if (parsed.kind === 'ambiguous') {
      return wrong(
        t('common.number.ambiguous', {
          small: numberToInput(parsed.small, locale),
          large: numberToInput(parsed.large, locale),
        }),
      );
    }
    const value = name ? parsed.value / shown(name, 1) : parsed.value;
    const bound = (limit: number) => (name ? measure(name, limit) : number(limit));
    if (positive && value <= 0) return wrong(t('common.number.positive'));
    if (value < min) return wrong(t('common.number.atLeast', { limit: bound(min) }));
    if (value > max) return wrong(t('common.number.atMost', { limit: bound(max) }));
    return { value };
  }

  return {
    locale,
    unitSystem,
    currency,
    number,
    unit,
    unitOf,
    shown,
    measure,
    quantity,
    readNumber,
    area: (hectares: number) => measure('area', hectares),
    /** A rate is always shown in the value and unit that it was typed in. */
    rate: (rate: Rate) => `${using({ maximumSignificantDigits: 8 }).format(rate.rate)} ${unit(rate.unit)}`,
    money: (value: number, decimals = Math.abs(value) >= 1000 ? 0 : 2) =>
      using({ style: 'currency', currency, minimumFractionDigits: decimals, maximumFractionDigits: decimals }).format(
        value,
      ),
    /** A stored number as the text of an input. */
    input: (value: number | null | undefined, name?: Measure) =>
      numberToInput(name && imperial && value ? Number(shown(name, value).toPrecision(6)) : value, locale),
    date: (calendarDate: string) => dates().format(fromCalendarDate(calendarDate)),
    dateTime: (instant: string | Date) => instants().format(new Date(instant)),
    time: (instant: string | Date) => times().format(new Date(instant)),
  };
}

export type Format = ReturnType<typeof createFormat>;
