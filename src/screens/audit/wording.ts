import type { TFunction } from 'i18next';
import type { SprayRecord } from '../../../domain/records/spray-record';
import type { RecordFact } from '../../../domain/spray/record';
import type { Format } from '../../i18n/format';

/** The user's language and units, for text that is put together outside a component. */
export interface Voice {
  t: TFunction;
  format: Format;
}

const NAMES_SHOWN = 4;

export function someNames(names: string[], t: TFunction): string {
  if (names.length <= NAMES_SHOWN + 1) return names.join(', ');
  return t('audit.andMore', { names: names.slice(0, NAMES_SHOWN).join(', '), more: names.length - NAMES_SHOWN });
}

const celsius = { unit: '°C', shown: (degrees: number) => degrees, stored: (degrees: number) => degrees };
const fahrenheit: typeof celsius = { unit: '°F', shown: (c) => c * 1.8 + 32, stored: (f) => (f - 32) / 1.8 };

export const thermometer = (format: Format) => (format.unitSystem === 'imperial' ? fahrenheit : celsius);

/** One fact of a spray record as text. It is empty where nothing was recorded. */
export function sprayFactText(spray: SprayRecord, fact: keyof SprayRecord, { t, format }: Voice): string {
  switch (fact) {
    case 'startedAt':
    case 'endedAt':
      return spray[fact] ? format.dateTime(spray[fact]) : '';
    case 'windSpeedKmh':
      return spray[fact] === null ? '' : format.measure('speed', spray[fact], 1);
    case 'windDirection':
      return spray[fact] ? t(`audit.compass.${spray[fact]}`) : '';
    case 'temperatureC': {
      const { shown, unit } = thermometer(format);
      return spray[fact] === null ? '' : `${format.number(shown(spray[fact]), 1)} ${unit}`;
    }
    default:
      return spray[fact];
  }
}

export const missingText = (facts: RecordFact[], t: TFunction) =>
  facts.map((fact) => t(`audit.facts.${fact}`).toLowerCase()).join(', ');
