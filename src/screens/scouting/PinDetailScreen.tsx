import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { recommendationAt } from '../../../domain/jobs/steps';
import { ownsOr } from '../../../domain/permissions';
import { Button, IconButton } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { GonePage } from '../../components/GonePage';
import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { SyncPill } from '../../components/Pill';
import { ask } from '../../components/prompts';
import { Text } from '../../components/Text';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { useNavigateTo } from '../map/useNavigateTo';
import { SyncNotice } from '../sync/SyncNotice';
import { fieldUnder } from './fieldUnder';
import { PhotoGrid } from './PhotoGrid';
import { PointMap } from './PointMap';

export function PinDetailScreen({
  route: {
    params: { pinId },
  },
}: ScreenProps<{ pinId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { actor, can, remove } = useFarm();
  const pins = useTable('pin');
  const fields = useTable('field');
  const navigateTo = useNavigateTo();
  const pin = pins.get(pinId);
  if (!pin) return <GonePage title={t('scouting.pin')} />;

  const field = fieldUnder(fields, pin.point);
  const fieldIds = field ? [field.id] : [];
  const [longitude, latitude] = pin.point.coordinates;
  const recommend = () => navigation.navigate('JobEditor', { start: recommendationAt(pin, fieldIds) });
  async function deletePin() {
    const question = { title: t('scouting.deleteTitle'), text: t('scouting.deleteText') };
    if (!(await ask({ ...question, confirm: t('common.delete'), destructive: true }))) return;
    await remove('pin', pinId);
    navigation.goBack();
  }

  return (
    <Page
      title={t('scouting.pin')}
      subtitle={field?.name}
      actions={
        ownsOr(actor, pin, 'editOthersWork') && (
          <>
            <IconButton
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('PinEditor', { pinId })}
            />
            <IconButton icon="trash-outline" label={t('scouting.deletePin')} onPress={deletePin} />
          </>
        )
      }
      footer={
        can('recommend') && <Button fill icon="bulb-outline" label={t('jobs.actions.recommend')} onPress={recommend} />
      }
    >
      <SyncPill state={pins.syncState(pinId)} />
      <SyncNotice recordId={pinId} />
      <Panel>
        {!!pin.note && <Text selectable>{pin.note}</Text>}
        <PhotoGrid photoKeys={pin.photoKeys} />
        <Row wrap gap="md">
          <Fact half label={t('jobs.author')} value={pin.authorName} />
          <Fact half label={t('scouting.when')} value={format.dateTime(pin.createdAt)} />
        </Row>
      </Panel>
      <Panel icon="location-outline" title={t('scouting.position')}>
        <PointMap point={pin.point} around={pin.point} />
        <Button
          look="pale"
          icon="navigate-outline"
          label={t('jobs.navigate')}
          onPress={() => navigateTo({ location: pin.point, fieldIds })}
        />
        <Fact label={t('scouting.coordinates')} value={`${latitude.toFixed(5)}, ${longitude.toFixed(5)}`} />
      </Panel>
    </Page>
  );
}
