import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { unzipSync } from 'fflate';
import { isMachineryOn } from '../../backend/src/machinery/settings';
import { readPrescription } from '../../backend/src/prescriptions/read';
import { startMachinerySimulator } from '../../dev/stand-ins/machinery';
import { startTestBackend } from '../support/backend';
import { makeFarm } from '../support/farm';
import { item, signIn } from '../support/http';
import { addControllerFile } from '../support/prescriptions';

const simulator = await startMachinerySimulator();
const elsewhere = await startMachinerySimulator();
const backend = await startTestBackend({ ...simulator.settings, MACHINERY_POLL_SECONDS: '0.05' });
after(() => Promise.all([backend.stop(), simulator.stop(), elsewhere.stop()]));
const { state } = simulator;

let farm, user, file;
beforeEach(async () => {
  await backend.pool.query('DELETE FROM machine_uploads');
  simulator.reset();
  state.outcome = 'WDT_IN_PROCESS';
  farm = await makeFarm(backend);
  user = await signIn(backend.url, farm.users.precision);
  file = await addControllerFile(backend, farm);
});

const visit = (url) =>
  fetch(url.replace(new RegExp(`^${backend.env.PUBLIC_URL}`), backend.url), { redirect: 'manual' });
const linkOn = async (url) =>
  new URL(/href="(.*?)"/.exec(await (await visit(url)).text())[1].replaceAll('&#38;', '&'), url).href;
const signInToPlatform = async () => linkOn((await user.send('POST', `/farms/${farm.id}/machinery/link`)).body.url);

async function link() {
  state.connected = true;
  assert.equal((await visit(await signInToPlatform())).status, 200);
}

const status = async () => (await user.send('GET', `/farms/${farm.id}/machinery`)).body;
const send = async (machineId = '7001') =>
  (await user.send('POST', `/jobs/${file.jobId}/controller-files/${file.id}/send`, { machineId })).body;
const record = async () => (await farm.stored('controllerFile'))[0];
const copies = () => [state.files.length, state.transfers.length];
const count = (route) => state.requests.filter((line) => route.test(line)).length;
const fail = (route, code, times, rest = {}) =>
  state.faults.push({ route, status: code, times, headers: { 'retry-after': '0' }, ...rest });

async function becomes(wanted) {
  for (let tries = 0; tries < 600 && (await record()).transfer.status !== wanted; tries++) await wait(50);
  assert.equal((await record()).transfer.status, wanted);
}

test('half-given or unsafe settings are refused', () => {
  const check = (change) => () => isMachineryOn({ ...simulator.settings, ...change });
  assert.throws(check({ DEERE_CLIENT_SECRET: '' }), /needs DEERE_CLIENT_SECRET/);
  assert.throws(check({ MACHINERY_TOKEN_KEY: 'short' }), /32 bytes/);
  assert.throws(check({ DEERE_API_URL: 'platform' }), /https/);
});

test('linking goes through sign-in and the organisation step, then lists every page of machines', async () => {
  assert.deepEqual(await status(), { state: 'unlinked' });
  const connectUrl = (await visit(await signInToPlatform())).headers.get('location');
  assert.deepEqual(await status(), { state: 'linked', machines: [], connectUrl });
  const back = (await visit(await linkOn(connectUrl))).headers.get('location');
  assert.equal((await visit(back)).status, 200);
  assert.deepEqual(
    (await status()).machines.map(({ id }) => id),
    ['7001', '7002', '7004', '7005'],
  );

  await user.send('DELETE', `/farms/${farm.id}/machinery/link`);
  assert.equal((await send()).error.code, 'machinery_unlinked');
  assert.equal((await record()).transfer.problem.code, 'machinery_unlinked');
});

test('a state works once and expires, and staff cannot link', async () => {
  state.connected = true;
  const back = await signInToPlatform();
  assert.equal((await visit(back.replace('state=', 'state=x'))).status, 400);
  assert.equal((await visit(back)).status, 200);
  assert.equal((await visit(back)).status, 400);
  const late = await signInToPlatform();
  await backend.pool.query('UPDATE machinery_link_requests SET expires_at = now()');
  assert.equal((await visit(late)).status, 400);
  assert.equal(state.codes.size, 1);
  const staff = await signIn(backend.url, farm.users.staff);
  assert.equal((await staff.send('POST', `/farms/${farm.id}/machinery/link`)).status, 403);
});

