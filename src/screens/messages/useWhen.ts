import { useTranslation } from 'react-i18next';
import { dateIn, daysAfter } from '../../../domain/dates';
import { useFarm, useToday } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';

/** Instants as people say them in a conversation, on the farm's clock. */
export function useWhen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useFarm().farm;
  const today = useToday();

  function day(instant: string) {
    const date = dateIn(timeZone, instant);
    if (date === today) return t('messages.today');
    return date === daysAfter(today, -1) ? t('messages.yesterday') : format.date(date);
  }
  return {
    day,
    brief: (instant: string) => (dateIn(timeZone, instant) === today ? format.time(instant) : day(instant)),
  };
}
