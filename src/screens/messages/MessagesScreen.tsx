import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FARM_THREAD, summariseThreads, threadOf, writtenAt, type ThreadSummary } from '../../../domain/messages';
import { matcher } from '../../../domain/search';
import { Blank } from '../../components/Blank';
import { IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Row, Stack } from '../../components/Layout';
import { SyncPill } from '../../components/Pill';
import { SearchBox } from '../../components/TextBox';
import { useFarm, useTable } from '../../hooks/useFarm';
import { TabPage } from '../../navigation/TabPage';
import { stageLooks } from '../jobs/JobCard';
import { CountBadge } from './CountBadge';
import { FeedCard } from './FeedCard';
import { threadTitle } from './thread-title';
import { useReadMarks } from './useReadMarks';
import { useMessages } from './useThread';

export function MessagesScreen() {
  const { t } = useTranslation();
  const jobs = useTable('job');
  const messages = useMessages();
  const { isUnread, markAllRead } = useReadMarks();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const lastUnread = useMemo(() => messages.filter(isUnread).at(-1), [messages, isUnread]);

  const threads = useMemo(() => {
    const all = summariseThreads(messages, isUnread);
    if (!query) return all;
    const matches = matcher(query);
    const titles = new Map(all.map(({ thread }) => [thread, threadTitle(t, thread, jobs.get(thread))]));
    const found = messages.filter((one) => matches(`${titles.get(threadOf(one))} ${one.authorName} ${one.body}`));
    return summariseThreads(found, isUnread).filter(({ last }) => last);
  }, [t, jobs, messages, isUnread, query]);

  return (
    <TabPage title={t('common.tabs.messages')} body="list">
      <CardList
        items={threads}
        keyOf={({ thread }) => thread}
        render={(summary) => (
          <>
            <ThreadCard {...summary} />
            {!messages.length && (
              <Blank icon="chatbubbles-outline" title={t('messages.emptyTitle')} text={t('messages.emptyList')} />
            )}
          </>
        )}
        controls={
          messages.length > 0 && (
            <Row gap="xs">
              <Stack fill>
                <SearchBox label={t('messages.search')} value={typed} onChange={setTyped} />
              </Stack>
              {lastUnread && (
                <IconButton
                  icon="checkmark-done-outline"
                  label={t('messages.markAllRead')}
                  onPress={() => markAllRead(lastUnread)}
                />
              )}
            </Row>
          )
        }
        empty={
          <Blank icon="search-outline" tone="neutral" title={t('common.noMatches')} text={t('messages.noMatches')} />
        }
      />
    </TabPage>
  );
}

function ThreadCard({ thread, last, unread }: ThreadSummary) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actor } = useFarm();
  const job = useTable('job').get(thread);
  const syncState = useTable('message').syncState(last?.id ?? '');
  const author = last?.authorId === actor.userId ? t('messages.you') : last?.authorName;
  return (
    <FeedCard
      {...(job ? stageLooks[job.stage] : { icon: thread === FARM_THREAD ? 'people-outline' : 'chatbubble-outline' })}
      title={threadTitle(t, thread, job)}
      text={last ? `${author}: ${last.body}` : t('messages.emptyFarm')}
      at={last && writtenAt(last)}
      unread={unread > 0}
      mark={<CountBadge count={unread} />}
      onPress={() => navigation.navigate('Thread', thread === FARM_THREAD ? {} : { jobId: thread })}
    >
      {syncState !== 'synced' && <SyncPill state={syncState} />}
    </FeedCard>
  );
}
