import { useTranslation } from 'react-i18next';
import type { Transfer } from '../../../domain/records/controller-file';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { explainProblem } from '../../i18n/explain';
import type { Destination } from './useTransfer';

interface Props {
  transfer: Transfer;
  send(destination: Destination): Promise<void>;
  chooseMachine(): void;
}

/** Trying the same again cannot help with these: the account or the machine has to be seen to first. */
const needAttention = ['machinery_unlinked', 'machinery_lapsed', 'machinery_denied', 'machine_unknown'];

export function TransferNotice({ transfer, send, chooseMachine }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, machineId, machineName, at, problem } = transfer;
  const title = t(`precision.transfer.${status}`);
  if (!problem) {
    const text = `${machineName} · ${format.dateTime(at)}`;
    return <Notice tone={status === 'sent' ? 'info' : 'success'} title={title} text={text} />;
  }
  const retry = () => (machineId && !needAttention.includes(problem.code) ? send(transfer) : chooseMachine());
  return (
    <Notice tone="error" title={title} text={explainProblem(problem)}>
      <Button look="pale" icon="refresh" label={t('common.retry')} onPress={retry} />
    </Notice>
  );
}
