import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { startTestBackend } from '../support/backend';
import { makeFarm, makeUser, PASSWORD } from '../support/farm';
import { call, pin, signIn } from '../support/http';
import { nextMail } from '../support/mail';

const NEW_PASSWORD = 'a long new password';

let backend;
before(async () => (backend = await startTestBackend()));
after(() => backend.stop());

const post = (route, data) => call(backend.url, 'POST', route, { data });
const address = () => `${randomUUID()}@example.test`;
const errorOf = (reply) => reply.body.error?.code;
const login = (email, password) => post('/auth/login', { email, password });

async function askCode(route, email, rest = {}) {
  const { ticket } = (await post(route, { email, ...rest })).body;
  const mail = await nextMail(backend, email.trim().toLowerCase(), /^(?!.*was changed)/);
  const confirm = (code = mail.code, password = NEW_PASSWORD) =>
    post(`${route}/confirm`, { ticket, code, password, displayName: ' Nia New ' });
  return { mail, confirm };
}

describe('signing up', () => {
  it('takes an address and a code in any case and spacing', async () => {
    const email = address();
    const { mail, confirm } = await askCode('/auth/sign-up', `  ${email.toUpperCase()} `);
    const { body } = await confirm(` ${mail.code.slice(0, 4)} ${mail.code.slice(4)}\n`);
    assert.deepEqual([body.user.email, body.user.displayName, body.memberships], [email, 'Nia New', []]);
    assert.equal((await login(` ${email.toUpperCase()}`, NEW_PASSWORD)).status, 200);
  });

  it('gives nothing to someone who started first with another person’s address', async () => {
    const email = address();
    const stranger = await askCode('/auth/sign-up', email, { password: 'the first password' });
    const owner = await askCode('/auth/sign-up', email);
    for (let guess = 0; guess < 6; guess++) await stranger.confirm('1');
    assert.equal((await owner.confirm()).status, 200);
    assert.equal((await login(email, 'the first password')).status, 401);
  });

  it('accepts a code once, even when it is sent twice at the same moment', async () => {
    const { confirm } = await askCode('/auth/sign-up', address());
    const replies = await Promise.all([confirm(), confirm()]);
    assert.deepEqual(replies.map(errorOf).sort(), ['code_used', undefined]);
  });

  it('refuses an expired code, and the right one after five wrong ones', async () => {
    const email = address();
    const late = await askCode('/auth/sign-up', email);
    await backend.pool.query('UPDATE mail_codes SET expires_at = now() WHERE email = $1', [email]);
    assert.equal(errorOf(await late.confirm()), 'code_expired');

    const mistyped = await askCode('/auth/sign-up', email);
    for (let guess = 0; guess < 5; guess++) assert.equal(errorOf(await mistyped.confirm('1')), 'code_wrong');
    assert.equal(errorOf(await mistyped.confirm()), 'code_locked');
  });

  it('refuses a short password without spending the code, and anything but one address', async () => {
    const { mail, confirm } = await askCode('/auth/sign-up', address());
    assert.equal((await confirm(mail.code, 'short')).status, 400);
    assert.equal((await confirm()).status, 200);
    for (const email of ['', 'nobody', 'a@example.test, b@example.test', 'a@example.test\nb', 'a\0@example.test'])
      assert.equal((await post('/auth/sign-up', { email })).status, 400);
  });

  it('answers alike whether or not an address has an account, and tells only its owner', async () => {
    const known = (await makeUser(backend, 'Known')).email;
    for (const [route, withCode] of [
      ['/auth/sign-up', [false, true]],
      ['/auth/reset', [true, false]],
    ]) {
      const asked = await Promise.all([askCode(route, known), askCode(route, address())]);
      assert.deepEqual(
        asked.map(({ mail }) => !!mail.code),
        withCode,
      );
      for (let guess = 0; guess < 6; guess++) {
        const [one, other] = await Promise.all(asked.map(({ confirm }) => confirm('1')));
        assert.deepEqual([one.status, one.body.error.message], [other.status, other.body.error.message]);
      }
    }
  });

  it('stops mailing an address that one caller keeps asking for', async () => {
    const email = address();
    for (let count = 0; count < 8; count++) assert.equal((await post('/auth/sign-up', { email })).status, 200);
    assert.equal(errorOf(await post('/auth/sign-up', { email })), 'throttled');
  });
});

