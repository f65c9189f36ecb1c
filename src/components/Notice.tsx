import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export const noticeIcons = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} as const;
export type NoticeTone = keyof typeof noticeIcons;

interface Props {
  tone?: NoticeTone;
  icon?: IconName;
  title?: string;
  text?: string;
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon, title, text, children }: Props) {
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? noticeIcons[tone]} size={18} colour={tones[tone].ink} />
      <Stack fill gap="xs">
        {!!title && (
          <Text kind="label" tone={tone}>
            {title}
          </Text>
        )}
        {!!text && <Text kind="small">{text}</Text>}
        {!!children && (
          <Stack gap="xs" style={!!text && styles.below}>
            {children}
          </Stack>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radii.md },
  below: { marginTop: space.xs },
});
