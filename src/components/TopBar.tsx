import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, gradients, shadows, sizes, space } from '../theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Logo } from './Logo';
import { Text } from './Text';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** IconButtons at the right. */
  actions?: ReactNode;
}

/** About as many characters as fit on one line of a phone, between the buttons. */
const SHORT_TITLE = 16;

export function TopBar({ title, subtitle, actions, onBack }: TopBarProps & { onBack?: () => void }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient role="banner" colors={gradients.bar} style={[styles.bar, { paddingTop: top + space.sm }]}>
      {onBack ? (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} style={styles.back} />
      ) : (
        <Logo size={sizes.tile} />
      )}
      <Stack fill gap="none" style={styles.titles}>
        <Text kind={title.length > SHORT_TITLE ? 'heading' : 'title'} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text kind="small" colour="soft" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <Row gap="none">{actions}</Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingBottom: space.sm,
    borderBottomWidth: 2,
    borderColor: colours.border,
  },
  titles: { minHeight: sizes.touch, justifyContent: 'center' },
  back: { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.border, ...shadows.low },
});
