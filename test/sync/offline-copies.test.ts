import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { sheetOf } from '../../domain/library';
import { Refusal } from '../../domain/refusal';
import { ApiClient } from '../../src/http/client';
import { freeFilesOfDepartedFarms, freeSpareFiles, removeDownloads, surveyFiles } from '../../src/store/file-space';
import { keepPapersFresh } from '../../src/store/kept-papers';
import { MediaStore } from '../../src/store/media';
import { Prefetcher } from '../../src/store/prefetcher';
import { Shelf } from '../../src/store/shelf';
import { startTestBackend } from '../support/backend';
import { memoryServices, openDevice } from '../support/device';
import { eventually } from '../support/eventually';
import { makeFarm } from '../support/farm';
import { pin } from '../support/http';

const backend = await startTestBackend();
after(() => backend.stop());

const addFile = (device, text: string | Buffer) =>
  device.session.media.add({ name: 'a.pdf', mimeType: 'application/pdf', bytes: Buffer.from(text) });

async function setUp() {
  const farm = await makeFarm(backend);
  const consultant = await openDevice(backend.url, farm.users.consultant, farm.id);
  async function attachLabel(text: string) {
    const labelDocKey = await addFile(consultant, text);
    await consultant.save('product', { id: farm.productId, labelDocKey });
    await consultant.sync();
    return labelDocKey;
  }
  const firstKey = await attachLabel('first label');
  const grower = await openDevice(backend.url, farm.users.grower, farm.id);
  const label = () => sheetOf(grower.table('product').get(farm.productId), 'label');
  return { farm, consultant, grower, attachLabel, firstKey, label };
}

test('a kept label is refreshed, and its old copy stays until the new one is whole', async (t) => {
  const { consultant, grower, attachLabel, firstKey, label } = await setUp();
  await grower.session.media.copies.keep([label()]);
  await grower.restart();
  const { media, sync } = grower.session;
  t.after(keepPapersFresh(grower.session));
  sync.state.setState({ online: true });
  await eventually(() => assert.equal(media.copies.bestFile(label()), firstKey));

  const stuck = t.mock.method(consultant.session.media, 'upload', () =>
    Promise.reject(new Refusal('unreachable', 'No signal', undefined, 0)),
  );
  const fetches = t.mock.method(media, 'fetch');
  const secondKey = await attachLabel('second label');
  await grower.sync();
  await eventually(() => assert.notEqual(fetches.mock.callCount(), 0));
  await assert.rejects(fetches.mock.calls[0].result, { code: 'file_not_uploaded' });
  await freeSpareFiles(grower.session);
  assert.deepEqual([label().fileKey, media.copies.bestFile(label())], [secondKey, firstKey]);

  stuck.mock.restore();
  await consultant.sync();
  await eventually(() => assert.deepEqual([...media.state.getState().held.keys()], [secondKey]));
  assert.equal(Buffer.from(await media.bytes(secondKey)).toString(), 'second label');
});

test('a download that is cut short, shortened or not from our server is never kept', async (t) => {
  const replies = {
    cut: (reply) =>
      reply.writeHead(200, { 'content-length': 9, 'x-file-size': 9 }).write('half', () => reply.destroy()),
    shortened: (reply) => reply.writeHead(200, { 'x-file-size': 9 }).end('half'),
    portal: (reply) => reply.end('<html>Sign in to this Wi-Fi</html>'),
    whole: (reply) => reply.writeHead(200, { 'x-file-size': 5 }).end('whole'),
  };
  const server = createServer((request, reply) => replies[request.url.split('/').at(-1)](reply));
  t.after(() => server.close().closeAllConnections());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const services = memoryServices(`http://127.0.0.1:${server.address().port}`);
  const api = new ApiClient({ ...services, tokens: { accessToken: 'a', refreshToken: 'r' } });
  const media = new MediaStore(services, 'me', await Shelf.open(services.storage, 'me'), api);

  await assert.rejects(media.fetch('cut'));
  await assert.rejects(media.fetch('shortened'), { code: 'download_broken' });
  await assert.rejects(media.fetch('portal'), { code: 'download_broken' });
  await media.fetch('whole');
  assert.deepEqual([...services.blobs.keys()], ['me/whole']);
  assert.equal(media.state.getState().progress.size, 0);
});

