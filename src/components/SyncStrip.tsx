import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../hooks/useSession';
import { sizes, space, tones } from '../theme';
import { IconFact } from './Fact';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** Appears under the top bar only when sync is held up. */
export function SyncStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useRoute();
  const { kind, count } = useSyncStatus();
  if (kind === 'synced' || kind === 'syncing' || name === 'Sync' || name === 'Conflict') return null;

  if (kind === 'offline') {
    return (
      <View role="status" style={[styles.strip, styles.quiet]}>
        <IconFact
          icon="cloud-offline-outline"
          tone="neutral"
          text={count ? t('sync.strip.offlineWaiting', { count }) : t('sync.strip.offline')}
        />
      </View>
    );
  }
  return (
    <Tappable onPress={() => navigation.navigate('Sync')} style={[styles.strip, styles.urgent]}>
      <IconFact
        icon="alert-circle-outline"
        tone="warning"
        text={kind === 'attention' ? t('sync.strip.attention', { count }) : t('sync.strip.failing')}
      />
      <Icon name="chevron-forward" size={sizes.smallIcon} colour={tones.warning.ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  quiet: { backgroundColor: tones.neutral.tint },
  urgent: { minHeight: sizes.touch, backgroundColor: tones.warning.tint },
});
