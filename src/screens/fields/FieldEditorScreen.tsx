import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Field } from '../../../domain/records';
import { cropIn, withCrop } from '../../../domain/seasons';
import { Button } from '../../components/Button';
import { GonePage } from '../../components/GonePage';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { TextBox } from '../../components/TextBox';
import { useFarm, useSeason, useTable } from '../../hooks/useFarm';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/types';
import { CropBox } from './CropBox';

export function FieldEditorScreen({ route }: ScreenProps<{ fieldId: string }>) {
  const { t } = useTranslation();
  const [opened] = useState(useTable('field').get(route.params.fieldId));
  return opened ? <FieldEditor field={opened} /> : <GonePage title={t('fields.field')} />;
}

function FieldEditor({ field }: { field: Field }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { save } = useFarm();
  const { seasons } = useSeason();
  const rejected = useTable('field').syncState(field.id) === 'failed';
  const form = useForm(
    { name: field.name, crops: Object.fromEntries(seasons.map(({ id }) => [id, cropIn(field, id) ?? ''])) },
    ({ name }) => ({ name: !name.trim() && t('common.required') }),
  );
  const release = useLeaveGuard(form.changed);
  const { name, crops } = form.values;

  async function saveThen(leave: () => void) {
    if (!form.validate()) return;
    const cropping = Object.entries(crops).reduce<ReturnType<typeof withCrop>>(
      (before, [seasonId, crop]) => withCrop(before, seasonId, crop.trim() || null),
      field,
    );
    if (form.changed || rejected)
      await save('field', { ...cropping, id: field.id, version: field.version, name: name.trim() });
    release();
    leave();
  }
  const adjust = () => navigation.dispatch(StackActions.replace('DrawField', { fieldId: field.id }));

  return (
    <Page
      title={t('fields.edit')}
      footer={
        <>
          <Button fill look="pale" label={t('common.cancel')} onPress={navigation.goBack} />
          <Button fill label={t('common.save')} onPress={() => saveThen(navigation.goBack)} />
        </>
      }
    >
      <Panel icon="map-outline" title={t('fields.field')}>
        <TextBox label={t('common.name')} {...form.bind('name')} />
        <Button
          look="pale"
          icon="move-outline"
          label={t(form.changed ? 'fields.draw.saveAndAdjust' : 'fields.draw.adjust')}
          onPress={() => saveThen(adjust)}
        />
      </Panel>
      <Panel icon="leaf-outline" title={t('fields.crops')}>
        {seasons.map((season) => (
          <CropBox
            key={season.id}
            label={t('fields.cropIn', { season: season.name })}
            value={crops[season.id] ?? ''}
            onChange={(crop) => form.set({ crops: { ...crops, [season.id]: crop } })}
          />
        ))}
      </Panel>
    </Page>
  );
}
