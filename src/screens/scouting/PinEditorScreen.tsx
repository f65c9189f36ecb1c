import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../domain/limits';
import type { Pin } from '../../../domain/records';
import type { GeoPoint } from '../../../domain/records/parts';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { flash } from '../../components/prompts';
import { TextBox } from '../../components/TextBox';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import {
  NothingToResume,
  Resumable,
  ResumedNotice,
  useKeptWhileTyping,
  useResumedValues,
} from '../jobs/unfinished/Resumable';
import { PhotoInput } from './PhotoInput';
import { PositionPanel } from './PositionPanel';

/** A pin to edit, or where a new one goes. With neither, it goes where the user stands. */
export type PinEditorParams = { pinId?: string; point?: GeoPoint };

type PinValues = Pick<Pin, 'id' | 'note' | 'photoKeys'> & { version: number | undefined; point: GeoPoint | null };

export function PinEditorScreen({ route: { params } }: ScreenProps<PinEditorParams>) {
  const { t } = useTranslation();
  const [pin] = useState(useTable('pin').get(params.pinId));
  return (
    <Resumable>
      {params.pinId && !pin ? (
        <NothingToResume title={t('scouting.pin')} />
      ) : (
        <PinForm pin={pin} start={params.point} />
      )}
    </Resumable>
  );
}

function PinForm({ pin, start }: { pin: Pin | undefined; start: GeoPoint | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { newId } = useServices();
  const { save } = useFarm();
  const resumed = useResumedValues<PinValues>();
  const [initial] = useState<PinValues>(() => ({
    id: pin?.id ?? newId(),
    version: pin?.version,
    point: pin?.point ?? start ?? null,
    note: pin?.note ?? '',
    photoKeys: pin?.photoKeys ?? [],
  }));
  // Apart from the form, since a position that arrives by itself is no reason to ask before leaving.
  const [found, setFound] = useState<GeoPoint | null>(null);
  const [addingPhotos, setAddingPhotos] = useState(false);
  const form = useForm(resumed ?? initial, ({ point, note }) => ({
    point: !(point ?? found) && t('scouting.positionRequired'),
    note: note.length > limits.textLength && t('jobs.errors.long', { limit: format.number(limits.textLength) }),
  }));
  const point = form.values.point ?? found;
  const release = useKeptWhileTyping({ ...form.values, point }, form.changed, t('scouting.pin'));

  async function submit() {
    if (!form.validate() || !point) return;
    await save('pin', { ...form.values, point, note: form.values.note.trim() });
    release();
    flash(t('scouting.saved'));
    navigation.goBack();
  }

  return (
    <Page
      title={pin ? t('scouting.editPin') : t('scouting.newPin')}
      footer={<Button fill label={t('scouting.savePin')} disabled={addingPhotos} onPress={submit} />}
    >
      <ResumedNotice />
      <Panel>
        <TextBox multiline label={t('scouting.note')} placeholder={t('scouting.notePrompt')} {...form.bind('note')} />
        <PhotoInput {...form.bind('photoKeys')} adding={addingPhotos} onAdding={setAddingPhotos} />
      </Panel>
      <PositionPanel {...form.bind('point')} value={point} onFound={setFound} />
    </Page>
  );
}
