import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { simulate } from '../simulation/simulate';
import { markedEntities } from '../simulation/work';
import { faultKinds } from '../support/weak-link';

const short = { seed: 20_270_107, scenarios: 5, steps: 300 };

describe('random work and faults on three to five devices', () => {
  it('loses nothing and applies nothing twice', async () => {
    const counts = await simulate(short);
    for (const what of [
      ...faultKinds,
      'kills',
      ...markedEntities.map((entity) => `${entity} saves`),
      'conflict decisions',
    ])
      assert.ok(counts[what] > 0, `the run had no ${what}`);
  });

  for (const without of ['idempotency', 'lock'] as const) {
    it(`fails on a backend without its ${without}`, () =>
      assert.rejects(simulate({ ...short, without }), ({ cause }) =>
        /more than once|told otherwise|had not seen/.test(cause.message),
      ));
  }
});
