import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SyncState } from '../store/table';
import { radii, sizes, space, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export const Pill = memo(function Pill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={sizes.smallIcon} colour={tones[tone].ink} />}
      <Text kind="tiny" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
});

const syncLooks = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  conflict: { tone: 'error', icon: 'git-compare-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

/** Marks a record that the server does not have yet, and is nothing once it does. */
export function SyncPill({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  return state === 'synced' ? null : <Pill label={t(`sync.state.${state}`)} {...syncLooks[state]} />;
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