test('tokens are encrypted at rest, and refreshed once when they expire or are refused', async () => {
  await link();
  const { rows } = await backend.pool.query('SELECT tokens FROM machinery_links WHERE farm_id = $1', [farm.id]);
  assert.deepEqual(
    state.issued.map((token) => rows[0].tokens.includes(token)),
    [false, false],
  );

  state.revoked.add(state.issued[0]);
  const answers = await Promise.all([status(), status(), status()]);
  assert.deepEqual([...answers.map((answer) => answer.state), state.issued.length], ['linked', 'linked', 'linked', 4]);

  state.tokenSeconds = 1;
  await link();
  state.tokenSeconds = 3600;
  const before = state.issued.length;
  assert.deepEqual([(await status()).state, state.issued.length], ['linked', before + 2]);

  for (const token of state.issued) state.revoked.add(token);
  assert.equal((await send()).error.code, 'machinery_lapsed');
});

test('a send uploads an Rx shapefile, and is followed until it arrives', async () => {
  await link();
  const sent = await send();
  assert.deepEqual([sent.status, sent.machineName], ['sent', 'Row-crop tractor']);
  assert.equal((await record()).sentToMachineAt, sent.at);
  const { bytes } = state.files[0];
  assert.ok(`Rx/Paquis_nord_${file.id.slice(0, 4)}.shx` in unzipSync(bytes));
  assert.deepEqual(readPrescription(bytes, 'rx.zip').tasks[0].map.rates, [[1], [2]]);
  state.outcome = 'WDT_AVAILABLE_TO_DISPLAY';
  await becomes('delivered');

  const edit = (change, baseVersion) =>
    user.push(
      item(farm.id, 'controllerFile', { ...file.payload, ...change }, { entityId: file.id, op: 'update', baseVersion }),
    );
  await edit({ name: 'Renamed' }, 1);
  assert.equal((await record()).transfer.status, 'delivered');
  await edit({ mapKey: null }, 2);
  assert.equal((await record()).transfer, null);
});

test('simultaneous and repeated sends make one copy, and a second machine shares the upload', async () => {
  await link();
  const replies = [...(await Promise.all([send(), send(), send()])), await send()];
  assert.deepEqual(
    replies.map((reply) => reply.status),
    ['sent', 'sent', 'sent', 'sent'],
  );
  assert.deepEqual(copies(), [1, 1]);
  await send('7002');
  assert.deepEqual([...copies(), count(/^PUT/)], [1, 2, 1]);
  assert.equal((await send('7003')).error.code, 'machine_unknown');
});

test('429 and 5xx are retried, and a later retry goes on from the step that failed', async () => {
  await link();
  fail(/^POST .*files$/, 429, 2);
  fail(/^PUT/, 503, 4);
  assert.equal((await send()).error.code, 'machinery_unavailable');
  assert.deepEqual([(await record()).transfer.status, (await record()).sentToMachineAt], ['failed', null]);
  assert.equal((await send()).status, 'sent');
  assert.deepEqual([...copies(), count(/^POST .*files$/), count(/^PUT/)], [1, 1, 3, 5]);
});

test('a long Retry-After is obeyed by not trying again', async () => {
  await link();
  fail(/^PUT/, 429, 1, { headers: { 'retry-after': '3600' } });
  assert.deepEqual([(await send()).error.code, count(/^PUT/)], ['machinery_unavailable', 1]);
});

test('a reply that is lost after the work was done leads to no second copy', async () => {
  await link();
  fail(/^POST .*files$/, 504, 1, { afterWork: true });
  fail(/^POST .*fileTransfers$/, 502, 1, { afterWork: true });
  fail(/^GET .*fileTransfers$/, 503, 4);
  assert.equal((await send()).error.code, 'machinery_unavailable');
  assert.equal((await send()).status, 'sent');
  assert.deepEqual(copies(), [1, 1]);
});

test('a file turned down in the cab shows as not sent, and can be sent again', async () => {
  await link();
  await send();
  state.transfers[0].status = 'WDT_OPERATOR_REJECTED';
  await becomes('failed');
  assert.deepEqual(
    [(await record()).transfer.problem.code, (await record()).sentToMachineAt],
    ['machine_rejected', null],
  );
  assert.equal((await send()).status, 'sent');
  assert.deepEqual(copies(), [1, 2]);
});

test('links and redirects to any other host are not followed', async () => {
  await link();
  const foreign = elsewhere.settings.DEERE_CONNECTIONS_URL;
  fail(/^PUT/, 307, 1, { headers: { location: `${foreign}/platform/files/1` } });
  assert.equal((await send()).error.code, 'machinery_refused');
  fail(/^POST .*fileTransfers$/, 201, 1, { headers: { location: `${foreign}/platform/fileTransfers/1` } });
  assert.equal((await send()).error.code, 'machinery_unexpected');
  state.linkOrigin = foreign;
  assert.equal((await status()).error.code, 'machinery_unexpected');
  state.connected = false;
  assert.equal((await visit(await signInToPlatform())).headers.get('location'), null);
  assert.deepEqual(elsewhere.state.requests, []);
});
