import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { shifted } from '../../dev/demo/tools';
import {
  button,
  choose,
  expect,
  goOffline,
  goOnline,
  group,
  openTab,
  restart,
  test,
  textbox,
} from '../support/browser';
import { ORIGIN } from '../support/farm';
import { openJob, submitJob } from '../support/job-steps';

const [longitude, latitude] = shifted(ORIGIN, 600, 100);
const inSouth = { geolocation: { longitude, latitude, accuracy: 4 }, permissions: ['geolocation'] };

async function addPhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles({ name: 'leaf.png', mimeType: 'image/png', buffer });
}

test('an observation is placed by GPS, and a colleague sees its shrunk photo offline', async ({ device, farm }) => {
  const scout = await device(farm.users.staff, inSouth);
  await goOffline(scout);
  await openTab(scout, 'Jobs');
  await button(scout, 'New job').click();
  await expect(group(scout, 'Fields')).toContainText('South');
  await textbox(scout, 'Notes').fill('Rust on the flag leaf');
  await addPhoto(scout, Buffer.from('not a picture'));
  await expect(scout.getByRole('alert')).toContainText('leaf.png is not a picture');
  await addPhoto(scout, PNG.sync.write(new PNG({ width: 2400, height: 1200 })));
  await expect(button(scout, 'Photo 1 of 1')).toBeVisible();
  await submitJob(scout);

  const adviser = await device(farm.users.consultant);
  const fetchedAhead = adviser.waitForResponse((reply) => /\/media\/./.test(reply.url()) && reply.ok(), {
    timeout: 90_000,
  });
  await goOnline(scout);
  await (await fetchedAhead).finished();
  await goOffline(adviser);
  await openJob(adviser, 'Rust on the flag leaf');
  await button(adviser, 'Photo 1 of 1').click();
  await expect(adviser.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await button(adviser, 'Close').click();

  await button(adviser, 'Recommend from this').click();
  await choose(adviser, 'Add a product', 'Weedaway');
  await textbox(adviser, 'Rate').fill('1.5');
  await submitJob(adviser);
  await expect(group(adviser, 'History')).toContainText(/Observation closed.*Recommendation submitted/);
});

test('a pin is dropped offline where the scout stands, and leads to a recommendation', async ({ device, farm }) => {
  const page = await device(farm.users.consultant, inSouth);
  await goOffline(page);
  await button(page, 'New pin').click();
  await textbox(page, 'Note').fill('Ryegrass along the fence');
  await expect(group(page, 'Position')).toContainText('Tap the map to move it');
  await button(page, 'Save pin').click();
  await expect(button(page, 'Save pin')).toBeHidden();
  await restart(page);

  await button(page, /Ryegrass along the fence/).click();
  await button(page, 'Recommend from this').click();
  await submitJob(page);
  await goOnline(page);
  const point = { coordinates: [longitude, latitude] };
  await expect
    .poll(() => farm.stored('job'))
    .toMatchObject([{ fieldIds: [farm.fieldIds[1]], location: point, notes: 'Ryegrass along the fence' }]);
  expect(await farm.stored('pin')).toMatchObject([{ point }]);
});

test('with location off, a pin asks for its place and saves once the map is tapped', async ({ device, farm }) => {
  const page = await device(farm.users.staff);
  await button(page, 'New pin').click();
  await textbox(page, 'Note').fill('Washout');
  await button(page, 'Save pin').click();
  await expect(page.getByRole('alert')).toContainText('Tap the map to place this pin');
  await group(page, 'Position').getByRole('application').click();
  await button(page, 'Save pin').click();
  await expect.poll(() => farm.stored('pin')).toMatchObject([{ note: 'Washout' }]);
});
