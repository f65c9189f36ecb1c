import assert from 'node:assert/strict';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { after, test } from 'node:test';
import { pathOf, sweepPartials } from '../../backend/src/media/disk';
import { limits } from '../../domain/limits';
import { startTestBackend } from '../support/backend';
import { eventually } from '../support/eventually';
import { makeFarm } from '../support/farm';
import { call, item, pin, signIn } from '../support/http';

const backend = await startTestBackend();
after(() => backend.stop());
const { MEDIA_DIR } = backend.env;
const farm = await makeFarm(backend);
const otherFarm = await makeFarm(backend);
const [grower, staff, manager, outsider] = await Promise.all(
  [farm.users.grower, farm.users.staff, farm.users.manager, otherFarm.users.manager].map((user) =>
    signIn(backend.url, user),
  ),
);

const upload = (client, bytes, { name = 'a.bin', type = undefined, ...fields } = {}) =>
  client.upload('/media', name, bytes, { farmId: farm.id, ...fields }, type);
const fetchFile = (client, fileKey) => client.send('GET', `/media/${fileKey}`);
const storedAt = (bytes) => pathOf(MEDIA_DIR, createHash('sha256').update(bytes).digest('hex'));
const partials = () => readdir(path.join(MEDIA_DIR, 'partial'));

const multipart = { 'content-type': 'multipart/form-data; boundary=cut' };
const formUpTo = (fileKey: string, fileHeaders: string) =>
  Object.entries({ farmId: farm.id, fileKey })
    .map(([name, value]) => `--cut\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`)
    .join('') + `--cut\r\nContent-Disposition: form-data; name="file"${fileHeaders}\r\n\r\n`;
const asGrower = { ...multipart, authorization: `Bearer ${grower.login.accessToken}` };

test('a file is for those who may see the record that names it, for as long as one does', async () => {
  const bytes = randomBytes(300_000);
  const { fileKey } = (await upload(grower, bytes)).body;
  assert.equal((await fetchFile(staff, fileKey)).status, 404);

  const create = item(farm.id, 'document', { title: 'Soil test', fileKey });
  await grower.push(create);
  const reply = await fetchFile(staff, fileKey);
  assert.deepEqual(reply.body, bytes);
  assert.equal(reply.headers.get('x-file-size'), '300000');
  assert.equal((await fetchFile(outsider, fileKey)).status, 404);
  assert.equal((await call(backend.url, 'GET', `/media/${fileKey}`)).status, 401);

  const [stolen] = await outsider.push(item(otherFarm.id, 'pin', pin('Mine now', { photoKeys: [fileKey] })));
  assert.equal(stolen.status, 'rejected');

  await grower.push(item(farm.id, 'document', undefined, { entityId: create.entityId, op: 'delete', baseVersion: 1 }));
  assert.equal((await fetchFile(staff, fileKey)).status, 404);
});

test('staff get neither the record nor the file of someone else’s invoice', async () => {
  const { fileKey } = (await upload(grower, randomBytes(10))).body;
  const invoice = item(farm.id, 'document', { title: 'Urea', category: 'finance', fileKey });
  const docket = item(farm.id, 'document', { title: 'Fuel', category: 'finance', fileKey: randomUUID() });
  await Promise.all([grower.push(invoice), staff.push(docket)]);

  const titles = (await staff.pull(farm.id)).records.document.map((document) => document.title);
  assert.deepEqual(titles, ['Fuel']);
  assert.equal((await fetchFile(staff, fileKey)).status, 404);
  assert.equal((await fetchFile(manager, fileKey)).status, 200);
});

test('an upload can be retried, but a taken key cannot be overwritten', async () => {
  const [bytes, other, fileKey] = [randomBytes(1000), randomBytes(1000), randomUUID()];
  const retries = await Promise.all([1, 2, 3].map(() => upload(grower, bytes, { fileKey })));
  assert.deepEqual(
    retries.map((reply) => reply.body),
    [{ fileKey }, { fileKey }, { fileKey }],
  );

  assert.equal((await upload(staff, other, { fileKey })).body.error.code, 'file_key_taken');
  assert.equal((await upload(grower, other, { fileKey })).status, 409);
  assert.equal((await upload(outsider, bytes, { fileKey, farmId: otherFarm.id })).status, 409);
  assert.deepEqual((await fetchFile(grower, fileKey)).body, bytes);
  assert.equal(existsSync(storedAt(other)), false);
});

