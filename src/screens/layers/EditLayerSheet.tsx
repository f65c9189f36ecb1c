import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Layer } from '../../../domain/records';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useFarm } from '../../hooks/useFarm';
import { useForm } from '../../hooks/useForm';
import { LayerLabelFields, type LayerLabel } from './LayerLabelFields';

export function EditLayerSheet({ layer, onClose }: { layer: Layer; onClose(): void }) {
  const { t } = useTranslation();
  const { save } = useFarm();
  const [{ id, version, kind, name, capturedOn, seasonId }] = useState(layer);
  const form = useForm<LayerLabel>({ name, capturedOn, seasonId }, (values) => ({
    capturedOn: !values.capturedOn && t('common.required'),
  }));

  async function submit() {
    const { values } = form;
    if (!form.validate() || !values.capturedOn) return;
    await save('layer', { id, version, ...values, name: values.name.trim(), capturedOn: values.capturedOn });
    onClose();
  }

  return (
    <Sheet
      title={t('layers.edit')}
      onClose={onClose}
      footer={<Button fill label={t('common.save')} onPress={submit} />}
    >
      <LayerLabelFields kind={kind} value={form.values} onChange={form.set} dateError={form.bind('capturedOn').error} />
    </Sheet>
  );
}
