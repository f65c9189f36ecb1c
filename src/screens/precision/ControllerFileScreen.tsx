import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ControllerFile, Job } from '../../../domain/records';
import { Busy } from '../../components/Blank';
import { Button, IconButton } from '../../components/Button';
import { GonePage } from '../../components/GonePage';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Pill, SyncPill } from '../../components/Pill';
import { ask } from '../../components/prompts';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { explain } from '../../i18n/explain';
import type { ScreenProps } from '../../navigation/types';
import { SyncNotice } from '../sync/SyncNotice';
import { CoverageNotice } from './CoverageNotice';
import { ExportSheet, type DriveWrite } from './ExportSheet';
import { FileFacts } from './FileFacts';
import { RatesPanel } from './RatesPanel';
import { SendSheet } from './SendSheet';
import { TransferNotice } from './TransferNotice';
import { UNTOUCHED, useDelivery } from './useDelivery';
import { useDeviceNote } from './useDeviceNote';
import { useRateMap } from './useRateMap';
import { useTransfer } from './useTransfer';

export function ControllerFileScreen({ route }: ScreenProps<{ fileId: string }>) {
  const { t } = useTranslation();
  const file = useTable('controllerFile').get(route.params.fileId);
  const job = useTable('job').get(file?.jobId);
  return file && job ? <FileDetail file={file} job={job} /> : <GonePage title={t('precision.controllerFile')} />;
}

function FileDetail({ file, job }: { file: ControllerFile; job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { can, remove } = useFarm();
  const field = useTable('field').get(file.fieldId);
  const syncState = useTable('controllerFile').syncState(file.id);
  const { transfer, send } = useTransfer(file);
  const { share } = useDelivery(file);
  const [written, noteWritten] = useDeviceNote<DriveWrite>(`written/${file.id}`);
  const [sheet, setSheet] = useState<'drive' | 'share' | 'send'>();
  const { mapKey } = file;
  const rates = useRateMap(mapKey);
  const isCancelled = job.status === 'cancelled';
  const closeSheet = () => setSheet(undefined);

  async function removeFile() {
    const question = {
      title: t('precision.removeTitle'),
      text: t('precision.removeText'),
      confirm: t('common.remove'),
    };
    if (!(await ask({ ...question, destructive: true }))) return;
    await remove('controllerFile', file.id);
    navigation.goBack();
  }

  return (
    <Page
      title={file.name || t('precision.controllerFile')}
      actions={
        can('editControllerFiles') && (
          <IconButton icon="trash-outline" label={t('common.remove')} onPress={removeFile} />
        )
      }
      footer={
        !isCancelled && (
          <Stack fill gap="sm">
            <Button icon="save-outline" label={t('precision.writeToDrive')} onPress={() => setSheet('drive')} />
            <Row align="stretch">
              <Button
                look="pale"
                label={t('precision.export')}
                onPress={() => (mapKey ? setSheet('share') : share(UNTOUCHED))}
              />
              <Button
                fill
                look="pale"
                icon="paper-plane-outline"
                label={t('precision.send')}
                onPress={() => setSheet('send')}
              />
            </Row>
          </Stack>
        )
      }
    >
      <Row wrap>
        {field && <Pill icon="map-outline" tone="primary" label={field.name} />}
        <SyncPill state={syncState} />
      </Row>
      <SyncNotice recordId={file.id} />
      {isCancelled && <Notice tone="warning" text={t('precision.jobCancelled')} />}
      {transfer && <TransferNotice transfer={transfer} send={send} chooseMachine={() => setSheet('send')} />}
      {written && (
        <Notice
          tone="success"
          title={t('precision.written')}
          text={t(written.backup ? 'precision.writtenWithBackup' : 'precision.writtenText', {
            path: written.path,
            backup: written.backup,
            at: format.dateTime(written.at),
          })}
        />
      )}
      {field && <CoverageNotice coverage={file.coverage} field={field.name} />}
      {!mapKey && <Notice title={t('precision.untouched')} text={t('precision.untouchedText')} />}
      {file.rates.map((column, index) => (
        <RatesPanel key={index} file={file} column={column} job={job} field={field} map={rates.map} index={index}>
          {rates.error ? (
            <Notice tone="warning" title={t('precision.mapNotOpened')} text={explain(rates.error)}>
              <Button look="pale" label={t('common.tryAgain')} onPress={rates.retry} />
            </Notice>
          ) : (
            !!mapKey && <Busy />
          )}
        </RatesPanel>
      ))}
      <FileFacts file={file} />
      {sheet === 'send' && <SendSheet lastMachineId={transfer?.machineId} send={send} onClose={closeSheet} />}
      {sheet && sheet !== 'send' && (
        <ExportSheet file={file} job={job} to={sheet} onWritten={noteWritten} onClose={closeSheet} />
      )}
    </Page>
  );
}
