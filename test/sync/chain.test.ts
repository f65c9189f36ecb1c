import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { remainingAreaHa } from '../../domain/jobs/chain';
import { actualFrom } from '../../domain/jobs/steps';
import { jobCost } from '../../domain/money/cost';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm, square } from '../support/farm';

describe('two people recording one recommendation offline', () => {
  let backend;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.stop());

  async function recordOn(firstField: number, secondField: number) {
    const farm = await makeFarm(backend);
    const planId = await farm.add('consultant', 'job', farm.job());
    const grower = await openDevice(backend.url, farm.users.grower, farm.id);
    const staff = await openDevice(backend.url, farm.users.staff, farm.id);
    const first = await grower.save('job', actualFrom(grower.table('job').get(planId), farm.fieldIds[firstField]));
    const second = await staff.save('job', actualFrom(staff.table('job').get(planId), farm.fieldIds[secondField]));
    for (const device of [grower, staff, grower]) await device.sync();
    return { farm, planId, grower, staff, first, second };
  }

  it('finishes the plan when they did different fields, and prices the staff member’s work unseen', async () => {
    const { planId, grower, staff, second } = await recordOn(0, 1);
    const { status, version } = grower.table('job').get(planId);
    assert.deepEqual([status, version], ['done', 1]);
    assert.equal(grower.table('job').get(second.id).lines[0].costPerUnit, 10);
    assert.equal(staff.table('job').get(second.id).lines[0].costPerUnit, null);
  });

  for (const [choice, firstStatus] of [
    ['replace', 'cancelled'],
    ['both', 'done'],
  ] as const) {
    it(`asks when they did the same field; "${choice}" leaves the first ${firstStatus}`, async () => {
      const { staff, first, second } = await recordOn(0, 0);
      assert.equal(staff.table('job').syncState(second.id), 'conflict');
      await staff.session.editor.resend(second.id, choice);
      await staff.sync();
      assert.deepEqual(staff.outbox, []);
      assert.deepEqual(
        staff
          .table('job')
          .pick([first.id, second.id])
          .map((job) => job.status),
        [firstStatus, 'done'],
      );
    });
  }
});

describe('an actual recorded with no signal', () => {
  let backend;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.stop());

  async function withWorkOrder() {
    const farm = await makeFarm(backend);
    const fieldId = await farm.add('manager', 'field', {
      name: 'Thirty',
      seasonId: farm.seasonId,
      boundary: square(900, 546.8),
    });
    const planId = await farm.add(
      'consultant',
      'job',
      farm.job({ stage: 'work_order', fieldIds: [fieldId], lines: [farm.line(2)] }),
    );
    const cab = await openDevice(backend.url, farm.users.grower, farm.id);
    const office = await openDevice(backend.url, farm.users.consultant, farm.id);
    async function record(rest = {}) {
      const { id } = await cab.save('job', { ...actualFrom(cab.table('job').get(planId), fieldId), ...rest });
      await office.sync();
      await cab.sync();
      assert.deepEqual(cab.outbox, []);
      return cab.table('job').get(id);
    }
    return { farm, fieldId, planId, cab, office, record };
  }

  it('costs 240 for 12 of 30 ha with more to do; the field is still to do, and its next actual starts at 18 ha', async () => {
    const { fieldId, planId, cab, record } = await withWorkOrder();
    const part = await record({ treatedAreaHa: 12, moreToDo: true });
    assert.deepEqual(jobCost(part, part.treatedAreaHa), { amount: 240, complete: true });
    assert.equal(cab.table('job').get(planId).status, 'todo');
    assert.equal(remainingAreaHa([part], { id: fieldId, areaHa: 30 }), 18);
    assert.equal((await record()).treatedAreaHa.toFixed(1), '18.0');
    assert.equal(cab.table('job').get(planId).status, 'done');
  });

  it('stands, flagged, when the label was tightened meanwhile, and can still be corrected', async () => {
    const { farm, cab, office, record } = await withWorkOrder();
    await office.save('product', { id: farm.productId, labelMaxRate: 1.2 });
    const actual = await record();
    assert.equal(actual.lines[0].rateCheck, 'above');
    assert.equal((await cab.save('job', { id: actual.id, notes: 'Calm' })).notes, 'Calm');
  });

  for (const heard of [false, true]) {
    it(`stands whole when its field and product were deleted ${heard ? 'beforehand' : 'meanwhile'}`, async () => {
      const { farm, fieldId, cab, office, record } = await withWorkOrder();
      await office.remove('field', fieldId);
      await office.remove('product', farm.productId);
      if (heard) for (const device of [office, cab]) await device.sync();
      const { lines, treatedAreaHa } = await record();
      assert.deepEqual(
        [lines[0].product.name, lines[0].costPerUnit, treatedAreaHa.toFixed(1)],
        ['Weedaway', 10, '30.0'],
      );
    });
  }
});
