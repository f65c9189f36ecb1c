import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ControllerFile, Job } from '../../../domain/records';
import { ListRow } from '../../components/ListCard';
import { Pill, SyncPill } from '../../components/Pill';
import { useTable } from '../../hooks/useFarm';
import { RateCheckPill } from '../catalogue/RateCheckPill';
import { SendSheet } from './SendSheet';
import { TransferNotice } from './TransferNotice';
import { useTransfer } from './useTransfer';
import { useUsage } from './useUsage';

function kindOf({ rates }: ControllerFile) {
  if (!rates.length) return 'untouched';
  return rates.some(({ min, max }) => min < max) ? 'variableRate' : 'flatRate';
}

export function ControllerFileRow({ file, job }: { file: ControllerFile; job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const field = useTable('field').get(file.fieldId);
  const syncState = useTable('controllerFile').syncState(file.id);
  const { isAboveLabel } = useUsage(job, field);
  const { transfer, send } = useTransfer(file);
  const [sending, setSending] = useState(false);

  return (
    <>
      <ListRow
        icon={file.mapKey ? 'grid-outline' : 'document-outline'}
        tone="teal"
        title={file.name || t('precision.controllerFile')}
        subtitle={[field?.name, t(`precision.${kindOf(file)}`)].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('ControllerFile', { fileId: file.id })}
      >
        {isAboveLabel(file.rates) && <RateCheckPill check="above" />}
        {transfer && !transfer.problem && (
          <Pill
            tone={transfer.status === 'sent' ? 'info' : 'success'}
            label={t(`precision.transfer.${transfer.status}`)}
          />
        )}
        <SyncPill state={syncState} />
      </ListRow>
      {transfer?.problem && job.status === 'todo' && (
        <TransferNotice transfer={transfer} send={send} chooseMachine={() => setSending(true)} />
      )}
      {sending && <SendSheet lastMachineId={transfer?.machineId} send={send} onClose={() => setSending(false)} />}
    </>
  );
}
