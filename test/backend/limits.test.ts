import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import { deflateRawSync } from 'node:zlib';
import { Zip } from 'fflate';
import { outline } from '../../dev/demo/tools';
import { openPool } from '../../backend/src/database/pool';
import { layerLimits } from '../../domain/layers/import';
import { limits } from '../../domain/limits';
import { throwawayStorage } from '../support/backend';
import { spawnBackend } from '../support/backend-process';
import { makeFarm, ORIGIN } from '../support/farm';
import { item, pin, signIn } from '../support/http';

const HEAP_MB = 256;
const REQUESTS_PER_MINUTE = 50;

/** A small zip of one file that unpacks to `size` zeros, and says that it unpacks to `claimed`. */
function zipOfZeros(deflated: Buffer, claimed: number) {
  const parts = [];
  const zip = new Zip((_error, part) => parts.push(part));
  const entry = { filename: 'fields.shp', size: claimed, crc: 0, compression: 8 };
  zip.add(entry);
  entry.ondata(null, deflated, true);
  zip.end();
  return Buffer.concat(parts);
}

describe(`past a limit, a backend with a ${HEAP_MB} MB heap`, () => {
  let storage, backend, pool, farm, client;
  before(async () => {
    storage = await throwawayStorage();
    backend = await spawnBackend({ ...storage.env, REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE) }, 'source', [
      `--max-old-space-size=${HEAP_MB}`,
    ]);
    pool = openPool(storage.env.DATABASE_URL);
    farm = await makeFarm({ pool });
    client = await signIn(backend.url, farm.users.manager);
  });
  after(async () => {
    await Promise.all([backend.stop('SIGKILL'), pool.end()]);
    await storage.remove();
  });

  const refusalOf = async (entity, payload) => (await client.push(item(farm.id, entity, payload)))[0].error;

  it('refuses an oversized request before reading it', async () => {
    const headers = {
      authorization: `Bearer ${client.login.accessToken}`,
      'content-type': 'application/json',
      'content-length': limits.requestBytes + 1,
    };
    const unsent = request(`${backend.url}/sync/outbox`, { method: 'POST', headers });
    unsent.flushHeaders();
    const [reply] = await once(unsent, 'response');
    assert.deepEqual([reply.statusCode, (await json(reply)).error.code], [413, 'too_large']);
    unsent.destroy();
  });

  it('refuses too many items in a batch, and applies none', async () => {
    const items = Array.from({ length: limits.batchItems + 1 }, () => item(farm.id, 'pin', pin()));
    assert.match((await client.send('POST', '/sync/outbox', { items })).body.error.message, /more than 1000 items/);
    assert.deepEqual(await farm.stored('pin'), []);
  });

  it('refuses text that is too long, naming it', async () => {
    assert.match((await refusalOf('pin', pin('x'.repeat(limits.textLength + 1)))).message, /note .*20000/);
  });

  it('refuses a boundary with too many corners', async () => {
    const count = limits.boundaryVertices + 1;
    const corners = Array.from({ length: count }, (_, step) =>
      [Math.cos, Math.sin].map((turn) => 5000 * turn((2 * Math.PI * step) / count)),
    );
    assert.equal(
      (await refusalOf('field', { name: 'Round', seasonId: farm.seasonId, boundary: outline(ORIGIN, corners) })).code,
      'boundary_too_detailed',
    );
  });

  for (const route of [
    '/media',
    ...['boundaries', 'layer', 'prescription', 'products'].map((kind) => `/farms/:id/imports/${kind}`),
  ]) {
    it(`refuses an oversized upload to ${route}`, async () => {
      const { status, body } = await client.upload(
        route.replace(':id', farm.id),
        'big.csv',
        Buffer.alloc(limits.uploadBytes + 1),
        { farmId: farm.id },
      );
      assert.deepEqual([status, body.error.code], [413, 'file_too_large']);
    });
  }

  it('refuses a zip that unpacks to too much, whether or not it says so', async () => {
    const size = limits.unzippedBytes + 1;
    const deflated = deflateRawSync(Buffer.alloc(size), { level: 1 });
    for (const kind of ['boundaries', 'layer', 'prescription', 'products']) {
      const send = (claimed) =>
        client.upload(`/farms/${farm.id}/imports/${kind}`, 'bomb.zip', zipOfZeros(deflated, claimed));
      assert.match((await send(size)).body.error.message, /too large/, kind);
      assert.equal((await send(100)).status, 422, kind);
    }
  });

  it('refuses a yield file with too many points', async () => {
    const file = `Longitude,Latitude,Yield\n${'146.5111,-34.7191,3.5\n'.repeat(layerLimits.points + 1)}`;
    const { body } = await client.upload(`/farms/${farm.id}/imports/layer`, 'yield.csv', file);
    assert.equal(body.error.code, 'layer_too_many_points');
  });

  it('slows one session that asks too often, and no other', async () => {
    const [eager, other] = [await signIn(backend.url, farm.users.staff), await signIn(backend.url, farm.users.staff)];
    const replies = await Promise.all(Array.from({ length: REQUESTS_PER_MINUTE + 1 }, () => eager.send('GET', '/me')));
    const refused = replies.filter(({ status }) => status !== 200);
    assert.deepEqual(
      refused.map(({ status, headers }) => [status, headers.has('retry-after')]),
      [[429, true]],
    );
    assert.equal((await other.send('GET', '/me')).status, 200);
  });

  it('has stayed under a gigabyte in all through these', { skip: process.platform !== 'linux' }, () => {
    const peakBytes = 1024 * Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${backend.pid}/status`, 'utf8'))[1]);
    assert.ok(peakBytes < 2 ** 30, `the backend grew to ${peakBytes} bytes`);
  });
});
