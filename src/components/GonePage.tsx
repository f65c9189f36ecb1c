import { useTranslation } from 'react-i18next';
import { Blank } from './Blank';
import { Page } from './Page';

/** Stands for a record that was deleted while its screen was open. */
export function GonePage({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Page title={title}>
      <Blank icon="help-outline" tone="neutral" title={t('common.gone')} />
    </Page>
  );
}
