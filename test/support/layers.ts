import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { writeToDisk } from '../../backend/src/media/disk';
import { insertMedia } from '../../backend/src/media/repository';
import { encodeLayer } from '../../domain/layers/file';
import { frameOver, maskOf, type Grid } from '../../domain/layers/grid';
import type { Boundary } from '../../domain/records/parts';
import type { TestBackend } from './backend';
import type { TestFarm } from './farm';

/** Yield in t/ha at a place given as shares of the way east and north. This one rises eastward from 2 to 6. */
const slope = (east: number, _north: number) => 2 + 4 * east;

export function yieldGrid(boundary: Boundary, yieldAt = slope): Grid {
  const frame = frameOver(boundary, 5, 100_000);
  const { columns, rows } = frame;
  const values = Float32Array.from(maskOf(frame, boundary), (inside, cell) =>
    inside ? yieldAt(((cell % columns) + 0.5) / columns, 1 - (Math.floor(cell / columns) + 0.5) / rows) : NaN,
  );
  return { ...frame, values };
}

/** Gives a field a yield layer named "Wheat yield" on the server, and returns its id. */
export async function addYieldLayer(backend: TestBackend, farm: TestFarm, fieldId = farm.fieldIds[0], yieldAt = slope) {
  const { boundary } = (await farm.stored('field')).find(({ id }) => id === fieldId);
  const grid = yieldGrid(boundary, yieldAt);
  const mapped = grid.values.filter((value) => value >= 0);
  const fileKey = randomUUID();
  await insertMedia(backend.pool, {
    ...(await writeToDisk(backend.env.MEDIA_DIR, [encodeLayer({ kind: 'yield', grid }, gzipSync)])),
    fileKey,
    farmId: farm.id,
    uploaderId: farm.users.precision.id,
    name: 'layer.gz',
    mimeType: 'application/gzip',
  });
  return farm.add('precision', 'layer', {
    fieldId,
    fileKey,
    kind: 'yield',
    name: 'Wheat yield',
    crop: 'Wheat',
    seasonId: farm.seasonId,
    capturedOn: new Date().toISOString().slice(0, 10),
    summaryValue: mapped.reduce((sum, value) => sum + value, 0) / mapped.length,
    unit: 't/ha',
  });
}
