import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { FARM_THREAD, firstMarks, inOrder, isUnread, summariseThreads } from '../../domain/messages';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';

const backend = await startTestBackend();
after(() => backend.stop());

function messagesOn(device) {
  const table = device.table('message');
  return inOrder(table.all(), ({ id }) => table.server.byId.has(id));
}
const bodies = (device) => messagesOn(device).map((message) => message.body);

async function setUp() {
  const farm = await makeFarm(backend);
  const open = (role) => openDevice(backend.url, farm.users[role], farm.id);
  return { farm, open, grower: await open('grower'), staff: await open('staff') };
}

test('messages written offline end up in one order on every device, whatever the clocks say', async () => {
  const { open, grower, staff } = await setUp();
  await staff.save('message', { body: 'slow clock 1', sentAt: '2001-01-01T00:00:00Z' });
  await staff.save('message', { body: 'slow clock 2', sentAt: '2000-01-01T00:00:00Z' });
  await staff.restart();
  assert.deepEqual(bodies(staff), ['slow clock 1', 'slow clock 2']);

  await grower.save('message', { body: 'first to arrive' });
  await grower.sync();
  await staff.sync();
  await grower.save('message', { body: 'last to arrive' });
  await grower.sync();
  await staff.sync();
  for (const device of [grower, staff, await open('manager')])
    assert.deepEqual(bodies(device), ['first to arrive', 'slow clock 1', 'slow clock 2', 'last to arrive']);
});

test('a message cannot be dated in the future, or changed by anyone but its author', async () => {
  const { farm, staff } = await setUp();
  const id = await farm.add('grower', 'message', { body: 'Hello', sentAt: '2999-01-01T00:00:00Z' });
  await staff.sync();
  assert.ok(Date.parse(staff.table('message').get(id).sentAt) < Date.now() + 60_000);
  await assert.rejects(staff.save('message', { id, body: 'Goodbye' }), { code: 'forbidden' });
});

test('unread counts are per thread, skip one’s own, and include a message that arrives late', async () => {
  const { farm, grower, staff } = await setUp();
  const jobId = await farm.add('consultant', 'job', farm.job());
  await staff.save('message', { body: 'Written long ago', sentAt: '2020-01-01T00:00:00Z' });
  await farm.add('consultant', 'message', { body: 'To all' });
  await farm.add('consultant', 'message', { body: 'About the job', jobId });
  await farm.add('grower', 'message', { body: 'My reply', jobId });
  await grower.sync();
  const counts = (marks) =>
    summariseThreads(messagesOn(grower), (message) => isUnread(message, farm.users.grower.id, marks)).map(
      ({ thread, last, unread }) => [thread, last.body, unread],
    );

  const marks = firstMarks(new Date());
  assert.deepEqual(counts(marks), [
    [FARM_THREAD, 'To all', 1],
    [jobId, 'My reply', 1],
  ]);
  marks.byThread = { [FARM_THREAD]: messagesOn(grower)[0].createdAt, [jobId]: messagesOn(grower)[1].createdAt };
  await staff.sync();
  await grower.sync();
  assert.deepEqual(counts(marks), [
    [FARM_THREAD, 'Written long ago', 1],
    [jobId, 'My reply', 0],
  ]);

  const nextMonth = new Date(Date.now() + 30 * 86_400_000);
  assert.deepEqual(
    counts(firstMarks(nextMonth)).map(([, , unread]) => unread),
    [0, 0],
  );
});
