import { createReadStream } from 'node:fs';
import { access, readFile } from 'node:fs/promises';
import { decodeLayer } from '../../../domain/layers/file';
import type { Entity, Layer } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import { writeCsv, type CsvValue } from '../../../domain/reports/csv';
import { rulesFor } from '../../../domain/rules';
import type { Parts } from '../http/context';
import { pathOf } from '../media/disk';
import { layerTable } from './layer-table';
import { safeName } from './names';
import { findFiles } from './repository';
import type { AddEntry } from './zip';

/** A file, and a record that names it. */
export interface FileUse {
  fileKey: string;
  entity: Entity;
  recordId: string;
}

const csv = (rows: CsvValue[][]) => () => [writeCsv(rows, 'en')];

/** A layer can name any file. One that is not layer data is still in the archive, as it was uploaded. */
async function readLayer(path: string) {
  try {
    return decodeLayer(await readFile(path));
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Adds each file that the records name, each layer as a table, and an index that also lists what is missing. */
export async function addMedia(
  add: AddEntry,
  { pool, settings }: Parts,
  farmId: string,
  uses: FileUse[],
  layers: Layer[],
) {
  const keys = (catalogue: boolean) =>
    uses.filter(({ entity }) => !!rulesFor(entity).catalogue === catalogue).map(({ fileKey }) => fileKey);
  const added = new Map<string, { source: string; details: CsvValue[] }>();
  for (const { fileKey, name, mimeType, size, sha256 } of await findFiles(pool, farmId, keys(false), keys(true))) {
    const source = pathOf(settings.MEDIA_DIR, sha256);
    if (
      !(await access(source).then(
        () => true,
        () => false,
      ))
    )
      continue;
    const path = `media/${fileKey}-${safeName(name)}`;
    await add(path, () => createReadStream(source, { highWaterMark: 1 << 20 }), { compress: false });
    added.set(fileKey, { source, details: [path, name, mimeType, size, sha256] });
  }

  for (const { id, name, kind, fileKey } of layers) {
    const file = added.get(fileKey);
    const data = file && (await readLayer(file.source));
    if (data) await add(`layers/${id}-${safeName(name || kind)}.csv`, csv(layerTable(data)));
  }

  const absent = ['missing', '', '', '', ''];
  await add(
    'media.csv',
    csv([
      ['entity', 'recordId', 'fileKey', 'path', 'name', 'mimeType', 'bytes', 'sha256'],
      ...uses.map(({ entity, recordId, fileKey }) => [
        entity,
        recordId,
        fileKey,
        ...(added.get(fileKey)?.details ?? absent),
      ]),
    ]),
  );
}
