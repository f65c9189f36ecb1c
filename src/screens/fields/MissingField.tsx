import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Page } from '../../components/Page';

/** Stands in for a screen whose field was deleted while it was open. */
export function MissingField() {
  const { t } = useTranslation();
  return (
    <Page title={t('fields.field')}>
      <Blank icon="map-outline" tone="neutral" title={t('common.gone')} />
    </Page>
  );
}
