import { readReleaseSettings } from './settings';
import { startBackend } from './start';

try {
  const backend = await startBackend(readReleaseSettings());
  console.log(`Fieldfare is listening at ${backend.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void backend.stop());
} catch (error) {
  console.error(`Fieldfare cannot start: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
