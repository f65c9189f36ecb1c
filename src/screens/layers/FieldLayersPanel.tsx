import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { newestFirst } from '../../../domain/layers/field-yield';
import type { Field } from '../../../domain/records';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useFarm, useTable } from '../../hooks/useFarm';
import { LayerRow } from './LayerRow';

export function FieldLayersPanel({ field }: { field: Field }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  const table = useTable('layer');
  const layers = useMemo(
    () => newestFirst(table.all().filter(({ fieldId }) => fieldId === field.id)),
    [table, field.id],
  );
  return (
    <Panel icon="layers-outline" title={t('layers.title')}>
      {layers.map((layer) => (
        <LayerRow key={layer.id} layer={layer} showField={false} />
      ))}
      {!layers.length && <Text colour="soft">{t('layers.none')}</Text>}
      {can('editLayers') && field.status !== 'archived' && (
        <Button
          look="pale"
          icon="cloud-upload-outline"
          label={t('layers.import')}
          onPress={() => navigation.navigate('ImportLayer', { fieldId: field.id })}
        />
      )}
    </Panel>
  );
}
