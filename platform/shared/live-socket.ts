import type { NotificationService, ServerMessage } from '../../src/services/notifications';
import { Listeners } from '../../src/sync/listeners';

const UNAUTHORIZED = 4401;
const LONGEST_WAIT_MS = 15_000;

/** Hears from the backend's live socket, and reconnects for as long as it is registered. */
export function liveSocket(): Pick<NotificationService, 'register' | 'onMessage'> {
  const messages = new Listeners<ServerMessage>();
  return {
    onMessage: messages.add,
    register(link) {
      let socket: WebSocket;
      let retry: ReturnType<typeof setTimeout> | undefined;
      let failures = 0;

      const connect = () => {
        socket = new WebSocket(`${link.serverUrl.replace(/^http/, 'ws')}/live`);
        socket.onopen = () => socket.send(link.accessToken());
        socket.onmessage = ({ data }) => {
          failures = 0;
          messages.emit(JSON.parse(String(data)) as ServerMessage);
        };
        socket.onclose = ({ code }) => {
          // If the renewal fails, the next connection is refused and tries again.
          if (code === UNAUTHORIZED) link.renewToken().catch(() => {});
          // Spread out, so that a restarted server is not met by every device at once.
          retry = setTimeout(connect, Math.min(LONGEST_WAIT_MS, 1000 * 2 ** failures++) * (0.5 + Math.random() / 2));
        };
      };
      connect();
      return () => {
        clearTimeout(retry);
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
