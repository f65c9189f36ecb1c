import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { planImport, type PlannedProduct, type PriceChoices } from '../../../../domain/products/plan-import';
import { Button, IconButton } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page, Scroller } from '../../../components/Page';
import { TabStrip } from '../../../components/TabStrip';
import { useFarm, useTable } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../theme';
import { ColumnMatching } from './ColumnMatching';
import { PlannedList, ProblemList } from './PreviewLists';
import { PriceQuestions } from './PriceQuestions';
import type { ProductFile, useProductFile } from './useProductFile';

interface Props extends ReturnType<typeof useProductFile> {
  read: ProductFile;
  onAccept(changes: PlannedProduct[]): Promise<void>;
}

export function ImportPreview({ read, busy, error, choose, change, onAccept }: Props) {
  const { t } = useTranslation();
  const { actor, farm } = useFarm();
  const { unitSystem } = useFormat();
  const products = useTable('product');
  const { preview } = read;
  const foreign = preview.currencies.filter((currency) => currency !== farm.currency);
  const [{ leaveOut = foreign.length > 0, per }, setPrices] = useState<PriceChoices>({});
  const { planned, refused } = useMemo(
    () => planImport(preview.products, products.all(), { actor, farm, unitSystem }, { leaveOut, per }),
    [preview, products, actor, farm, unitSystem, leaveOut, per],
  );
  const changes = planned.filter(({ outcome }) => outcome !== 'unchanged');
  const unclear = planned.filter(({ unclearPrice }) => unclearPrice);
  const unanswered = unclear.length > 0 && !per;
  const [tab, setTab] = useState<'products' | 'problems' | 'columns'>(
    unanswered || foreign.length || !preview.products.length ? 'columns' : 'products',
  );

  return (
    <Page
      body="list"
      title={t('catalogue.import.title')}
      subtitle={read.file.name}
      actions={<IconButton icon="folder-open-outline" label={t('catalogue.import.otherFile')} onPress={choose} />}
      footer={
        tab === 'columns' ? (
          <Button
            fill
            label={t('catalogue.import.review')}
            disabled={busy || unanswered}
            onPress={() => setTab('products')}
          />
        ) : unanswered ? (
          <Button fill label={t('catalogue.import.checkPrices')} onPress={() => setTab('columns')} />
        ) : (
          <Button
            fill
            label={
              changes.length
                ? t('catalogue.import.accept', { count: changes.length })
                : t('catalogue.import.nothingNew')
            }
            disabled={busy || !changes.length}
            onPress={() => onAccept(changes)}
          />
        )
      }
    >
      <Stack gap="sm" style={styles.controls}>
        <TabStrip
          value={tab}
          onChange={setTab}
          tabs={[
            { value: 'products', label: t('catalogue.products'), count: planned.length },
            {
              value: 'problems',
              label: t('catalogue.import.problems'),
              count: refused.length + preview.skipped.length + preview.warnings.length,
            },
            { value: 'columns', label: t('catalogue.import.columns') },
          ]}
        />
        {!!error && <Notice tone="error" text={error} />}
      </Stack>
      {tab === 'products' && <PlannedList planned={planned} />}
      {tab === 'problems' && <ProblemList preview={preview} refused={refused} />}
      {tab === 'columns' && (
        <Scroller>
          <PriceQuestions
            unclear={unclear}
            foreign={foreign}
            value={{ leaveOut, per }}
            onChange={(choice) => setPrices((before) => ({ ...before, ...choice }))}
          />
          <ColumnMatching read={read} busy={!!busy} onChange={change} />
        </Scroller>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: space.lg, paddingTop: space.md } });