test('nobody can slip a file in under the key of a photo that is still on its way', async () => {
  const [bytes, fileKey] = [randomBytes(1000), randomUUID()];
  await grower.push(item(farm.id, 'pin', pin('Rust', { photoKeys: [fileKey] })));
  await staff.push(item(farm.id, 'pin', pin('Also mine', { photoKeys: [fileKey] })));

  assert.equal((await upload(staff, randomBytes(10), { fileKey })).status, 409);
  assert.equal((await upload(grower, bytes, { fileKey })).status, 200);
  assert.deepEqual((await fetchFile(manager, fileKey)).body, bytes);
});

test('an uploaded page or SVG comes back as bytes to save, never as a page', async () => {
  for (const [name, type, served] of [
    ['page.html', 'text/html', 'application/octet-stream'],
    ['logo.svg', 'image/svg+xml', 'application/octet-stream'],
    ['feed.xml', 'Application/XHTML+xml', 'application/octet-stream'],
    ['label.pdf', 'application/pdf', 'application/pdf'],
  ]) {
    const { fileKey } = (await upload(grower, '<script>alert(1)</script>', { name, type })).body;
    const { headers } = await fetchFile(grower, fileKey);
    assert.equal(headers.get('content-type'), served);
    assert.match(headers.get('content-disposition'), /^attachment;/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.match(headers.get('content-security-policy'), /^sandbox;/);
  }
});

test('odd file names and types are stored plainly, and the file still downloads', async () => {
  for (const [fileHeaders, expected] of [
    [`; filename*=UTF-8''an%C3%A1lise%20%F0%9F%8C%BE.pdf`, 'análise 🌾.pdf'],
    [`; filename*=UTF-8''a%00b%E2%80%AE%22%3B.txt`, 'ab";.txt'],
    ['; filename="../../outside.txt"\r\nContent-Type: no type at all ✓', 'outside.txt'],
    [`; filename="${'n'.repeat(3000)}.pdf"`, `${'n'.repeat(196)}.pdf`],
    ['\r\nContent-Type: application/octet-stream', 'file'],
  ]) {
    const fileKey = randomUUID();
    const body = `${formUpTo(fileKey, fileHeaders)}hello\r\n--cut--\r\n`;
    assert.equal((await fetch(`${backend.url}/media`, { method: 'POST', headers: asGrower, body })).status, 200);
    const { rows } = await backend.pool.query('SELECT name FROM media WHERE file_key = $1', [fileKey]);
    assert.equal(rows[0].name, expected);
    assert.equal(String((await fetchFile(grower, fileKey)).body), 'hello');
  }
});

test('an upload that is cut off leaves nothing behind, and can be sent again', async () => {
  const fileKey = randomUUID();
  const sending = request(`${backend.url}/media`, { method: 'POST', headers: asGrower }).on('error', () => {});
  sending.write(formUpTo(fileKey, '; filename="a.bin"') + 'x'.repeat(200_000));
  await eventually(async () => assert.equal((await partials()).length, 1));
  assert.equal((await fetchFile(grower, fileKey)).status, 404);

  sending.destroy();
  await eventually(async () => assert.deepEqual(await partials(), []));
  assert.equal((await fetchFile(grower, fileKey)).status, 404);
  assert.equal((await upload(grower, 'whole', { fileKey })).status, 200);
});

test('a file over the limit, or for another farm, is refused and not kept', async () => {
  const tooLarge = await upload(grower, Buffer.alloc(limits.uploadBytes + 1));
  assert.equal(tooLarge.status, 413);
  assert.match(tooLarge.body.error.message, /100 MB/);

  const bytes = randomBytes(5_000_000);
  assert.equal((await upload(outsider, bytes)).status, 404);
  assert.equal((await upload(grower, bytes, { fileKey: '../secret' })).status, 400);
  assert.equal(existsSync(storedAt(bytes)), false);
  assert.deepEqual(await partials(), []);
});

test('a file that has gone from the disk answers 404', async () => {
  const bytes = randomBytes(20);
  const { fileKey } = (await upload(grower, bytes)).body;
  await rm(storedAt(bytes));
  assert.equal((await fetchFile(grower, fileKey)).body.error.code, 'not_found');
});

test('only half-written files older than a day are swept', async () => {
  const [stale, recent] = ['stale', 'recent'].map((name) => path.join(MEDIA_DIR, 'partial', name));
  await Promise.all([writeFile(stale, 'x'), writeFile(recent, 'x')]);
  await utimes(stale, 0, 0);
  await sweepPartials(MEDIA_DIR);
  assert.deepEqual(await partials(), ['recent']);
});
