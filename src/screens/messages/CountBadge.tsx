import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { colours, radii, space } from '../../theme';

export const badgeText = (count: number) => (count > 99 ? '99+' : count);

const SIZE = 20;

/** How many are unread. It is nothing when none are. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  if (!count) return null;
  return (
    <View role="img" aria-label={t('messages.unread', { count })} style={[styles.badge, style]}>
      <Text kind="tiny" colour="onDark" allowFontScaling={false}>
        {badgeText(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colours.error,
  },
});
