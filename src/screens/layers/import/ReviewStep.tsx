import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInSeason } from '../../../../domain/layers/field-yield';
import type { MadeLayer } from '../../../../domain/layers/import';
import { Button } from '../../../components/Button';
import { IconFact } from '../../../components/Fact';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { flash } from '../../../components/prompts';
import { Text } from '../../../components/Text';
import { useFarm, useTable, useToday } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { FieldsMap } from '../../map/FieldsMap';
import type { LayerLabel } from '../LayerLabelFields';
import { kindLooks } from '../LayerRow';
import { useLayerDrawing } from '../useLayerDrawing';
import { useLayerFormat } from '../useLayerFormat';

interface Props {
  made: MadeLayer[];
  label: LayerLabel;
  wet: boolean;
  onChange(): void;
  onSaved(): void;
}

function MadePanel({
  made: { layer, removed, driedTo },
  label,
  wet,
}: Pick<Props, 'label' | 'wet'> & { made: MadeLayer }) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const summary = useLayerFormat().summary(layer);
  const field = useTable('field').get(layer.fieldId);
  const season = useTable('season').get(label.seasonId);
  const earlier = useTable('layer')
    .all()
    .some((other) => other.fieldId === layer.fieldId && other.kind === 'yield' && season && isInSeason(other, season));
  return (
    <Panel icon={kindLooks[layer.kind].icon} title={field?.name}>
      <Text kind="figure" tone={kindLooks[layer.kind].tone}>
        {summary}
      </Text>
      {layer.kind === 'sampling' ? (
        <IconFact icon="ellipse-outline" text={t('layers.meanOfSamples', { count: layer.pointCount })} />
      ) : (
        <>
          <IconFact
            icon="grid-outline"
            text={t('layers.mapped', { count: layer.pointCount, percent: number(layer.coverage * 100, 0) })}
          />
          <IconFact icon="funnel-outline" text={t('layers.removed', { count: layer.removedCount, ...removed })} />
          {driedTo !== null && (
            <IconFact icon="water-outline" text={t('layers.driedTo', { percent: number(driedTo) })} />
          )}
          {wet && driedTo === null && <Notice tone="warning" text={t('layers.notDried')} />}
          {earlier && <Notice text={t('layers.alreadyMapped')} />}
        </>
      )}
    </Panel>
  );
}

export function ReviewStep({ made, label, wet, onChange, onSaved }: Props) {
  const { t } = useTranslation();
  const { save } = useFarm();
  const { newId } = useServices();
  const today = useToday();
  const table = useTable('field');
  // Fixed ahead, so that pressing Save again after a failure makes no layer twice.
  const [ids] = useState(() => made.map(() => newId()));
  const layers = useMemo(() => made.map(({ layer }) => layer), [made]);
  const fields = useMemo(() => table.pick(layers.map(({ fieldId }) => fieldId)), [table, layers]);
  const { images, dots, legend } = useLayerDrawing(layers);

  async function accept() {
    const details = { name: label.name.trim(), capturedOn: label.capturedOn ?? today, seasonId: label.seasonId };
    await Promise.all(layers.map((layer, index) => save('layer', { ...layer, ...details, id: ids[index] })));
    flash(t('layers.saved', { count: layers.length }));
    onSaved();
  }

  return (
    <Page
      title={t('layers.import')}
      subtitle={t('layers.stepReview')}
      footer={
        <>
          <Button look="pale" label={t('layers.change')} onPress={onChange} />
          <Button fill label={t('layers.save', { count: layers.length })} onPress={accept} />
        </>
      }
    >
      <FieldsMap fields={fields} images={images} dots={dots} height={280} />
      {legend}
      {made.map((each) => (
        <MadePanel key={each.layer.fieldId} made={each} label={label} wet={wet} />
      ))}
    </Page>
  );
}
