import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { writtenAt } from '../../../domain/messages';
import type { Message } from '../../../domain/records';
import { Avatar } from '../../components/Avatar';
import { Row, Stack } from '../../components/Layout';
import { SyncPill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { colours, radii, space } from '../../theme';
import { SyncNotice } from '../sync/SyncNotice';
import { useWhen } from './useWhen';

const AVATAR = 32;

/** A message, under its day and its author's name unless the message before has them already. */
export function Bubble({ message, previous }: { message: Message; previous: Message | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actor } = useFarm();
  const when = useWhen();
  const syncState = useTable('message').syncState(message.id);
  const own = message.authorId === actor.userId;
  const day = when.day(writtenAt(message));
  const opensDay = !previous || when.day(writtenAt(previous)) !== day;
  const opensTurn = opensDay || previous.authorId !== message.authorId;

  return (
    <Stack gap="sm" style={opensTurn ? styles.apart : styles.close}>
      {opensDay && (
        <Text kind="tiny" colour="muted" centred>
          {day}
        </Text>
      )}
      <Row align="flex-start" style={own ? styles.right : styles.left}>
        {!own && <View style={styles.avatar}>{opensTurn && <Avatar name={message.authorName} size={AVATAR} />}</View>}
        <Stack
          role="article"
          aria-label={own ? t('messages.you') : message.authorName}
          gap="none"
          style={[styles.bubble, own ? styles.own : styles.theirs]}
        >
          {!own && opensTurn && (
            <Text kind="label" tone="soil">
              {message.authorName}
            </Text>
          )}
          <Text selectable>{message.body}</Text>
          <Row style={styles.foot}>
            <SyncPill state={syncState} />
            <Text kind="small" colour="soft">
              {format.time(writtenAt(message))}
            </Text>
          </Row>
        </Stack>
      </Row>
      {syncState !== 'synced' && <SyncNotice recordId={message.id} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  apart: { paddingTop: space.md },
  close: { paddingTop: space.xs },
  left: { paddingRight: space.xl },
  right: { justifyContent: 'flex-end', paddingLeft: AVATAR + space.xl },
  avatar: { width: AVATAR },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.border,
  },
  own: { borderBottomRightRadius: space.xs, backgroundColor: colours.primaryLight },
  theirs: { borderTopLeftRadius: space.xs, backgroundColor: colours.card },
  foot: { justifyContent: 'flex-end', paddingTop: space.xs / 2 },
});
