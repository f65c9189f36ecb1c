import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { WebSocket, WebSocketServer } from 'ws';
import { inTransaction } from '../../backend/src/database/pool';
import { setMember } from '../../backend/src/farms/members';
import { announce, LIVE_CHANNEL } from '../../backend/src/live/announce';
import { keepAlive } from '../../backend/src/live/heartbeat';
import { HEARTBEAT, HEARTBEAT_MS, UNAUTHORIZED } from '../../domain/notifications/live';
import { startTestBackend } from '../support/backend';
import { eventually } from '../support/eventually';
import { makeFarm } from '../support/farm';
import { pin, signIn } from '../support/http';

const backend = await startTestBackend();
after(() => backend.stop());

async function connect(token: string) {
  const socket = new WebSocket(`${backend.url.replace('http', 'ws')}/live`);
  const heard = [];
  socket.on('message', (data) => String(data) !== HEARTBEAT && heard.push(JSON.parse(String(data)).farmId ?? 'all'));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(token);
  return {
    closed,
    /** Waits for a message, and gives everything heard since the last call. */
    async until(message: string) {
      await eventually(() => assert.ok(heard.includes(message), `${message} was not heard`));
      return heard.splice(0);
    },
  };
}

async function listenAs(user) {
  const client = await signIn(backend.url, user);
  const listener = await connect(client.login.accessToken);
  await listener.until('all');
  return { ...listener, client };
}

test('a socket hears of a farm only while its user belongs to it', async () => {
  const [own, other] = [await makeFarm(backend), await makeFarm(backend)];
  const { grower } = own.users;
  const listener = await listenAs(grower);
  async function hearsOther() {
    await other.add('staff', 'pin', pin());
    await own.add('staff', 'pin', pin());
    return (await listener.until(own.id)).includes(other.id);
  }
  assert.equal(await hearsOther(), false);

  await inTransaction(backend.pool, (tx) => setMember(tx, other.id, grower, 'staff'));
  await listener.until('all');
  await eventually(async () => assert.equal(await hearsOther(), true));

  await backend.pool.query('DELETE FROM memberships WHERE farm_id = $1 AND user_id = $2', [other.id, grower.id]);
  await announce(backend.pool, { userId: grower.id });
  await listener.until('all');
  assert.equal(await hearsOther(), false);
});

test('a wrong token is turned away, and signing out closes the socket', async () => {
  assert.equal(await (await connect('not a token \0')).closed, UNAUTHORIZED);

  const listener = await listenAs((await makeFarm(backend)).users.grower);
  await listener.client.send('POST', '/auth/logout', {});
  assert.equal(await listener.closed, UNAUTHORIZED);
});

test('after losing the database, the server tells devices to catch up and carries on', async () => {
  const farm = await makeFarm(backend);
  const listener = await listenAs(farm.users.grower);
  const { rowCount } = await backend.pool.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
    [LIVE_CHANNEL],
  );
  assert.equal(rowCount, 1);
  await listener.until('all');

  await farm.add('staff', 'pin', pin());
  assert.deepEqual(await listener.until(farm.id), [farm.id]);
});

test('a socket that stops answering is dropped, and one that answers is kept', async (t) => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  t.after(() => server.close());
  await once(server, 'listening');
  t.mock.timers.enable({ apis: ['setInterval'] });
  async function pair(autoPong: boolean) {
    const device = new WebSocket(`ws://127.0.0.1:${server.address().port}`, { autoPong });
    t.after(() => device.terminate());
    const [[socket]] = await Promise.all([once(server, 'connection'), once(device, 'open')]);
    keepAlive(socket);
    return { device, socket };
  }
  const [alive, silent] = [await pair(true), await pair(false)];

  for (let beat = 0; beat < 3; beat++) {
    const answered = Promise.all([once(alive.device, 'message'), once(alive.socket, 'pong')]);
    t.mock.timers.tick(HEARTBEAT_MS);
    assert.equal(String((await answered)[0][0]), HEARTBEAT);
  }
  assert.notEqual(silent.socket.readyState, WebSocket.OPEN);
  assert.equal(alive.socket.readyState, WebSocket.OPEN);
});
