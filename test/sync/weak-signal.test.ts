import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { startFakeServer } from '../fake-server';
import { openDevice } from '../support/device';
import { pin } from '../support/http';

describe('the sync engine on a weak signal', () => {
  let server, device;
  beforeEach(async () => {
    server = await startFakeServer();
    device = await openDevice(server.url, server.farm.users.grower, server.farm.id);
  });
  afterEach(() => server.stop());

  it('keeps a save through failed attempts and a restart, then sends it', async () => {
    server.faults.offline = true;
    const { id } = await device.save('pin', pin());
    await device.sync();
    await device.sync();
    await device.restart();
    assert.equal(device.table('pin').syncState(id), 'pending');
    assert.deepEqual(
      device.outbox.map((entry) => [entry.attempts, entry.lastError.code]),
      [[2, 'unreachable']],
    );

    server.faults.offline = false;
    await device.sync();
    assert.equal(device.table('pin').syncState(id), 'synced');
    assert.deepEqual(device.outbox, []);
  });

  it('makes one record when replies are lost', async () => {
    await device.save('pin', pin());
    server.faults.loseReply = '/sync/outbox';
    for (let attempt = 0; attempt < 3; attempt++) await device.sync();
    server.faults.loseReply = '';
    await device.sync();
    assert.deepEqual(
      device
        .table('pin')
        .all()
        .map((record) => record.version),
      [1],
    );
    assert.deepEqual(device.outbox, []);
  });

  it('treats a timeout as being out of reach', async () => {
    server.faults.timeOut = '/me';
    await assert.rejects(device.session.api.request({ url: '/me', timeout: 50 }), { code: 'unreachable' });
  });

  it('refreshes once on a 401 and carries on', async () => {
    await device.save('pin', pin());
    server.faults.force401();
    await device.sync();
    assert.deepEqual(device.outbox, []);
  });

  it('returns to sign-in when the refresh is refused, with the outbox kept', async () => {
    await device.save('pin', pin('kept'));
    server.faults.force401({ forGood: true });
    await device.sync();
    assert.deepEqual(device.gate.state.getState(), { status: 'signedOut', expired: true });
    await device.signIn(server.farm.users.grower);
    assert.deepEqual(
      device.outbox.map((entry) => entry.item.payload.note),
      ['kept'],
    );
  });
});
