import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ask } from '../../components/prompts';
import { Sheet } from '../../components/Sheet';
import { useOnline } from '../../hooks/useOnline';
import { useSubmit } from './useSubmit';

interface Props {
  title: string;
  form: { validate(): boolean; changed: boolean };
  /** The main button's label, if it is not "Save". */
  action?: string;
  destructive?: boolean;
  needsConnection?: boolean;
  /** The sheet closes once this succeeds. */
  onSubmit(): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** A short form over the screen. It asks before typing is thrown away, and keeps it when saving fails. */
export function FormSheet({ title, form, action, destructive, needsConnection, onSubmit, onClose, children }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { submit, failure } = useSubmit(form, () => onSubmit().then(onClose));

  async function close() {
    const question = {
      title: t('common.leaveTitle'),
      text: t('common.leaveText'),
      confirm: t('common.discard'),
      cancel: t('common.keepEditing'),
    };
    if (!form.changed || (await ask({ ...question, destructive: true }))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <Stack fill gap="sm">
          {!!failure && <Notice tone="error" text={failure} />}
          <Button look={destructive ? 'danger' : 'solid'} label={action ?? t('common.save')} onPress={submit} />
        </Stack>
      }
    >
      {needsConnection && !online && (
        <Notice tone="warning" icon="cloud-offline-outline" text={t('common.needsConnection')} />
      )}
      {children}
    </Sheet>
  );
}
