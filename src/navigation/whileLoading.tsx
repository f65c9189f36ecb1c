import { Suspense, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Busy } from '../components/Blank';
import { Page } from '../components/Page';
import { FarmContext } from '../hooks/useFarm';

function Waiting() {
  const { t } = useTranslation();
  const open = use(FarmContext);
  return (
    <Page title={open?.farm.name ?? t('common.loading')}>
      <Busy text={open?.view.replica.mark?.historyBefore ? t('sync.downloadingHistory') : undefined} />
    </Page>
  );
}

/** A screen layout that stands in while the screen waits for the farm's history. */
export const whileLoading = ({ children }: { children: ReactNode }) => (
  <Suspense fallback={<Waiting />}>{children}</Suspense>
);
