import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { inTransaction } from '../../backend/src/database/pool';
import { setMember } from '../../backend/src/farms/members';
import { addRecords } from '../../dev/demo/tools';
import { limits } from '../../domain/limits';
import { actualsTag } from '../../domain/rules/job-tags';
import { Gate } from '../../src/store/session';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';
import { pin } from '../support/http';

describe('the device store', () => {
  let backend;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.stop());

  it('opens the chains with open work first, and the closed ones after', async () => {
    const farm = await makeFarm(backend);
    const actual = (rest) => farm.job({ stage: 'actual', status: 'done', fieldIds: [farm.fieldIds[0]], ...rest });
    const parentJobId = await farm.add('consultant', 'job', farm.job({ title: 'half done' }));
    await farm.add('grower', 'job', actual({ title: 'its actual', parentJobId }));
    const closedId = await farm.add('grower', 'job', actual({ title: 'closed' }));
    const device = await openDevice(backend.url, farm.users.grower, farm.id);

    const gate = new Gate(device.services);
    await gate.resume();
    const titles = (view) =>
      view
        .table('job')
        .all()
        .map((job) => job.title)
        .sort();
    assert.deepEqual(titles(await gate.session.workspace.loadCurrent(farm.id)), ['half done', 'its actual']);
    assert.deepEqual(titles(await gate.session.workspace.load(farm.id)), ['closed', 'half done', 'its actual']);

    await device.save('job', { id: closedId, title: 'corrected' });
    await device.sync();
    await device.restart();
    assert.equal(device.table('job').get(closedId).title, 'corrected');
  });

  it('stores a farm of long notes in values that a phone can read back', async () => {
    const farm = await makeFarm(backend);
    const notes = Array.from({ length: 150 }, (_, index) => `${index}${'雨'.repeat(index)}${'🌾'.repeat(9000)}`);
    await addRecords(
      backend.pool,
      farm.users.grower,
      farm.id,
      'pin',
      notes.map((note) => pin(note)),
    );
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    for (const [key, value] of device.services.values) device.services.values.set(key, Buffer.from(value).toString());
    await device.restart();
    assert.deepEqual(
      device
        .table('pin')
        .all()
        .map((record) => record.note),
      notes,
    );
  });

  it('keeps hundreds of jobs whole, in well under half the text, and finds them by tag', async () => {
    const farm = await makeFarm(backend);
    const jobs = Array.from({ length: 1200 }, (_, index) =>
      farm.job({
        notes: `Pass ${index}\t{"}`,
        ...(index % 2 && { stage: 'actual', status: 'done', fieldIds: [farm.fieldIds[0]] }),
      }),
    );
    await addRecords(backend.pool, farm.users.grower, farm.id, 'job', jobs);
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    await device.restart();

    const onServer = await farm.stored('job');
    assert.deepEqual(device.table('job').server.byId, new Map(onServer.map((job) => [job.id, job])));
    assert.ok([...device.services.values.values()].join().length < JSON.stringify(onServer).length / 3);
    assert.equal(device.table('job').tagged(actualsTag(farm.fieldIds[0])).length, 600);
  });

  it('finds an edited record by its new tags alone, before and after it syncs', async () => {
    const farm = await makeFarm(backend);
    const [north, south] = farm.fieldIds;
    const id = await farm.add('grower', 'job', farm.job({ stage: 'actual', status: 'done', fieldIds: [north] }));
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    const counts = () => [north, south].map((fieldId) => device.table('job').tagged(actualsTag(fieldId)).length);
    assert.deepEqual(counts(), [1, 0]);
    await device.save('job', { id, fieldIds: [south] });
    assert.deepEqual(counts(), [0, 1]);
    await device.sync();
    assert.deepEqual([device.outbox.length, ...counts()], [0, 0, 1]);
  });

  it('compacts superseded versions away', async () => {
    const farm = await makeFarm(backend);
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    const { id } = await device.save('pin', pin());
    for (let edit = 1; edit <= 80; edit++) {
      await device.save('pin', { id, note: String(edit).padEnd(limits.textLength) });
      await device.sync();
    }
    await device.restart();
    assert.equal(device.table('pin').get(id).note.trim(), '80');
    assert.ok(
      [...device.services.values.values()].join().length < 40 * limits.textLength,
      'old versions are still stored',
    );
  });

  it('drops prices from the device when its user becomes staff, and keeps their outbox', async () => {
    const farm = await makeFarm(backend);
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    await device.save('pin', pin('Unsent'));
    await inTransaction(backend.pool, (tx) => setMember(tx, farm.id, farm.users.grower, 'staff'));
    assert.match([...device.services.values.values()].join(), /"costPerUnit":10/);
    await device.sync();
    assert.doesNotMatch([...device.services.values.values()].join(), /"costPerUnit":10/);
    assert.equal((await farm.stored('pin')).length, 1);
  });

  it('saves many records in few writes, and keeps those before one that is refused', async (t) => {
    const farm = await makeFarm(backend);
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    const { mock } = t.mock.method(device.services.storage, 'write');
    const pins = Array.from({ length: 130 }, (_, index) => pin(String(index), index === 120 && { point: null }));
    await assert.rejects(device.session.editor.saveAll(farm.id, 'pin', pins), { code: 'invalid_record' });
    assert.equal(mock.callCount(), 3);
    await device.restart();
    assert.deepEqual(
      device.outbox.map(({ item }) => item.payload.note),
      pins.slice(0, 120).map(({ note }) => note),
    );
  });

  it('keeps nothing of a write that fails half way', async (t) => {
    const farm = await makeFarm(backend);
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    const { write } = device.services.storage;
    t.mock.method(device.services.storage, 'write', async (entries) => {
      await write(entries.slice(1));
      throw new Error('No space left on device');
    });
    await assert.rejects(device.session.editor.saveAll(farm.id, 'pin', [pin(), pin()]), { code: 'storage_failed' });
    assert.equal(device.table('pin').all().length, 0);
    await device.restart();
    assert.equal(device.table('pin').all().length, 0);
  });

  it('sends a month of offline work that is far past the limits of one request', async () => {
    const farm = await makeFarm(backend);
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    const count = 3 * limits.batchItems;
    for (let index = 0; index < count; index++)
      await device.save('pin', pin(index % 6 ? 'Weeds' : 'x'.repeat(limits.textLength)));
    await backend.pool.query(
      `UPDATE sessions SET access_expires_at = access_expires_at - interval '31 days', refresh_expires_at = refresh_expires_at - interval '31 days' WHERE user_id = $1`,
      [farm.users.grower.id],
    );
    await device.restart();
    await device.sync();
    assert.deepEqual([(await farm.stored('pin')).length, device.outbox.length], [count, 0]);
  });
});
