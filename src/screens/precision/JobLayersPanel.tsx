import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { newestFirst } from '../../../domain/layers/field-yield';
import type { Job } from '../../../domain/records';
import { IconButton } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { Row, Stack } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { useAction } from '../../hooks/useAction';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { LayerRow, layerTitle } from '../layers/LayerRow';

/** The yield and soil layers attached to a job, and those of its fields that could be. */
export function JobLayersPanel({ job, editable }: { job: Job; editable: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { save } = useFarm();
  const layers = useTable('layer');
  const fields = useTable('field');
  const [setLayers] = useAction((layerIds: string[]) => save('job', { id: job.id, layerIds }));
  const attached = layers.pick(job.layerIds);
  const others = useMemo(() => {
    const fieldIds = new Set(editable ? job.fieldIds : []);
    return newestFirst(layers.all().filter(({ id, fieldId }) => fieldIds.has(fieldId) && !job.layerIds.includes(id)));
  }, [layers, job, editable]);
  if (!attached.length && !others.length) return null;

  return (
    <Panel icon="layers-outline" title={t('precision.layers')}>
      {attached.map((layer) => (
        <Row key={layer.id} gap="none">
          <Stack fill>
            <LayerRow layer={layer} />
          </Stack>
          {editable && (
            <IconButton
              icon="close"
              label={t('precision.detachLayer', { name: layerTitle(t, layer) })}
              onPress={() => setLayers(job.layerIds.filter((id) => id !== layer.id))}
            />
          )}
        </Row>
      ))}
      {others.length > 0 && (
        <Choice
          label={t('precision.attachLayer')}
          options={others.map((layer) => ({
            value: layer.id,
            label: layerTitle(t, layer),
            detail: `${fields.get(layer.fieldId)?.name ?? ''} · ${format.date(layer.capturedOn)}`,
          }))}
          value={null}
          onChange={(id) => setLayers([...job.layerIds, id])}
        />
      )}
    </Panel>
  );
}
