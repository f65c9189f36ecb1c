import { randomUUID } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import { writeToDisk } from '../../backend/src/media/disk';
import { insertMedia } from '../../backend/src/media/repository';
import { areaHaOf, extentOf } from '../../domain/geometry/boundary';
import { shapefileFor, zipOf } from '../../domain/prescriptions/delivery';
import { rectangle } from '../../domain/prescriptions/raster';
import { encodeRateMap } from '../../domain/prescriptions/rate-map';
import { square } from './farm';

/** The test farm's first field. */
export const north = { name: 'North', boundary: square(0, 400), areaHa: areaHaOf(square(0, 400)) };

/** That field with its southern half at one rate and its northern half at another. */
export function halves(southern = 100, northern = 150) {
  const [west, south, east, top] = extentOf(north.boundary);
  const middle = (south + top) / 2;
  return {
    rates: [[southern], [northern]],
    boundaries: [rectangle([west, south, east, middle]), rectangle([west, middle, east, top])],
  };
}

export const fileRate = (rest = {}) => ({
  name: 'RATE',
  unit: 'kg/ha',
  productId: null,
  mixedProductIds: [],
  min: 100,
  max: 150,
  mean: 125,
  ...rest,
});

export const zippedShapefile = (map = halves(), rates = [fileRate()]) =>
  Buffer.from(zipOf(shapefileFor([], { id: 'abcd', name: 'rx', fieldId: '', rates }, map)));

export const zippedTaskData = (content: string, files = {}) =>
  zipSync({
    TASKDATA: {
      'TASKDATA.XML': strToU8(`<ISO11783_TaskData VersionMajor="4">${content}</ISO11783_TaskData>`),
      ...files,
    },
  });

/** A work order with a controller file for the first field, at 1 and 2 L/ha. */
export async function addControllerFile(backend, farm) {
  async function store(bytes) {
    const fileKey = randomUUID();
    const owner = { farmId: farm.id, uploaderId: farm.users.precision.id };
    const stored = await writeToDisk(backend.env.MEDIA_DIR, [bytes]);
    await insertMedia(backend.pool, { ...stored, ...owner, fileKey, name: 'rx', mimeType: 'application/zip' });
    return fileKey;
  }
  const jobId = await farm.add('precision', 'job', farm.job({ stage: 'work_order', title: 'Spring spray' }));
  const payload = {
    jobId,
    fieldId: farm.fieldIds[0],
    name: 'Pâquis / nord',
    format: 'shapefile',
    fileKey: await store(zippedShapefile(halves(1, 2))),
    mapKey: await store(encodeRateMap(halves(1, 2))),
    areaHa: north.areaHa,
    coverage: 1,
    rates: [fileRate({ unit: 'L/ha', productId: farm.productId, min: 1, max: 2, mean: 1.5 })],
  };
  return { jobId, payload, id: await farm.add('precision', 'controllerFile', payload) };
}
