import { use } from 'react';
import { useTranslation } from 'react-i18next';
import type { Farm } from '../../domain/account';
import { createFormat, type Format } from '../i18n/format';
import { FarmContext } from './useFarm';
import { useUser } from './useSession';

/** Shared by every row and screen, because Intl's formatters are slow to make. */
const formats = new Map<string, Format>();

/** Numbers, measures, money and dates in the user's language and units, and the open farm's currency and zone. */
export function useFormat(otherFarm?: Farm) {
  const { t, i18n } = useTranslation();
  const { unitSystem } = useUser();
  const farm = otherFarm ?? use(FarmContext)?.farm;
  const settings = { locale: i18n.language, unitSystem, currency: farm?.currency, timeZone: farm?.timeZone };
  const key = Object.values(settings).join();
  const format = formats.get(key) ?? createFormat({ t, ...settings });
  formats.set(key, format);
  return format;
}
