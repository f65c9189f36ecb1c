import type { WebSocket } from '@fastify/websocket';
import { UNAUTHORIZED } from '../../../domain/notifications/live';
import { findSession } from '../auth/sessions';
import type { Queryable } from '../database/pool';
import type { Routes } from '../http/context';
import { Audience } from './audience';
import { keepAlive } from './heartbeat';
import { listenForAnnouncements } from './listener';

const SIGN_IN_MS = 10_000;

async function farmIdsOf(db: Queryable, userId: string) {
  const { rows } = await db.query<{ farm_id: string }>('SELECT farm_id FROM memberships WHERE user_id = $1', [userId]);
  return rows.map((row) => row.farm_id);
}

/**
 * The device's first message is its access token, which keeps the token out of addresses and logs.
 * It is then sent `{ "farmId" }` when that farm changes, and `{}` when anything may have.
 */
export const liveRoutes: Routes = async (app, { pool, settings }) => {
  const audience = new Audience();
  /** Each socket's latest check of its token. A check that has been overtaken by a newer one stands down. */
  const checks = new Map<WebSocket, { token: string }>();

  async function subscribe(socket: WebSocket, token = checks.get(socket)?.token ?? '') {
    const check = { token };
    checks.set(socket, check);
    try {
      const session = await findSession(pool, token);
      if (checks.get(socket) !== check) return;
      // Following the user first means that a change to their farms from here on is not missed.
      audience.follow(socket, session ? [session.user.id] : []);
      if (!session) return socket.close(UNAUTHORIZED);
      const farmIds = await farmIdsOf(pool, session.user.id);
      if (checks.get(socket) !== check) return;
      audience.follow(socket, [session.user.id, ...farmIds]);
      socket.send('{}');
    } catch (error) {
      app.log.warn({ err: error }, 'live subscription failed');
      socket.terminate();
    }
  }

  const stopListening = listenForAnnouncements(settings.DATABASE_URL, {
    onAnnouncement(news) {
      if ('userId' in news) return audience.of(news.userId).forEach((socket) => void subscribe(socket));
      const message = JSON.stringify({ farmId: news.farmId });
      for (const socket of audience.of(news.farmId)) socket.send(message);
    },
    onListening: () => [...checks.keys()].forEach((socket) => void subscribe(socket)),
    onError: (error) => app.log.warn({ err: error }, 'live updates interrupted'),
  });
  // A device out of signal would never answer a polite close, and would hold up the shutdown.
  app.addHook('preClose', async () => app.websocketServer.clients.forEach((socket) => socket.terminate()));
  app.addHook('onClose', stopListening);

  app.get(
    '/live',
    { websocket: true, config: { open: true }, schema: { summary: 'A WebSocket that names farms as they change' } },
    (socket) => {
      const deadline = setTimeout(() => socket.close(UNAUTHORIZED), SIGN_IN_MS);
      keepAlive(socket);
      socket.once('message', (token) => {
        clearTimeout(deadline);
        void subscribe(socket, String(token));
      });
      socket.once('close', () => {
        clearTimeout(deadline);
        checks.delete(socket);
        audience.follow(socket, []);
      });
    },
  );
};
