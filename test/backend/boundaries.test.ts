import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestBackend } from '../support/backend';
import { makeFarm, makeUser } from '../support/farm';
import { polygon, ring, route, squareRing } from '../support/ground';
import { call, item, signIn } from '../support/http';

const tiles = { url: 'https://tiles.fieldfare.test/{z}/{x}/{y}.png', attribution: 'Test tiles' };
const backend = await startTestBackend({ MAP_TILE_URL: tiles.url, MAP_TILE_ATTRIBUTION: tiles.attribution });
after(() => backend.stop());
const farm = await makeFarm(backend);
const [manager, staff] = [await signIn(backend.url, farm.users.manager), await signIn(backend.url, farm.users.staff)];
const preview = (client, name, content) => client.upload(`/farms/${farm.id}/imports/boundaries`, name, content);
const field = (boundary, rest = {}) =>
  item(farm.id, 'field', { name: 'New', seasonId: farm.seasonId, boundary, ...rest });

test('any member may preview a file, which changes no record', async () => {
  const file = JSON.stringify([polygon(squareRing(200)), polygon(squareRing(9))]);
  const { status, body } = await preview(staff, 'Lease.geojson', file);

  assert.equal(status, 200);
  assert.deepEqual(
    body.fields.map(({ name, areaHa }) => [name, Math.round(areaHa)]),
    [['Lease 1', 4]],
  );
  assert.deepEqual(body.skipped, [
    { name: 'Lease 2', code: 'boundary_too_small', reason: 'A field must cover at least 0.01 ha.' },
  ]);
  assert.equal((await farm.stored('field')).length, 2);
  const outsider = await signIn(backend.url, await makeUser(backend, 'Olive Outsider'));
  assert.equal((await preview(outsider, 'Lease.geojson', file)).status, 404);
});

test('a file that cannot be used gets a message naming the cause', async () => {
  const { status, body } = await preview(manager, 'fields.shp', 'anything');
  assert.equal(status, 422);
  assert.match(body.error.message, /Zip the \.shp, \.dbf and \.prj together/);
});

test('the server closes and measures a boundary itself, and refuses one that crosses itself', async () => {
  const unclosed = field(polygon(squareRing(100).slice(0, -1)), { areaHa: 99 });
  const results = await manager.push(unclosed, field(polygon(ring(...route('0,0 300,60 300,0 0,300')))));
  const stored = (await farm.stored('field')).find(({ id }) => id === unclosed.entityId);

  assert.deepEqual(
    results.map(({ status, error }) => error?.code ?? status),
    ['ok', 'boundary_crosses_itself'],
  );
  assert.deepEqual(stored.boundary, polygon(squareRing(100)));
  assert.equal(stored.areaHa.toFixed(3), '1.000');
});

test('staff may save a draft field, but not an active one', async () => {
  const results = await staff.push(...['draft', 'active'].map((status) => field(polygon(squareRing(100)), { status })));
  assert.deepEqual(
    results.map(({ status }) => status),
    ['ok', 'rejected'],
  );
});

test('browsers are told of the base map without signing in', async () => {
  assert.deepEqual((await call(backend.url, 'GET', '/map/tiles')).body, tiles);
});
