import type { NotificationServices, NotificationTarget } from '../../../src/services/notifications';
import { Listeners } from '../../../src/sync/listeners';
import { liveSocket } from '../../shared/live-socket';

export function notificationServices(): NotificationServices {
  const taps = new Listeners<NotificationTarget>();
  const showing = new Set<Notification>();
  return {
    notifications: {
      ...liveSocket(),
      onOpen: taps.add,
      async setBadgeCount(count) {
        if ('setAppBadge' in navigator) await navigator.setAppBadge(count);
      },
      async permission() {
        if (!('Notification' in window)) return 'denied';
        return Notification.permission === 'default' ? 'undecided' : Notification.permission;
      },
      askPermission: async () => void (await Notification.requestPermission()),
      async raise({ id, title, body, target }) {
        const notification = new Notification(title, { body, tag: id, icon: '/favicon.ico' });
        showing.add(notification);
        notification.addEventListener('close', () => showing.delete(notification));
        notification.addEventListener('click', () => {
          window.focus();
          notification.close();
          taps.emit(target);
        });
      },
      dismissAll: async () => showing.forEach((notification) => notification.close()),
    },
  };
}
