import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { writeCoordinates } from '../../../../domain/coordinates';
import { fold } from '../../../../domain/search';
import { Button } from '../../../components/Button';
import { Fact } from '../../../components/Fact';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { TextBox } from '../../../components/TextBox';
import { useFarm, useTable } from '../../../hooks/useFarm';
import { useForm } from '../../../hooks/useForm';
import { FormSheet } from '../../account/FormSheet';
import { useServerChange } from '../../account/useServerChange';
import { FieldsMap } from '../../map/FieldsMap';
import { farmPins } from './PlacePanel';

export function FarmDetailsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { farm, actor, can } = useFarm();
  const fields = useTable('field').all();
  const alone = useTable('member').all().length === 1;
  const [deleting, setDeleting] = useState(false);
  const pins = useMemo(() => farmPins(farm.location?.coordinates, farm.name), [farm]);
  return (
    <Page
      title={t('farm.details')}
      subtitle={farm.name}
      footer={
        can('manageFarm') && (
          <Button fill icon="create-outline" label={t('farm.edit')} onPress={() => navigation.navigate('EditFarm')} />
        )
      }
    >
      <Panel icon="home-outline" title={farm.name}>
        <Row wrap gap="md" align="flex-start">
          <Fact half label={t('farm.timeZone')} value={farm.timeZone.replace(/_/g, ' ')} />
          <Fact half label={t('farm.currency')} value={farm.currency} />
          <Fact half label={t('farm.yourRole')} value={t(`common.roles.${actor.role}`)} />
        </Row>
      </Panel>
      <Panel icon="location-outline" title={t('farm.place.title')}>
        {farm.location && <FieldsMap height={220} fields={fields} pins={pins} />}
        <Fact
          label={t('farm.place.coordinates')}
          value={farm.location ? writeCoordinates(farm.location.coordinates) : t('farm.place.none')}
        />
      </Panel>
      {can('manageFarm') && alone && (
        <Button look="paleDanger" icon="trash-outline" label={t('farm.delete')} onPress={() => setDeleting(true)} />
      )}
      {deleting && <DeleteFarmSheet onClose={() => setDeleting(false)} />}
    </Page>
  );
}

function DeleteFarmSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { id, name } = useFarm().farm;
  const change = useServerChange();
  const hint = t('farm.deleteHint', { name });
  const form = useForm({ typed: '' }, ({ typed }) => ({ typed: fold(typed) !== fold(name) && hint }));
  return (
    <FormSheet
      needsConnection
      destructive
      title={t('farm.delete')}
      action={t('account.security.deleteConfirm')}
      form={form}
      onSubmit={() => change('DELETE', `/farms/${id}`)}
      onClose={onClose}
    >
      <Notice tone="warning" text={t('farm.deleteText')} />
      <TextBox label={t('farm.name')} hint={hint} autoCorrect={false} {...form.bind('typed')} />
    </FormSheet>
  );
}
