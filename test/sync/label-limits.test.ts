import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { actualFrom, workOrderFrom } from '../../domain/jobs/steps';
import { checkDraft } from '../../domain/labels/draft-checks';
import { treatmentsByField } from '../../domain/labels/rotation';
import { startTestBackend } from '../support/backend';
import { deskFor } from '../support/desk';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';
import { item, signIn } from '../support/http';

const needsReason = { code: 'limit_reason_required' };

describe('a label’s seasonal limits', () => {
  let backend;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.stop());

  /** A farm with a product that wheat may get 4 L/ha of in a season, unless `label` says otherwise. */
  async function setUp(label: object = { seasonMax: 4 }) {
    const farm = await makeFarm(backend);
    const cropLabels = [{ crop: 'wheat', maxRate: 2, ...label }];
    const productId = await farm.add('manager', 'product', {
      name: 'Rustaway',
      modeOfAction: 'F3',
      labelMaxRate: 3,
      cropLabels,
    });
    const device = await openDevice(backend.url, farm.users.manager, farm.id);
    const [north, south] = farm.fieldIds;
    const lines = (rate = 2, unit = 'L/ha') => [farm.line(rate, { productId, unit })];
    const plan = (rest = {}) => farm.job({ fieldIds: [north], lines: lines(), ...rest });
    const actual = (rest = {}) => plan({ stage: 'actual', status: 'done', ...rest });
    function check(draft = plan()) {
      const treatments = treatmentsByField(device.table('job').all(), '2099-01-01');
      return checkDraft({ waterRateLha: null, ...draft }, deskFor(farm, device.table).lookup, treatments, '2099-01-01')
        .checks;
    }
    /** What the backend says to a job, once it has everything on the device. */
    async function pushed(payload) {
      await device.sync();
      assert.deepEqual(device.outbox, []);
      const [result] = await (await signIn(backend.url, farm.users.manager)).push(item(farm.id, 'job', payload));
      return result.error?.code ?? result.status;
    }
    return { farm, device, north, south, lines, plan, actual, check, pushed, save: (job) => device.save('job', job) };
  }

  it('asks for a reason on the device and on the backend, counting applied and planned work in any unit', async () => {
    const { save, plan, actual, lines, pushed, north, south } = await setUp();
    await save(actual({ lines: lines(2000, 'mL/ha') }));
    await save(plan());
    await assert.rejects(save(plan()), needsReason);
    assert.equal(await pushed(plan({ limitReason: '  ', overLimit: null })), needsReason.code);
    assert.equal(await pushed(plan({ fieldIds: [south] })), 'ok');

    const { overLimit } = await save(plan({ fieldIds: [north, south], limitReason: 'Permit 77' }));
    assert.deepEqual(
      overLimit.breaches.map(({ fieldId, limit }) => [fieldId, limit]),
      [[north, 'seasonMax']],
    );
    assert.equal(overLimit.acceptedBy.name, 'Mia Manager');
  });

  it('counts a chain once, and never a draft, a voided record or another season', async () => {
    const { device, save, plan, actual, check, pushed, north } = await setUp({ maxUses: 2 });
    const order = await save(workOrderFrom(await save(plan())));
    await save(actualFrom(order, north));
    await save(plan({ status: 'draft' }));
    await save({ id: (await save(actual())).id, status: 'cancelled', cancelReason: 'Never sprayed' });
    const season = await device.save('season', { name: 'Old', startDate: '2001-01-01', endDate: '2001-12-31' });
    await save(actual({ seasonId: season.id }));
    assert.deepEqual(check()[0].limits.use, { uses: 2, total: 4, complete: true });
    assert.equal(await pushed(plan()), 'ok');
    assert.equal(await pushed(plan()), needsReason.code);
  });

  it('follows a work order that swapped the recommended product for another', async () => {
    const { farm, save, plan, pushed } = await setUp({ maxUses: 1 });
    await save({ ...workOrderFrom(await save(plan())), lines: [farm.line()] });
    assert.equal(await pushed(plan()), 'ok');
  });

  for (const [name, parts, uses, total] of [
    [
      'two halves on following days as one use',
      [
        [8, '03-01', 1],
        [8, '03-02', 2],
      ],
      1,
      2,
    ],
    [
      'a field finished weeks after wind stopped work as one use',
      [
        [6, '03-01', 2, true],
        [10, '03-20', 2],
      ],
      1,
      2,
    ],
    [
      'patches sprayed weeks apart as two, since they may be the same patch',
      [
        [2, '03-01', 2],
        [2, '03-20', 2],
      ],
      2,
      4,
    ],
    [
      'parts too large to lie side by side as two',
      [
        [12, '03-01', 2, true],
        [12, '03-02', 1],
      ],
      2,
      3,
    ],
  ] as const) {
    it(`counts ${name}`, async () => {
      const { save, actual, lines, check } = await setUp();
      for (const [treatedAreaHa, day, rate, moreToDo = false] of parts)
        await save(actual({ treatedAreaHa, appliedOn: `2026-${day}`, lines: lines(rate), moreToDo }));
      assert.deepEqual(check()[0].limits.use, { uses: uses + 1, total: total + 2, complete: true });
    });
  }

  it('counts a half-done plan once', async () => {
    const { save, plan, check, north } = await setUp();
    await save({ ...actualFrom(await save(plan()), north), treatedAreaHa: 5, moreToDo: true });
    assert.equal(check()[0].limits.use.uses, 2);
  });

  it('lets earlier plans go ahead unflagged, and carries a reason down its own chain', async () => {
    const { device, save, plan, north } = await setUp({ maxUses: 1 });
    const first = await save(plan());
    const second = await save(plan({ limitReason: 'Permit 77' }));
    await save({ id: first.id, notes: 'Mind the bees' });
    const applied = [];
    for (const each of [first, second])
      applied.push((await save(actualFrom(await save(workOrderFrom(each)), north))).id);
    await device.sync();
    assert.deepEqual(device.outbox, []);
    assert.deepEqual(
      device
        .table('job')
        .pick(applied)
        .map((job) => [!!job.overLimit, job.limitReason]),
      [
        [false, ''],
        [true, 'Permit 77'],
      ],
    );
  });

  it('records and flags what was planned and sprayed offline while another device used up the limit', async () => {
    const { farm, device, save, plan, actual, north } = await setUp({ maxUses: 1 });
    const sprayed = await save(actualFrom(await save(workOrderFrom(await save(plan()))), north));
    await farm.add('grower', 'job', actual());
    await device.sync();
    assert.deepEqual(device.outbox, []);
    const flag = () => device.table('job').get(sprayed.id).overLimit;
    assert.deepEqual([flag().breaches[0].limit, flag().acceptedBy], ['maxUses', null]);
    await save({ id: sprayed.id, limitReason: 'Did not know', correctionReason: 'Reason added' });
    await device.sync();
    assert.equal(flag().acceptedBy.name, 'Mia Manager');
  });

  it('checks the rate for each field’s crop, and never passes what it cannot know', async () => {
    const { device, save, plan, actual, lines, check, north, south } = await setUp();
    await device.save('field', { id: south, crop: 'Lentils' });
    await save(actual({ lines: lines(1, 'kg/ha') }));
    const [wheat, lentils] = check(plan({ fieldIds: [north, south], lines: lines(2.5) }));
    assert.deepEqual([wheat.rate, wheat.limits.use.complete], ['above', false]);
    assert.deepEqual([lentils.rate, lentils.limits], ['ok', undefined]);
  });

  it('warns of the same group twice running, but not within one chain, and does not refuse it', async () => {
    const { save, plan, check, north } = await setUp();
    const first = await save(plan());
    assert.equal(check({ ...first, ...actualFrom(first, north), id: undefined })[0].repeats, undefined);
    assert.equal(check()[0].repeats.job.id, first.id);
    assert.equal((await save(plan())).overLimit, null);
  });
});
