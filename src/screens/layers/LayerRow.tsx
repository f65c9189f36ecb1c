import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Layer } from '../../../domain/records';
import { ListRow } from '../../components/ListCard';
import { SyncPill } from '../../components/Pill';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useLayerFormat } from './useLayerFormat';

export const kindLooks = {
  yield: { icon: 'stats-chart-outline', tone: 'teal' },
  sampling: { icon: 'flask-outline', tone: 'soil' },
} as const;

export const layerTitle = (t: TFunction, layer: Layer) => layer.name || t(`layers.kinds.${layer.kind}`);

export function LayerRow({ layer, showField = true }: { layer: Layer; showField?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const field = useTable('field').get(layer.fieldId);
  const state = useTable('layer').syncState(layer.id);
  const facts = [showField && field?.name, useLayerFormat().summary(layer), useFormat().date(layer.capturedOn)];
  return (
    <ListRow
      {...kindLooks[layer.kind]}
      title={layerTitle(t, layer)}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('LayerDetail', { layerId: layer.id })}
    >
      {state !== 'synced' && <SyncPill state={state} />}
    </ListRow>
  );
}
