import { createBackend } from './app';
import { migrate } from './database/migrate';
import { openPool } from './database/pool';
import type { Parts } from './http/context';
import type { Settings } from './settings';

/** What an entry point may hand in. */
export interface StartOptions {
  beforeListening?(parts: Parts): Promise<void>;
}

/** Migrates, wires the parts together and listens. */
export async function startBackend(settings: Settings, options: StartOptions = {}) {
  await migrate(settings.DATABASE_URL);
  const pool = openPool(settings.DATABASE_URL);
  const parts = { pool, settings };
  const app = await createBackend(parts);
  await options.beforeListening?.(parts);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  return {
    app,
    pool,
    url,
    /** Lets requests under way finish first. */
    async stop() {
      // A connection that is busy now would otherwise be kept alive for a minute after its reply.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
      await app.close();
      clearInterval(sweep);
      await pool.end();
    },
  };
}
