import { backUp, restore } from './database/backup';
import { readReleaseSettings } from './settings';

const [command, folder] = process.argv.slice(2);

try {
  if (!folder) throw new Error(`Name a folder: npm run ${command} -- <folder>`);
  await (command === 'restore' ? restore : backUp)(readReleaseSettings(), folder);
  console.log(command === 'restore' ? `Restored from ${folder}.` : `Backed up to ${folder}.`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
