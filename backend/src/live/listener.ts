import pg from 'pg';
import { LIVE_CHANNEL, type Announcement } from './announce';

const RECONNECT_MS = 1000;

interface Handlers {
  onAnnouncement(announcement: Announcement): void;
  /** Anything announced while the connection was down has been missed. */
  onListening(): void;
  onError(error: unknown): void;
}

/** Keeps one LISTEN connection open until the returned function is called. */
export function listenForAnnouncements(connectionString: string, handlers: Handlers): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    client = new pg.Client({ connectionString, keepAlive: true });
    client.on('error', handlers.onError);
    client.on('notification', ({ payload = '{}' }) => handlers.onAnnouncement(JSON.parse(payload) as Announcement));
    client.once('end', () => {
      if (!stopped) retry = setTimeout(connect, RECONNECT_MS);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${LIVE_CHANNEL}`);
      handlers.onListening();
    } catch (error) {
      handlers.onError(error);
      await client.end();
    }
  }

  void connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
