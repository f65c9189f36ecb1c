import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { LayerChoice, LayerPreview, MadeLayer } from '../../../domain/layers/import';
import { inChunks } from '../../../domain/lists';
import type { Parts } from '../http/context';
import { writeToDisk } from '../media/disk';
import { insertMedia, type MediaFile } from '../media/repository';
import { recordsOf } from '../sync/repository';
import { workerTasks } from '../workers/pool';
import type { LayerTasks } from './layers.worker';
import { insertImport, requireImport, setProgress, type LayerImport } from './repository';
import { removeSpool, spoolFolder } from './spool';

const PROGRESS_MS = 300;
/** Enough for their flushes to share the disk's time, and too few to keep other requests' files waiting. */
const LAYERS_AT_ONCE = 4;

const run = workerTasks<LayerTasks>(import.meta.url, 'layers');

const fieldsInUse = async ({ pool }: Parts, farmId: string) =>
  (await recordsOf(pool, farmId, 'field')).filter((field) => field.status !== 'archived');

export async function beginImport(
  parts: Parts,
  owner: Omit<LayerImport, 'importId'>,
  fileName: string,
  bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<LayerPreview> {
  const importId = randomUUID();
  const folder = spoolFolder(parts.settings.MEDIA_DIR, importId);
  const upload = path.join(folder, 'upload');
  run.prepare();
  await mkdir(folder, { recursive: true });
  try {
    await pipeline(bytes, createWriteStream(upload, { highWaterMark: 2 ** 20 }));
    const [preview] = await Promise.all([
      run('previewFile', upload, fileName, await fieldsInUse(parts, owner.farmId)),
      insertImport(parts.pool, { ...owner, importId }),
    ]);
    return { importId, ...preview };
  } catch (error) {
    await removeSpool(folder);
    throw error;
  }
}

/** Copies the worker's progress to the database, where a request to any backend process can read it. */
async function withProgress<T>({ pool }: Parts, importId: string, work: (percentDone: Uint8Array) => Promise<T>) {
  const percentDone = new Uint8Array(new SharedArrayBuffer(1));
  let writing = Promise.resolve();
  // Progress that fails to save is not worth failing the import for.
  const save = () =>
    (writing = writing.then(() => setProgress(pool, importId, Atomics.load(percentDone, 0))).catch(() => {}));
  const timer = setInterval(save, PROGRESS_MS);
  try {
    const result = await work(percentDone);
    Atomics.store(percentDone, 0, 100);
    return result;
  } finally {
    clearInterval(timer);
    await save();
  }
}

/** Stores the files of a layer for each field. It changes no record, and can be run again with another choice. */
export async function finishImport(parts: Parts, begun: LayerImport, choice: LayerChoice): Promise<MadeLayer[]> {
  const { pool, settings } = parts;
  const { importId, farmId, userId } = begun;
  const [, inUse] = await Promise.all([requireImport(pool, begun), fieldsInUse(parts, farmId)]);
  const fields = inUse.filter(({ id }) => choice.fieldIds?.includes(id) ?? true);

  const files: MediaFile[] = [];
  async function write(bytes: Uint8Array, name: string, mimeType: string) {
    const fileKey = randomUUID();
    const stored = await writeToDisk(settings.MEDIA_DIR, [bytes]);
    files.push({ ...stored, fileKey, farmId, uploaderId: userId, name, mimeType });
    return fileKey;
  }

  return withProgress(parts, importId, async (percentDone) => {
    const made = await run('makeLayers', spoolFolder(settings.MEDIA_DIR, importId), choice, fields, percentDone);
    const layers: MadeLayer[] = [];
    for (const some of inChunks(made, LAYERS_AT_ONCE)) {
      const writing = some.map(async ({ fieldId, facts, file, image, ...cleaning }) => {
        const [fileKey, imageKey] = await Promise.all([
          write(file, 'layer.gz', 'application/gzip'),
          image && write(image, 'layer.png', 'image/png'),
        ]);
        return { ...cleaning, layer: { ...facts, kind: choice.kind, fieldId, fileKey, imageKey } };
      });
      layers.push(...(await Promise.all(writing)));
    }
    await insertMedia(pool, ...files);
    return layers;
  });
}
