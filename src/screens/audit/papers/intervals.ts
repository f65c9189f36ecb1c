import { remembered } from '../../../../domain/remembered';
import type { Voice } from '../wording';

/** Re-entry hours and withholding days in words. One that is not on record says so. */
export function intervalWords({ t, format }: Voice) {
  const wording = (key: 'hours' | 'days') =>
    remembered((count: number | null) =>
      count === null ? t('audit.unknown') : t(`audit.paper.${key}`, { count, amount: format.number(count) }),
    );
  return { hours: wording('hours'), days: wording('days') };
}
