import { strToU8 } from 'fflate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { productColumns } from '../../../../domain/products/import';
import type { PlannedProduct } from '../../../../domain/products/plan-import';
import { Blank, Busy } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { flash } from '../../../components/prompts';
import { useFarm } from '../../../hooks/useFarm';
import { useOnline } from '../../../hooks/useOnline';
import { useServices } from '../../../hooks/useServices';
import { ImportPreview } from './ImportPreview';
import { useProductFile } from './useProductFile';

/** Other ways to say what the blank sheet already has columns for. */
const alternatives = ['rateRange', 'packSize', 'currency'];

export function ImportProductsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { files } = useServices();
  const { saveAll } = useFarm();
  const source = useProductFile();
  const [saving, setSaving] = useState(false);

  async function accept(changes: PlannedProduct[]) {
    setSaving(true);
    try {
      await saveAll(
        'product',
        changes.map(({ product, existing }) => ({ ...product, id: existing?.id, version: existing?.version })),
      );
    } finally {
      setSaving(false);
    }
    flash(t('catalogue.import.done', { count: changes.length }));
    if (navigation.isFocused()) navigation.goBack();
  }

  function shareBlankFile() {
    const headings = productColumns
      .filter((column) => !alternatives.includes(column))
      .map((column) => t(`catalogue.columns.${column}`));
    // The byte order mark is what makes Excel read the file as UTF-8.
    return files.share(`${t('catalogue.products')}.csv`, strToU8(`\ufeff${headings.join()}\r\n`), 'text/csv');
  }

  if (source.read && !saving) return <ImportPreview {...source} read={source.read} onAccept={accept} />;
  return (
    <Page title={t('catalogue.import.title')}>
      {!online && !saving && <Notice tone="warning" text={t('common.needsConnection')} />}
      {!!source.error && <Notice tone="error" text={source.error} />}
      {saving || source.busy ? (
        <Busy text={t(saving ? 'catalogue.import.saving' : 'catalogue.import.reading')} />
      ) : (
        <Blank icon="grid-outline" title={t('catalogue.import.startTitle')} text={t('catalogue.import.startText')}>
          <Button
            icon="folder-open-outline"
            label={t('common.chooseFile')}
            disabled={!online}
            onPress={source.choose}
          />
          <Button look="plain" label={t('catalogue.import.blankFile')} onPress={shareBlankFile} />
        </Blank>
      )}
    </Page>
  );
}
