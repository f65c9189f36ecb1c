import { useTranslation } from 'react-i18next';
import { yieldUnits } from '../../../../domain/layers/yield-units';
import { limits } from '../../../../domain/limits';
import { layerKinds } from '../../../../domain/records/layer';
import { Chip } from '../../../components/Chip';
import { Choice } from '../../../components/Choice';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { TextBox } from '../../../components/TextBox';
import { Tick, toggled } from '../../../components/Tick';
import { useTable } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import type { ImportForm } from './useImportForm';
import type { ChosenFile } from './useLayerImport';

interface Props {
  file: ChosenFile;
  form: ImportForm;
}

export function ValuesPanel({ file, form }: Props) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { kind } = form.values;
  const column = file.columns.find(({ name }) => name === form.values.column);
  const options = file.columns.map(({ name, min, mean, max }) => ({
    value: name,
    label: name,
    detail: t('layers.columnSpread', { min: number(min), mean: number(mean), max: number(max) }),
  }));
  return (
    <Panel icon="options-outline" title={t('layers.values')}>
      <Row wrap role="radiogroup" aria-label={t('layers.values')} style={{ rowGap: 0 }}>
        {layerKinds.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`layers.kinds.${each}`)}
            chosen={each === kind}
            onPress={() => form.set({ kind: each })}
          />
        ))}
      </Row>
      <Choice
        {...form.bind('column')}
        label={t(kind === 'yield' ? 'layers.yieldColumn' : 'layers.firstNutrient')}
        hint={options.find(({ value }) => value === column?.name)?.detail}
        options={options}
        onChange={form.chooseColumn}
      />
      {kind === 'yield' ? (
        <>
          <Choice
            {...form.bind('yieldUnit')}
            label={t('layers.unit')}
            hint={column?.asYield.stated ? undefined : t('layers.unitUnstated')}
            options={yieldUnits.map((unit) => ({ value: unit, label: unit, detail: t(`layers.units.${unit}`) }))}
          />
          <TextBox
            {...form.bind('crop')}
            label={t('layers.crop')}
            hint={t('layers.cropHint')}
            maxLength={limits.nameLength}
          />
          {file.hasMoisture && <Tick {...form.bind('wet')} label={t('layers.wet')} detail={t('layers.wetHint')} />}
        </>
      ) : (
        <TextBox
          {...form.bind('soilUnit')}
          label={t('layers.unit')}
          hint={t('layers.allKept')}
          maxLength={40}
          autoCapitalize="none"
        />
      )}
    </Panel>
  );
}

/** `fromFieldId` is the field whose page the import began on. */
export function FieldsPanel({ file, form, fromFieldId }: Props & { fromFieldId?: string }) {
  const { t } = useTranslation();
  const fields = useTable('field');
  const { value: chosen, onChange, error } = form.bind('fieldIds');
  const missed = !file.fields.some(({ fieldId }) => fieldId === fromFieldId) && fields.get(fromFieldId);
  const leftOut = [
    file.outsideCount > 0 && t('layers.outside', { count: file.outsideCount }),
    file.unplacedCount > 0 && t('layers.unplaced', { count: file.unplacedCount }),
  ].filter(Boolean);
  return (
    <Panel icon="map-outline" title={t('layers.fields')} hint={t('layers.fieldsHint')}>
      {missed && <Notice tone="warning" text={t('layers.missesField', { field: missed.name })} />}
      {file.fields.map(({ fieldId, pointCount }) => {
        const field = fields.get(fieldId);
        const toggle = () => onChange(toggled(chosen, fieldId));
        const detail = t('layers.pointCount', { count: pointCount });
        return (
          field && (
            <Tick key={fieldId} label={field.name} detail={detail} value={chosen.includes(fieldId)} onChange={toggle} />
          )
        );
      })}
      {!!error && <Notice tone="error" text={error} />}
      {leftOut.length > 0 && (
        <Text kind="small" colour="soft">
          {leftOut.join(' ')}
        </Text>
      )}
    </Panel>
  );
}
