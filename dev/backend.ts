import { readSettings } from '../backend/src/settings';
import { startBackend } from '../backend/src/start';
import { databaseUrl } from './database';
import { seedDemo } from './demo';

/** The real backend with its stand-ins handed in, and the demo farm on its first run. */
export async function startDevBackend(defaults: Record<string, string>) {
  const settings = readSettings({
    MEDIA_DIR: '.data/media',
    LOG_LEVEL: 'error',
    ...defaults,
    ...process.env,
    DATABASE_URL: databaseUrl(),
  });
  const backend = await startBackend(settings, { beforeListening: seedDemo });
  return backend;
}
