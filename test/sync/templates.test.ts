import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';
import { item, signIn } from '../support/http';

describe('templates', () => {
  let backend;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.stop());

  it('reach a colleague when shared later, and leave when un-shared', async () => {
    const farm = await makeFarm(backend);
    const id = await farm.add('consultant', 'template', { name: 'Knockdown', lines: [farm.line()] });
    const author = await openDevice(backend.url, farm.users.consultant, farm.id);
    const colleague = await openDevice(backend.url, farm.users.precision, farm.id);
    assert.equal(colleague.table('template').get(id), undefined);
    for (const sharedWithOrg of [true, false, true]) {
      await author.save('template', { id, sharedWithOrg });
      await author.sync();
      await colleague.sync();
      await colleague.restart();
      assert.equal(colleague.table('template').get(id)?.lines[0].productName, sharedWithOrg ? 'Weedaway' : undefined);
    }
  });

  it('are edited by colleagues, un-shared only by their author, and never written by growers or staff', async () => {
    const farm = await makeFarm(backend);
    const shared = { name: 'Shared', sharedWithOrg: true };
    const push = async (role, payload, rest?) => {
      const [result] = await (
        await signIn(backend.url, farm.users[role])
      ).push(item(farm.id, 'template', payload, rest));
      return result.error?.code ?? result.status;
    };
    const farms = { entityId: await farm.add('manager', 'template', shared), op: 'update', baseVersion: 1 };
    for (const role of ['grower', 'staff']) {
      for (const change of [{}, farms, { ...farms, op: 'delete' }])
        assert.equal(await push(role, shared, change), 'forbidden');
    }
    const advisers = { ...farms, entityId: await farm.add('consultant', 'template', shared) };
    assert.equal(await push('manager', shared, advisers), 'not_found');
    assert.equal(await push('precision', { ...shared, sharedWithOrg: false }, advisers), 'forbidden');
    assert.equal(await push('precision', { ...shared, name: 'Improved' }, advisers), 'ok');
  });
});
