import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { extentOf } from '../../../domain/geometry/boundary';
import type { Field } from '../../../domain/records';
import { fieldRules } from '../../../domain/rules/field';
import { Button, IconButton } from '../../components/Button';
import { GonePage } from '../../components/GonePage';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useFarm, useTable } from '../../hooks/useFarm';
import type { ScreenProps } from '../../navigation/types';
import { FieldsMap } from '../map/FieldsMap';
import { useNavigateTo } from '../map/useNavigateTo';
import { SyncNotice } from '../sync/SyncNotice';
import { FieldPanels } from './FieldPanels';
import { FieldPills } from './FieldPills';
import { ExportFieldsSheet } from './files/ExportFieldsSheet';
import { NextStepButton } from './NextStepButton';
import { RetireField } from './RetireField';
import { useNeighbours } from './useNeighbours';

export function FieldDetailScreen({ route }: ScreenProps<{ fieldId: string }>) {
  const { t } = useTranslation();
  const field = useTable('field').get(route.params.fieldId);
  return field ? <FieldDetail field={field} /> : <GonePage title={t('fields.field')} />;
}

function FieldDetail({ field }: { field: Field }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { farm, actor, can } = useFarm();
  const navigateTo = useNavigateTo();
  const [exporting, setExporting] = useState(false);
  const { id, boundary } = field;
  const neighbours = useNeighbours(id);
  const fieldIds = useMemo(() => [id], [id]);
  const onMap = useMemo(() => [...neighbours, { id, boundary }], [neighbours, id, boundary]);
  const mayEdit = fieldRules.mayWrite(actor, field, field, farm);

  return (
    <Page
      title={field.name}
      subtitle={farm.name}
      actions={
        <>
          <IconButton icon="share-outline" label={t('fields.export.one')} onPress={() => setExporting(true)} />
          {mayEdit && (
            <IconButton
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('FieldEditor', { fieldId: id })}
            />
          )}
        </>
      }
      footer={
        <>
          <Button
            fill
            look="pale"
            label={t('fields.navigate')}
            onPress={() => navigateTo({ location: null, fieldIds })}
          />
          <NextStepButton field={field} />
        </>
      }
    >
      <FieldPills field={field} />
      <SyncNotice recordId={id} />
      {field.status === 'draft' && (
        <Notice text={t(can('editFields') ? 'fields.draftToActivate' : 'fields.draftWaiting')} />
      )}
      <FieldsMap height={220} fields={onMap} chosenIds={fieldIds} focus={extentOf(boundary)} />
      <FieldPanels field={field} />
      {mayEdit && <RetireField field={field} />}
      {exporting && <ExportFieldsSheet fields={[field]} onClose={() => setExporting(false)} />}
    </Page>
  );
}
