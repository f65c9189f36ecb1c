import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expo } from './expo';

// Exports the three release bundles and reads their source maps for anything that must not ship.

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

const maps = readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.map'));
for (const platform of platforms) {
  const sources = maps
    .filter((file) => file.split(path.sep).includes(platform))
    .flatMap((file) => (JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8')) as { sources: string[] }).sources);
  if (!sources.includes('/src/App.tsx')) throw new Error(`The ${platform} bundle does not hold the app`);
  const strays = sources.filter((source) => /^\/(dev|test|bench|backend)\//.test(source));
  if (strays.length) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or backend/`);
}
