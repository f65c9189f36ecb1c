import { readFileSync } from 'node:fs';
import path from 'node:path';

export const samplePath = (file: string) => path.join(process.env.SAMPLES_DIR, file);

/** The manifest's entries for one folder of samples. */
export const samplesIn = (folder: string) =>
  JSON.parse(readFileSync(samplePath('manifest.json'), 'utf8')).filter(({ file }) => file.startsWith(`${folder}/`));
