import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readSettings } from '../../backend/src/settings';
import accounts from '../../dev/accounts.json' with { type: 'json' };
import { seedDemo } from '../../dev/demo';
import { test as base, button, expect, group, goOffline, goOnline, signInAs, textbox } from '../support/browser';
import { submitJob } from '../support/job-steps';
import { tourOf } from '../support/tour';
import { emptyFarm, signedOut, walks } from '../support/tour-stops';

// Overriding a worker's fixture gives these tests workers of their own, and so an empty database to seed.
const test = base.extend({
  backend: [
    async ({ backend }, provide) => {
      await seedDemo({ pool: backend.pool, settings: readSettings(backend.env) });
      await provide(backend);
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const small = { viewport: { width: 360, height: 740 } };

for (const { role, width, height, language, stops } of walks)
  test(`the ${role}'s screens are sound at ${width} wide in ${language}`, async ({ backend, blankDevice }) => {
    test.slow();
    const account = accounts.find((each) => each.role === role);
    await backend.pool.query('UPDATE users SET locale = $1 WHERE email = $2', [language, account.email]);
    const page = await blankDevice({ viewport: { width, height } });
    const tour = tourOf(page, language);
    await signInAs(page, account, account.password);
    await page.getByRole('button', { name: 'Wattle Creek' }).click();
    await expect(page.getByTestId('field-label').first()).toBeVisible();
    const clippedTabs = await page
      .getByRole('tab')
      .locator('[dir]')
      .evaluateAll((labels) =>
        labels.filter((each) => each.scrollWidth > each.clientWidth).map((each) => each.textContent),
      );
    expect.soft(clippedTabs).toEqual([]);
    await tour.visit(stops);
  });

test('the way in, and a farm with no work yet, are sound', async ({ blankDevice, farm }) => {
  const page = await blankDevice(small);
  const tour = tourOf(page);
  await tour.visit(signedOut);
  await signInAs(page, farm.users.manager);
  await page.getByRole('button', { name: farm.name }).click();
  await tour.visit(emptyFarm);
});

test('working offline, a conflict and a lost farm are sound', async ({ backend, device, farm }) => {
  await farm.add('consultant', 'job', farm.job({ lines: [farm.line(1.2)] }));
  const [rival, page] = [await device(farm.users.manager), await device(farm.users.consultant, small)];
  const tour = tourOf(page);
  await goOffline(page);
  for (const [each, rate] of [
    [page, '1.8'],
    [rival, '1.5'],
  ] as const) {
    await tourOf(each).tap('common.tabs.jobs', /Weedaway.*North/, 'common.edit');
    await textbox(each, 'Rate').fill(rate);
    await submitJob(each);
  }
  await tour.goHome();
  await tour.visit({ 'Jobs offline': [], 'Sync offline': ['common.tabs.more', /Last synced/] });

  await expect.poll(() => farm.stored('job')).toMatchObject([{ lines: [{ rate: 1.5 }] }]);
  await goOnline(page);
  await tour.tap(/needs your decision/);
  await tour.look('Sync conflict');
  await tour.tap('sync.review');
  await tour.look('Conflict');
  await tour.goHome();

  await backend.pool.query('DELETE FROM memberships WHERE user_id = $1', [farm.users.consultant.id]);
  await page.reload();
  await tour.visit({ LostFarm: [/no longer/] });
});

test('lists can be picked from by keyboard', async ({ device, farm }) => {
  await farm.add('manager', 'asset', { name: 'Big boom', kind: 'sprayer' });
  const page = await device(farm.users.consultant);
  await tourOf(page).tap('common.tabs.jobs', 'jobs.new');
  const list = page.getByRole('dialog');

  await button(page, /^Add a product/).press('Enter');
  await list.getByRole('radio', { name: 'Weedaway' }).press('Enter');
  await expect(textbox(page, 'Rate')).toBeVisible();

  await group(page, 'Assets').getByLabel('Search').press('Enter');
  await list.getByLabel('Big boom').press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Big boom' })).toBeChecked();
  await expect(group(page, 'Assets')).not.toContainText('Big boom');
});

test('the tour stops at every route', () => {
  const routes = readdirSync('src/screens')
    .map((area) => `src/screens/${area}/routes.ts`)
    .filter(existsSync)
    .flatMap((file) => readFileSync(file, 'utf8').match(/\w+(?=: \w+Screen\b)/g));
  const stops = [signedOut, ...walks.map((walk) => walk.stops)].flatMap(Object.keys);
  const visited = [...stops.map((stop) => stop.split(' ')[0]), 'Sync', 'Conflict', 'LostFarm'];
  expect(routes).toContain('JobDetail');
  expect(routes.filter((route) => !visited.includes(route))).toEqual([]);
});
