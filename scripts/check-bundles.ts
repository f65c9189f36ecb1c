import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import accounts from '../dev/accounts.json';
import { expo } from './expo';

// Exports the three release bundles and searches them for anything that must not ship.

const OUTPUT = 'dist/bundles';
const platforms = ['ios', 'android', 'web'];

// The Hermes compiler for Linux is built for x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
expo(
  [
    'export',
    ...platforms.flatMap((name) => ['--platform', name]),
    '--source-maps',
    '--output-dir',
    OUTPUT,
    ...bytecode,
  ],
  {
    EXPO_PUBLIC_SERVER_URL: 'https://fieldfare.example',
  },
);

const files = readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' });
for (const platform of platforms) {
  const read = (kind: RegExp) =>
    files
      .filter((file) => kind.test(file) && file.split(path.sep).includes(platform))
      .map((file) => readFileSync(path.join(OUTPUT, file)));
  const sources = read(/\.map$/).flatMap((map) => (JSON.parse(String(map)) as { sources: string[] }).sources);
  if (!sources.includes('/src/App.tsx')) throw new Error(`The ${platform} bundle does not hold the app`);
  const strays = sources.filter((source) => /^\/(dev|test|bench|backend)\//.test(source));
  // The source map of Hermes bytecode leaves out JSON files.
  if (read(/\.(hbc|js)$/).some((code) => accounts.some(({ password }) => code.includes(password))))
    strays.push('a test login');
  if (strays.length) process.exitCode = 1;
  const verdict = strays.length ? `must not hold ${strays.join(', ')}` : 'none from dev/, test/, bench/ or backend/';
  console.log(`${platform}: ${sources.length} modules, ${verdict}`);
}
