import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inTransaction } from '../../backend/src/database/pool';
import { setMember } from '../../backend/src/farms/members';
import { alertFor } from '../../domain/notifications/alerts';
import { roles } from '../../domain/permissions';
import { Inbox } from '../../src/store/inbox';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';

const backend = await startTestBackend();
after(() => backend.stop());

function listen(device) {
  const inbox = new Inbox(device.session.workspace);
  const taken = [];
  const pulls = [];
  device.session.sync.news.add((news) => {
    pulls.push(news);
    taken.push(inbox.take(news));
  });
  /** Syncs, and gives the kinds of alert that the device would announce. */
  async function hear() {
    await device.sync();
    return (await Promise.all(taken.splice(0))).flat().map((alert) => alert.kind);
  }
  return { inbox, hear, pulls };
}

/** A device for each role, and an operator linked to the member of staff. */
async function setUp() {
  const farm = await makeFarm(backend);
  const operatorId = await farm.add('manager', 'operator', { name: 'Sam', userId: farm.users.staff.id });
  const devices = {};
  const ears = {};
  for (const role of roles) {
    devices[role] = await openDevice(backend.url, farm.users[role], farm.id);
    ears[role] = listen(devices[role]);
  }
  /** Saves a job as one role, and gives what each role is told. */
  async function save(role, draft) {
    const { id } = await devices[role].save('job', draft);
    await devices[role].sync();
    const told = {};
    for (const other of roles) {
      const kinds = await ears[other].hear();
      if (kinds.length) told[other] = kinds.join();
    }
    return { id, told };
  }
  const order = (rest = {}) => farm.job({ stage: 'work_order', assignments: [{ operatorId }], ...rest });
  return { farm, operatorId, devices, ears, save, order };
}

test('a new plan tells growers and assigned operators, but not its author and not while it is a draft', async () => {
  const { farm, save, order } = await setUp();
  assert.deepEqual((await save('consultant', farm.job())).told, { grower: 'recommendation' });
  assert.deepEqual((await save('grower', farm.job())).told, {});
  assert.deepEqual((await save('consultant', farm.job({ stage: 'observation', lines: [] }))).told, {});

  const draft = await save('consultant', order({ status: 'draft' }));
  assert.deepEqual(draft.told, {});
  assert.deepEqual((await save('consultant', { id: draft.id, notes: 'Nearly' })).told, {});
  const issued = await save('consultant', { id: draft.id, status: 'todo' });
  assert.deepEqual(issued.told, { grower: 'work_order', staff: 'work_order' });
});

test('a grower who is also the operator is told once', async () => {
  const { farm, devices, save, order } = await setUp();
  const operatorId = await farm.add('manager', 'operator', { name: 'Gus', userId: farm.users.grower.id });
  await devices.consultant.sync();
  assert.deepEqual((await save('consultant', order({ assignments: [{ operatorId }] }))).told, { grower: 'work_order' });
});

test('an assigned work order tells of changes, reassignment and cancellation, but not of a new price', async () => {
  const { farm, operatorId, save, order } = await setUp();
  const line = farm.line(1.5);
  const { id } = await save('consultant', order({ assignments: [], lines: [line] }));
  const edit = async (change) => (await save('consultant', { id, ...change })).told;

  assert.deepEqual(await edit({ notes: 'Nobody is assigned yet' }), {});
  assert.deepEqual(await edit({ assignments: [{ operatorId }] }), { grower: 'changed', staff: 'assigned' });
  assert.deepEqual(await edit({ lines: [{ ...line, costPerUnit: 12, costUnit: 'L' }] }), {});
  assert.deepEqual(await edit({ lines: [{ ...line, rate: 1.8 }] }), { grower: 'changed', staff: 'changed' });
  assert.deepEqual(await edit({ assignments: [] }), { grower: 'changed', staff: 'unassigned' });
  await edit({ assignments: [{ operatorId }] });
  const cancelled = await edit({ status: 'cancelled', cancelReason: 'Rain' });
  assert.deepEqual(cancelled, { grower: 'cancelled', staff: 'cancelled' });
});

test('finishing a work order, or voiding its actual, tells nobody', async () => {
  const { farm, devices, save, order } = await setUp();
  const fieldIds = farm.fieldIds.slice(0, 1);
  const { id } = await save('consultant', order({ fieldIds }));
  const actual = await save('manager', farm.job({ stage: 'actual', status: 'done', parentJobId: id, fieldIds }));
  assert.deepEqual([actual.told, devices.grower.table('job').get(id).status], [{}, 'done']);

  const voided = await save('manager', { id: actual.id, status: 'cancelled', cancelReason: 'Wrong field' });
  const reopened = devices.grower.table('job').get(id);
  assert.deepEqual([voided.told, reopened.status], [{}, 'todo']);
  const grower = { userId: farm.users.grower.id, role: 'grower', operatorIds: new Set() };
  assert.equal(alertFor(undefined, reopened, grower), undefined);
});

test('an alert and its read mark survive a restart, and the same change is never announced again', async () => {
  const { farm, devices, ears, save } = await setUp();
  const { id } = await save('consultant', farm.job());
  await save('consultant', farm.job());
  await ears.grower.inbox.markRead(id);

  await devices.grower.restart();
  const { inbox, hear } = listen(devices.grower);
  assert.deepEqual(await hear(), []);
  for (const news of ears.grower.pulls) assert.deepEqual(await inbox.take(news), []);
  assert.deepEqual([inbox.listed.length, inbox.unread], [2, 1]);
});

test('a first sync, and the fresh one after a change of role, announce nothing', async () => {
  const { farm, devices, ears, save } = await setUp();
  await save('consultant', farm.job());
  await devices.grower.session.workspace.eraseFarm(farm.id);
  assert.deepEqual(await ears.grower.hear(), []);
  assert.equal(devices.grower.table('job').all().length, 1);

  await inTransaction(backend.pool, (tx) => setMember(tx, farm.id, farm.users.staff, 'grower'));
  assert.deepEqual(await ears.staff.hear(), []);
  assert.deepEqual((await save('consultant', farm.job())).told, { grower: 'recommendation', staff: 'recommendation' });
});
