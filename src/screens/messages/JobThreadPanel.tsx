import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '../../../domain/records';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { useFarm } from '../../hooks/useFarm';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { CountBadge } from './CountBadge';
import { useReadMarks } from './useReadMarks';
import { useMarkRead, useMessages } from './useThread';

const SHOWN = 4;

/** A job's latest comments, and a box to add one. */
export function JobThreadPanel({ job }: { job: Pick<Job, 'id'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  const { isUnread } = useReadMarks();
  const messages = useMessages(job.id);
  const latest = messages.slice(-SHOWN);
  const unreadOutOfSight = messages.slice(0, -SHOWN).some(isUnread);
  useMarkRead(unreadOutOfSight ? [] : messages);

  return (
    <Panel
      title={t('messages.comments')}
      icon="chatbubbles-outline"
      hint={messages.length ? undefined : t('messages.emptyJob')}
      aside={unreadOutOfSight && <CountBadge count={messages.filter(isUnread).length} />}
    >
      {messages.length > SHOWN && (
        <Button
          look="plain"
          label={t('messages.showAll', { total: messages.length })}
          onPress={() => navigation.navigate('Thread', { jobId: job.id }, { pop: true })}
        />
      )}
      {latest.length > 0 && (
        <View>
          {latest.map((message, index) => (
            <Bubble key={message.id} message={message} previous={latest[index - 1]} />
          ))}
        </View>
      )}
      {can('sendMessages') && <Composer key={job.id} jobId={job.id} />}
    </Panel>
  );
}
