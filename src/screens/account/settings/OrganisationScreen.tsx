import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Organisation } from '../../../../domain/account';
import { Button, FloatingButton, IconButton } from '../../../components/Button';
import { FetchState } from '../../../components/FetchState';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { ask } from '../../../components/prompts';
import { useFetched } from '../../../hooks/useFetched';
import { useUser } from '../../../hooks/useSession';
import { colours } from '../../../theme';
import { PersonRow } from '../PersonRow';
import { SentInvitations } from '../SentInvitations';
import { useServerChange } from '../useServerChange';
import { InviteColleagueSheet, RenameSheet } from './OrganisationSheets';

export function OrganisationScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const change = useServerChange();
  const fetched = useFetched<Organisation>('/organisation', user.orgId);
  const { data: organisation, reload } = fetched;
  const [sheet, setSheet] = useState<'rename' | 'invite'>();
  const isAdmin = organisation?.colleagues.some(({ id, admin }) => admin && id === user.id);

  function closeSheet() {
    setSheet(undefined);
    reload();
  }

  async function remove(id: string, name: string) {
    const act = id === user.id ? 'leave' : 'remove';
    const question = {
      title: t(`account.organisation.${act}Title`, { name }),
      text: t('account.organisation.partingText'),
      confirm: t(act === 'leave' ? 'farm.members.leaveConfirm' : 'common.remove'),
    };
    if (!(await ask({ ...question, destructive: true }))) return;
    await change('DELETE', `/organisation/colleagues/${id}`);
    reload();
  }

  return (
    <Page
      title={t('account.organisation.title')}
      floating={
        isAdmin && (
          <FloatingButton
            icon="person-add-outline"
            label={t('account.organisation.invite')}
            onPress={() => setSheet('invite')}
          />
        )
      }
    >
      <FetchState of={fetched} />
      {organisation && (
        <>
          <Panel
            icon="business-outline"
            title={organisation.name}
            hint={t('account.organisation.hint')}
            aside={
              isAdmin && (
                <IconButton
                  icon="create-outline"
                  label={t('account.organisation.rename')}
                  onPress={() => setSheet('rename')}
                />
              )
            }
          />
          <Panel icon="people-outline" title={t('account.organisation.colleagues')}>
            {organisation.colleagues.map(({ id, displayName: name, email, admin }) => (
              <PersonRow
                key={id}
                name={name}
                lines={[email]}
                aside={
                  isAdmin &&
                  id !== user.id && (
                    <IconButton
                      icon="person-remove-outline"
                      colour={colours.error}
                      label={t('account.organisation.remove', { name })}
                      onPress={() => remove(id, name)}
                    />
                  )
                }
              >
                {admin && <Pill tone="soil" label={t('account.organisation.admin')} />}
              </PersonRow>
            ))}
          </Panel>
          {isAdmin && (
            <SentInvitations
              invitations={organisation.invitations}
              url="/organisation/invitations"
              onChanged={reload}
            />
          )}
          {organisation.colleagues.length > 1 && (
            <Button
              look="paleDanger"
              icon="exit-outline"
              label={t('account.organisation.leave')}
              onPress={() => remove(user.id, organisation.name)}
            />
          )}
          {sheet === 'rename' && <RenameSheet name={organisation.name} onClose={closeSheet} />}
          {sheet === 'invite' && <InviteColleagueSheet onClose={closeSheet} />}
        </>
      )}
    </Page>
  );
}
