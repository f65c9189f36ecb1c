import { useTranslation } from 'react-i18next';
import type { Invitation } from '../../../../domain/account';
import { flash } from '../../../components/prompts';
import { TextBox } from '../../../components/TextBox';
import { useForm } from '../../../hooks/useForm';
import { EmailBox, emailError } from '../boxes';
import { FormSheet } from '../FormSheet';
import { useServerChange } from '../useServerChange';

export function RenameSheet({ name, onClose }: { name: string; onClose(): void }) {
  const { t } = useTranslation();
  const change = useServerChange();
  const form = useForm({ name }, (values) => ({ name: !values.name.trim() && t('common.required') }));
  const save = () => change('PATCH', '/organisation', form.values);
  return (
    <FormSheet needsConnection title={t('account.organisation.rename')} form={form} onSubmit={save} onClose={onClose}>
      <TextBox label={t('common.name')} autoCapitalize="words" {...form.bind('name')} />
    </FormSheet>
  );
}

export function InviteColleagueSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const change = useServerChange();
  const form = useForm({ email: '' }, ({ email }) => ({ email: emailError(t, email) }));

  async function send() {
    const { email } = await change<Invitation>('POST', '/organisation/invitations', form.values);
    flash(t('account.invite.sent', { email }));
  }

  return (
    <FormSheet
      needsConnection
      title={t('account.organisation.invite')}
      action={t('account.invite.send')}
      form={form}
      onSubmit={send}
      onClose={onClose}
    >
      <EmailBox autoComplete="off" hint={t('account.organisation.inviteHint')} {...form.bind('email')} />
    </FormSheet>
  );
}
