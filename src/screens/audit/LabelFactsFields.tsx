import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fold } from '../../../domain/search';
import type { RateUnit } from '../../../domain/units';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { NumberBox, TextBox } from '../../components/TextBox';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { colours, space } from '../../theme';
import type { LabelFactsForm, TypedCrop } from './useLabelFactsForm';

const CROPS_OFFERED = 6;

interface Props {
  form: LabelFactsForm;
  /** The product's rate unit, which the crops' rates and seasonal maximums share. */
  unit: RateUnit;
}

export function LabelFactsFields({ form, unit }: Props) {
  const { t } = useTranslation();
  const fields = useTable('field');
  // A crop's directions apply by its name, so the names that the fields use are offered.
  const grown = useMemo(() => {
    const crops = fields.all().flatMap((field) => [field, ...field.otherCrops].flatMap(({ crop }) => crop || []));
    return [...new Map(crops.map((crop) => [fold(crop), crop])).values()];
  }, [fields]);
  const offered = grown.filter((crop) => !form.values.crops.some((typed) => fold(typed.crop) === fold(crop)));

  return (
    <>
      <Panel title={t('audit.label.title')} icon="shield-checkmark-outline" hint={t('audit.label.hint')}>
        <TextBox label={t('audit.facts.registrationNumber')} autoCorrect={false} {...form.bind('registrationNumber')} />
        <TextBox
          label={t('audit.label.modeOfAction')}
          hint={t('audit.label.modeOfActionHint')}
          autoCorrect={false}
          autoCapitalize="characters"
          {...form.bind('modeOfAction')}
        />
        <NumberBox
          label={t('audit.label.reentryHours')}
          hint={t('audit.label.zeroHint')}
          unit={t('audit.label.hours')}
          {...form.bind('reentryHours')}
        />
      </Panel>
      <Panel title={t('audit.label.crops')} icon="leaf-outline" hint={t('audit.label.cropsHint')}>
        {form.values.crops.map((crop) => (
          <CropFields key={crop.key} form={form} unit={unit} crop={crop} />
        ))}
        <Row wrap>
          {offered.slice(0, CROPS_OFFERED).map((crop) => (
            <Button key={crop} look="pale" icon="add" label={crop} onPress={() => form.addCrop(crop)} />
          ))}
          <Button look="pale" icon="add" label={t('audit.label.addCrop')} onPress={() => form.addCrop('')} />
        </Row>
      </Panel>
    </>
  );
}

function CropFields({ form, unit, crop }: Props & { crop: TypedCrop }) {
  const { t } = useTranslation();
  const rateUnit = useFormat().unit(unit);
  const bind = form.bindCrop(crop);
  return (
    <Stack role="group" aria-label={crop.crop || t('audit.facts.crop')} style={styles.crop}>
      <TextBox label={t('audit.facts.crop')} {...bind('crop')} />
      <Row>
        <NumberBox fill label={t('audit.label.minRate')} unit={rateUnit} {...bind('minRate')} />
        <NumberBox fill label={t('audit.label.maxRate')} unit={rateUnit} {...bind('maxRate')} />
      </Row>
      <Row>
        <NumberBox fill label={t('audit.label.seasonMax')} unit={rateUnit} {...bind('seasonMax')} />
        <NumberBox fill label={t('audit.label.maxUses')} inputMode="numeric" {...bind('maxUses')} />
      </Row>
      <NumberBox label={t('audit.label.withholdingDays')} unit={t('audit.label.days')} {...bind('withholdingDays')} />
      <Button
        look="plain"
        icon="trash-outline"
        label={t('audit.label.removeCrop')}
        onPress={() => form.removeCrop(crop)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  crop: { paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colours.border },
});
