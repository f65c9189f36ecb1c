import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Bounds } from '../../../domain/geometry/boundary';
import type { ColumnSummary } from '../../../domain/layers/import';
import { Refusal } from '../../../domain/refusal';
import type { Places } from './points';

// A previewed file waits as a folder of columns on the media volume, so it is uploaded and parsed
// once, and any backend process can make its layers.

export const KEEP_HOURS = 6;

interface Contents {
  bbox: Bounds;
  columns: ColumnSummary[];
  /** What each sample is called. Empty for a file too long to be samples. */
  names: string[];
}

const spoolRoot = (mediaDir: string) => path.resolve(mediaDir, 'imports');

export const spoolFolder = (mediaDir: string, importId: string) => path.join(spoolRoot(mediaDir), importId);

export const importExpired = () =>
  new Refusal('layer_import_expired', 'The server no longer has this file. Choose it again.', undefined, 404);

/** `values` are in the order of `contents.columns`. */
export async function writeSpool(folder: string, contents: Contents, places: Places, values: Float64Array[]) {
  const files = { contents: JSON.stringify(contents), x: places.longitudes, y: places.latitudes };
  await Promise.all(
    [...Object.entries(files), ...values.entries()].map(([name, data]) =>
      writeFile(path.join(folder, `${name}`), data),
    ),
  );
}

export async function openSpool(folder: string) {
  const read = (name: string | number) =>
    readFile(path.join(folder, `${name}`)).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? importExpired() : error;
    });
  async function numbers(name: string | number) {
    const { buffer, byteOffset, length } = await read(name);
    return new Float64Array(buffer, byteOffset, length / Float64Array.BYTES_PER_ELEMENT);
  }
  const [json, longitudes, latitudes] = await Promise.all([read('contents'), numbers('x'), numbers('y')]);
  const contents = JSON.parse(json.toString()) as Contents;

  function column(name: string) {
    const found = contents.columns.find((each) => each.name === name);
    if (found) return found;
    throw new Refusal('layer_no_such_column', `The file has no column of numbers called “${name}”.`, { column: name });
  }
  const values = (name: string) => numbers(contents.columns.indexOf(column(name)));
  return { ...contents, longitudes, latitudes, column, values };
}

export type Spool = Awaited<ReturnType<typeof openSpool>>;

export const removeSpool = (folder: string) => rm(folder, { recursive: true, force: true });

export async function removeOldSpools(mediaDir: string) {
  const cutoff = Date.now() - KEEP_HOURS * 3_600_000;
  for (const importId of await readdir(spoolRoot(mediaDir)).catch(() => [])) {
    const folder = spoolFolder(mediaDir, importId);
    // Another process may be sweeping too.
    const found = await stat(folder).catch(() => undefined);
    if (found && found.mtimeMs < cutoff) await removeSpool(folder);
  }
}
