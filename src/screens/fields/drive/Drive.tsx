import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_OFFSET_M } from '../../../../domain/geometry/enclose';
import { Button, IconButton } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { ask } from '../../../components/prompts';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { explain } from '../../../i18n/explain';
import { FieldsMap } from '../../map/FieldsMap';
import { useOwnPosition } from '../../map/useOwnPosition';
import { NameFieldSheet } from '../NameFieldSheet';
import { OtherWays } from '../OtherWays';
import { useNeighbours } from '../useNeighbours';
import { Workbench } from '../Workbench';
import { GapNotices } from './GapNotices';
import { NoLocation } from './NoLocation';
import { OffsetControls } from './OffsetControls';
import { Readings } from './Readings';
import type { Trace, TraceStore } from './trace-store';
import { useOutline, useTraceFocus } from './useOutline';
import { useRecorder } from './useRecorder';

/** Maps a field by driving round it. */
export function Drive({ store, kept }: { store: TraceStore; kept: Trace }) {
  const { t } = useTranslation();
  const format = useFormat();
  const neighbours = useNeighbours();
  const { points, settings, recording, access, unsaved, fix, ...recorder } = useRecorder(store, kept);
  const { self } = useOwnPosition(!recording);
  const { shape, refusal, gaps, shapes, lines } = useOutline(points, settings);
  const focus = useTraceFocus(points, recording);
  const [typed, setTyped] = useState(format.input(settings.distanceM, 'length'));
  const [outcome, setOutcome] = useState<'refused' | 'naming'>();
  const readOffset = (text: string) => format.readNumber(text, { measure: 'length', max: MAX_OFFSET_M });
  const offsetError = readOffset(typed).error;
  const begun = recording || points.length > 0;

  function typeOffset(text: string) {
    const { value, error } = readOffset(text);
    setTyped(text);
    if (!error) recorder.change({ distanceM: value ?? 0 });
  }
  function start() {
    setOutcome(undefined);
    return recorder.start();
  }
  function finish() {
    recorder.pause();
    setOutcome(shape && !offsetError ? 'naming' : 'refused');
  }
  async function discard() {
    const question = { title: t('fields.drive.discardTitle'), text: t('fields.drive.discardText') };
    if (await ask({ ...question, confirm: t('common.discard'), destructive: true })) await recorder.clear();
  }

  if (access !== 'precise') {
    return (
      <Page
        title={t('map.mapField')}
        footer={
          begun && <Button fill look="pale" label={t('fields.drive.backToTrace')} onPress={recorder.dismissAccess} />
        }
      >
        <NoLocation access={access} onRetry={start} />
      </Page>
    );
  }

  const gapNotices = (
    <GapNotices gaps={gaps} joined={settings.joined} onChange={(joined) => recorder.change({ joined })} />
  );
  return (
    <Page
      title={t('map.mapField')}
      subtitle={begun ? t(recording ? 'fields.drive.recording' : 'fields.drive.paused') : undefined}
      body="full"
      actions={
        begun && !recording && <IconButton icon="trash-outline" label={t('fields.drive.discard')} onPress={discard} />
      }
      footer={
        <>
          {recording ? (
            <Button fill look="pale" icon="pause" label={t('fields.drive.pause')} onPress={recorder.pause} />
          ) : (
            <Button
              fill
              look={begun ? 'pale' : 'solid'}
              icon="play"
              label={t(begun ? 'fields.drive.resume' : 'fields.drive.start')}
              onPress={start}
            />
          )}
          {begun && <Button fill icon="flag" label={t('fields.drive.finish')} onPress={finish} />}
        </>
      }
    >
      <Workbench map={<FieldsMap fields={neighbours} shapes={shapes} lines={lines} focus={focus} self={fix ?? self} />}>
        {unsaved && <Notice tone="error" text={t('fields.drive.unsaved')} />}
        {begun && outcome === 'refused' && refusal && (
          <Notice tone="error" title={explain(refusal)} text={t('fields.drive.traceKept')} />
        )}
        {begun && !recording && points === kept.points && <Notice text={t('fields.drive.found')} />}
        {begun ? (
          <Readings areaHa={shape?.areaHa} pointCount={points.length} fix={fix ?? self} recording={recording} />
        ) : (
          <Text colour="soft">{t('fields.drive.intro')}</Text>
        )}
        <OffsetControls
          offset={settings}
          typed={typed}
          error={offsetError}
          clockwise={shape?.clockwise}
          onChangeSide={(side) => recorder.change({ side })}
          onType={typeOffset}
        />
        {!recording && outcome !== 'naming' && gapNotices}
        {!begun && <OtherWays />}
      </Workbench>
      {recording && <WhileRecording />}
      <NameFieldSheet
        shape={outcome === 'naming' ? shape : undefined}
        onClose={() => setOutcome(undefined)}
        onSaved={recorder.clear}
      >
        {gapNotices}
      </NameFieldSheet>
    </Page>
  );
}

/** Positions stop when the screen sleeps or is left, so it is kept awake and a bump does not leave it. */
function WhileRecording() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(true, async ({ data }) => {
    const question = { title: t('fields.drive.leaveTitle'), text: t('fields.drive.leaveText') };
    if (await ask({ ...question, icon: 'pause', confirm: t('fields.drive.leave') })) navigation.dispatch(data.action);
  });
  return null;
}
