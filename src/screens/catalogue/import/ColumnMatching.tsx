import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { productColumns, type ProductColumn, type ProductImportOptions } from '../../../../domain/products/import';
import { Choice } from '../../../components/Choice';
import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { RateUnitChoice } from '../RateInput';
import type { ProductFile } from './useProductFile';

interface Props {
  read: ProductFile;
  busy: boolean;
  onChange(options: ProductImportOptions): void;
}

export function ColumnMatching({ read: { preview, options }, busy, onChange }: Props) {
  const { t } = useTranslation();
  const { columns, skipped } = preview;
  const meanings = [
    { value: 'ignored' as const, label: t('catalogue.import.ignored') },
    ...productColumns.map((value) => ({ value, label: t(`catalogue.columns.${value}`) })),
  ];

  /** A meaning belongs to one column, so choosing it takes it from any other. */
  function match(chosen: number, meaning: ProductColumn | null) {
    onChange({
      columns: columns.map(({ holds }, index) => (index === chosen ? meaning : holds === meaning ? null : holds)),
    });
  }

  return (
    <Stack aria-busy={busy} style={busy && styles.waiting}>
      {!columns.some(({ holds }) => holds === 'name') && (
        <Notice tone="warning" text={t('catalogue.import.chooseName')} />
      )}
      {(!!options.unit || skipped.some(({ code }) => code === 'product_no_unit')) && (
        <Panel icon="speedometer-outline" title={t('catalogue.import.noUnitTitle')}>
          <RateUnitChoice
            label={t('catalogue.import.readAs')}
            value={options.unit ?? null}
            onChange={(unit) => onChange({ unit })}
          />
        </Panel>
      )}
      <Panel icon="grid-outline" title={t('catalogue.import.columnsTitle')}>
        {columns.map(
          ({ heading, example, holds }, index) =>
            !!(heading || example) && (
              <Choice
                key={index}
                label={heading || t('catalogue.import.column', { number: index + 1 })}
                hint={example && t('catalogue.import.example', { example })}
                options={meanings}
                value={holds ?? 'ignored'}
                onChange={(meaning) => match(index, meaning === 'ignored' ? null : meaning)}
              />
            ),
        )}
      </Panel>
    </Stack>
  );
}

const styles = StyleSheet.create({ waiting: { opacity: 0.6, pointerEvents: 'none' } });
