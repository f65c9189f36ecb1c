import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Busy } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useFarm } from '../../hooks/useFarm';
import { explain } from '../../i18n/explain';
import { useMachinery } from './useMachinery';
import type { Destination } from './useTransfer';

interface Props {
  lastMachineId?: string | null;
  send(destination: Destination): Promise<void>;
  onClose(): void;
}

export function SendSheet({ lastMachineId, send, onClose }: Props) {
  const { t } = useTranslation();
  const mayLink = useFarm().can('linkMachinery');
  const { status, error, reload, link, unlink } = useMachinery();
  const [machineId, setMachineId] = useState(lastMachineId);
  const linked = status?.state === 'linked' ? status : undefined;
  const machine = linked?.machines.find(({ id }) => id === machineId);
  const connectUrl = mayLink && linked?.connectUrl;

  // With no machine to choose, the attempt is made without one, so that the job shows why it was not sent.
  const isBlocked = !!error || (!!status && !linked);
  const [sendNowhere] = useAction(() => send({ machineId: null, machineName: '' }));
  const recordAttempt = useEffectEvent(sendNowhere);
  useEffect(() => {
    if (isBlocked) void recordAttempt();
  }, [isBlocked]);

  async function sendToChosen() {
    if (machine) await send({ machineId: machine.id, machineName: machine.name });
    onClose();
  }

  const why = status?.state === 'off' ? 'precision.sendingOff' : mayLink ? 'precision.linkText' : 'precision.askToLink';
  return (
    <Sheet
      title={t('precision.send')}
      onClose={onClose}
      footer={
        linked?.machines.length ? (
          <Button
            fill
            icon="paper-plane-outline"
            label={t('precision.sendNow')}
            disabled={!machine}
            onPress={sendToChosen}
          />
        ) : (
          <Button fill look="pale" icon="refresh" label={t('precision.checkAgain')} onPress={reload} />
        )
      }
    >
      {!status && !error && <Busy text={t('precision.findingMachines')} />}
      {isBlocked && (
        <Notice tone="warning" title={t('precision.transfer.failed')} text={error ? explain(error) : t(why)} />
      )}
      {status?.state === 'unlinked' && mayLink && (
        <Button icon="link-outline" label={t('precision.link')} onPress={link} />
      )}
      {linked?.machines.length === 0 && (
        <Notice tone="warning" text={t(linked.connectUrl ? 'precision.notConnected' : 'precision.noMachines')} />
      )}
      {!!linked?.machines.length && (
        <Choice
          label={t('precision.machine')}
          hint={t('precision.machineHint')}
          options={linked.machines.map(({ id, name, serialNumber, organisationName }) => ({
            value: id,
            label: name,
            detail: [serialNumber, organisationName].filter(Boolean).join(' · '),
          }))}
          value={machine?.id ?? null}
          onChange={setMachineId}
        />
      )}
      {!!connectUrl && (
        <Button look="pale" label={t('precision.connect')} onPress={() => Linking.openURL(connectUrl)} />
      )}
      {linked && mayLink && <Button look="plain" label={t('precision.unlinkAccount')} onPress={unlink} />}
    </Sheet>
  );
}
