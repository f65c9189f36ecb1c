import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Files are named by their content, so a stored file is never overwritten with other bytes. */
export const pathOf = (mediaDir: string, sha256: string) => path.resolve(mediaDir, sha256.slice(0, 2), sha256);

async function partialsFolder(mediaDir: string) {
  const folder = path.join(mediaDir, 'partial');
  await mkdir(folder, { recursive: true });
  return folder;
}

/** Until its folder is flushed, a power cut can take a new name away. Windows cannot flush a folder. */
async function flushFolder(folder: string) {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Streams bytes to disk. The file appears under its name only once it is whole, flushed and passed by `vet`. */
export async function writeToDisk(
  mediaDir: string,
  source: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  vet?: (sha256: string) => Promise<void>,
) {
  const partial = path.join(await partialsFolder(mediaDir), randomUUID());
  const hash = createHash('sha256');
  let size = 0;
  async function* measured() {
    for await (const chunk of source) {
      hash.update(chunk);
      size += chunk.length;
      yield chunk;
    }
  }
  try {
    await writeFile(partial, measured(), { flush: true });
    const sha256 = hash.digest('hex');
    await vet?.(sha256);
    const file = pathOf(mediaDir, sha256);
    const madeFolder = await mkdir(path.dirname(file), { recursive: true });
    await rename(partial, file);
    await Promise.all([flushFolder(path.dirname(file)), madeFolder && flushFolder(mediaDir)]);
    return { sha256, size };
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
}

const DAY_MS = 24 * 60 * 60_000;

/** Clears up after a process that was killed during an upload. Other processes may be writing the newer files. */
export async function sweepPartials(mediaDir: string) {
  const folder = await partialsFolder(mediaDir);
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    const found = await stat(file).catch(() => undefined);
    if (found && Date.now() - found.mtimeMs > DAY_MS) await rm(file, { force: true });
  }
}
