import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { actualFrom } from '../../domain/jobs/steps';
import { missingFacts } from '../../domain/spray/record';
import { correctionsOf } from '../../domain/spray/revisions';
import { startTestBackend } from '../support/backend';
import { deskFor } from '../support/desk';
import { openDevice } from '../support/device';
import { makeFarm, square } from '../support/farm';
import { item, signIn } from '../support/http';

describe('a spray record', () => {
  let backend;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.stop());

  async function recorded() {
    const farm = await makeFarm(backend);
    const operatorId = await farm.add('manager', 'operator', { name: 'Olga', licenceNumber: 'L-42' });
    const assetId = await farm.add('manager', 'asset', { name: 'Boom', kind: 'sprayer' });
    const planId = await farm.add('manager', 'job', farm.job({ assignments: [{ operatorId }, { assetId }] }));
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    const { id } = await device.save('job', actualFrom(device.table('job').get(planId), farm.fieldIds[0]));
    await device.sync();
    const manager = await signIn(backend.url, farm.users.manager);
    const stored = async () => (await farm.stored('job')).find((job) => job.id === id);
    async function push(change, op = 'update') {
      const job = await stored();
      const [result] = await manager.push(
        item(farm.id, 'job', { ...job, ...change }, { op, entityId: id, baseVersion: job.version }),
      );
      return result.error?.code ?? result.status;
    }
    return { farm, device, id, stored, push };
  }

  it('is filled from the plan when work is just marked done, and lists the rest as missing', async () => {
    const { farm, device, stored } = await recorded();
    const actual = await stored();
    const { crop, applicator, licenceNumber, equipment } = actual.spray;
    assert.deepEqual([crop, applicator, licenceNumber, equipment], ['Wheat', 'Olga', 'L-42', 'Boom']);
    const missing = (spray) =>
      missingFacts({ ...actual, spray: { ...actual.spray, ...spray } }, deskFor(farm, device.table).lookup).join(' ');
    assert.equal(
      missing({}),
      'startedAt endedAt growthStage target windSpeedKmh windDirection temperatureC registrationNumber',
    );
    assert.equal(
      missing({ windSpeedKmh: 0, temperatureC: 0 }),
      'startedAt endedAt growthStage target registrationNumber',
    );
  });

  it('keeps every version with who changed it, also for corrections made offline', async () => {
    const { device, id, stored, push } = await recorded();
    const [line] = device.table('job').get(id).lines;
    for (const rate of [1.8, 1.2])
      await device.save('job', { id, lines: [{ ...line, rate }], correctionReason: `To ${rate}` });
    await device.sync();
    assert.equal(await push({}), 'ok');
    assert.equal(await push({ status: 'cancelled', cancelReason: 'Wrong farm' }), 'ok');
    assert.deepEqual(
      correctionsOf(await stored()).map(({ name, reason, before, after }) => [
        name,
        reason,
        before.lines[0].rate,
        after.voided,
      ]),
      [
        ['Mia Manager', '', 1.2, true],
        ['Gus Grower', 'To 1.2', 1.8, false],
        ['Gus Grower', 'To 1.8', 1.5, false],
      ],
    );
  });

  it('takes no history from a payload, and cannot be deleted or voided without a reason', async () => {
    const { stored, push } = await recorded();
    await push({ notes: 'Second', correctionReason: 'Note' });
    const [genuine] = (await stored()).revisions;
    for (const revisions of [[], [{ ...genuine, name: 'Someone else' }]]) {
      assert.equal(await push({ revisions }), 'ok');
      assert.deepEqual((await stored()).revisions, [genuine]);
    }
    assert.deepEqual(genuine.was, { notes: '' });
    assert.equal(await push({}, 'delete'), 'job_not_draft');
    assert.equal(await push({ status: 'cancelled' }), 'void_reason_required');
  });

  it('takes the crop, rate check and withholding days of a field that it is moved to', async () => {
    const { farm, stored, push } = await recorded();
    const cropLabels = [
      { crop: 'Wheat', maxRate: 2, withholdingDays: 7 },
      { crop: 'Canola', maxRate: 1, withholdingDays: 42 },
    ];
    const productId = await farm.add('manager', 'product', { name: 'Rustward', cropLabels });
    const east = await farm.add('manager', 'field', {
      name: 'East',
      seasonId: farm.seasonId,
      crop: 'Canola',
      boundary: square(900, 400),
    });
    async function corrected(change) {
      assert.equal(await push({ ...change, correctionReason: 'Slip' }), 'ok');
      const { spray, lines } = await stored();
      return [spray.crop, lines[0].rateCheck, lines[0].product.withholdingDays];
    }
    assert.deepEqual(await corrected({ lines: [farm.line(1.5, { productId })] }), ['Wheat', 'ok', 7]);
    assert.deepEqual(await corrected({ fieldIds: [farm.fieldIds[1]] }), ['Wheat', 'ok', 7]);
    assert.deepEqual(await corrected({ fieldIds: [east] }), ['Canola', 'above', 42]);
  });

  it('keeps earlier prices from staff', async () => {
    const { farm, id, stored, push } = await recorded();
    await push({ lines: [{ ...(await stored()).lines[0], costPerUnit: 12 }], correctionReason: 'Invoice' });
    assert.equal((await stored()).revisions[0].was.lines[0].costPerUnit, 10);
    const { records } = await (await signIn(backend.url, farm.users.staff)).pull(farm.id);
    assert.equal(records.job.find((job) => job.id === id).revisions[0].was.lines[0].costPerUnit, null);
  });

  it('refuses times that run backwards or that no clock shows', async () => {
    const { push } = await recorded();
    for (const spray of [
      { startedAt: '2026-03-01T10:00:00Z', endedAt: '2026-03-01T11:00:00+02:00' },
      { endedAt: '2016-12-31T23:59:60Z' },
    ])
      assert.equal(await push({ spray, correctionReason: 'Times' }), 'spray_times');
  });
});
