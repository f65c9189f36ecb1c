import { appendFileSync, closeSync, openSync, readFileSync, readSync, writeFileSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Bounds } from '../../../domain/geometry/boundary';
import type { ColumnSummary } from '../../../domain/layers/import';
import { Refusal } from '../../../domain/refusal';
import type { Places } from './points';

// A previewed file waits as a folder of columns on the media volume, so it is uploaded and parsed
// once, and any backend process can make its layers. Only worker threads read and write one, so they may block.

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
export function writeSpool(folder: string, contents: Contents, places: Places, values: Float64Array[]) {
  for (const column of [places.longitudes, places.latitudes, ...values]) {
    appendFileSync(path.join(folder, 'columns'), new Uint8Array(column.buffer, column.byteOffset, column.byteLength));
  }
  writeFileSync(path.join(folder, 'contents'), JSON.stringify({ ...contents, count: places.longitudes.length }));
}

function readPart<T>(folder: string, name: string, read: (file: number) => T): T {
  let file;
  try {
    return read((file = openSync(path.join(folder, name), 'r')));
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ENOENT' ? importExpired() : error;
  } finally {
    if (file !== undefined) closeSync(file);
  }
}

export function openSpool(folder: string) {
  const json = readPart(folder, 'contents', (file) => readFileSync(file, 'utf8'));
  const { count, ...contents } = JSON.parse(json) as Contents & { count: number };
  const numbers = (index: number) =>
    readPart(folder, 'columns', (file) => {
      const column = new Float64Array(count);
      if (readSync(file, column, { position: index * column.byteLength }) < column.byteLength) throw importExpired();
      return column;
    });

  function column(name: string) {
    const found = contents.columns.find((each) => each.name === name);
    if (found) return found;
    throw new Refusal('layer_no_such_column', `The file has no column of numbers called “${name}”.`, { column: name });
  }
  const values = (name: string) => numbers(2 + contents.columns.indexOf(column(name)));
  return { ...contents, longitudes: numbers(0), latitudes: numbers(1), column, values };
}

export type Spool = ReturnType<typeof openSpool>;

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
