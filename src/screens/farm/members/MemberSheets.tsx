import { useTranslation } from 'react-i18next';
import type { Invitation } from '../../../../domain/account';
import type { Role } from '../../../../domain/permissions';
import type { Member } from '../../../../domain/records';
import { Button } from '../../../components/Button';
import { ask, flash } from '../../../components/prompts';
import { Tick } from '../../../components/Tick';
import { useFarm } from '../../../hooks/useFarm';
import { useForm } from '../../../hooks/useForm';
import { EmailBox, emailError } from '../../account/boxes';
import { FormSheet } from '../../account/FormSheet';
import { useServerChange } from '../../account/useServerChange';
import { RoleChoice } from '../roles';

export function InviteSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { farm } = useFarm();
  const change = useServerChange();
  const form = useForm({ email: '', role: null as Role | null, handOver: false }, ({ email, role }) => ({
    email: emailError(t, email),
    role: !role && t('farm.chooseOne'),
  }));

  async function send() {
    const { email } = await change<Invitation>('POST', `/farms/${farm.id}/invitations`, form.values);
    flash(t('account.invite.sent', { email }));
  }

  return (
    <FormSheet
      needsConnection
      title={t('farm.members.inviteTitle')}
      action={t('account.invite.send')}
      form={form}
      onSubmit={send}
      onClose={onClose}
    >
      <EmailBox autoComplete="off" {...form.bind('email')} />
      <RoleChoice {...form.bind('role')} />
      {form.values.role === 'manager' && (
        <Tick label={t('farm.members.handOver')} detail={t('farm.members.handOverDetail')} {...form.bind('handOver')} />
      )}
    </FormSheet>
  );
}

export function MemberSheet({ member, onClose }: { member: Member; onClose(): void }) {
  const { t } = useTranslation();
  const { farm, actor } = useFarm();
  const change = useServerChange();
  const form = useForm({ role: member.role });
  const url = `/farms/${farm.id}/members/${member.userId}`;

  async function remove() {
    const question = {
      title: t('farm.members.removeTitle', { name: member.displayName }),
      text: t('farm.members.removeText'),
    };
    if (!(await ask({ ...question, confirm: t('common.remove'), destructive: true }))) return;
    await change('DELETE', url);
    onClose();
  }

  return (
    <FormSheet
      needsConnection
      title={member.displayName}
      form={form}
      onSubmit={() => change('PATCH', url, form.values)}
      onClose={onClose}
    >
      <RoleChoice {...form.bind('role')} />
      {member.userId !== actor.userId && (
        <Button look="paleDanger" icon="person-remove-outline" label={t('farm.members.remove')} onPress={remove} />
      )}
    </FormSheet>
  );
}