describe('passwords', () => {
  it('a reset ends every session and every other code, and is mailed in the user’s language', async () => {
    const user = await makeUser(backend, 'Rita', { locale: 'pt-BR' });
    const device = await signIn(backend.url, user);
    const unused = await askCode('/auth/reset', user.email);
    const { mail, confirm } = await askCode('/auth/reset', user.email, { locale: 'es' });
    assert.equal(mail.subject, 'Redefina sua senha do Fieldfare');
    assert.equal((await confirm()).body.user.id, user.id);

    assert.equal((await device.send('GET', '/me')).status, 401);
    assert.equal((await post('/auth/refresh', device.login)).status, 401);
    assert.equal(errorOf(await unused.confirm()), 'code_expired');
    assert.equal((await login(user.email, PASSWORD)).status, 401);
    assert.equal((await login(user.email, NEW_PASSWORD)).status, 200);
  });

  it('a change needs the current password, and signs out only the other devices', async () => {
    const user = await makeUser(backend, 'Cara');
    const [here, there] = [await signIn(backend.url, user), await signIn(backend.url, user)];
    const change = (currentPassword) => here.send('POST', '/me/password', { currentPassword, password: NEW_PASSWORD });
    assert.equal(errorOf(await change('not it')), 'wrong_password');
    assert.equal((await change(PASSWORD)).status, 204);
    assert.deepEqual([(await here.send('GET', '/me')).status, (await there.send('GET', '/me')).status], [200, 401]);

    const third = await signIn(backend.url, user, NEW_PASSWORD);
    await here.send('POST', '/me/sign-out-others');
    assert.deepEqual([(await here.send('GET', '/me')).status, (await third.send('GET', '/me')).status], [200, 401]);
  });

  it('ten wrong ones hold up that caller alone, and only for a while', async () => {
    const { email } = await makeUser(backend, 'Tess');
    const from = async (remoteAddress, password) =>
      (await backend.app.inject({ method: 'POST', url: '/auth/login', remoteAddress, body: { email, password } }))
        .statusCode;
    for (let guess = 0; guess < 10; guess++) assert.equal(await from('127.0.0.11', 'wrong'), 401);
    assert.equal(await from('127.0.0.11', PASSWORD), 429);
    assert.equal(await from('127.0.0.12', PASSWORD), 200);
    await backend.pool.query('UPDATE throttles SET expires_at = now()');
    assert.equal(await from('127.0.0.11', PASSWORD), 200);
  });
});

describe('an account', () => {
  it('shows a new name and phone number to the rest of the farm', async () => {
    const farm = await makeFarm(backend);
    const grower = await signIn(backend.url, farm.users.grower);
    const { body } = await grower.send('PATCH', '/me', { displayName: 'Gus Green', phone: '+61 400 000 000' });
    assert.deepEqual([body.displayName, body.unitSystem], ['Gus Green', 'metric']);
    const member = (await farm.stored('member')).find(({ role }) => role === 'grower');
    assert.deepEqual([member.displayName, member.phone], ['Gus Green', '+61 400 000 000']);
    for (const displayName of [' ', 'a\0b', 'a\nb'])
      assert.equal((await grower.send('PATCH', '/me', { displayName })).status, 400);
  });

  it('leaves its name on records when deleted, and its address nowhere', async () => {
    const farm = await makeFarm(backend);
    const { email } = farm.users.staff;
    await farm.add('staff', 'pin', pin());
    const staff = await signIn(backend.url, { email });
    assert.equal(errorOf(await staff.send('POST', '/me/delete', { password: 'not it' })), 'wrong_password');
    assert.equal((await staff.send('POST', '/me/delete', { password: PASSWORD })).status, 204);

    assert.equal((await farm.stored('pin'))[0].authorName, 'Sam Staff');
    assert.equal((await farm.stored('member')).length, 4);
    assert.equal(
      (await backend.pool.query('SELECT FROM records WHERE strpos(data::text, $1) > 0', [email])).rowCount,
      0,
    );
    assert.equal((await staff.send('GET', '/me')).status, 401);
    assert.equal((await login(email, PASSWORD)).status, 401);
  });

  it('cannot be deleted by a shared farm’s only manager', async () => {
    const farm = await makeFarm(backend);
    const manager = await signIn(backend.url, farm.users.manager);
    const { body } = await manager.send('POST', '/me/delete', { password: PASSWORD });
    assert.equal(body.error.message, 'Test Farm needs a manager. Make another member its manager first.');
    assert.equal((await manager.send('GET', '/me')).body.memberships.length, 1);
  });

  it('takes with it a farm that nobody else is on', async () => {
    const user = await makeUser(backend, 'Solo');
    const solo = await signIn(backend.url, user);
    const { body: farm } = await solo.send('POST', '/farms', { name: 'Solo', timeZone: 'UTC', currency: 'EUR' });
    assert.equal((await solo.upload('/media', 'note.txt', 'private', { farmId: farm.id })).status, 200);
    assert.equal((await solo.send('POST', '/me/delete', { password: PASSWORD })).status, 204);
    const left = await backend.pool.query(
      `SELECT FROM farms WHERE id = $1 UNION ALL SELECT FROM records WHERE space_id = $1
       UNION ALL SELECT FROM media WHERE farm_id = $1 UNION ALL SELECT FROM organisations WHERE id = $2`,
      [farm.id, user.orgId],
    );
    assert.equal(left.rowCount, 0);
  });
});
