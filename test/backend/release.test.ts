import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { openPool } from '../../backend/src/database/pool';
import { throwawayStorage } from '../support/backend';
import { spawnBackend } from '../support/backend-process';
import { eventually } from '../support/eventually';
import { makeFarm, PASSWORD } from '../support/farm';
import { call, item, pin, signIn } from '../support/http';
import { nextMail } from '../support/mail';

describe('the release backend', () => {
  let storage, pool, first, second;
  before(async () => {
    storage = await throwawayStorage();
    pool = openPool(storage.env.DATABASE_URL);
    [first, second] = await Promise.all(
      [1, 2].map(() => spawnBackend({ ...storage.env, LOG_LEVEL: 'trace' }, 'source')),
    );
  });
  after(async () => {
    await Promise.all([first.stop('SIGKILL'), second.stop('SIGKILL'), pool.end()]);
    await storage.remove();
  });

  it('migrates once when two start together, and holds no account', async () => {
    const { rows } = await pool.query(
      'SELECT DISTINCT count(*) AS runs, (SELECT count(*) FROM users) AS users FROM migrations GROUP BY name',
    );
    assert.deepEqual(rows, [{ runs: '1', users: '0' }]);
  });

  it('refuses to start without its settings, and names them', () =>
    assert.rejects(
      spawnBackend({ ...storage.env, MEDIA_DIR: '', SMTP_URL: '' }, 'source'),
      /cannot start.*MEDIA_DIR.*SMTP_URL/,
    ));

  it('sets security headers, and lets no other site’s pages read its replies', async () => {
    const { headers } = await fetch(`${first.url}/health`, { headers: { origin: 'https://other.example' } });
    assert.equal(headers.get('access-control-allow-origin'), null);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.match(headers.get('content-security-policy'), /script-src 'self';/);
    assert.match(headers.get('strict-transport-security'), /max-age/);
  });

  it('describes its routes and records', async () => {
    const { paths, components } = (await call(second.url, 'GET', '/openapi.json')).body;
    assert.deepEqual([paths['/auth/login'].post.security, paths['/sync/outbox'].post.security], [[], [{ bearer: [] }]]);
    assert.deepEqual(Object.keys(components.schemas.pin.properties), ['point', 'note', 'photoKeys']);
  });

  it('logs no password, token or code', async () => {
    const post = async (route, data) => (await call(first.url, 'POST', route, { data })).body;
    const email = 'new@example.test';
    const { ticket } = await post('/auth/sign-up', { email });
    const { code } = await nextMail(storage, email);
    const account = await post('/auth/sign-up/confirm', { ticket, code, password: PASSWORD, displayName: 'New' });
    const renewed = await post('/auth/refresh', account);
    await call(first.url, 'GET', '/me', { token: renewed.accessToken });
    await post('/auth/login', { email, password: `${PASSWORD}?` });
    await fetch(`${first.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"password": ${PASSWORD}`,
    });
    await fetch(`${first.url}/machinery/callback?code=a-granted-code&state=a-link-state`);
    await fetch(`${first.url}/openapi.json?code=a-granted-code`);
    await eventually(() => assert.match(first.output.join(), /openapi/));

    const log = first.output.join('\n');
    for (const secret of [
      PASSWORD,
      ticket,
      code,
      account.accessToken,
      account.refreshToken,
      ...Object.values(renewed),
      'a-granted-code',
      'a-link-state',
    ]) {
      assert.doesNotMatch(log, new RegExp(`(?<![\\w.])${secret}(?!\\w)`));
    }
  });

  it('finishes a push under way when told to stop', async () => {
    const farm = await makeFarm({ pool });
    const client = await signIn(second.url, farm.users.grower);
    const holder = await pool.connect();
    await holder.query('BEGIN; LOCK receipts IN SHARE MODE');
    const pushing = client.push(item(farm.id, 'pin', pin()));
    await eventually(async () =>
      assert.equal(
        (
          await pool.query(
            `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
          )
        ).rowCount,
        1,
      ),
    );
    const stopping = second.stop();
    await eventually(() => assert.rejects(fetch(`${second.url}/health`)));
    holder.release(true);
    assert.equal((await pushing)[0].status, 'ok');
    assert.equal(await stopping, 0);
  });
});
