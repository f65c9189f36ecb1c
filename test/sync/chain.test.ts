import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { actualFrom } from '../../domain/jobs/steps';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';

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
