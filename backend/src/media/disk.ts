import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Files are named by their content, so a stored file is never overwritten with other bytes. */
export const pathOf = (mediaDir: string, sha256: string) => path.resolve(mediaDir, sha256.slice(0, 2), sha256);

/** Streams bytes to disk. The file appears under its name only once it is whole and flushed. */
export async function writeToDisk(mediaDir: string, source: AsyncIterable<Uint8Array> | Iterable<Uint8Array>) {
  const partial = path.join(mediaDir, 'partial', randomUUID());
  await mkdir(path.dirname(partial), { recursive: true });
  const hash = createHash('sha256');
  let size = 0;
  try {
    await pipeline(
      async function* () {
        for await (const chunk of source) {
          hash.update(chunk);
          size += chunk.length;
          yield chunk;
        }
      },
      createWriteStream(partial, { flush: true }),
    );
    const sha256 = hash.digest('hex');
    await mkdir(path.dirname(pathOf(mediaDir, sha256)), { recursive: true });
    await rename(partial, pathOf(mediaDir, sha256));
    return { sha256, size };
  } finally {
    await rm(partial, { force: true });
  }
}
