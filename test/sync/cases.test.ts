import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, afterEach, before, beforeEach, describe, it } from 'node:test';
import { actualFrom } from '../../domain/jobs/steps';
import { keepInSync } from '../../src/sync/schedule';
import { startTestBackend } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';
import { pin, signIn } from '../support/http';
import { startWeakLink } from '../support/weak-link';

describe('faults that users of offline farm apps report', () => {
  let backend, farm, link;
  before(async () => (backend = await startTestBackend()));
  after(() => backend.stop());
  beforeEach(async () => ([farm, link] = [await makeFarm(backend), await startWeakLink(backend.url)]));
  afterEach(() => link.stop());

  const deviceOf = (role: string) => openDevice(link.url, farm.users[role], farm.id);
  const failing = (route: string, ...faults) =>
    (link.decide = (request) => (request.includes(route) ? faults.shift() : undefined));
  const stored = async (entity: string, property: string) =>
    (await farm.stored(entity)).map((record) => record[property]);

  it('the server saves a job, the reply is lost, three retries: one job, no conflict, badge clears', async () => {
    const device = await deviceOf('consultant');
    const { id } = await device.save('job', farm.job());
    failing('/sync/outbox', 'lose reply', 'lose reply', 'cut reply');
    for (let attempt = 0; attempt < 3; attempt++) await device.sync();
    assert.equal(device.table('job').syncState(id), 'pending');
    await device.sync();
    assert.deepEqual(await stored('job', 'version'), [1]);
    assert.equal(device.table('job').syncState(id), 'synced');
  });

  for (const [choice, action, rate] of [
    ['keep mine', 'resend', 1.8],
    ['take theirs', 'discard', 1.5],
  ] as const) {
    it(`A sets 1.5 and B sets 1.8 offline, B syncs second; ${choice}: ${rate} everywhere`, async () => {
      const id = await farm.add('consultant', 'job', farm.job({ lines: [farm.line(1.2)] }));
      const [a, b] = [await deviceOf('consultant'), await deviceOf('manager')];
      await a.save('job', { id, lines: [farm.line(1.5)] });
      await b.save('job', { id, lines: [farm.line(1.8)] });
      for (const device of [a, b]) await device.sync();
      await b.restart();
      assert.equal(b.table('job').syncState(id), 'conflict');
      await b.session.editor[action](id);
      for (const device of [b, a]) await device.sync();
      const everywhere = [a.table('job').get(id), b.table('job').get(id), ...(await farm.stored('job'))];
      assert.deepEqual(
        everywhere.map((job) => job.lines[0].rate),
        [rate, rate, rate],
      );
    });
  }

  /** The label's maximum falls while the device is offline, so the server refuses what the device allowed. */
  async function lowerTheLabel() {
    const adviser = await deviceOf('consultant');
    await adviser.save('product', { id: farm.productId, labelMaxRate: 1.6 });
    await adviser.sync();
  }

  it('three unrelated edits, the second rejected: the others sync, the reason shows, Discard restores the record', async () => {
    const id = await farm.add('consultant', 'job', farm.job());
    const device = await deviceOf('manager');
    await lowerTheLabel();
    await device.save('pin', pin('first'));
    await device.save('job', { id, lines: [farm.line(1.9)] });
    await device.save('pin', pin('third'));
    await device.sync();
    assert.deepEqual(await stored('pin', 'note'), ['first', 'third']);
    assert.deepEqual(
      device.outbox.map((entry) => entry.verdict.error.code),
      ['reason_required'],
    );
    await device.session.editor.discard(id);
    assert.equal(device.table('job').get(id).lines[0].rate, 1.5);
    assert.deepEqual(device.outbox, []);
  });

  it('a rejected job holds up only its own comment, which follows once the job is mended', async () => {
    const device = await deviceOf('manager');
    await lowerTheLabel();
    const { id } = await device.save('job', farm.job({ lines: [farm.line(1.9)] }));
    const comment = await device.save('message', { jobId: id, body: 'Before Friday' });
    await device.sync();
    assert.deepEqual(
      [device.table('job').syncState(id), device.table('message').syncState(comment.id)],
      ['failed', 'pending'],
    );
    await device.save('job', { id, lines: [farm.line(1.5)] });
    await device.sync();
    assert.deepEqual(
      [await stored('job', 'version'), await stored('message', 'body'), device.outbox],
      [[1], ['Before Friday'], []],
    );
  });

  it('a draft is created, edited and deleted offline: no job, no error, empty outbox', async () => {
    const device = await deviceOf('consultant');
    const { id } = await device.save('job', farm.job({ status: 'draft' }));
    await device.save('job', { id, notes: 'Second thoughts' });
    await device.remove('job', id);
    await device.sync();
    assert.deepEqual([await farm.stored('job'), device.table('job').all(), device.outbox], [[], [], []]);
    assert.equal(device.session.sync.state.getState().problem, null);
  });

  it('reconnect, foreground and timer fire together on one edit: the version rises by one', async (t) => {
    const id = await farm.add('grower', 'pin', pin());
    const device = await deviceOf('grower');
    await device.save('pin', { id, note: 'Edited' });
    const triggers = [];
    const listen = (listener) => (triggers.push(listener), () => {});
    t.mock.timers.enable({ apis: ['setInterval'] });
    const stop = keepInSync(device.session.sync, { network: { watch: listen }, onForeground: listen });
    for (const fire of triggers) fire(true);
    t.mock.timers.tick(5 * 60_000);
    stop();
    t.mock.timers.reset();
    await new Promise((resolve) =>
      device.session.workspace.state.subscribe(({ outbox }) => outbox.length || resolve(null)),
    );
    assert.deepEqual(await stored('pin', 'version'), [2]);
    assert.equal(link.pushes.length, 1);
  });

  it('a record is edited again while its push is under way: the later edit arrives, with no conflict', async () => {
    const device = await deviceOf('grower');
    const { id } = await device.save('pin', pin('first'));
    link.decide = async () => {
      link.decide = () => undefined;
      await device.save('pin', { id, note: 'later' });
    };
    await device.sync();
    assert.deepEqual([await stored('pin', 'note'), device.outbox], [['later'], []]);
  });

  it('a pin has three photos, the second upload fails, the app restarts: still pending, all three arrive whole', async () => {
    const device = await deviceOf('grower');
    const photos = [1, 2, 3].map(() => randomBytes(300_000));
    const photoKeys = await Promise.all(
      photos.map((bytes) => device.session.media.add({ bytes, name: 'photo.jpg', mimeType: 'image/jpeg' })),
    );
    const { id } = await device.save('pin', pin('Rust', { photoKeys }));
    failing('POST /media', undefined, 'lose request');
    await device.sync();
    await device.restart();
    assert.equal(device.table('pin').syncState(id), 'pending');
    await device.sync();
    assert.equal(device.table('pin').syncState(id), 'synced');
    const colleague = await signIn(backend.url, farm.users.staff);
    for (const [index, key] of photoKeys.entries())
      assert.deepEqual((await colleague.send('GET', `/media/${key}`)).body, photos[index]);
  });

  it('A queues an actual, the session expires, B signs in: B neither sees nor sends it; it syncs when A returns', async () => {
    const tablet = await deviceOf('staff');
    await tablet.save('job', farm.job({ stage: 'actual', status: 'done', fieldIds: [farm.fieldIds[0]] }));
    await backend.pool.query('DELETE FROM sessions WHERE user_id = $1', [farm.users.staff.id]);
    await tablet.sync();
    await tablet.signIn(farm.users.grower);
    await tablet.sync();
    assert.deepEqual([tablet.outbox, tablet.table('job').all(), await farm.stored('job')], [[], [], []]);
    await tablet.gate.signOut();
    await tablet.signIn(farm.users.staff);
    await tablet.sync();
    assert.deepEqual(await stored('job', 'authorId'), [farm.users.staff.id]);
  });

  it('the reply to a token refresh is lost on a weak signal: the user stays signed in', async () => {
    const device = await deviceOf('grower');
    await device.save('pin', pin());
    await backend.pool.query('UPDATE sessions SET access_expires_at = now() WHERE user_id = $1', [
      farm.users.grower.id,
    ]);
    failing('/auth/refresh', 'lose reply', 'cut reply');
    for (let attempt = 0; attempt < 2; attempt++) await device.sync();
    assert.equal(device.outbox.length, 1);
    await device.sync();
    assert.deepEqual(device.outbox, []);
  });

  it('a work order is cancelled while its operator sprays offline: the actual stands', async () => {
    const id = await farm.add('consultant', 'job', farm.job({ stage: 'work_order' }));
    const [office, cab] = [await deviceOf('manager'), await deviceOf('staff')];
    await cab.save('job', actualFrom(cab.table('job').get(id), farm.fieldIds[0]));
    await office.save('job', { id, status: 'cancelled', cancelReason: 'Rain' });
    for (const device of [office, cab]) await device.sync();
    assert.deepEqual(
      (await farm.stored('job')).map((job) => `${job.stage} ${job.status}`),
      ['work_order cancelled', 'actual done'],
    );
    assert.deepEqual(cab.outbox, []);
  });

  it('a form opened before someone else’s edit arrived conflicts with it, and does not overwrite it', async () => {
    const id = await farm.add('grower', 'pin', pin());
    const [mine, theirs] = [await deviceOf('grower'), await deviceOf('manager')];
    const { version } = mine.table('pin').get(id);
    await theirs.save('pin', { id, note: 'Theirs' });
    for (const device of [theirs, mine]) await device.sync();
    await mine.save('pin', { id, version, note: 'Mine' });
    await mine.sync();
    assert.deepEqual([mine.table('pin').syncState(id), await stored('pin', 'note')], ['conflict', ['Theirs']]);
  });
});
