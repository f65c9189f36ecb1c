import { AppState } from 'react-native';
import type { ChangesPage } from '../../domain/sync/protocol';
import { callServer, isUnreachable } from '../../src/http/client';
import type { NotificationLink, NotificationService, ServerMessage } from '../../src/services/notifications';
import { Listeners } from '../../src/sync/listeners';

const POLL_MS = 30_000;

/** Learns of changes by polling each farm in the foreground, in place of the live socket. */
export function pollingNotifications(real: NotificationService): NotificationService {
  const messages = new Listeners<ServerMessage>();

  async function poll(link: NotificationLink) {
    if (AppState.currentState !== 'active') return;
    const headers = { Authorization: `Bearer ${link.accessToken()}` };
    try {
      for (const { farmId, cursor } of link.farms()) {
        const page = await callServer<ChangesPage>(link.serverUrl, {
          url: `/farms/${farmId}/changes`,
          params: { since: cursor, limit: 1 },
          headers,
        });
        if (page.cursor !== cursor) messages.emit({ farmId });
      }
    } catch (error) {
      // An expired token or a lost farm is for a full sync to deal with.
      if (!isUnreachable(error)) messages.emit({});
    }
  }

  return {
    ...real,
    onMessage: messages.add,
    register(link) {
      const timer = setInterval(() => poll(link), POLL_MS);
      return () => clearInterval(timer);
    },
  };
}
