import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { createEconomicsFormat } from './economics-format';

export function useEconomicsFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => createEconomicsFormat(t, format), [t, format]);
}
