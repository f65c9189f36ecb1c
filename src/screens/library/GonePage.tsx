import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Page } from '../../components/Page';

/** Stands in for a label or document that someone removed while it was open. */
export function GonePage() {
  const { t } = useTranslation();
  return (
    <Page title={t('common.tabs.library')}>
      <Blank icon="document-outline" tone="neutral" title={t('common.gone')} />
    </Page>
  );
}
