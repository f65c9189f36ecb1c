import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { WebSocket } from 'ws';
import { openPool } from '../../backend/src/database/pool';
import { LIVE_CHANNEL } from '../../backend/src/live/announce';
import { throwawayStorage } from '../support/backend';
import { spawnBackend } from '../support/backend-process';
import { openDevice } from '../support/device';
import { eventually } from '../support/eventually';
import { makeFarm } from '../support/farm';
import { item, pin, signIn } from '../support/http';
import { startWeakLink } from '../support/weak-link';

describe('a backend in trouble', () => {
  let storage, backend, pool, link;
  const start = () => spawnBackend({ ...storage.env, PGAPPNAME: 'backend under test' }, 'source');
  before(async () => {
    storage = await throwawayStorage();
    backend = await start();
    pool = openPool(storage.env.DATABASE_URL);
    link = await startWeakLink(backend.url);
  });
  after(async () => {
    link.stop();
    await Promise.all([backend.stop('SIGKILL'), pool.end()]);
    await storage.remove();
  });

  async function killAndRestart() {
    await backend.stop('SIGKILL');
    backend = await start();
    link.target = backend.url;
  }
  const ITS_CONNECTIONS = `FROM pg_stat_activity WHERE datname = current_database() AND application_name IN ('backend under test', '${LIVE_CHANNEL}')`;

  it('skips no row for a reader paging behind twenty writers', async () => {
    const farm = await makeFarm({ pool });
    const client = await signIn(backend.url, farm.users.consultant);
    let { cursor } = await client.pull(farm.id);
    const written = [];
    let writing = true;
    const writers = Array.from({ length: 20 }, async (_, writer) => {
      for (let round = 0; round < 15; round++) {
        const change = writer % 5 ? item(farm.id, 'pin', pin()) : item(farm.id, 'product', { name: 'Product' });
        await client.push(change);
        written.push(change.entityId);
      }
    });
    const finished = Promise.all(writers).finally(() => (writing = false));

    const read = [];
    for (let more = true; more;) {
      const wasWriting = writing;
      const page = await client.pull(farm.id, { since: cursor, limit: 7 });
      read.push(...[...page.records.pin, ...page.records.product].map((record) => record.id));
      [cursor, more] = [page.cursor, wasWriting || page.hasMore];
    }
    await finished;
    assert.deepEqual(read.sort(), written.sort());
  });

  it('loses nothing when killed between writing a push and committing it', async () => {
    const farm = await makeFarm({ pool });
    const device = await openDevice(link.url, farm.users.grower, farm.id);
    await device.save('pin', pin('acknowledged'));
    await device.sync();
    await device.save('pin', pin('in flight'));

    // Receipts are written last, so holding their table stops the push just short of its commit.
    const holder = await pool.connect();
    await holder.query('BEGIN; LOCK receipts IN SHARE MODE');
    const syncing = device.sync();
    await eventually(async () =>
      assert.equal((await pool.query(`SELECT ${ITS_CONNECTIONS} AND wait_event_type = 'Lock'`)).rowCount, 1),
    );
    await killAndRestart();
    holder.release(true);
    await syncing;
    assert.equal(device.outbox.length, 1);

    await device.sync();
    assert.deepEqual(
      (await farm.stored('pin')).map((record) => [record.note, record.version]),
      [
        ['acknowledged', 1],
        ['in flight', 1],
      ],
    );
  });

  it('serves no part of a file when killed mid-upload, and takes it again', async () => {
    const farm = await makeFarm({ pool });
    const client = await signIn(link.url, farm.users.grower);
    const fields = { farmId: farm.id, fileKey: randomUUID() };
    const bytes = randomBytes(2_000_000);
    const form = new FormData();
    for (const [name, value] of Object.entries({ ...fields, file: new Blob([bytes]) })) form.append(name, value);
    const encoded = new Response(form);
    const headers = {
      'content-type': encoded.headers.get('content-type'),
      authorization: `Bearer ${client.login.accessToken}`,
    };
    request(`${backend.url}/media`, { method: 'POST', headers })
      .on('error', () => {})
      .write(Buffer.from(await encoded.arrayBuffer(), 0, 1_000_000));
    await eventually(async () => assert.equal((await readdir(`${storage.env.MEDIA_DIR}/partial`)).length, 1));
    await killAndRestart();

    assert.equal((await client.send('GET', `/media/${fields.fileKey}`)).status, 404);
    await client.upload('/media', 'photo.jpg', bytes, fields);
    assert.deepEqual((await client.send('GET', `/media/${fields.fileKey}`)).body, bytes);
  });

  it('recovers by itself, live updates included, when its database connections are cut', async (t) => {
    const farm = await makeFarm({ pool });
    const client = await signIn(backend.url, farm.users.grower);
    const socket = new WebSocket(`${backend.url.replace('http', 'ws')}/live`);
    t.after(() => socket.terminate());
    const heard = [];
    socket.on('message', (message) => heard.push(String(message)));
    await once(socket, 'open');
    socket.send(client.login.accessToken);
    await eventually(() => assert.ok(heard.includes('{}'), 'not yet subscribed'));

    await pool.query(`SELECT pg_terminate_backend(pid) ${ITS_CONNECTIONS}`);
    await eventually(() =>
      assert.ok(heard.filter((message) => message === '{}').length > 1, 'devices were not told to catch up'),
    );
    assert.equal((await client.push(item(farm.id, 'pin', pin())))[0].status, 'ok');
    await eventually(() => assert.match(heard.join(), new RegExp(farm.id)));
  });
});
