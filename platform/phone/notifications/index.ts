import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../../src/i18n';
import type {
  NotificationPermission,
  NotificationService,
  NotificationServices,
  NotificationTarget,
} from '../../../src/services/notifications';
import { liveSocket } from '../../shared/live-socket';

const CHANNEL = 'jobs';

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function permission(): Promise<NotificationPermission> {
  const { status } = await Notifications.getPermissionsAsync();
  return status === 'undetermined' ? 'undecided' : status;
}

async function askPermission() {
  // From version 13, Android reports `denied` before it has ever asked, so the status cannot decide this.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return;
  // Android shows its question only to an app that has a channel.
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

const onOpen: NotificationService['onOpen'] = (listener) => {
  function follow(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    // Otherwise the next session would open it again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data as NotificationTarget);
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
};

export function notificationServices(): NotificationServices {
  // Without a handler, nothing is shown while the app is in front.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const { register, onMessage } = liveSocket();
  return {
    notifications: {
      register(link) {
        // If the question cannot be put now, the list of notifications says what to do.
        askPermission().catch(() => {});
        return register(link);
      },
      onMessage,
      onOpen,
      permission,
      askPermission,
      openSettings: () => Linking.openSettings(),
      setBadgeCount: async (count) => void (await Notifications.setBadgeCountAsync(count)),
      async raise({ id, title, body, target }) {
        await ensureChannel();
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, data: target, sound: true },
          trigger: { channelId: CHANNEL },
        });
      },
      dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    },
  };
}
