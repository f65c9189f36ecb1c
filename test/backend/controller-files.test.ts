import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { startTestBackend } from '../support/backend';
import { makeFarm, makeUser } from '../support/farm';
import { item, signIn } from '../support/http';
import { addControllerFile, fileRate, zippedShapefile } from '../support/prescriptions';

const backend = await startTestBackend();
after(() => backend.stop());
const farm = await makeFarm(backend);
const precision = await signIn(backend.url, farm.users.precision);
const outsider = await signIn(backend.url, await makeUser(backend, 'Olive Outsider'));
const file = await addControllerFile(backend, farm);
const route = `/farms/${farm.id}/imports/prescription`;
const bare = (rest = {}) => ({
  jobId: file.jobId,
  fieldId: farm.fieldIds[0],
  format: 'cn1',
  fileKey: randomUUID(),
  ...rest,
});
const stored = async (id) => (await farm.stored('controllerFile')).find((record) => record.id === id);

test('a preview gives each rate column, to members only', async () => {
  const { body } = await precision.upload(route, 'rx.zip', zippedShapefile());
  assert.deepEqual(body.rates, [{ name: 'RATE', unit: null, min: 100, max: 150, task: 0, column: 0 }]);
  assert.equal((await outsider.upload(route, 'rx.zip', zippedShapefile())).status, 404);
});

test('a zip that is cut short or mangled never gives a 500', async () => {
  const zip = zippedShapefile();
  const property = fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), fc.boolean(), async (at, value, cut) => {
    const bytes = cut ? zip.subarray(0, at) : Buffer.from(zip).fill(value, at, at + 1);
    assert.ok((await precision.upload(route, 'rx.zip', bytes)).status < 500);
  });
  await fc.assert(property, { seed: 5, numRuns: 60 });
});

test('a bare record is accepted, but cannot claim to have been sent', async () => {
  const at = new Date().toISOString();
  const transfer = { status: 'delivered', machineId: '1', machineName: 'Tractor', at, problem: null };
  const change = item(farm.id, 'controllerFile', bare({ sentToMachineAt: at, transfer }));
  assert.equal((await precision.push(change))[0].status, 'ok');
  const record = await stored(change.entityId);
  assert.deepEqual([record.sentToMachineAt, record.transfer], [null, null]);

  const staff = await signIn(backend.url, farm.users.staff);
  assert.equal((await staff.push(item(farm.id, 'controllerFile', bare())))[0].error.code, 'forbidden');
});

test('a highest rate above the label needs a reason, however low the average', async () => {
  const rates = [fileRate({ unit: 'mL/ha', productId: farm.productId, min: 1000, max: 2100, mean: 1200 })];
  const signed = item(farm.id, 'controllerFile', bare({ rates, overrideReason: 'Permit 1234' }));
  const [refused] = await precision.push(item(farm.id, 'controllerFile', bare({ rates, overrideReason: ' ' })), signed);
  assert.equal(refused.error.code, 'reason_required');
  assert.equal((await stored(signed.entityId)).overriddenBy.name, 'Pat Precision');
});

test('more tank mix is checked as more of each product', async () => {
  const jobId = await farm.add('precision', 'job', farm.job({ stage: 'work_order', waterRateLha: 100 }));
  const mix = (max) => bare({ jobId, rates: [fileRate({ unit: 'L/ha', mixedProductIds: [farm.productId], max })] });
  const results = await precision.push(...[130, 140].map((max) => item(farm.id, 'controllerFile', mix(max))));
  assert.deepEqual(
    results.map(({ status }) => status),
    ['ok', 'rejected'],
  );
});

/** A work order for 1.5 L/ha in 100 L/ha, with a file that varies the mix up to `max` L/ha. */
async function varied(max, rest = {}) {
  const jobId = await farm.add('precision', 'job', farm.job({ stage: 'work_order', waterRateLha: 100 }));
  const mix = bare({ jobId, rates: [fileRate({ unit: 'L/ha', mixedProductIds: [farm.productId], max })], ...rest });
  const fileId = await farm.add('precision', 'controllerFile', mix);
  const push = async (...change) =>
    (await precision.push(item(farm.id, ...change))).map((result) => result.error?.code ?? result.status)[0];
  return {
    addFile: () => push('controllerFile', mix),
    removeFile: () => push('controllerFile', null, { op: 'delete', entityId: fileId, baseVersion: 1 }),
    async edit(change) {
      const job = (await farm.stored('job')).find(({ id }) => id === jobId);
      return push('job', { ...job, ...change }, { op: 'update', entityId: jobId, baseVersion: job.version });
    },
  };
}

test('editing a work order cannot take its tank-mix file above the label', async () => {
  const { edit, removeFile } = await varied(130);
  assert.equal(await edit({ lines: [farm.line(1.8)] }), 'file_above_label');
  assert.equal(await edit({ waterRateLha: 80 }), 'file_above_label');
  assert.equal(await edit({ lines: [farm.line(1.8)], waterRateLha: 120 }), 'ok');
  assert.equal(await removeFile(), 'ok');
  assert.equal(await edit({ waterRateLha: 80 }), 'ok');
});

test('a file’s reason covers the rate that it was given for, and no more', async () => {
  const { edit } = await varied(160, { overrideReason: 'Permit 1234' });
  assert.equal(await edit({ notes: 'Start at the gate' }), 'ok');
  assert.equal(await edit({ lines: [farm.line(1.6)] }), 'file_above_label');
  assert.equal(await edit({ lines: [farm.line(1.4)] }), 'ok');
  assert.equal(await edit({ status: 'cancelled' }), 'ok');
});

test('a file made offline is checked for a product that joined the mix meanwhile', async () => {
  const { edit, addFile, removeFile } = await varied(130);
  const productId = await farm.add('precision', 'product', { name: 'Late', labelMaxRate: 1 });
  await removeFile();
  assert.equal(await edit({ lines: [farm.line(), farm.line(1, { productId })] }), 'ok');
  assert.equal(await addFile(), 'reason_required');
});

test('a server without machinery settings says so, and the file shows as not sent', async () => {
  const reply = await precision.send('POST', `/jobs/${file.jobId}/controller-files/${file.id}/send`, {
    machineId: '1',
  });
  assert.deepEqual([reply.status, reply.body.error.code], [409, 'machinery_off']);
  const { transfer, sentToMachineAt, version } = await stored(file.id);
  assert.deepEqual([transfer.status, sentToMachineAt, version], ['failed', null, 1]);
});

test('a file is sent only by its farm’s members, through its own job', async () => {
  const send = (who, jobId) => who.send('POST', `/jobs/${jobId}/controller-files/${file.id}/send`, { machineId: '1' });
  assert.equal((await send(outsider, file.jobId)).status, 404);
  assert.equal((await send(precision, randomUUID())).status, 404);
});
