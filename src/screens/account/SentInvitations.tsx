import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invitation } from '../../../domain/account';
import { IconButton } from '../../components/Button';
import { ListRow } from '../../components/ListCard';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { ask, flash } from '../../components/prompts';
import { useFormat } from '../../hooks/useFormat';
import { colours } from '../../theme';
import { useServerChange } from './useServerChange';

interface Props {
  invitations: Invitation[];
  /** The route that they were posted to. */
  url: string;
  onChanged(): void;
}

export function SentInvitations({ invitations, url, onChanged }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = useServerChange();
  const [now] = useState(() => new Date().toISOString());
  if (!invitations.length) return null;

  async function sendAgain({ email, role, kind }: Invitation) {
    await change('POST', url, { email, role, handOver: kind === 'handOver' });
    flash(t('account.invite.sent', { email }));
    onChanged();
  }

  async function revoke({ id, email }: Invitation) {
    const question = { title: t('account.invite.revokeTitle'), text: email, confirm: t('account.invite.revoke') };
    if (!(await ask({ ...question, destructive: true }))) return;
    await change('DELETE', `${url}/${id}`);
    onChanged();
  }

  return (
    <Panel title={t('account.invite.waiting')} icon="mail-outline">
      {invitations.map((invitation) => {
        const { id, email, role, kind, expiresAt } = invitation;
        const expired = expiresAt < now;
        return (
          <ListRow
            key={id}
            title={email}
            subtitle={expired ? undefined : t('account.invite.until', { when: format.dateTime(expiresAt) })}
            aside={
              <>
                <IconButton icon="refresh" label={t('account.invite.again')} onPress={() => sendAgain(invitation)} />
                <IconButton
                  icon="close-circle-outline"
                  colour={colours.error}
                  label={t('account.invite.revoke')}
                  onPress={() => revoke(invitation)}
                />
              </>
            }
          >
            {role && <Pill label={kind === 'handOver' ? t('account.invite.handOver') : t(`common.roles.${role}`)} />}
            {expired && <Pill tone="warning" label={t('account.invite.expired')} />}
          </ListRow>
        );
      })}
    </Panel>
  );
}
