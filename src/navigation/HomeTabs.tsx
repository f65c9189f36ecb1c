import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { badgeText } from '../screens/messages/CountBadge';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { useUnreadMessages } from '../screens/messages/useUnreadMessages';
import { MoreScreen } from '../screens/more/MoreScreen';
import { colours, fonts, sizes, space, typeScale } from '../theme';
import { whileLoading } from './whileLoading';

export type TabRoutes = { Map: undefined; Jobs: undefined; Library: undefined; Messages: undefined; More: undefined };

const Tabs = createBottomTabNavigator<TabRoutes>();

const tab = (title: string, icon: IconName) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }: { color: string }) => <Icon name={icon} size={24} colour={color} />,
});

export function HomeTabs() {
  const { t } = useTranslation();
  const unread = useUnreadMessages();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={whileLoading}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colours.primary,
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...typeScale.tiny,
          fontWeight: 'normal',
          letterSpacing: -0.3,
          marginHorizontal: -space.xs,
          maxWidth: '120%',
        },
        tabBarBadgeStyle: { fontFamily: fonts.semibold, fontSize: typeScale.tiny.fontSize, maxWidth: sizes.touch },
        tabBarStyle: { height: sizes.touch + space.md + bottom, borderTopWidth: 2 },
      }}
    >
      <Tabs.Screen name="Map" component={MapScreen} options={tab(t('common.tabs.map'), 'map-outline')} />
      <Tabs.Screen name="Jobs" component={JobsScreen} options={tab(t('common.tabs.jobs'), 'clipboard-outline')} />
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={tab(t('common.tabs.library'), 'library-outline')}
      />
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={{
          ...tab(t('common.tabs.messages'), 'chatbubbles-outline'),
          tabBarBadge: badgeText(unread) || undefined,
        }}
      />
      <Tabs.Screen name="More" component={MoreScreen} options={tab(t('common.tabs.more'), 'grid-outline')} />
    </Tabs.Navigator>
  );
}
