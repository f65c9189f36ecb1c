import type { Farm } from '../../../domain/account';
import { wound } from '../../../domain/geometry/boundary';
import type { Actor } from '../../../domain/permissions';
import { entities, type Entity, type Field, type Layer, type RecordOf } from '../../../domain/records';
import { schemas } from '../../../domain/records/schemas';
import { fileKeysOf } from '../../../domain/rules';
import type { Parts } from '../http/context';
import { addMedia, type FileUse } from './media';
import { openRecords } from './repository';
import { streamZip } from './zip';

const README = `This is one farm, exported from Fieldfare. All text is UTF-8.

farm.json       The farm, its time zone and currency, and when this was exported.
records/        A JSON list for each kind of record. Records name each other by id.
schemas.json    The JSON Schema of each kind of record.
fields.geojson  Field boundaries, in WGS 84.
layers/         Yield and sampling layers as CSV points, named by the layer's id.
media/          Photos, documents and other files, named by their file key.
media.csv       Which record names which file. "missing" marks one that the server does not hold.

Areas are in hectares and other measures are metric, but a product's rate is in the unit beside it.
`;

async function* jsonList<T>(batches: AsyncIterable<T[]>, convert: (item: T) => unknown, open = '[', close = ']') {
  let separator = '\n';
  yield open;
  for await (const batch of batches) {
    if (!batch.length) continue;
    yield separator + batch.map((item) => JSON.stringify(convert(item))).join(',\n');
    separator = ',\n';
  }
  yield `\n${close}\n`;
}

const asFeature = ({ id, name, crop, areaHa, status, boundary }: Field) => ({
  type: 'Feature',
  id,
  properties: { id, name, crop, areaHa, status },
  geometry: wound(boundary, 'anticlockwise'),
});

/** A photo that a correction took off an actual still belongs to its earlier version. */
function filesNamedBy(entity: Entity, record: RecordOf): FileUse[] {
  const earlier = 'revisions' in record ? record.revisions.flatMap(({ was }) => was.photoKeys ?? []) : [];
  return [...new Set([...fileKeysOf(entity, record), ...earlier])].map((fileKey) => ({
    fileKey,
    entity,
    recordId: record.id,
  }));
}

/** Everything on a farm that `viewer` may see, as a ZIP stream. */
export async function streamArchive(parts: Parts, farm: Farm, viewer: Actor) {
  const read = await openRecords(parts.pool, farm.id, viewer);
  const json = (value: unknown) => () => [JSON.stringify(value, null, 2)];

  return streamZip(async (add) => {
    await add('README.txt', () => [README]);
    await add('farm.json', json({ format: 1, exportedAt: new Date().toISOString(), exportedBy: viewer.name, farm }));
    await add('schemas.json', json(schemas));
    await add('fields.geojson', () =>
      jsonList(read('field'), asFeature, '{"type":"FeatureCollection","features":[', ']}'),
    );

    const uses: FileUse[] = [];
    for (const entity of entities) {
      await add(`records/${entity}.json`, () =>
        jsonList(read(entity), (record) => {
          uses.push(...filesNamedBy(entity, record));
          return record;
        }),
      );
    }
    const layers: Layer[] = [];
    for await (const batch of read('layer')) layers.push(...batch);
    await addMedia(add, parts, farm.id, uses, layers);
  });
}
