import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import type { MachineryStatus } from '../../../domain/prescriptions/machinery';
import { ask } from '../../components/prompts';
import { useFarm } from '../../hooks/useFarm';
import { useFetched } from '../../hooks/useFetched';
import { useSession } from '../../hooks/useSession';

/** The farm's account on the machinery platform. */
export function useMachinery() {
  const { t } = useTranslation();
  const { api } = useSession();
  const route = `/farms/${useFarm().farm.id}/machinery`;
  const { data: status, error, reload } = useFetched<MachineryStatus>(route);

  // Linking happens in the browser, so coming back to the app is the sign that it may be done.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && reload());
    return () => subscription.remove();
  }, [reload]);

  const link = async () => Linking.openURL((await api.post<{ url: string }>(`${route}/link`)).url);

  async function unlink() {
    const question = {
      title: t('precision.unlinkTitle'),
      text: t('precision.unlinkText'),
      confirm: t('precision.unlink'),
    };
    if (!(await ask({ ...question, destructive: true }))) return;
    await api.request({ method: 'DELETE', url: `${route}/link` });
    reload();
  }
  return { status, error, reload, link, unlink };
}
