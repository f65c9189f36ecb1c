import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { ask, flash } from '../../../components/prompts';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useForm } from '../../../hooks/useForm';
import { useGate } from '../../../hooks/useServices';
import { useOutbox, useSession } from '../../../hooks/useSession';
import { countRecords } from '../../../sync/status';
import { newPasswordError, PasswordBox } from '../boxes';
import { FormSheet } from '../FormSheet';

export function SecurityPanel() {
  const { t } = useTranslation();
  const { api } = useSession();
  const [sheet, setSheet] = useState<'password' | 'delete'>();
  const close = () => setSheet(undefined);
  const [signOutOthers] = useAction(async () => {
    const question = { title: t('account.security.others'), text: t('account.security.othersText') };
    if (!(await ask({ ...question, confirm: t('account.security.othersConfirm'), icon: 'log-out-outline' }))) return;
    await api.post('/me/sign-out-others');
    flash(t('account.security.othersDone'));
  });

  return (
    <Panel title={t('account.security.title')} icon="shield-checkmark-outline">
      <ListRow icon="key-outline" title={t('account.security.password')} onPress={() => setSheet('password')} />
      <ListRow icon="tablet-portrait-outline" title={t('account.security.others')} onPress={signOutOthers} />
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t('account.security.delete')}
        onPress={() => setSheet('delete')}
      />
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Panel>
  );
}

function PasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useForm({ currentPassword: '', password: '' }, ({ currentPassword, password }) => ({
    currentPassword: !currentPassword && t('common.required'),
    password: newPasswordError(t, password),
  }));

  async function change() {
    await api.post('/me/password', form.values);
    flash(t('account.security.passwordDone'));
  }

  return (
    <FormSheet needsConnection title={t('account.security.password')} form={form} onSubmit={change} onClose={onClose}>
      <PasswordBox label={t('account.currentPassword')} {...form.bind('currentPassword')} />
      <PasswordBox isNew label={t('account.newPassword')} {...form.bind('password')} />
    </FormSheet>
  );
}

function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const gate = useGate();
  const { api, workspace, media } = useSession();
  const count = countRecords(useOutbox());
  const form = useForm({ password: '' }, ({ password }) => ({ password: !password && t('common.required') }));

  async function deleteAccount() {
    await api.post('/me/delete', form.values);
    await gate.signOut();
    await workspace.shelf.remove(workspace.shelf.keys(''));
    await media.eraseAll();
    flash(t('account.security.deleteDone'));
  }

  return (
    <FormSheet
      needsConnection
      destructive
      title={t('account.security.delete')}
      action={t('account.security.deleteConfirm')}
      form={form}
      onSubmit={deleteAccount}
      onClose={onClose}
    >
      <Text colour="soft">{t('account.security.deleteText')}</Text>
      <Notice tone="warning" title={t('account.security.deleteFarms')} text={t('account.security.deleteFarmsText')} />
      {count > 0 && (
        <Notice tone="warning" title={t('account.unsentTitle', { count })} text={t('account.security.deleteUnsent')} />
      )}
      <PasswordBox label={t('account.currentPassword')} {...form.bind('password')} />
    </FormSheet>
  );
}
