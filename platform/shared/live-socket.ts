import { HEARTBEAT, HEARTBEAT_MS, UNAUTHORIZED } from '../../domain/notifications/live';
import type { NotificationLink, NotificationService, ServerMessage } from '../../src/services/notifications';
import { Listeners } from '../../src/sync/listeners';

const LONGEST_WAIT_MS = 15_000;

/** A socket that lost its signal never closes by itself, so two missed heartbeats count as its end. */
const SILENCE_MS = 2 * HEARTBEAT_MS + 5000;

function stayConnected(link: NotificationLink, onMessage: (message: ServerMessage) => void): () => void {
  let socket: WebSocket;
  /** While connected, the watch for silence; otherwise the wait before the next attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(ms: number, next: () => void) {
    clearTimeout(timer);
    timer = setTimeout(next, ms);
  }

  function hangUp() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnect() {
    hangUp();
    // Spread out, so that a restarted server is not met by every device at once.
    after(Math.min(LONGEST_WAIT_MS, 1000 * 2 ** failures++) * (0.5 + Math.random() / 2), connect);
  }

  function connect() {
    const token = link.accessToken();
    socket = new WebSocket(`${link.serverUrl.replace(/^http/, 'ws')}/live`);
    after(SILENCE_MS, reconnect);
    socket.onopen = () => socket.send(token);
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(SILENCE_MS, reconnect);
      if (data !== HEARTBEAT) onMessage(JSON.parse(String(data)) as ServerMessage);
    };
    socket.onclose = ({ code }) => {
      // If the renewal fails, the next connection is refused and tries again.
      if (code === UNAUTHORIZED && token === link.accessToken()) link.renewToken().catch(() => {});
      reconnect();
    };
  }

  connect();
  return hangUp;
}

/** Hears from the backend's live socket, and reconnects for as long as it is registered. */
export function liveSocket(): Pick<NotificationService, 'register' | 'onMessage'> {
  const messages = new Listeners<ServerMessage>();
  return { onMessage: messages.add, register: (link) => stayConnected(link, messages.emit) };
}
