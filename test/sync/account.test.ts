import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { addFarm, addRecords } from '../../dev/demo/tools';
import { changeOwnDetails, forgetLostFarm } from '../../src/sync/account';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm, square } from '../support/farm';
import { item, pin, signIn } from '../support/http';

let backend;
before(async () => (backend = await startTestBackend()));
after(() => backend.stop());

const mentions = (device, words) => [...device.services.values.values()].some((value) => value.includes(words));

describe('an account on a device', () => {
  it('keeps a change of units through a restart, then sends it without undoing another device’s change', async () => {
    const farm = await makeFarm(backend);
    const device = await openDevice(backend.url, farm.users.grower, farm.id);
    await changeOwnDetails(device.session.workspace, { unitSystem: 'imperial' });
    await device.restart();
    const elsewhere = await signIn(backend.url, farm.users.grower);
    await elsewhere.send('PATCH', '/me', { locale: 'es' });
    await device.sync();

    const { user } = (await elsewhere.send('GET', '/me')).body;
    assert.deepEqual([user.unitSystem, user.locale], ['imperial', 'es']);
    assert.deepEqual(device.session.workspace.profile.user, user);
  });

  it('pulls several farms at once, and next whichever the user opens meanwhile', async (t) => {
    const farm = await makeFarm(backend);
    const { consultant } = farm.users;
    const device = await openDevice(backend.url, consultant, farm.id);
    const { api, workspace } = device.session;
    for (let count = 0; count < 9; count++)
      await addFarm(backend.pool, { ...farm, name: `Client ${count}` }, [[consultant, 'consultant']]);

    const request = api.request.bind(api);
    const pulled = new Set();
    let [underWay, most] = [0, 0];
    t.mock.method(api, 'request', async (config) => {
      const farmId = /^\/farms\/(.+)\/changes/.exec(config.url)?.[1];
      if (farmId && pulled.add(farmId).size === 2)
        await workspace.updateProfile({
          currentFarmId: workspace.keptFarms.findLast((kept) => kept.farmId !== farm.id).farmId,
        });
      most = Math.max(most, ++underWay);
      return request(config).finally(() => underWay--);
    });
    await device.sync();
    assert.deepEqual([pulled.size, most], [9, 4]);
    assert.ok([...pulled].indexOf(workspace.profile.currentFarmId) <= 4);
  });

  it('loses a farm at its next contact, but holds unsent work until the user lets it go', async () => {
    const farm = await makeFarm(backend);
    const { staff } = farm.users;
    const [idle, busy] = [await openDevice(backend.url, staff, farm.id), await openDevice(backend.url, staff, farm.id)];
    await busy.save('pin', pin('Broken gate'));
    await (await signIn(backend.url, farm.users.manager)).send('DELETE', `/farms/${farm.id}/members/${staff.id}`);
    await Promise.all([idle.sync(), busy.sync()]);

    assert.equal(mentions(idle, 'Weedaway'), false);
    assert.deepEqual(
      busy.session.workspace.profile.lost.map(({ farmId }) => farmId),
      [farm.id],
    );
    assert.equal(mentions(busy, 'Broken gate'), true);
    await forgetLostFarm(busy.session.workspace, farm.id);
    assert.deepEqual(
      ['Broken gate', 'Weedaway', farm.name].filter((words) => mentions(busy, words)),
      [],
    );
  });

  it('opens and writes to each of forty farms without contacting the server', async () => {
    const first = await makeFarm(backend);
    const { consultant } = first.users;
    const farms = [];
    for (let count = 0; count < 40; count++) {
      const farm = await addFarm(backend.pool, { ...first, name: `Client ${count}` }, [[consultant, 'manager']]);
      await addRecords(backend.pool, consultant, farm.id, 'pin', [pin(farm.name)]);
      farms.push(farm);
    }
    const device = await openDevice(backend.url, consultant, first.id);
    await device.restart();
    device.session.api.request = () => assert.fail('The device asked the server');
    for (const farm of farms) {
      await device.session.editor.save(farm.id, 'pin', pin('Offline'));
      const view = await device.session.workspace.load(farm.id);
      assert.deepEqual(
        [
          view.replica.whole,
          ...view
            .table('pin')
            .all()
            .map(({ note }) => note),
        ],
        [true, farm.name, 'Offline'],
      );
    }
  });
});

describe('deleting a season', () => {
  const dates = { name: 'Spare', startDate: '2020-01-01', endDate: '2020-12-31' };
  const deletion = (farmId, entityId) => item(farmId, 'season', undefined, { entityId, op: 'delete', baseVersion: 1 });

  it('is refused on the device and the server while anything is recorded in it', async () => {
    const farm = await makeFarm(backend);
    const manager = await signIn(backend.url, farm.users.manager);
    const device = await openDevice(backend.url, farm.users.manager, farm.id);
    for (const [entity, payloadFor] of [
      ['job', (seasonId) => farm.job({ seasonId })],
      [
        'field',
        (seasonId) => ({
          name: 'East',
          boundary: square(900, 100),
          seasonId: farm.seasonId,
          otherCrops: [{ seasonId, crop: 'Oats' }],
        }),
      ],
    ]) {
      const seasonId = await farm.add('manager', 'season', dates);
      await farm.add('manager', entity, payloadFor(seasonId));
      await device.sync();
      await assert.rejects(device.remove('season', seasonId), { code: 'season_in_use' }, entity);
      assert.equal((await manager.push(deletion(farm.id, seasonId)))[0].error?.code, 'season_in_use', entity);
    }
  });

  it('leaves a farm its last one', async () => {
    const manager = await signIn(backend.url, (await makeFarm(backend)).users.manager);
    const { body: farm } = await manager.send('POST', '/farms', { name: 'New', timeZone: 'UTC', currency: 'USD' });
    await manager.push(item(farm.id, 'season', dates));
    const seasons = (await manager.pull(farm.id)).records.season;
    const results = await manager.push(...seasons.map(({ id }) => deletion(farm.id, id)));
    assert.deepEqual(
      results.map((result) => result.error?.code ?? result.status),
      ['ok', 'last_season'],
    );
  });
});
