import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const folder = path.resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');
if (!existsSync(path.join(folder, 'manifest.json'))) {
  console.error('Name a folder of sample files with a manifest.json: npm run test:samples -- <folder>');
  process.exit(1);
}

const run = (command: string) => execSync(command, { stdio: 'inherit', env: { ...process.env, SAMPLES_DIR: folder } });
run('tsx scripts/run-tests.ts test/samples');
run('npm run build');
run('playwright test -c test --project samples');
