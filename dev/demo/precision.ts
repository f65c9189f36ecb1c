import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { pathOf, writeToDisk } from '../../backend/src/media/disk';
import { insertMedia, requireMedia } from '../../backend/src/media/repository';
import { recordsOf } from '../../backend/src/sync/repository';
import { daysAfter } from '../../domain/dates';
import { decodeLayer } from '../../domain/layers/file';
import { shapefileFor, zipOf } from '../../domain/prescriptions/delivery';
import { encodeRateMap } from '../../domain/prescriptions/rate-map';
import { spreadOver, summarise } from '../../domain/prescriptions/totals';
import { zonesFrom } from '../../domain/prescriptions/zoning';
import type { Field, Layer } from '../../domain/records';
import type { Demo } from './farm';

const RATES_KG_HA = [70, 95, 120, 145];

async function store({ pool, settings, farm, people }: Demo, name: string, mimeType: string, bytes: Uint8Array) {
  const fileKey = randomUUID();
  const stored = await writeToDisk(settings.MEDIA_DIR, [bytes]);
  await insertMedia(pool, { ...stored, fileKey, name, mimeType, farmId: farm.id, uploaderId: people.precision.id });
  return fileKey;
}

async function prescribe(demo: Demo, jobId: string, field: Field, layer: Layer) {
  const { sha256 } = await requireMedia(demo.pool, demo.people.precision, layer.fileKey);
  const data = decodeLayer(await readFile(pathOf(demo.settings.MEDIA_DIR, sha256)));
  if (data.kind !== 'yield') return;
  const boundaries = zonesFrom(data, field.boundary, RATES_KG_HA.length).map((zone) => zone.boundary);
  const map = { boundaries, rates: RATES_KG_HA.slice(0, boundaries.length).map((rate) => [rate]) };
  const column = { name: 'RATE', unit: 'kg/ha' as const, productId: demo.productIds.nitrogen, mixedProductIds: [] };
  const rates = [{ ...column, ...summarise(map.rates, 0, spreadOver(map, field)) }];
  const file = { id: randomUUID(), jobId, fieldId: field.id, layerId: layer.id, name: `${field.name} nitrogen`, rates };
  const fileKey = await store(demo, 'rx.zip', 'application/zip', zipOf(shapefileFor([], file, map)));
  const mapKey = await store(demo, 'rates.json', 'application/json', encodeRateMap(map));
  await demo.add('precision', 'controllerFile', [
    { ...file, fileKey, mapKey, format: 'shapefile', areaHa: field.areaHa, coverage: 1 },
  ]);
}

/** A work order for two fields with yield maps. The first has its prescription; the second is left to try. */
export async function seedPrecision(demo: Demo) {
  const { pool, farm, add, seasonId, today, productIds, operatorIds, assetIds } = demo;
  const layers = await recordsOf(pool, farm.id, 'layer');
  const mapped = (await recordsOf(pool, farm.id, 'field'))
    .flatMap((field) => {
      const harvests = layers.filter(({ fieldId, kind }) => fieldId === field.id && kind === 'yield');
      const wantsNitrogen = field.crop !== 'Lupins' && !harvests.some((layer) => layer.seasonId === seasonId);
      return harvests[0] && wantsNitrogen ? { field, layer: harvests[0] } : [];
    })
    .slice(0, 2);
  const id = randomUUID();
  await add('precision', 'job', [
    {
      id,
      seasonId,
      stage: 'work_order',
      status: 'todo',
      title: 'Variable rate nitrogen',
      notes: 'More on the ground that yielded best. Check the spread pattern before the first pass.',
      dueDate: daysAfter(today, 5),
      fieldIds: mapped.map(({ field }) => field.id),
      layerIds: mapped.map(({ layer }) => layer.id),
      assignments: [{ operatorId: operatorIds[0] }, { assetId: assetIds[1] }],
      lines: [{ id: randomUUID(), productId: productIds.nitrogen, rate: 110, unit: 'kg/ha' }],
    },
  ]);
  if (mapped[0]) await prescribe(demo, id, mapped[0].field, mapped[0].layer);
}
