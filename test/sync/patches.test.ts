import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';
import { item, signIn } from '../support/http';

describe('a patch', () => {
  let backend, farm, api;
  before(async () => {
    backend = await startTestBackend();
    farm = await makeFarm(backend);
    api = await signIn(backend.url, farm.users.manager);
  });
  after(() => backend.stop());

  const stored = async (id: string, entity = 'job') => (await farm.stored(entity)).find((record) => record.id === id);
  const patch = (entityId: string, payload, baseVersion = 1, entity = 'job') =>
    item(farm.id, entity, payload, { op: 'patch', entityId, baseVersion });
  const outcomes = async (...items) => (await api.push(...items)).map((result) => result.error?.code ?? result.status);

  it('changes what it names and nothing else, once', async () => {
    const id = await farm.add('consultant', 'job', farm.job({ title: 'Knockdown' }));
    const was = await stored(id);
    const edit = patch(id, { notes: 'Mind the dam', version: 9, constructor: 1 });
    assert.deepEqual([await outcomes(edit), await outcomes(edit)], [['ok'], ['ok']]);
    const now = await stored(id);
    const editorId = farm.users.manager.id;
    assert.deepEqual(now, { ...was, notes: 'Mind the dam', version: 2, editorId, updatedAt: now.updatedAt });
  });

  it('is judged as the whole record that it makes', async () => {
    const id = await farm.add('consultant', 'job', farm.job({ status: 'draft', lines: [farm.line(2.5)] }));
    const refused = [{ status: 'todo' }, { notes: 5 }, { lines: [{ rate: 1 }] }, 'notes', [], null, undefined];
    assert.deepEqual(await outcomes(...refused.map((payload) => patch(id, payload))), [
      'reason_required',
      ...Array(6).fill('invalid_record'),
    ]);
    assert.deepEqual(await outcomes(patch(id, { notes: 'Stale' }, 7)), ['conflict']);
    assert.equal((await stored(id)).version, 1);
  });

  it('builds on what the same push has applied, and not on what it has refused', async () => {
    const create = item(farm.id, 'job', farm.job());
    const id = create.entityId;
    assert.deepEqual(
      await outcomes(
        create,
        patch(id, { title: 'First' }),
        patch(id, { title: 'Refused', lines: [farm.line(9)] }, 2),
        patch(id, { notes: 'Second' }, 2),
      ),
      ['ok', 'ok', 'reason_required', 'ok'],
    );
    const { title, notes, lines } = await stored(id);
    assert.deepEqual([title, notes, lines[0].rate], ['First', 'Second', 1.5]);
  });

  it('cannot tell a hidden record from a missing one', async () => {
    const hidden = await farm.add('consultant', 'template', { name: 'Private', stage: 'recommendation' });
    const attempts = [hidden, randomUUID()].map((id) => patch(id, { name: 5 }, 1, 'template'));
    assert.deepEqual(await outcomes(...attempts), ['not_found', 'not_found']);
  });

  it('is what a device sends to rename a field, also after a restart', async (t) => {
    const device = await openDevice(backend.url, farm.users.manager, farm.id);
    const was = await stored(farm.fieldIds[0], 'field');
    await device.save('field', { ...structuredClone(was), name: 'Top paddock' });
    await device.restart();
    const { mock } = t.mock.method(device.session.api, 'request');
    await device.sync();
    const [{ op, payload }] = JSON.parse(mock.calls[0].arguments[0].data).items;
    assert.deepEqual([op, payload], ['patch', { name: 'Top paddock' }]);
    const { name, boundary, areaHa } = await stored(was.id, 'field');
    assert.deepEqual([name, boundary, areaHa], ['Top paddock', was.boundary, was.areaHa]);
  });

  it('never mixes two people’s versions when one keeps their own', async () => {
    const id = await farm.add('consultant', 'job', farm.job({ waterRateLha: 100 }));
    const device = await openDevice(backend.url, farm.users.consultant, farm.id);
    await device.save('job', { id, notes: 'Mine' });
    await api.push(patch(id, { waterRateLha: 50 }));
    await device.sync();
    assert.equal(device.table('job').syncState(id), 'conflict');
    await device.session.editor.resend(id);
    await device.sync();
    const { notes, waterRateLha } = await stored(id);
    assert.deepEqual([notes, waterRateLha], ['Mine', 100]);
  });
});
