import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HEARTBEAT, HEARTBEAT_MS, UNAUTHORIZED } from '../../domain/notifications/live';
import { liveSocket } from '../../platform/shared/live-socket';

function listen(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const sockets = [];
  globalThis.WebSocket = class {
    sent = [];
    closed = false;
    constructor(public url: string) {
      sockets.push(this);
    }
    send(text: string) {
      this.sent.push(text);
    }
    close() {
      this.closed = true;
    }
  };
  const session = { token: 'first', renewals: 0 };
  const heard = [];
  const service = liveSocket();
  service.onMessage((message) => heard.push(message));
  const stop = service.register({
    serverUrl: 'https://farm.test',
    accessToken: () => session.token,
    renewToken: async () => void (session.token = `renewed ${++session.renewals}`),
    farms: () => [],
  });
  return { sockets, session, heard, stop, wait: (ms: number) => t.mock.timers.tick(ms) };
}

test('heartbeats keep a quiet socket open and cause no pull; silence replaces it', (t) => {
  const { sockets, heard, wait } = listen(t);
  sockets[0].onopen();
  assert.deepEqual([sockets[0].url, sockets[0].sent], ['wss://farm.test/live', ['first']]);
  for (let beat = 0; beat < 10; beat++) {
    wait(HEARTBEAT_MS);
    sockets[0].onmessage({ data: HEARTBEAT });
  }
  sockets[0].onmessage({ data: '{"farmId":"a"}' });
  assert.deepEqual([heard, sockets.length], [[{ farmId: 'a' }], 1]);

  wait(45_000);
  wait(1000);
  assert.deepEqual([sockets[0].closed, sockets.length], [true, 2]);
});

test('a refused token is renewed, unless sync has renewed it already', (t) => {
  const { sockets, session, wait } = listen(t);
  sockets[0].onclose({ code: UNAUTHORIZED });
  wait(1000);
  sockets[1].onopen();
  assert.deepEqual(sockets[1].sent, ['renewed 1']);

  session.token = 'from sync';
  sockets[1].onclose({ code: UNAUTHORIZED });
  assert.equal(session.renewals, 1);
});

test('it never waits more than 15 seconds to try again, and stops when told', (t) => {
  const { sockets, stop, wait } = listen(t);
  for (let attempt = 0; attempt < 20; attempt++) {
    sockets[attempt].onclose({ code: 1006 });
    wait(15_000);
  }
  stop();
  wait(600_000);
  assert.deepEqual([sockets.length, sockets[20].closed], [21, true]);
});
