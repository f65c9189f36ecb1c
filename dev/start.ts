import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { addPdfViewer } from '../scripts/pdf-viewer';
import accounts from './accounts.json';
import { startDevBackend } from './backend';
import { databaseAdvice, ensureDatabase } from './database';

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' }, drive: { type: 'boolean' } } });
const { PORT = '3000', APP_PORT = '8081' } = process.env;

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const host = (options.lan && lanAddress()) || 'localhost';

function fail(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

await ensureDatabase().catch((error: Error) => fail(databaseAdvice(error)));
const backend = await startDevBackend({
  HOST: options.lan ? '0.0.0.0' : 'localhost',
  PUBLIC_URL: `http://${host}:${PORT}`,
  CORS_ORIGINS: [host, 'localhost', '127.0.0.1'].map((name) => `http://${name}:${APP_PORT}`).join(),
}).catch((error: NodeJS.ErrnoException) => {
  if (error.code === 'EADDRINUSE') fail(`Port ${PORT} is in use: stop what is using it, or set PORT to another.`);
  throw error;
});

addPdfViewer('dev/public');
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const app = spawn(
  process.execPath,
  [
    '--dns-result-order=ipv4first',
    expoCli,
    'start',
    'dev',
    '--web',
    '--port',
    APP_PORT,
    options.lan ? '--lan' : '--localhost',
  ],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_SERVER_URL: `http://${host}:${PORT}`,
      EXPO_PUBLIC_SIMULATED_DRIVE: options.drive ? '1' : '',
    },
  },
);

console.log(`\nFieldfare is at http://${host}:${APP_PORT} (backend: http://${host}:${PORT}). Sign in as:\n`);
for (const { role, email, password } of accounts) console.log(`  ${role.padEnd(11)} ${email.padEnd(27)} ${password}`);
console.log();

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => app.kill());
app.on('exit', async (code) => {
  await backend.stop();
  process.exit(code ?? 0);
});
