import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoundaryPreview } from '../../../domain/imports/boundaries';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { pickFile } from '../../hooks/pickFile';
import { useFarm, useSeason } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { FieldsMap } from './FieldsMap';

export function ImportFieldsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { api } = useSession();
  const { farm, save } = useFarm();
  const { season } = useSeason();
  const [preview, setPreview] = useState<BoundaryPreview>();
  const fields = preview?.fields ?? [];

  async function choose() {
    const file = await pickFile();
    if (file) setPreview(await api.upload<BoundaryPreview>(`/farms/${farm.id}/imports/boundaries`, file));
  }

  async function accept() {
    await Promise.all(fields.map((field) => save('field', { ...field, seasonId: season?.id })));
    navigation.goBack();
  }

  return (
    <Page
      title={t('map.import')}
      footer={
        fields.length > 0 && <Button fill label={t('map.importCount', { count: fields.length })} onPress={accept} />
      }
    >
      <Button look="pale" icon="folder-open-outline" label={t('common.chooseFile')} onPress={choose} />
      {fields.length > 0 && (
        <Panel icon="map-outline" title={format.area(fields.reduce((sum, field) => sum + field.areaHa, 0))}>
          <FieldsMap fields={fields.map((field, index) => ({ ...field, id: String(index) }))} height={260} />
        </Panel>
      )}
      {preview?.skipped.map(({ name, reason }, index) => (
        <Notice key={index} tone="warning" title={name} text={reason} />
      ))}
    </Page>
  );
}
