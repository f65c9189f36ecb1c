import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { displays } from '../../domain/prescriptions/displays';
import { unpackFor } from '../../domain/prescriptions/unpack';
import { writeToDrive } from '../../src/screens/precision/write-to-drive';

/** A drive whose folders are plain objects. `store` decides what becomes of written bytes. */
const driveOf = (tree, store = (bytes, _name) => bytes, name = 'USB') => ({
  name,
  list: async () => Object.keys(tree).map((key) => ({ name: key, isFolder: !(tree[key] instanceof Uint8Array) })),
  folder: async (key) => driveOf((tree[key] ??= {}), store, key),
  read: async (key) => tree[key],
  write: async (key, bytes) => void (tree[key] = store(bytes, key)),
  remove: async (key) => void delete tree[key],
});

const [a, b, log] = ['new grid', 'new task', 'log'].map((text) => strToU8(text));
const taskData = { folder: ['TASKDATA'], files: { 'GRD00001.BIN': a, 'TASKDATA.XML': b } };
const logs = () => ({ 'TASKDATA.XML': log, more: { 'TLG00001.BIN': log } });
const answer = (yes) => async () => yes;

test('files go into the display’s folders, whatever their case, beside what is there', async () => {
  const tree = { AGGPS: { Prescriptions: { 'other.shp': log } } };
  const delivery = { folder: displays.trimbleFmx.folder, files: { 'rx.shp': a } };
  assert.equal((await writeToDrive(driveOf(tree), delivery, answer(false))).outcome, 'written');
  assert.deepEqual(tree, { AGGPS: { Prescriptions: { 'other.shp': log, 'rx.shp': a } } });
  assert.equal((await writeToDrive(driveOf(tree), delivery, answer(false))).outcome, 'declined');
});

test('task data is replaced only after asking, and is copied aside first', async () => {
  const tree = { TaskData: logs(), 'TASKDATA-OLD-1': {} };
  assert.equal((await writeToDrive(driveOf(tree), taskData, answer(false))).outcome, 'declined');
  assert.deepEqual(tree, { TaskData: logs(), 'TASKDATA-OLD-1': {} });
  assert.deepEqual(await writeToDrive(driveOf(tree), taskData, answer(true)), {
    outcome: 'written',
    backup: 'TASKDATA-OLD-2',
  });
  assert.deepEqual(tree, { TaskData: taskData.files, 'TASKDATA-OLD-1': {}, 'TASKDATA-OLD-2': logs() });
});

test('logs stay in place when their copy does not read back', async () => {
  const tree = { TASKDATA: logs() };
  const { outcome } = await writeToDrive(
    driveOf(tree, (bytes) => bytes.subarray(1)),
    taskData,
    answer(true),
  );
  assert.equal(outcome, 'failed');
  assert.deepEqual(tree.TASKDATA, logs());
});

test('a file that reads back wrong fails the export and leaves no part of the set', async () => {
  const tree = {};
  const drive = driveOf(tree, (bytes, name) => (name.endsWith('XML') ? a : bytes));
  assert.equal((await writeToDrive(drive, taskData, answer(true))).outcome, 'failed');
  assert.deepEqual(tree, { TASKDATA: {} });
});

test('a locked drive is no drive, and the display’s own folder is not the drive', async () => {
  const locked = driveOf({}, () => assert.fail('read-only'));
  assert.equal((await writeToDrive(locked, taskData, answer(true))).outcome, 'noDrive');
  assert.equal(
    (await writeToDrive(driveOf({}, undefined, 'taskdata'), taskData, answer(true))).outcome,
    'insideFolder',
  );
});

test('unread files are unpacked if they are known sets, and otherwise passed on whole', () => {
  const shapes = zipSync({ 'export/rx.shp': a, '__MACOSX/._rx.shp': b });
  assert.deepEqual(unpackFor(displays.deere, 'rx.zip', shapes), { folder: ['Rx'], files: { 'rx.shp': a } });
  assert.deepEqual(unpackFor(displays.isobus3, 'rx.zip', zipSync({ TASKDATA: taskData.files })), taskData);
  assert.deepEqual(unpackFor(displays.deere, 'rx.agsetup', a), { folder: [], files: { 'rx.agsetup': a } });
});
