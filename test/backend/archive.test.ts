import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, describe, it } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { streamZip } from '../../backend/src/archive/zip';
import { addRecords } from '../../dev/demo/tools';
import { entities } from '../../domain/records';
import { startTestBackend } from '../support/backend';
import { makeFarm } from '../support/farm';
import { call, item, pin, signIn } from '../support/http';
import { addYieldLayer } from '../support/layers';

describe('the farm archive', () => {
  let backend;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.stop());

  async function download(farm) {
    const reply = await (await signIn(backend.url, farm.users.manager)).send('GET', `/farms/${farm.id}/archive`);
    assert.equal(reply.headers.get('content-type'), 'application/zip');
    const files = unzipSync(reply.body);
    return { files, text: (name) => strFromU8(files[name]), json: (name) => JSON.parse(strFromU8(files[name])) };
  }

  it('holds every record, the boundaries, the files and each layer as a table', async () => {
    const farm = await makeFarm(backend);
    const staff = await signIn(backend.url, farm.users.staff);
    const photo = randomBytes(3_000_000);
    const { fileKey } = (await staff.upload('/media', 'Maíz: 1?.jpg', photo, { farmId: farm.id }, 'image/jpeg')).body;
    const unsent = randomUUID();
    await farm.add('staff', 'pin', pin('Rust', { photoKeys: [fileKey, unsent] }));
    await addRecords(
      backend.pool,
      farm.users.manager,
      farm.id,
      'job',
      Array.from({ length: 600 }, () => farm.job()),
    );
    await addYieldLayer(backend, farm, farm.fieldIds[0], () => 4.25);

    const { files, text, json } = await download(farm);
    const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));
    for (const entity of entities)
      assert.deepEqual(byId(json(`records/${entity}.json`)), byId(await farm.stored(entity)));
    assert.deepEqual(
      json('fields.geojson')
        .features.map(({ properties }) => properties.name)
        .sort(),
      ['North', 'South'],
    );
    assert.ok(photo.equals(files[`media/${fileKey}-Maíz- 1-.jpg`]));
    assert.ok(text('media.csv').includes(`"${unsent}","missing"`));
    assert.match(
      text(Object.keys(files).find((name) => name.startsWith('layers/'))),
      /\n"146\.51\d+","-34\.71\d+","4\.25"/,
    );
  });

  it('leaves out private templates, deleted records, and files that no record names', async () => {
    const farm = await makeFarm(backend);
    await farm.add('consultant', 'template', { name: 'Trade secret' });
    await farm.add('manager', 'template', { name: 'Ours' });
    const consultant = await signIn(backend.url, farm.users.consultant);
    await consultant.upload('/media', 'stray.txt', 'stray', { farmId: farm.id });
    const entityId = await farm.add('consultant', 'pin', pin());
    await consultant.push(item(farm.id, 'pin', undefined, { op: 'delete', entityId, baseVersion: 1 }));

    const { files, json } = await download(farm);
    assert.deepEqual(
      json('records/template.json').map(({ name }) => name),
      ['Ours'],
    );
    assert.deepEqual(json('records/pin.json'), []);
    assert.deepEqual(
      Object.keys(files).filter((name) => name.startsWith('media/')),
      [],
    );
  });

  it('is for the farm’s managers only', async () => {
    const [farm, other] = [await makeFarm(backend), await makeFarm(backend)];
    const { manager: _manager, ...members } = farm.users;
    for (const route of [`/farms/${farm.id}/archive`, `/farms/${farm.id}/archive/size`]) {
      const statusFor = async (user) => (await (await signIn(backend.url, user)).send('GET', route)).status;
      for (const member of Object.values(members)) assert.equal(await statusFor(member), 403);
      assert.equal(await statusFor(other.users.manager), 404);
      assert.equal((await call(backend.url, 'GET', route)).status, 401);
    }
  });
});

describe('a streamed ZIP', () => {
  it('lets go of its source when the download is abandoned', async () => {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    let chunks = 0;
    function* huge() {
      try {
        while (chunks++ < 10_000) yield Buffer.alloc(100_000);
      } finally {
        release();
      }
    }
    const stream = streamZip((add) => add('huge', huge, { compress: false }));
    await once(stream, 'readable');
    while (!chunks) await new Promise(setImmediate);
    stream.destroy();
    await released;
    assert.ok(chunks < 100, `${chunks} chunks were read ahead`);
  });

  it('fails, and does not end as if whole, when a source fails', async () => {
    function* broken() {
      yield 'some';
      throw new Error('Disk fault');
    }
    await assert.rejects(streamZip((add) => add('broken', broken)).toArray(), /Disk fault/);
  });
});