test('a large file comes in pieces and an empty one at once, both unchanged', async () => {
  const { consultant, grower } = await setUp();
  const { media } = grower.session;
  const contents = [randomBytes(20_000_001), Buffer.alloc(0)];
  const photoKeys = await Promise.all(contents.map((bytes) => addFile(consultant, bytes)));
  await consultant.save('pin', pin('Drone survey', { photoKeys }));
  await consultant.sync();
  const progress = [];
  media.state.subscribe((state) => progress.push(...state.progress.values()));

  assert.equal(Buffer.compare(await media.bytes(photoKeys[0]), contents[0]), 0);
  assert.deepEqual(
    progress,
    progress.toSorted((a, b) => a - b),
  );
  assert.equal((await media.bytes(photoKeys[1])).length, 0);
});

test('freeing space spares unsent work, half-typed forms and what is kept offline', async () => {
  const { consultant, grower, firstKey, label } = await setUp();
  const [viewed, neededForWork] = [await addFile(consultant, 'viewed'), await addFile(consultant, 'layer')];
  await consultant.save('pin', pin('Theirs', { photoKeys: [viewed, neededForWork] }));
  await consultant.sync();
  await grower.sync();
  for (const fileKey of [firstKey, viewed, neededForWork]) await grower.session.media.fetch(fileKey);

  const unsent = await addFile(grower, 'unsent');
  await grower.save('document', { title: 'Unsent', fileKey: unsent });
  const halfTyped = await addFile(grower, 'half-typed');
  await grower.session.workspace.shelf.keep('some-form', { values: { photoKeys: [halfTyped] } });
  const abandoned = await addFile(grower, 'abandoned');
  await grower.restart();
  const inOpenForm = await addFile(grower, 'open form');
  const { media } = grower.session;
  media.ahead.want('layers', [neededForWork]);
  const held = () => new Set([...grower.services.blobs.keys()].map((name) => name.split('/').at(-1)));

  const { spare, downloads } = await surveyFiles(grower.session);
  assert.deepEqual([spare.fileKeys, spare.bytes, downloads.fileKeys], [[viewed, abandoned], 15, [firstKey]]);
  await freeSpareFiles(grower.session);
  assert.deepEqual(held(), new Set([firstKey, neededForWork, unsent, halfTyped, inOpenForm]));
  assert.equal(media.isWaiting(abandoned), false);

  await removeDownloads(grower.session);
  assert.deepEqual(held(), new Set([neededForWork, unsent, halfTyped, inOpenForm]));
  assert.equal(media.copies.isKept(label()), false);
  await grower.sync();
  assert.deepEqual(grower.outbox, []);
});

test('a farm’s files leave the device with it', async () => {
  const { farm, grower, firstKey, label } = await setUp();
  const { media, workspace } = grower.session;
  await media.copies.keep([label()]);
  await media.fetch(firstKey);
  freeFilesOfDepartedFarms(grower.session);
  assert.equal(grower.services.blobs.size, 1);

  await workspace.updateProfile({ switchedOff: [farm.id] });
  await workspace.eraseFarm(farm.id);
  await eventually(() => assert.equal(grower.services.blobs.size, 0));
});

test('files are fetched ahead three at a time, only online, and one that fails holds up no other', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const settle = () => new Promise(setImmediate);
  const [held, asked, answers] = [new Set(), [], new Map()];
  const ahead = new Prefetcher({
    listed: Promise.resolve(),
    holds: (key) => held.has(key),
    fetch: (key) =>
      new Promise((resolve, reject) => {
        asked.push(key);
        answers.set(key, (works) => (works ? resolve(held.add(key)) : reject(new Error('Not there'))));
      }),
  });
  ahead.want('test', ['a', 'b', 'c', 'd']);
  await settle();
  assert.deepEqual(asked, []);

  ahead.setOnline(true);
  await settle();
  assert.deepEqual(asked, ['a', 'b', 'c']);
  answers.get('a')(false);
  answers.get('b')(true);
  await settle();
  assert.deepEqual(asked, ['a', 'b', 'c', 'd']);
  t.mock.timers.tick(2000);
  await settle();
  assert.deepEqual(asked, ['a', 'b', 'c', 'd', 'a']);
});
