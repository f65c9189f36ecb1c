import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, sizes, space, type Tone } from '../theme';
import { IconTile, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says why. */
export function Blank({ icon, tone, title, text, children }: Props) {
  return (
    <Stack style={styles.blank}>
      <IconTile name={icon} tone={tone} size={88} round />
      <Text kind="title" centred>
        {title}
      </Text>
      {!!text && (
        <Text colour="soft" centred>
          {text}
        </Text>
      )}
      {!!children && (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

export function Busy({ text }: { text?: string }) {
  const { t } = useTranslation();
  return (
    <Stack role="status" style={styles.blank}>
      <ActivityIndicator aria-hidden size="large" color={colours.primary} />
      <Text colour="soft" centred>
        {text ?? t('common.loading')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.column,
    padding: space.xl,
  },
  actions: { alignSelf: 'stretch', alignItems: 'center', marginTop: space.sm },
});
