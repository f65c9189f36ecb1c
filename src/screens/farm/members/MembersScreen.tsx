import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invitation } from '../../../../domain/account';
import type { Member } from '../../../../domain/records';
import { Button, FloatingButton, IconButton } from '../../../components/Button';
import { FetchState } from '../../../components/FetchState';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { ask } from '../../../components/prompts';
import { useFarm, useTable } from '../../../hooks/useFarm';
import { useFetched } from '../../../hooks/useFetched';
import { useSession } from '../../../hooks/useSession';
import { PersonRow } from '../../account/PersonRow';
import { SentInvitations } from '../../account/SentInvitations';
import { useServerChange } from '../../account/useServerChange';
import { byRoleThenName, RolePill } from '../roles';
import { InviteSheet, MemberSheet } from './MemberSheets';

export function MembersScreen() {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { farm, actor, can } = useFarm();
  const change = useServerChange();
  const members = [...useTable('member').all()].sort(byRoleThenName);
  const [inviting, setInviting] = useState(false);
  const [managed, setManaged] = useState<Member>();
  const manages = can('manageMembers');
  const mayLeave = members.some(({ role, userId }) => role === 'manager' && userId !== actor.userId);

  async function leave() {
    const question = { title: t('farm.members.leaveTitle', { name: farm.name }), text: t('farm.members.leaveText') };
    if (!(await ask({ ...question, confirm: t('farm.members.leaveConfirm'), destructive: true }))) return;
    // Afterwards, nothing that is still unsent could reach the farm.
    await sync.syncFarms([]);
    await change('DELETE', `/farms/${farm.id}/members/${actor.userId}`);
  }

  return (
    <Page
      title={t('farm.members.title')}
      subtitle={farm.name}
      floating={
        manages && (
          <FloatingButton
            icon="person-add-outline"
            label={t('farm.members.invite')}
            onPress={() => setInviting(true)}
          />
        )
      }
    >
      <Panel
        icon="people-outline"
        title={t('farm.members.count', { count: members.length })}
        hint={mayLeave ? undefined : t('farm.members.onlyManager')}
      >
        {members.map((member) => (
          <PersonRow
            key={member.id}
            name={member.displayName}
            lines={[member.email]}
            aside={
              manages && (
                <IconButton
                  icon="create-outline"
                  label={t('farm.members.manage', { name: member.displayName })}
                  onPress={() => setManaged(member)}
                />
              )
            }
          >
            <RolePill role={member.role} />
            {member.userId === actor.userId && <Pill tone="info" label={t('farm.members.you')} />}
          </PersonRow>
        ))}
      </Panel>
      {manages && <FarmInvitations revision={`${members.length} ${inviting}`} />}
      {mayLeave && <Button look="paleDanger" icon="exit-outline" label={t('farm.members.leave')} onPress={leave} />}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {managed && <MemberSheet member={managed} onClose={() => setManaged(undefined)} />}
    </Page>
  );
}

function FarmInvitations({ revision }: { revision: string }) {
  const url = `/farms/${useFarm().farm.id}/invitations`;
  const fetched = useFetched<Invitation[]>(url, revision);
  return (
    <>
      {!!fetched.error && <FetchState of={fetched} />}
      <SentInvitations invitations={fetched.data ?? []} url={url} onChanged={fetched.reload} />
    </>
  );
}
