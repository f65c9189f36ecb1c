import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { queueMail } from '../../backend/src/mail/queue';
import { readSettings } from '../../backend/src/settings';
import { startBackend } from '../../backend/src/start';
import { startTestBackend } from '../support/backend';
import { eventually } from '../support/eventually';

describe('the mail queue', () => {
  const tried = [];
  const delivered = [];
  const count = (list, name) => list.filter((address) => address === `${name}@example.test`).length;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      tried.push(address);
      const busy = address.startsWith('full') || (address.startsWith('busy') && count(tried, 'busy') === 1);
      const responseCode = address.startsWith('unknown') ? 550 : busy && 451;
      done(responseCode ? Object.assign(new Error('Not now'), { responseCode }) : undefined);
    },
    onData(stream, { envelope }, done) {
      delivered.push(envelope.rcptTo[0].address);
      stream.resume().on('end', done);
    },
  });
  let backend;
  before(async () => {
    await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
    backend = await startTestBackend({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  });
  after(async () => {
    await backend.stop();
    await new Promise((closed) => smtp.close(closed));
  });

  const send = (name) => queueMail(backend.pool, `${name}@example.test`, { subject: 'Hello', body: 'Hello' }, '1 hour');
  const emptied = () =>
    eventually(async () => assert.equal((await backend.pool.query('SELECT FROM mail_queue')).rowCount, 0));

  it('tries again after a passing failure, but not for an address that does not exist', async () => {
    await Promise.all([send('busy'), send('unknown')]);
    await emptied();
    assert.deepEqual([count(tried, 'busy'), count(delivered, 'busy')], [2, 1]);
    assert.deepEqual([count(tried, 'unknown'), count(delivered, 'unknown')], [1, 0]);
  });

  it('forgets mail that expired while it could not be sent', async () => {
    await send('full');
    await eventually(() => assert.ok(count(tried, 'full')));
    await backend.pool.query('UPDATE mail_queue SET expires_at = now()');
    await emptied();
    assert.equal(count(delivered, 'full'), 0);
  });

  it('sends each mail once when two servers share the queue', async (test) => {
    const second = await startBackend(readSettings(backend.env));
    test.after(() => second.stop());
    const names = Array.from({ length: 20 }, (_, index) => `grower${index}`);
    await Promise.all(names.map(send));
    await emptied();
    assert.deepEqual(
      names.filter((name) => count(delivered, name) !== 1),
      [],
    );
  });
});
