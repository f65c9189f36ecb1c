import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { open, personal, scoped } from './route-rules';
import { callers, makeWorld, startWithRouteTable } from './world';

describe('who may call which route', () => {
  let backend;
  before(async () => (backend = await startWithRouteTable()));
  after(() => backend.stop());

  it('has a rule for every route that the backend registers', () => {
    assert.deepEqual(
      backend.routes.map((route) => route.name).sort(),
      [...open, ...personal, ...Object.keys(scoped)].sort(),
    );
  });

  it('answers 401 without a token on every route that is not open', async () => {
    const farm = await makeWorld(backend);
    for (const { name, method, url } of backend.routes.filter((route) => route.url !== '*')) {
      const { status } = await farm.send('nobody', method, url.replace(/:\w+/g, farm.id));
      assert.equal(status === 401, !open.includes(name), name);
    }
  });

  for (const [name, [expected, prepare]] of Object.entries(scoped)) {
    it(name, async () => {
      const [method, url] = name.split(' ');
      let through = '';
      let farm;
      for (const caller of callers.filter((each) => each !== 'nobody')) {
        farm ??= await makeWorld(backend);
        const given = { id: farm.id, ...(await prepare?.(farm)) };
        const { status } = await farm.send(
          caller,
          method,
          url.replace(/:(\w+)/g, (_, key) => given[key]),
          given.data,
        );
        assert.ok(![400, 401, 429, 500].includes(status), `${caller} got ${status}`);
        if (status === 403) assert.doesNotMatch(caller, /removed|outsider/, 'a stranger learned that this exists');
        if (status === 403 || status === 404) continue;
        through += caller[0].toUpperCase();
        if (method !== 'GET') farm = undefined;
      }
      assert.equal(through, expected);
    });
  }
});
