import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { actualFrom, workOrderFrom } from '../../domain/jobs/steps';
import { startTestBackend } from '../support/backend';
import { makeFarm } from '../support/farm';
import { item, signIn } from '../support/http';

describe('the backend’s rules for jobs', () => {
  let backend, farm, api;
  before(async () => {
    backend = await startTestBackend();
    farm = await makeFarm(backend);
    api = await signIn(backend.url, farm.users.manager);
  });
  after(() => backend.stop());

  const stored = async (id: string) => (await farm.stored('job')).find((job) => job.id === id);
  const written = async (payload, role = 'consultant') => stored(await farm.add(role, 'job', payload));
  const outcome = async (change, client = api) => {
    const [result] = await client.push(change);
    return result.error?.code ?? result.status;
  };
  const create = (payload) => outcome(item(farm.id, 'job', payload));
  const update = (job, change, client = api) =>
    outcome(
      item(farm.id, 'job', { ...job, ...change }, { op: 'update', entityId: job.id, baseVersion: job.version }),
      client,
    );
  const permitted = () => written(farm.job({ lines: [farm.line(2.5, { overrideReason: 'Permit 1234' })] }));

  it('refuses a rate above the label without a reason, whatever check the payload claims', async () => {
    assert.equal(await create(farm.job({ lines: [farm.line(2.5, { rateCheck: 'ok' })] })), 'reason_required');
    assert.equal(await create(farm.job({ lines: [farm.line(2.5, { overrideReason: '  ' })] })), 'reason_required');
    assert.equal(await create(farm.job({ lines: [farm.line(1.5), farm.line(1.5)] })), 'reason_required');
  });

  it('takes a draft above the label, but not its submission or an actual made from it', async () => {
    const draft = await written(farm.job({ status: 'draft', lines: [farm.line(2.5)] }));
    assert.equal(await update(draft, { status: 'todo' }), 'reason_required');
    assert.equal(await create(actualFrom(draft, farm.fieldIds[0])), 'reason_required');
  });

  it('lets a rate that is below or unknown be submitted', async () => {
    const productId = await farm.add('consultant', 'product', { name: 'No label' });
    const job = await written(farm.job({ lines: [farm.line(0.5), farm.line(9, { productId })] }));
    assert.deepEqual([job.status, ...job.lines.map((line) => line.rateCheck)], ['todo', 'below', 'unknown']);
  });

  it('keeps who gave a reason and when, through other edits and down the chain', async () => {
    const job = await permitted();
    const signature = { userId: farm.users.consultant.id, name: 'Cal Consultant', at: job.updatedAt };
    assert.equal(await update(job, { notes: 'Mind the creek' }), 'ok');
    assert.deepEqual((await stored(job.id)).lines[0].overriddenBy, signature);
    assert.deepEqual((await written(workOrderFrom(job), 'manager')).lines[0].overriddenBy, signature);
  });

  it('asks for the reason again when the rate changes, and signs it anew', async () => {
    const job = await permitted();
    const lines = [{ ...job.lines[0], rate: 4 }];
    assert.equal(await update(job, { lines }), 'reason_required');
    assert.equal(await create({ ...actualFrom(job, farm.fieldIds[0]), lines }), 'reason_required');
    assert.equal(await update(job, { lines: [{ ...lines[0], overriddenBy: null }] }), 'ok');
    assert.equal((await stored(job.id)).lines[0].overriddenBy.name, 'Mia Manager');
  });

  it('keeps growers and staff from editing another’s recommendation or issuing a work order', async () => {
    const job = await written(farm.job());
    for (const role of ['grower', 'staff']) {
      const client = await signIn(backend.url, farm.users[role]);
      assert.equal(await update(job, { notes: 'Mine now' }, client), 'forbidden');
      assert.equal(await outcome(item(farm.id, 'job', workOrderFrom(job)), client), 'forbidden');
    }
  });

  it('voids an actual only with a reason, which reopens its plan', async () => {
    const plan = await written(farm.job({ fieldIds: [farm.fieldIds[0]] }));
    const actual = await written(actualFrom(plan, farm.fieldIds[0]));
    assert.equal(await update(actual, { status: 'cancelled' }), 'void_reason_required');
    assert.equal(await update(actual, { status: 'cancelled', cancelReason: 'Wrong field' }), 'ok');
    assert.deepEqual(
      (await stored(plan.id)).history.map(({ status }) => status),
      ['todo', 'done', 'todo'],
    );
  });

  it('keeps a recommendation open for the field that its work order left out', async () => {
    const [north, south] = farm.fieldIds;
    const advice = await written(farm.job());
    const order = await written({ ...workOrderFrom(advice), fieldIds: [north] });
    await written(actualFrom(order, north));
    assert.deepEqual([(await stored(order.id)).status, (await stored(advice.id)).status], ['done', 'todo']);
    await written(actualFrom(advice, south));
    assert.equal((await stored(advice.id)).status, 'done');
  });

  it('finishes a recommendation with no products when its work order is called done', async () => {
    const advice = await written(farm.job({ lines: [] }));
    assert.equal(await update(await written(workOrderFrom(advice)), { status: 'done' }), 'ok');
    assert.equal((await stored(advice.id)).status, 'done');
  });

  it('closes an observation once a recommendation from it is submitted', async () => {
    const seen = await written(farm.job({ stage: 'observation', lines: [] }), 'staff');
    const draft = await written(farm.job({ parentJobId: seen.id, status: 'draft' }));
    assert.equal((await stored(seen.id)).status, 'todo');
    await update(draft, { status: 'todo' });
    assert.equal((await stored(seen.id)).status, 'done');
  });
});
