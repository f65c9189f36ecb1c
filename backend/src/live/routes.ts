import type { WebSocket } from '@fastify/websocket';
import { loadAccount } from '../accounts/repository';
import { findSession } from '../auth/sessions';
import type { Routes } from '../http/context';
import { listenForAnnouncements } from './listener';

const SIGN_IN_MS = 10_000;
const PING_MS = 30_000;
const UNAUTHORIZED = 4401;

interface Subscriber {
  token: string;
  userId: string;
  farmIds: Set<string>;
}

/**
 * The device's first message is its access token, which keeps the token out of addresses and logs.
 * It is then sent `{ "farmId" }` when that farm changes, and `{}` when anything may have.
 */
export const liveRoutes: Routes = async (app, { pool, settings }) => {
  const subscribers = new Map<WebSocket, Subscriber>();

  async function subscribe(socket: WebSocket, token: string) {
    try {
      const session = await findSession(pool, token);
      if (!session) return socket.close(UNAUTHORIZED);
      const { memberships } = await loadAccount(pool, session.user);
      if (socket.readyState !== socket.OPEN) return;
      subscribers.set(socket, {
        token,
        userId: session.user.id,
        farmIds: new Set(memberships.map(({ farmId }) => farmId)),
      });
      socket.send('{}');
    } catch (error) {
      app.log.warn({ err: error }, 'live subscription failed');
      socket.terminate();
    }
  }

  const stopListening = listenForAnnouncements(settings.DATABASE_URL, {
    onAnnouncement(news) {
      for (const [socket, { token, userId, farmIds }] of subscribers) {
        if ('farmId' in news && farmIds.has(news.farmId)) socket.send(JSON.stringify(news));
        if ('userId' in news && userId === news.userId) void subscribe(socket, token);
      }
    },
    onListening: () => subscribers.forEach(({ token }, socket) => void subscribe(socket, token)),
    onError: (error) => app.log.warn({ err: error }, 'live updates interrupted'),
  });
  // Keeps proxies from closing quiet sockets.
  const pings = setInterval(() => subscribers.forEach((_, socket) => socket.ping()), PING_MS);
  app.addHook('onClose', async () => {
    clearInterval(pings);
    await stopListening();
  });

  app.get(
    '/live',
    { websocket: true, config: { open: true }, schema: { summary: 'A WebSocket that names farms as they change' } },
    (socket) => {
      const deadline = setTimeout(() => socket.close(UNAUTHORIZED), SIGN_IN_MS);
      socket.once('message', (token) => {
        clearTimeout(deadline);
        void subscribe(socket, String(token));
      });
      socket.once('close', () => {
        clearTimeout(deadline);
        subscribers.delete(socket);
      });
    },
  );
};
