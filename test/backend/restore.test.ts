import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { it } from 'node:test';
import { promisify } from 'node:util';
import { readSettings } from '../../backend/src/settings';
import { startBackend } from '../../backend/src/start';
import { recordsOf } from '../../backend/src/sync/repository';
import { startTestBackend, throwawayStorage } from '../support/backend';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';
import { pin, signIn } from '../support/http';
import { startWeakLink } from '../support/weak-link';

/** What `npm run backup` and `npm run restore` run. */
const admin = (env, ...args: string[]) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'backend/src/admin.ts', ...args], {
    env: { ...process.env, ...env },
  });

it('after a restore, devices offer what the backup lacks and carry on', async (t) => {
  const [lost, fresh, scratch] = await Promise.all([
    startTestBackend(),
    throwawayStorage(),
    mkdtemp(path.join(tmpdir(), 'fieldfare-backup-')),
  ]);
  const link = await startWeakLink(lost.url);
  let restored;
  t.after(async () => {
    link.stop();
    await Promise.all([lost.stop(), restored?.stop(), rm(scratch, { recursive: true })]);
    await fresh.remove();
  });

  const farm = await makeFarm(lost);
  const deviceOf = (role) => openDevice(link.url, farm.users[role], farm.id);
  const photos = [randomBytes(1000), randomBytes(1000)];
  const grower = await deviceOf('grower');
  const withPhoto = async (note, bytes) =>
    grower.save(
      'pin',
      pin(note, { photoKeys: [await grower.session.media.add({ bytes, name: 'a.jpg', mimeType: 'image/jpeg' })] }),
    );
  const early = await withPhoto('in the backup', photos[0]);
  const contested = await grower.save('pin', pin('contested'));
  await grower.sync();
  const consultant = await deviceOf('consultant');

  const folder = path.join(scratch, 'monday');
  await admin(lost.env, 'backup', folder);
  const late = await withPhoto('after the backup', photos[1]);
  await grower.save('pin', { id: contested.id, note: 'lost second version' });
  await grower.sync();
  const manager = await deviceOf('manager');
  await grower.save('pin', { id: contested.id, note: 'built on the lost version' });

  await assert.rejects(admin(lost.env, 'restore', folder), /not empty/);
  await admin(fresh.env, 'restore', folder);
  restored = await startBackend(readSettings(fresh.env));
  link.target = restored.url;
  const notes = async () => (await recordsOf(restored.pool, farm.id, 'pin')).map((record) => record.note).sort();

  await consultant.save('pin', { id: contested.id, note: 'another second version' });
  for (const device of [consultant, grower, manager]) await device.sync();
  // The backup does not know the manager's session.
  await manager.signIn(farm.users.manager);
  await manager.sync();
  assert.deepEqual(await notes(), ['another second version', 'in the backup']);
  const verdicts = (device) =>
    Object.fromEntries(device.outbox.map(({ item, verdict }) => [item.entityId, verdict.status]));
  assert.deepEqual(verdicts(grower), { [late.id]: 'offered', [contested.id]: 'conflict' });

  for (const { id } of [late, contested]) await grower.session.editor.resend(id);
  for (const device of [grower, manager]) await device.sync();
  assert.deepEqual(await notes(), ['after the backup', 'built on the lost version', 'in the backup']);
  assert.deepEqual([verdicts(grower), verdicts(manager)], [{}, { [contested.id]: 'offered' }]);
  const staff = await signIn(restored.url, farm.users.staff);
  for (const [index, record] of [early, late].entries())
    assert.deepEqual((await staff.send('GET', `/media/${record.photoKeys[0]}`)).body, photos[index]);
});
