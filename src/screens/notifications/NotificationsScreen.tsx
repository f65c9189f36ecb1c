import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Blank, Busy } from '../../components/Blank';
import { IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { IconFact } from '../../components/Fact';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { ask } from '../../components/prompts';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import type { InboxAlert } from '../../store/inbox';
import { stageLooks } from '../jobs/JobCard';
import { FeedCard } from '../messages/FeedCard';
import { wordsFor } from './alert-words';
import { PermissionNotice } from './PermissionNotice';
import { useInbox, useUnreadAlerts } from './useInbox';
import { openTarget } from './useNotifications';

const looks = {
  ...stageLooks,
  assigned: { icon: 'person-add-outline', tone: 'info' },
  unassigned: { icon: 'person-remove-outline', tone: 'neutral' },
  changed: { icon: 'create-outline', tone: 'warning' },
  cancelled: { icon: 'close-circle-outline', tone: 'error' },
} as const;

export function NotificationsScreen() {
  const { t } = useTranslation();
  const inbox = useInbox();
  const loaded = useStore(inbox.alerts.state);
  const count = useUnreadAlerts();
  const alerts = inbox.listed;

  async function clear() {
    const question = { title: t('notifications.clearTitle'), text: t('notifications.clearText') };
    if (await ask({ ...question, confirm: t('common.clear'), icon: 'trash-outline' })) await inbox.clear();
  }
  return (
    <Page
      title={t('notifications.title')}
      subtitle={count ? t('notifications.unread', { count }) : undefined}
      body="list"
      actions={
        <>
          {count > 0 && (
            <IconButton
              icon="checkmark-done-outline"
              label={t('notifications.markAllRead')}
              onPress={() => inbox.markRead()}
            />
          )}
          {alerts.length > 0 && <IconButton icon="trash-outline" label={t('notifications.clear')} onPress={clear} />}
        </>
      }
    >
      <CardList
        items={alerts}
        keyOf={(alert) => alert.id}
        render={(alert) => <AlertCard alert={alert} />}
        controls={<PermissionNotice />}
        empty={
          loaded ? (
            <Blank
              icon="notifications-outline"
              title={t('notifications.emptyTitle')}
              text={t('notifications.emptyText')}
            />
          ) : (
            <Busy />
          )
        }
      />
    </Page>
  );
}

function AlertCard({ alert }: { alert: InboxAlert }) {
  const { t } = useTranslation();
  const { workspace } = useSession();
  const { farmId, jobId } = alert;
  const inMemory = useStore(workspace.state, () => !!workspace.view(farmId)?.table('job').get(jobId));
  useEffect(() => {
    // If its farm cannot be read, the card only lacks the job's title.
    if (!inMemory) workspace.load(farmId).catch(() => {});
  }, [workspace, farmId, inMemory]);
  const [open] = useAction(() => openTarget(workspace, alert));
  const { title, job, farm, person } = wordsFor(t, workspace, alert);
  return (
    <FeedCard
      {...looks[alert.kind]}
      title={title}
      text={job}
      at={alert.at}
      unread={!alert.read}
      mark={!alert.read && <Pill tone="primary" label={t('notifications.new')} />}
      onPress={() => void open()}
    >
      {!!farm && <IconFact icon="home-outline" text={farm} />}
      {!!person && <IconFact icon="person-outline" text={person} />}
    </FeedCard>
  );
}
