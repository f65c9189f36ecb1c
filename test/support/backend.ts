import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSettings } from '../../backend/src/settings';
import { startBackend, type StartOptions } from '../../backend/src/start';
import { createDatabase, databaseAdvice, databaseUrl, runSql } from '../../dev/database';
import { startMailCatcher, type CaughtMail } from '../../dev/stand-ins/mail-catcher';

/** An empty database, media folder and mailbox, as the settings that point a backend at them. */
export async function throwawayStorage() {
  const name = `fieldfare_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(name).catch((error) => Promise.reject(new Error(databaseAdvice(error))));
  const MEDIA_DIR = await mkdtemp(path.join(tmpdir(), 'fieldfare-media-'));
  const inbox: CaughtMail[] = [];
  const mail = await startMailCatcher((caught) => inbox.push(caught));
  return {
    inbox,
    env: {
      DATABASE_URL: databaseUrl(name),
      MEDIA_DIR,
      PORT: '0',
      LOG_LEVEL: 'error',
      PUBLIC_URL: 'https://fieldfare.test',
      ...mail.settings,
    },
    async remove() {
      await mail.stop();
      await runSql(databaseUrl('postgres'), `DROP DATABASE ${name} WITH (FORCE)`);
      await rm(MEDIA_DIR, { recursive: true });
    },
  };
}

/** The release backend on a throwaway database, listening on a free loopback port. */
export async function startTestBackend(settings: Record<string, string> = {}, options?: StartOptions) {
  const storage = await throwawayStorage();
  const env = { ...storage.env, ...settings };
  const backend = await startBackend(readSettings(env), options);
  return {
    ...backend,
    env,
    inbox: storage.inbox,
    async stop() {
      backend.app.server.closeAllConnections();
      await backend.stop();
      await storage.remove();
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
