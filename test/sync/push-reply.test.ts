import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { inTransaction } from '../../backend/src/database/pool';
import { setMember } from '../../backend/src/farms/members';
import { actualFrom } from '../../domain/jobs/steps';
import { limits } from '../../domain/limits';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';
import { pin } from '../support/http';

describe('the reply to a push', () => {
  let backend;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.stop());

  /** Syncs as the app does after a save, and gives how many requests that took. */
  async function push(t, { session }) {
    const { mock } = t.mock.method(session.api, 'request');
    await session.sync.syncFarms([]);
    const count = mock.callCount();
    mock.restore();
    return count;
  }
  const pulled = (device, entity) => device.table(entity).server.byId;

  it('brings back all that was written, as its sender may see it, so no pull is needed', async (t) => {
    const farm = await makeFarm(backend);
    const planId = await farm.add('consultant', 'job', farm.job({ lines: [farm.line(1, { costPerUnit: 7777.01 })] }));
    const pinId = await farm.add('staff', 'pin', pin());
    const device = await openDevice(backend.url, farm.users.staff, farm.id);
    for (const fieldId of farm.fieldIds) await device.save('job', actualFrom(device.table('job').get(planId), fieldId));
    await device.remove('pin', pinId);
    assert.deepEqual([await push(t, device), device.outbox.length], [1, 0]);

    await device.restart();
    const afresh = await openDevice(backend.url, farm.users.staff, farm.id);
    for (const entity of ['job', 'pin']) assert.deepEqual(pulled(device, entity), pulled(afresh, entity));
    assert.equal(pulled(device, 'job').get(planId).status, 'done');
    assert.doesNotMatch([...device.services.values.values()].join(), /7777\.01/);
  });

  it('is followed by a pull if anyone else has written, or the role has changed', async (t) => {
    const farm = await makeFarm(backend);
    const device = await openDevice(backend.url, farm.users.staff, farm.id);
    await farm.add('grower', 'pin', pin('Theirs'));
    await device.save('pin', pin('Mine'));
    assert.deepEqual([await push(t, device), pulled(device, 'pin').size], [2, 2]);

    await inTransaction(backend.pool, (tx) => setMember(tx, farm.id, farm.users.staff, 'grower'));
    await device.save('pin', pin('Promoted'));
    await push(t, device);
    assert.equal(pulled(device, 'product').get(farm.productId).costPerUnit, 10);
  });

  it('holds up no later batch when the disk is too full to store it', async (t) => {
    const farm = await makeFarm(backend);
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    const count = limits.batchItems + 1;
    await device.session.editor.saveAll(farm.id, 'pin', Array(count).fill(pin()));
    t.mock.method(device.services.storage, 'write', () => Promise.reject(new Error('No space left on device')));
    await push(t, device);
    assert.deepEqual(
      [
        (await farm.stored('pin')).length,
        device.table('pin').all().length,
        device.session.sync.state.getState().problem.code,
      ],
      [count, count, 'storage_failed'],
    );
  });
});
