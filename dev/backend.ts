import { readSettings } from '../backend/src/settings';
import { startBackend } from '../backend/src/start';
import { databaseUrl } from './database';
import { seedDemo } from './demo';
import { startMachinerySimulator } from './stand-ins/machinery';
import { startMailCatcher } from './stand-ins/mail-catcher';

/** The real backend with its stand-ins handed in, and the demo farm on its first run. */
export async function startDevBackend(defaults: Record<string, string>) {
  const mail = await startMailCatcher(({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`));
  const machinery = await startMachinerySimulator();
  const settings = readSettings({
    MEDIA_DIR: '.data/media',
    LOG_LEVEL: 'error',
    ...defaults,
    ...process.env,
    ...mail.settings,
    ...machinery.settings,
    MACHINERY_POLL_SECONDS: '5',
    DATABASE_URL: databaseUrl(),
  });
  const backend = await startBackend(settings, { beforeListening: seedDemo });
  return {
    async stop() {
      await backend.stop();
      await mail.stop();
      await machinery.stop();
    },
  };
}
