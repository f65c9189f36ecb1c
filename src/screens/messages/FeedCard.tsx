import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile, type IconName } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { cardStyles } from '../../components/Panel';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { colours, space, type Tone } from '../../theme';
import { useWhen } from './useWhen';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  at?: string;
  unread: boolean;
  /** A badge under the time. */
  mark: ReactNode;
  onPress(): void;
  /** Pills and facts beneath the text. */
  children?: ReactNode;
}

/** Something that happened at a time, and that may be unread: a thread's last message, or a notification. */
export function FeedCard({ icon, tone, title, text, at, unread, mark, onPress, children }: Props) {
  const when = useWhen();
  return (
    <Tappable onPress={onPress} style={[cardStyles.card, styles.card, unread && styles.unread]}>
      <IconTile name={icon} tone={tone} round />
      <Stack fill gap="xs">
        <Row align="flex-start">
          <Text kind="strong" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          {!!at && (
            <Text kind="small" colour={unread ? 'primary' : 'muted'} style={styles.time}>
              {when.brief(at)}
            </Text>
          )}
        </Row>
        <Row align="flex-start">
          <Text kind="small" colour={unread ? 'text' : 'soft'} numberOfLines={2} style={styles.fill}>
            {text}
          </Text>
          {mark}
        </Row>
        {!!children && <Row wrap>{children}</Row>}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md, padding: space.md },
  unread: { borderColor: colours.primary },
  fill: { flex: 1 },
  time: { paddingTop: space.xs / 2 },
});
