import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { it } from 'node:test';
import argon2 from 'argon2';
import { readSettings } from '../../backend/src/settings';
import { startBackend } from '../../backend/src/start';
import { recordsOf } from '../../backend/src/sync/repository';
import { runSql } from '../../dev/database';
import { derivedId } from '../../domain/ids';
import { decodeLayer } from '../../domain/layers/file';
import { entities } from '../../domain/records';
import { Gate } from '../../src/store/session';
import { throwawayStorage } from '../support/backend';
import { memoryServices } from '../support/device';
import { PASSWORD } from '../support/farm';
import { signIn } from '../support/http';

for (const format of [1, 2]) {
  it(`opens the database, media, device store and outbox of format ${format}`, async (t) => {
    const folder = `test/fixtures/format-${format}`;
    const storage = await throwawayStorage();
    await runSql(storage.env.DATABASE_URL, readFileSync(`${folder}/database.sql`, 'utf8'));
    cpSync(`${folder}/media`, storage.env.MEDIA_DIR, { recursive: true });
    const backend = await startBackend(readSettings(storage.env));
    t.after(() => backend.stop().then(storage.remove));
    await backend.pool.query('UPDATE users SET password_hash = $1', [await argon2.hash(PASSWORD)]);

    const { farmId, user, values, files } = JSON.parse(readFileSync(`${folder}/device.json`, 'utf8'));
    const services = memoryServices(backend.url);
    const own = (key: string) => key.replace('ACCOUNT', derivedId(backend.url, user.id));
    for (const [key, value] of Object.entries(values)) services.values.set(own(key), value);
    for (const [name, bytes] of Object.entries(files)) services.blobs.set(own(name), Buffer.from(bytes, 'base64'));
    const gate = new Gate(services);
    await gate.signIn(user.email, PASSWORD);
    const { workspace, media, sync } = gate.session;
    const view = await workspace.load(farmId);

    for (const entity of entities) {
      const onServer = await recordsOf(backend.pool, farmId, entity);
      assert.ok(onServer.length > 0, `the fixture has no ${entity}`);
      assert.deepEqual(view.replica.map(entity).byId, new Map(onServer.map((record) => [record.id, record])));
    }
    const pins = () =>
      view
        .table('pin')
        .all()
        .map(({ id, note }) => `${note}: ${view.table('pin').syncState(id)}`);
    assert.deepEqual(pins(), ['Mine: conflict', 'Unsent: pending']);
    const [layer] = view.table('layer').all();
    assert.equal(decodeLayer(await media.bytes(layer.fileKey)).kind, 'yield');

    const names = (fields) => fields.map(({ name, boundary }) => JSON.stringify([name, boundary])).sort();
    const shown = names(view.table('field').all());
    await sync.syncAll();
    assert.deepEqual(names(await recordsOf(backend.pool, farmId, 'field')), shown);
    assert.deepEqual(pins(), ['Mine: conflict', 'Unsent: synced']);
    const client = await signIn(backend.url, user);
    const download = async (fileKey: string) => (await client.send('GET', `/media/${fileKey}`)).body;
    assert.equal(String(await download(view.table('pin').all()[1].photoKeys[0])), 'a photo');
    assert.deepEqual(await download(layer.fileKey), await media.bytes(layer.fileKey));
  });
}
