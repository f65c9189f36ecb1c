import { useTranslation } from 'react-i18next';
import type { Farm } from '../../../../domain/account';
import { readCoordinates, writeCoordinates } from '../../../../domain/coordinates';
import { useForm } from '../../../hooks/useForm';

type Details = Pick<Farm, 'name' | 'location'> & Record<'timeZone' | 'currency', string | null>;

export function useFarmForm({ name, location, timeZone, currency }: Details) {
  const { t } = useTranslation();
  const place = location ? writeCoordinates(location.coordinates) : '';
  const form = useForm({ name, place, timeZone, currency }, (values) => ({
    name: !values.name.trim() && t('common.required'),
    place: !!values.place.trim() && !readCoordinates(values.place) && t('farm.place.invalid'),
    timeZone: !values.timeZone && t('farm.chooseOne'),
    currency: !values.currency && t('farm.chooseOne'),
  }));

  /** A location that was not touched is left out, so that it is not rounded. */
  function payload() {
    const { place: typed, ...details } = form.values;
    const coordinates = readCoordinates(typed);
    return typed === place ? details : { ...details, location: coordinates && { type: 'Point', coordinates } };
  }
  return { ...form, payload };
}
