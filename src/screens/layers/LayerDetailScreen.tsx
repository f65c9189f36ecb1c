import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInSeason } from '../../../domain/layers/field-yield';
import type { Layer } from '../../../domain/records';
import { Busy } from '../../components/Blank';
import { Button, IconButton } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { GonePage } from '../../components/GonePage';
import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { SyncPill } from '../../components/Pill';
import { ask } from '../../components/prompts';
import { useFarm, useSeason, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { SyncNotice } from '../sync/SyncNotice';
import { EditLayerSheet } from './EditLayerSheet';
import { layerTitle } from './LayerRow';
import { LayerTrouble } from './LayerTrouble';
import { SamplesView, YieldView } from './LayerViews';
import { useLayerData } from './useLayerData';

function AboutLayer({ layer }: { layer: Layer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const season = useSeason().seasons.find((each) => isInSeason(layer, each));
  const gridded = layer.kind === 'yield' && layer.pointCount > 0;
  const facts: [string, string | false | null][] = [
    [t(`layers.capturedOn.${layer.kind}`), format.date(layer.capturedOn)],
    [t('layers.season'), season?.name ?? t('layers.noSeason')],
    [t('layers.crop'), layer.crop],
    [t('layers.coverage'), gridded && `${format.number(layer.coverage * 100, 0)}%`],
    [t(gridded ? 'layers.pointsUsed' : 'layers.samples'), layer.pointCount > 0 && format.number(layer.pointCount)],
    [t('layers.pointsRemoved'), gridded && format.number(layer.removedCount)],
    [t('layers.yieldColumn'), gridded && layer.measure],
    [t('layers.importedBy'), layer.authorName],
  ];
  return (
    <Panel icon="information-circle-outline" title={t('layers.about')}>
      <Row wrap gap="md" align="flex-start">
        {facts.map(([label, value]) => !!value && <Fact half key={label} label={label} value={value} />)}
      </Row>
    </Panel>
  );
}

export function LayerDetailScreen({ route }: ScreenProps<{ layerId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can, remove } = useFarm();
  const { layerId } = route.params;
  const layers = useTable('layer');
  const layer = layers.get(layerId);
  const field = useTable('field').get(layer?.fieldId);
  const { open, data, loading, error, retry } = useLayerData(layer);
  const [editing, setEditing] = useState(false);
  if (!layer) {
    return <GonePage title={t('layers.title')} />;
  }

  async function deleteLayer() {
    const question = { title: t('layers.deleteTitle'), text: t('layers.deleteText'), confirm: t('common.delete') };
    if (!(await ask({ ...question, destructive: true }))) return;
    await remove('layer', layerId);
    navigation.goBack();
  }

  return (
    <Page
      title={layerTitle(t, layer)}
      subtitle={field?.name}
      actions={
        can('editLayers') && (
          <IconButton icon="create-outline" label={t('layers.edit')} onPress={() => setEditing(true)} />
        )
      }
    >
      {layers.syncState(layerId) !== 'synced' && (
        <Row>
          <SyncPill state={layers.syncState(layerId)} />
        </Row>
      )}
      <SyncNotice recordId={layerId} />
      {loading && <Busy text={t('layers.opening')} />}
      {!!error && <LayerTrouble error={error} retry={retry} />}
      {data?.kind === 'yield' && <YieldView layer={layer} open={open} grid={data.grid} />}
      {data?.kind === 'sampling' && <SamplesView layer={layer} open={open} samples={data.samples} />}
      <AboutLayer layer={layer} />
      {can('editLayers') && (
        <Button look="paleDanger" icon="trash-outline" label={t('layers.delete')} onPress={deleteLayer} />
      )}
      {editing && <EditLayerSheet layer={layer} onClose={() => setEditing(false)} />}
    </Page>
  );
}
