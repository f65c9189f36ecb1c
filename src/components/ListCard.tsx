import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, sizes, space, type Tone } from '../theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { cardStyles } from './Panel';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
  /** Buttons or a value at the end, outside the area that `onPress` covers. */
  aside?: ReactNode;
  /** Pills and facts, wrapped beneath the title. */
  children?: ReactNode;
}

/** A line inside a Panel. */
export function ListRow({ title, subtitle, icon, tone, onPress, aside, children }: Props) {
  const Body = onPress ? Tappable : View;
  return (
    <Row gap="xs">
      <Body {...(onPress && { onPress })} style={styles.body}>
        <Row gap="md">
          {icon && <IconTile name={icon} tone={tone} />}
          <Stack fill gap="none">
            <Text kind="strong" numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text kind="small" colour="soft" numberOfLines={3}>
                {subtitle}
              </Text>
            )}
          </Stack>
          {onPress && !aside && <Icon name="chevron-forward" size={18} colour={colours.muted} />}
        </Row>
        {!!children && <Row wrap>{children}</Row>}
      </Body>
      {!!aside && <Row gap="none">{aside}</Row>}
    </Row>
  );
}

export function ListCard(props: Props) {
  return (
    <View style={[cardStyles.card, styles.card]}>
      <ListRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  body: { flex: 1, minWidth: 0, minHeight: sizes.touch, justifyContent: 'center', gap: space.sm },
});
