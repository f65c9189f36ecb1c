import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Field } from '../../../../domain/records';
import { matcher } from '../../../../domain/search';
import { IconButton } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { TabStrip } from '../../../components/TabStrip';
import { Text } from '../../../components/Text';
import { BareInput } from '../../../components/TextBox';
import { useFarm } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../theme';
import { ExportFieldsSheet } from '../../fields/files/ExportFieldsSheet';
import { SheetList } from './MapWithSheet';
import { isMoney, type Basis } from './metrics';
import { RankedRow } from './RankedRow';
import type { Comparison } from './useComparison';
import { highestFirst } from './useFigureOf';

interface Props {
  comparison: Comparison;
  basis: Basis;
  onChangeBasis(basis: Basis): void;
  onSearch(): void;
  onPressField(field: Field): void;
}

export function FieldRanking({
  comparison: { metric, rows, scale },
  basis,
  onChangeBasis,
  onSearch,
  onPressField,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [exporting, setExporting] = useState(false);
  const words = useDeferredValue(query);
  const found = useMemo(() => {
    const matches = matcher(words);
    return rows.filter(({ field, crop }) => matches(`${field.name} ${crop ?? ''}`)).sort(highestFirst);
  }, [rows, words]);

  return (
    <>
      <SheetList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RankedRow row={item} metric={metric} scale={scale} onPress={onPressField} />}
        ListHeaderComponent={
          <Stack gap="sm" style={styles.tools}>
            <Row gap="none">
              <Stack fill style={styles.search}>
                <BareInput
                  icon="search-outline"
                  label={t('map.findField')}
                  placeholder={t('map.findField')}
                  autoCorrect={false}
                  value={query}
                  onChange={setQuery}
                  onFocus={onSearch}
                />
              </Stack>
              {can('editFields') && (
                <IconButton
                  icon="folder-open-outline"
                  label={t('fields.import.title')}
                  onPress={() => navigation.navigate('ImportFields')}
                />
              )}
              <IconButton
                icon="share-outline"
                label={t('fields.export.title')}
                disabled={!found.length}
                onPress={() => setExporting(true)}
              />
            </Row>
            {isMoney(metric) && (
              <TabStrip
                value={basis}
                onChange={onChangeBasis}
                tabs={[
                  { value: 'perArea', label: t('map.perArea', { unit: format.unitOf('area') }) },
                  { value: 'total', label: t('map.wholeField') },
                ]}
              />
            )}
          </Stack>
        }
        ListEmptyComponent={
          <Text colour="muted" centred style={styles.tools}>
            {t(rows.length ? 'common.noMatches' : 'map.allArchived')}
          </Text>
        }
      />
      {exporting && <ExportFieldsSheet fields={found.map(({ field }) => field)} onClose={() => setExporting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.lg, paddingVertical: space.md },
  search: { marginRight: space.xs },
});
