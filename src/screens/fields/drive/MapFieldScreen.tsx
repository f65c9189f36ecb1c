import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Busy } from '../../../components/Blank';
import { Page } from '../../../components/Page';
import { useCrash } from '../../../hooks/useCrash';
import { useFarm } from '../../../hooks/useFarm';
import { useSession } from '../../../hooks/useSession';
import { Drive } from './Drive';
import { traceStore, type Trace } from './trace-store';

export function MapFieldScreen() {
  const { t } = useTranslation();
  const { shelf } = useSession().workspace;
  const { farm } = useFarm();
  const crash = useCrash();
  const store = useMemo(() => traceStore(shelf, farm.id), [shelf, farm.id]);
  const [kept, setKept] = useState<Trace>();
  useEffect(() => void store.load().then(setKept, crash), [store, crash]);

  if (kept) return <Drive store={store} kept={kept} />;
  return (
    <Page title={t('map.mapField')}>
      <Busy />
    </Page>
  );
}
