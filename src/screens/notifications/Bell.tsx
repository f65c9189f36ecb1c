import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { colours, sizes, space } from '../../theme';
import { CountBadge } from '../messages/CountBadge';
import { useUnreadAlerts } from './useInbox';

export function Bell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadAlerts();
  return (
    <Tappable
      aria-label={count ? t('notifications.bell', { count }) : t('notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
      style={styles.bell}
    >
      <Icon name={count ? 'notifications' : 'notifications-outline'} size={24} colour={colours.primaryDark} />
      <CountBadge count={count} style={styles.badge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bell: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: space.xs / 2, right: space.xs / 2 },
});
