import { use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Farm } from '../../domain/account';
import { createFormat } from '../i18n/format';
import { FarmContext } from './useFarm';
import { useUser } from './useSession';

/** Numbers, measures, money and dates in the user's language and units, and the open farm's currency and zone. */
export function useFormat(otherFarm?: Farm) {
  const { t, i18n } = useTranslation();
  const { unitSystem } = useUser();
  const farm = otherFarm ?? use(FarmContext)?.farm;
  const locale = i18n.language;
  return useMemo(
    () => createFormat({ t, locale, unitSystem, currency: farm?.currency, timeZone: farm?.timeZone }),
    [t, locale, unitSystem, farm?.currency, farm?.timeZone],
  );
}
