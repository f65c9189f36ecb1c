import { startTestBackend } from '../support/backend';
import { button, choose, expect, goOffline, group, openTab, signInAs, test, text, textbox } from '../support/browser';
import { makeUser } from '../support/farm';
import { nextMail } from '../support/mail';

const PASSWORD = 'wheat after canola';

async function signUp(page, backend, name: string, email: string) {
  await button(page, 'Create an account').click();
  await textbox(page, 'Your name').fill(name);
  await textbox(page, 'Password').fill(PASSWORD);
  await button(page, 'Send me a code').click();
  await textbox(page, 'Code').fill((await nextMail(backend, email)).code);
  await button(page, 'Create account').click();
}

test('onboarding: a grower starts a farm on an empty server, and a consultant joins from the mail', async ({
  blankDevice,
}) => {
  const empty = await startTestBackend();
  try {
    const grower = await blankDevice();
    await grower.goto(empty.url);
    await textbox(grower, 'Email').fill(' Gail@Example.test ');
    await signUp(grower, empty, 'Gail Grower', 'gail@example.test');

    await expect(text(grower, 'No farms yet')).toBeVisible();
    await button(grower, 'New farm').click();
    await textbox(grower, 'Farm name').fill('Hill Top');
    await choose(grower, 'Time zone', 'Sydney', 'sydney');
    await choose(grower, 'Currency', 'AUD', 'australian');
    await textbox(grower, 'Latitude, longitude').fill('-34.72, 146.51');
    await button(grower, 'Create farm').click();
    await expect(text(grower, 'No fields yet – map your first field')).toBeVisible();

    await openTab(grower, 'More');
    await button(grower, /^Members/).click();
    await button(grower, 'Invite').click();
    await textbox(grower, 'Email').fill('carl@example.test');
    await grower.getByRole('radio', { name: /^Consultant/ }).click();
    await button(grower, 'Send invitation').click();
    await expect(group(grower, 'Invited')).toContainText('carl@example.test');

    const consultant = await blankDevice();
    const { link } = await nextMail(empty, 'carl@example.test');
    await consultant.goto(link.replace(empty.env.PUBLIC_URL, empty.url));
    await expect(text(consultant, 'Gail Grower invited you to Hill Top')).toBeVisible();
    await signUp(consultant, empty, 'Carl Consultant', 'carl@example.test');
    await button(group(consultant, 'Invitation to Hill Top'), 'Accept').click();

    await openTab(consultant, 'Map');
    await button(consultant, 'Hill Top').click();
    await button(consultant, 'Overview').click();
    await expect(group(consultant, 'Contacts')).toContainText('Gail Grower');
    await expect(group(grower, '2 people')).toContainText('Carl Consultant');
    await expect(group(grower, 'Invited')).toBeHidden();
    await Promise.all([grower.close(), consultant.close()]);
  } finally {
    await empty.stop();
  }
});

test('onboarding: wrong, expired and reused codes each say what is the matter', async ({ backend, blankDevice }) => {
  const { email } = await makeUser(backend, 'Fran Forgetful');
  const page = await blankDevice();
  const mailedCode = async () => (await nextMail(backend, email, /^Reset/)).code;
  async function startReset() {
    await textbox(page, 'Email').fill(email);
    await button(page, 'Forgot your password?').click();
    await button(page, 'Send me a code').click();
    await textbox(page, 'New password').fill(PASSWORD);
  }
  async function enter(code: string) {
    await textbox(page, 'Code').fill(code);
    await button(page, 'Set password').click();
  }

  await startReset();
  const first = await mailedCode();
  await enter(first.replace(/^./, (digit) => (digit === '0' ? '1' : '0')));
  await expect(text(page, 'This code is wrong. Use the one in the newest mail.')).toBeVisible();

  await backend.pool.query('UPDATE mail_codes SET expires_at = now() WHERE email = $1', [email]);
  await enter(first);
  await expect(text(page, 'This code has expired. Ask for a new one.')).toBeVisible();

  await button(page, 'Send a new code').click();
  await expect(text(page, 'This code has expired. Ask for a new one.')).toBeHidden();
  const second = await mailedCode();
  await enter(second);
  await button(page, 'Sign out').click();

  await startReset();
  await enter(second);
  await expect(text(page, 'This code has already been used. Sign in, or ask for a new one.')).toBeVisible();
  await page.reload();
  await signInAs(page, { email }, PASSWORD);
  await expect(text(page, 'No farms yet')).toBeVisible();
});

test('with no session and no signal, sign-in says to connect', async ({ blankDevice }) => {
  const page = await blankDevice();
  await goOffline(page);
  await expect(text(page, 'Connect to sign in')).toBeVisible();
});
