import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { derivedId } from '../../domain/ids';
import { remainingAreaHa } from '../../domain/jobs/chain';
import { actualFrom, workOrderFrom } from '../../domain/jobs/steps';
import { costsToDate } from '../../domain/money/economics';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';
import { item, signIn } from '../support/http';

let backend, farm, device, fieldId;
const deviceOf = (role) => openDevice(backend.url, farm.users[role], farm.id);
before(async () => (backend = await startTestBackend()));
after(() => backend.stop());

async function freshFarm() {
  farm = await makeFarm(backend);
  device = await deviceOf('consultant');
  [fieldId] = farm.fieldIds;
}

describe('cost to date', () => {
  beforeEach(freshFarm);
  const recommend = (line) => device.save('job', farm.job({ fieldIds: [fieldId], lines: [line] }));

  /** The same before and after a sync. */
  async function assertCost(expected) {
    const cost = () =>
      (costsToDate(device.table('job').counted()).get(farm.seasonId)?.get(fieldId).amount ?? 0).toFixed(6);
    assert.equal(cost(), expected.toFixed(6));
    await device.sync();
    assert.deepEqual([cost(), device.outbox.length], [expected.toFixed(6), 0]);
  }

  it('2 L/ha at 10 a litre, stopped after 12 of 30 ha, is 240; the field is still to do, with 18 ha next', async () => {
    const plan = await recommend(farm.line(2));
    await device.save('job', { ...actualFrom(plan, fieldId), treatedAreaHa: 12, moreToDo: true });
    await assertCost(240);
    assert.equal(device.table('job').get(plan.id).status, 'todo');
    assert.equal(remainingAreaHa(device.table('job').all(), { id: fieldId, areaHa: 30 }), 18);
  });

  it('a recommendation worth 300, then its work order, then its actual cost 0, 0, 300', async () => {
    const plan = await recommend(farm.line(30 / device.table('field').get(fieldId).areaHa));
    await assertCost(0);
    const order = await device.save('job', workOrderFrom(plan));
    await assertCost(0);
    await device.save('job', actualFrom(order, fieldId));
    await assertCost(300);
  });

  it('a product’s price changes after an actual, and that actual’s cost does not', async () => {
    const actual = await device.save('job', {
      ...actualFrom(await recommend(farm.line(2)), fieldId),
      treatedAreaHa: 10,
    });
    await device.save('product', { id: farm.productId, costPerUnit: 99 });
    await assertCost(200);
    await device.save('job', { id: actual.id, notes: 'Corrected later' });
    await assertCost(200);
  });

  it('is incomplete where the catalogue’s price was set in another currency, until one is typed on the line', async () => {
    const abroad = await makeFarm(backend);
    await backend.pool.query("UPDATE farms SET currency = 'AUD' WHERE id = $1", [abroad.id]);
    const adviser = await openDevice(backend.url, abroad.users.consultant, abroad.id);
    const cost = () => costsToDate(adviser.table('job').counted()).get(abroad.seasonId).get(abroad.fieldIds[0]);
    // A program that knows nothing of currencies sends the same price back without one.
    await adviser.save('product', { id: abroad.productId, name: 'Renamed', costCurrency: undefined });
    const plan = await adviser.save('job', abroad.job({ lines: [abroad.line(2)] }));
    const actual = await adviser.save('job', { ...actualFrom(plan, abroad.fieldIds[0]), treatedAreaHa: 10 });
    assert.deepEqual(cost(), { amount: 0, complete: false });
    await adviser.sync();
    assert.deepEqual([cost(), adviser.outbox.length], [{ amount: 0, complete: false }, 0]);
    assert.equal(adviser.table('product').get(abroad.productId).costCurrency, 'USD');

    await adviser.save('job', { id: actual.id, lines: [{ ...actual.lines[0], costPerUnit: 15, costUnit: 'L' }] });
    await adviser.sync();
    assert.deepEqual(cost(), { amount: 300, complete: true });
  });

  it('includes what staff record, though they are sent no money', async () => {
    const plan = await recommend(farm.line(2));
    await device.save('fieldFinance', { fieldId, seasonId: farm.seasonId, plannedCost: 500 });
    await device.sync();
    const staff = await deviceOf('staff');
    await staff.save('job', { ...actualFrom(staff.table('job').get(plan.id), fieldId), treatedAreaHa: 10 });
    await staff.sync();
    await device.sync();
    await assertCost(200);
    const priced = [
      ...staff.table('product').all(),
      ...staff
        .table('job')
        .all()
        .flatMap((job) => job.lines),
    ];
    assert.deepEqual(
      priced.map(({ costPerUnit }) => costPerUnit),
      [null, null, null],
    );
    assert.deepEqual(staff.table('fieldFinance').all(), []);
  });
});

describe('a field’s finance row', () => {
  beforeEach(freshFarm);
  const budget = (plannedCost, rest = {}) => ({ fieldId, seasonId: farm.seasonId, plannedCost, ...rest });
  const storedCosts = async () => (await farm.stored('fieldFinance')).map((row) => row.plannedCost);

  it('is one row when two devices make it offline, and the second chooses', async () => {
    const grower = await deviceOf('grower');
    const id = derivedId(fieldId, farm.seasonId);
    await device.save('fieldFinance', budget(100, { id }));
    await grower.save('fieldFinance', budget(200, { id }));
    await device.sync();
    await grower.sync();
    assert.equal(grower.table('fieldFinance').syncState(id), 'conflict');
    await grower.session.editor.resend(id);
    await grower.sync();
    assert.deepEqual(await storedCosts(), [200]);
  });

  it('stays one row when other programs send their own ids, even at once', async () => {
    const client = await signIn(backend.url, farm.users.manager);
    const results = await Promise.all([1, 2, 3].map(() => client.push(item(farm.id, 'fieldFinance', budget(100)))));
    assert.deepEqual(results.map(([result]) => result.error?.code ?? result.status).sort(), [
      'finance_exists',
      'finance_exists',
      'ok',
    ]);

    const other = item(farm.id, 'fieldFinance', budget(300, { fieldId: farm.fieldIds[1] }));
    const move = item(farm.id, 'fieldFinance', budget(400), { entityId: other.entityId, op: 'update', baseVersion: 1 });
    assert.equal((await client.push(other, move))[1].error.code, 'finance_moved');
    assert.deepEqual((await storedCosts()).sort(), [100, 300]);
  });
});
