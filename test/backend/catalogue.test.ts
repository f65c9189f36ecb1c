import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { addFarm } from '../../dev/demo/tools';
import { startTestBackend } from '../support/backend';
import { makeFarm, makeUser } from '../support/farm';
import { item, signIn } from '../support/http';

describe('an organisation’s catalogue', () => {
  let backend;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.stop());

  it('reaches a farm that its consultant joins, and follows later edits', async () => {
    const farm = await makeFarm(backend);
    const client = await makeUser(backend, 'Client');
    const other = await addFarm(backend.pool, { ...farm, orgId: client.orgId }, [
      [client, 'manager'],
      [farm.users.consultant, 'consultant'],
    ]);
    const reader = await signIn(backend.url, client);
    const first = await reader.pull(other.id);
    assert.deepEqual(
      first.records.product.map((product) => product.name),
      ['Weedaway'],
    );

    const consultant = await signIn(backend.url, farm.users.consultant);
    await consultant.push(
      item(farm.id, 'product', { name: 'Renamed' }, { entityId: farm.productId, op: 'update', baseVersion: 1 }),
    );
    const next = await reader.pull(other.id, { since: first.cursor });
    assert.deepEqual(
      next.records.product.map((product) => [product.name, product.version]),
      [['Renamed', 2]],
    );
  });

  it('shows a template to its author alone, and once shared to their organisation alone', async () => {
    const farm = await makeFarm(backend);
    await farm.add('consultant', 'template', { name: 'Private' });
    await farm.add('consultant', 'template', { name: 'Shared', sharedWithOrg: true });
    const seenBy = async (role) =>
      (await (await signIn(backend.url, farm.users[role])).pull(farm.id)).records.template.map(({ name }) => name);
    assert.deepEqual(await seenBy('consultant'), ['Private', 'Shared']);
    assert.deepEqual(await seenBy('precision'), ['Shared']);
    assert.deepEqual(await seenBy('manager'), []);
  });
});
