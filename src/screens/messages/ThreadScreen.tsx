import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { FARM_THREAD } from '../../../domain/messages';
import type { Message } from '../../../domain/records';
import { Blank } from '../../components/Blank';
import { IconButton } from '../../components/Button';
import { Page, Scroller } from '../../components/Page';
import { useFarm, useTable } from '../../hooks/useFarm';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { threadTitle } from './thread-title';
import { useMarkRead, useMessages } from './useThread';

export function ThreadScreen({ route }: ScreenProps<{ jobId?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { farm, can } = useFarm();
  const { jobId } = route.params;
  const thread = jobId ?? FARM_THREAD;
  const job = useTable('job').get(jobId);
  const messages = useMessages(thread);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const list = useRef<FlatList<Message>>(null);
  useMarkRead(messages);

  return (
    <Page
      title={threadTitle(t, thread, job)}
      subtitle={job ? t(`common.stages.${job.stage}`) : farm.name}
      body="list"
      actions={
        job && (
          <IconButton
            icon="clipboard-outline"
            label={t('messages.openJob')}
            onPress={() => navigation.navigate('JobDetail', { jobId: job.id }, { pop: true })}
          />
        )
      }
      footer={
        can('sendMessages') && (
          <Composer key={thread} jobId={jobId ?? null} onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
        )
      }
    >
      {messages.length ? (
        // Upside down, so that it opens at the newest message and stays there when the keyboard rises.
        <FlatList
          ref={list}
          inverted
          tabIndex={0}
          data={newestFirst}
          keyExtractor={(message) => message.id}
          renderItem={({ item, index }) => <Bubble message={item} previous={newestFirst[index + 1]} />}
          initialNumToRender={15}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      ) : (
        <Scroller>
          <Blank
            icon="chatbubbles-outline"
            title={t('messages.emptyTitle')}
            text={t(`messages.${jobId ? 'emptyJob' : 'emptyFarm'}`)}
          />
        </Scroller>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg, paddingVertical: space.md } });
