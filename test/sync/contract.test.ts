import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { startFakeServer } from '../fake-server';
import { startTestBackend } from '../support/backend';
import { makeFarm } from '../support/farm';
import { call, item, pin, signIn } from '../support/http';

const servers = {
  'fake server': startFakeServer,
  'real backend': async () => {
    const backend = await startTestBackend();
    return { ...backend, farm: await makeFarm(backend) };
  },
};

for (const [name, start] of Object.entries(servers)) {
  describe(`the API contract on the ${name}`, () => {
    let server, farmId, client;
    before(async () => {
      server = await start();
      farmId = server.farm.id;
      client = await signIn(server.url, server.farm.users.consultant);
    });
    after(() => server.stop());

    it('signs in with tokens, the user and their memberships', () => {
      assert.equal(client.login.user.id, server.farm.users.consultant.id);
      assert.deepEqual(
        client.login.memberships.map((each) => [each.farmId, each.role]),
        [[farmId, 'consultant']],
      );
    });

    it('answers a wrong password and a missing token with 401 in the one error shape', async () => {
      const wrong = await call(server.url, 'POST', '/auth/login', {
        data: { email: server.farm.users.grower.email, password: 'no' },
      });
      const bare = await call(server.url, 'GET', `/farms/${farmId}/changes`);
      for (const { status, body } of [wrong, bare]) {
        assert.equal(status, 401);
        assert.deepEqual(Object.keys(body.error), ['code', 'message', 'requestId']);
      }
    });

    it('swaps a refresh token for tokens that work', async () => {
      const { login } = await signIn(server.url, server.farm.users.grower);
      const { body } = await call(server.url, 'POST', '/auth/refresh', { data: { refreshToken: login.refreshToken } });
      assert.notEqual(body.refreshToken, login.refreshToken);
      assert.equal((await call(server.url, 'GET', '/me', { token: body.accessToken })).status, 200);
    });

    it('answers 404 for a farm that is not the caller’s', async () => {
      assert.equal((await client.send('GET', `/farms/${randomUUID()}/changes`)).status, 404);
      assert.equal((await client.push(item(randomUUID(), 'pin', pin())))[0].error.code, 'not_found');
    });

    it('pages through changes by cursor, each once', async () => {
      let { cursor } = await client.pull(farmId);
      const items = ['a', 'b', 'c', 'd', 'e'].map((note) => item(farmId, 'pin', pin(note)));
      await client.push(...items);
      const pages = [];
      for (let hasMore = true; hasMore;) {
        const page = await client.pull(farmId, { since: cursor, limit: 2 });
        pages.push(page.records.pin.map((record) => record.note).join(''));
        ({ cursor, hasMore } = page);
      }
      assert.deepEqual(pages, ['ab', 'cd', 'e']);
    });

    it('applies a retried item once, and sets the author itself', async () => {
      const { cursor } = await client.pull(farmId);
      const create = item(farmId, 'pin', pin('x', { authorId: randomUUID(), version: 9 }));
      for (let attempt = 0; attempt < 3; attempt++)
        assert.deepEqual(await client.push(create), [{ id: create.id, status: 'ok', version: 1 }]);
      const { records } = await client.pull(farmId, { since: cursor });
      assert.deepEqual(
        records.pin.map((record) => [record.version, record.authorId]),
        [[1, client.login.user.id]],
      );
    });

    it('answers a stale edit with the server’s record, and holds what builds on it', async () => {
      const create = item(farmId, 'pin', pin('first'));
      const edit = (note, rest = {}) =>
        item(farmId, 'pin', pin(note), { entityId: create.entityId, op: 'update', baseVersion: 1, ...rest });
      await client.push(create, edit('theirs'));
      const stale = edit('mine');
      const [conflict, held] = await client.push(stale, edit('mine again', { baseVersion: 2, after: stale.id }));
      assert.deepEqual([conflict.status, conflict.record.note, conflict.record.version], ['conflict', 'theirs', 2]);
      assert.equal(held.error.code, 'held');
    });

    it('rejects one bad item and applies its neighbours', async () => {
      const results = await client.push(
        item(farmId, 'pin', pin()),
        item(farmId, 'pin', { note: 'nowhere' }),
        item(farmId, 'pin', pin()),
      );
      assert.deepEqual(
        results.map((result) => result.status),
        ['ok', 'rejected', 'ok'],
      );
    });

    it('reports a delete', async () => {
      const create = item(farmId, 'pin', pin());
      await client.push(create);
      const { cursor } = await client.pull(farmId);
      await client.push(item(farmId, 'pin', undefined, { entityId: create.entityId, op: 'delete', baseVersion: 1 }));
      assert.deepEqual((await client.pull(farmId, { since: cursor })).deleted.pin, [create.entityId]);
    });

    it('stores a file under the device’s key, also when sent twice', async () => {
      const [fileKey, bytes] = [randomUUID(), Buffer.from([0, 255, 10, 13])];
      for (let attempt = 0; attempt < 2; attempt++)
        assert.deepEqual((await client.upload('/media', 'a.bin', bytes, { farmId, fileKey })).body, { fileKey });
      assert.deepEqual((await client.send('GET', `/media/${fileKey}`)).body, bytes);
    });
  });
}
