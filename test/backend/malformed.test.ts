import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import fc from 'fast-check';
import { readPayload } from '../../domain/records/validate';
import { item, pin } from '../support/http';
import { form, makeWorld, specimens, startWithRouteTable } from './access/world';

const seed = 20_270_107;
const awkwardText = [
  '',
  ' ',
  '\u0000',
  'a\u0000b@example.test',
  '\ud800',
  "'; DROP TABLE records; --",
  '__proto__',
  'constructor',
  'x'.repeat(5000),
];
const awkwardDates = [
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '9999-12-31T23:59:59Z',
  '2016-12-31T23:59:60Z',
  '2027-01-01 00:00:00+01',
];
const odd = fc.oneof(
  fc.constantFrom(...awkwardText, ...awkwardDates, null, true, 0, -1, 1e-300, 1e12, 1e308, [], [[]], [null], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Every place in a value, as a path of keys. */
const placesIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[key], ...placesIn(value[key]).map((rest) => [key, ...rest])])
    : [];

function withValueAt(original, path, value) {
  const copy = structuredClone(original);
  path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = value;
  return copy;
}

describe('malformed requests', () => {
  let backend;
  before(async () => (backend = await startWithRouteTable()));
  after(() => backend.stop());

  it('never get a 500 from any route', async () => {
    for (const { name, method, url, schema } of backend.routes.filter((route) => route.url !== '*')) {
      const farm = await makeWorld(backend);
      const usual = {
        email: 'a@example.test',
        role: 'staff',
        timeZone: 'UTC',
        currency: 'USD',
        locale: 'en',
        unitSystem: 'metric',
        code: '123456',
        ticket: farm.id,
        id: farm.id,
        location: null,
      };
      /** Usual values with one odd one among them, so that the request gets past the schema as often as it can. */
      const nearly = (object) => {
        const keys = Object.keys(object?.properties ?? { other: 1 });
        const rest = Object.fromEntries(
          (object?.required ?? []).map((key) => [key, key in usual ? usual[key] : 'Some ordinary text']),
        );
        return fc.tuple(fc.constantFrom(...keys), odd).map(([key, value]) => ({ ...rest, [key]: value }));
      };
      const body =
        method === 'GET'
          ? fc.constant(undefined)
          : fc.oneof(
              { weight: 6, arbitrary: nearly(schema?.body) },
              odd,
              odd.map((farmId) => form({ farmId: JSON.stringify(farmId) })),
            );
      const param = fc.oneof(
        { weight: 6, arbitrary: fc.constant(farm.id) },
        fc.constantFrom('%00', '%E0', 'x', farm.id.toUpperCase()),
      );
      const holds = fc.asyncProperty(param, nearly(schema?.querystring), body, async (id, query, data) => {
        const search = new URLSearchParams(
          Object.entries(query).map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)]),
        );
        const { status } = await farm.send('manager', method, `${url.replace(/:\w+|\*/g, id)}?${search}`, data);
        assert.ok(status < 500, `${name} answered ${status}`);
      });
      await fc.assert(holds, { seed, numRuns: 40, endOnFailure: true });
    }
  });

  it('never get a 500 from a record with any one value wrong', async () => {
    const farm = await makeWorld(backend);
    const kinds = {
      ...(await specimens(farm)),
      applied: async () => [
        'job',
        farm.job({ stage: 'actual', status: 'done', fieldIds: [farm.fieldIds[0]], spray: {} }),
      ],
    };
    for (const make of Object.values(kinds)) {
      const [entity, bare] = await make();
      const payload = readPayload(entity, bare);
      for (const path of placesIn(payload)) {
        const values = [
          ...awkwardText,
          ...awkwardDates,
          ...fc.sample(odd, { seed: seed + path.join().length, numRuns: 15 }),
        ];
        const items = values.map((value) => item(farm.id, entity, withValueAt(payload, path, value)));
        assert.equal(
          (await farm.send('manager', 'POST', '/sync/outbox', { items })).status,
          200,
          `${entity} ${path.join('.')}`,
        );
      }
    }
    for (const route of ['changes', 'archive'])
      assert.equal((await farm.send('manager', 'GET', `/farms/${farm.id}/${route}`)).status, 200);
  });

  it('keep awkward text exactly as it was typed', async () => {
    const farm = await makeWorld(backend);
    const notes = [...awkwardText, 'line\nbreak\u2028', '{"a",\\N}'];
    await farm.send('grower', 'POST', '/sync/outbox', { items: notes.map((note) => item(farm.id, 'pin', pin(note))) });
    const { body } = await farm.send('staff', 'GET', `/farms/${farm.id}/changes`);
    assert.deepEqual(
      body.records.pin.map((record) => record.note),
      notes,
    );
  });
});
