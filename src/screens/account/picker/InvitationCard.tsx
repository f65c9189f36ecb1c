import { useTranslation } from 'react-i18next';
import type { Invitation } from '../../../../domain/account';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Panel } from '../../../components/Panel';
import { ask, flash } from '../../../components/prompts';
import { Text } from '../../../components/Text';
import { useServerChange } from '../useServerChange';

export function InvitationCard({
  invitation: { id, kind, name, role, inviterName: inviter },
}: {
  invitation: Invitation;
}) {
  const { t } = useTranslation();
  const change = useServerChange();

  async function accept() {
    const question = { title: t('account.invited.joinTitle', { name }), text: t('account.invited.joinText') };
    if (kind === 'organisation' && !(await ask({ ...question, confirm: t('account.invited.join') }))) return;
    await change('POST', `/invitations/${id}/accept`);
    flash(t('account.invited.joined', { name }));
  }

  async function decline() {
    const question = { title: t('account.invited.declineTitle', { name }), confirm: t('account.invited.decline') };
    if (await ask({ ...question, destructive: true })) await change('POST', `/invitations/${id}/decline`);
  }

  return (
    <Panel icon="mail-open-outline" title={t('account.invited.to', { name })}>
      <Text colour="soft">{t(`account.invited.${kind}`, { inviter, role: role && t(`common.roles.${role}`) })}</Text>
      <Row wrap>
        <Button fill look="pale" label={t('account.invited.decline')} onPress={decline} />
        <Button fill label={t('account.invited.accept')} onPress={accept} />
      </Row>
    </Panel>
  );
}
