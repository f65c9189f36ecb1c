import pg from 'pg';
import { LIVE_CHANNEL, type Announcement } from './announce';

const RECONNECT_MS = 1000;

/** A connection that only listens would never notice that the database had failed over, so it asks this often. */
const PROBE_MS = 15_000;

interface Handlers {
  onAnnouncement(announcement: Announcement): void;
  /** Anything announced while the connection was down has been missed. */
  onListening(): void;
  onError(error: unknown): void;
}

/** Keeps one LISTEN connection open until the returned function is called. */
export function listenForAnnouncements(connectionString: string, handlers: Handlers): () => Promise<void> {
  let current: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    const timeouts = { connectionTimeoutMillis: PROBE_MS, query_timeout: PROBE_MS / 2 };
    const client = (current = new pg.Client({ connectionString, application_name: LIVE_CHANNEL, ...timeouts }));
    const giveUp = (error: unknown) => {
      if (!stopped) handlers.onError(error);
      client.connection.stream.destroy();
    };
    const probe = setInterval(() => client.query('SELECT').catch(giveUp), PROBE_MS);
    client.on('error', giveUp);
    client.on('notification', ({ payload = '{}' }) => handlers.onAnnouncement(JSON.parse(payload) as Announcement));
    client.once('end', () => {
      clearInterval(probe);
      if (!stopped) retry = setTimeout(connect, RECONNECT_MS);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${LIVE_CHANNEL}`);
      handlers.onListening();
    } catch (error) {
      giveUp(error);
    }
  }

  void connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await current.end();
  };
}
