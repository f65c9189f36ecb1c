import { button, expect, goOffline, goOnline, openTab, restart, signInAs, test, text } from '../support/browser';
import { jobCard, startRecommendation, submitJob } from '../support/job-steps';

test('the release app contacts only its own backend', async ({ backend, browser, farm }) => {
  await farm.add('consultant', 'job', farm.job());
  // Without the content security policy, so that an attempt would show instead of being blocked.
  const context = await browser.newContext({ bypassCSP: true });
  const hosts = new Set();
  const note = (request) => /^(http|ws)/.test(request.url()) && hosts.add(new URL(request.url()).host);
  context.on('request', note);
  await context.route(
    (url) => url.origin !== backend.url,
    (route) => route.abort(),
  );
  const page = await context.newPage();
  page.on('websocket', note);

  await page.goto(backend.url);
  await signInAs(page, farm.users.consultant);
  await page.getByRole('button', { name: farm.name }).click();
  for (const tab of ['Library', 'Messages', 'More', 'Jobs']) await openTab(page, tab);
  await jobCard(page, 'Weedaway').click();
  await expect(button(page, 'Approve to work order')).toBeVisible();
  await context.close();
  expect([...hosts]).toEqual([new URL(backend.url).host]);
});

test('a second tab waits its turn, and takes over with the first one’s unsent work', async ({ device, farm }) => {
  const first = await device(farm.users.consultant);
  await goOffline(first);
  await startRecommendation(first, ['North'], '1.5');
  await submitJob(first);

  const second = await first.context().newPage();
  await second.goto('/');
  await button(second, 'Use it here').click();
  await expect(text(first, 'Fieldfare is open in another tab')).toBeVisible();
  await startRecommendation(second, ['South'], '1.2');
  await submitJob(second);
  await goOnline(second);
  await expect.poll(async () => (await farm.stored('job')).map((job) => job.lines[0].rate)).toEqual([1.5, 1.2]);
});

test('unsent work shows in the queue, makes sign-out ask, and is sent when its owner returns', async ({
  device,
  farm,
}) => {
  const page = await device(farm.users.consultant);
  await goOffline(page);
  await startRecommendation(page, ['North'], '1.5');
  await submitJob(page);
  await openTab(page, 'More');
  await button(page, /^Settings/).click();
  await button(page, /1 change waiting/).click();
  await expect(text(page, 'Recommendation: Weedaway')).toBeVisible();
  await button(page, 'Sync now').click();
  await expect(text(page, /^Tried .* cannot be reached/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change has not been sent');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(text(page, 'Connect to sign in')).toBeVisible();
  await restart(page);
  await expect(text(page, 'Connect to sign in')).toBeVisible();

  await goOnline(page);
  await signInAs(page, farm.users.consultant);
  await expect.poll(() => farm.stored('job')).toHaveLength(1);
});

test('a full disk is shown, and the form keeps its text', async ({ device, farm }) => {
  const page = await device(farm.users.consultant);
  await startRecommendation(page, ['North'], '1.5');
  const freeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await button(page, 'Submit').click();
  await expect(text(page, /could not save/).first()).toBeVisible();

  await freeSpace.evaluate((free) => free());
  await submitJob(page);
  await expect.poll(async () => (await farm.stored('job')).map((job) => job.lines[0].rate)).toEqual([1.5]);
});
