import { button, expect, goOffline, goOnline, group, openTab, restart, test, text, textbox } from '../support/browser';
import { jobCard } from '../support/job-steps';
import { attachSheet, pdfSaying, pickWith, shownPdf } from '../support/library-steps';

test('acceptance 11: a downloaded label opens offline, even after a restart', async ({ backend, farm, device }) => {
  await attachSheet(backend.url, farm, 'label', await pdfSaying('One to two litres a hectare'));
  const page = await device(farm.users.staff);
  await openTab(page, 'Library');
  await button(page, 'Download Weedaway').click();
  await expect(text(page, 'Downloaded')).toBeVisible();

  await goOffline(page);
  await restart(page);
  await openTab(page, 'Library');
  await button(page, 'Label of Weedaway, downloaded').click();
  await expect(shownPdf(page)).toContainText('One to two litres a hectare');
  await expect(text(page, 'Page 1 of 1')).toBeVisible();
  const bannerColour = () =>
    shownPdf(page)
      .locator('canvas')
      .first()
      .evaluate((canvas) => [...canvas.getContext('2d').getImageData(5, 5, 1, 1).data]);
  await expect.poll(bannerColour).toEqual([31, 122, 31, 255]);
});

test('everything for open jobs downloads at once, and a job’s line opens it in one tap', async ({
  backend,
  farm,
  device,
}) => {
  await attachSheet(backend.url, farm, 'label', await pdfSaying('The label'));
  await attachSheet(backend.url, farm, 'sds', await pdfSaying('Rinse with water'));
  await farm.add('consultant', 'product', { name: 'Rustoff', activeIngredient: 'Puccinazóle' });
  await farm.add('consultant', 'job', farm.job({ title: 'Knockdown' }));
  const page = await device(farm.users.grower);
  await openTab(page, 'Library');
  await expect(text(page, '0 of 2 downloaded')).toBeVisible();
  await button(page, 'Download all').click();
  await expect(text(page, 'Everything for open jobs is downloaded')).toBeVisible();

  await goOffline(page);
  await textbox(page, 'Product or active ingredient').fill('PUCCINAZOLE');
  await expect(group(page, 'Rustoff')).toBeVisible();
  await expect(group(page, 'Weedaway')).toBeHidden();
  await openTab(page, 'Jobs');
  await jobCard(page, 'Knockdown').click();
  await button(page, 'Safety data sheet of Weedaway, downloaded').click();
  await expect(shownPdf(page)).toContainText('Rinse with water');
});

test('a newer label takes the old one’s place only once it has arrived whole', async ({ backend, farm, device }) => {
  await attachSheet(backend.url, farm, 'label', await pdfSaying('Old rates'));
  const page = await device(farm.users.grower, { serviceWorkers: 'block' });
  await openTab(page, 'Library');
  await button(page, 'Download Weedaway').click();
  await expect(text(page, 'Downloaded')).toBeVisible();

  let cutShort = 0;
  await page.route('**/media/*', async (route) => {
    const response = await route.fetch();
    const headers = { ...response.headers(), 'content-length': '100' };
    await route.fulfill({ headers, body: (await response.body()).subarray(0, 100) });
    cutShort += 1;
  });
  await attachSheet(backend.url, farm, 'label', await pdfSaying('New rates'));
  await expect.poll(() => cutShort).toBeGreaterThan(0);
  await expect(text(page, 'Newer version to download')).toBeVisible();
  await button(page, 'Label of Weedaway').click();
  await expect(shownPdf(page)).toContainText('Old rates');
  await expect(text(page, 'This is an older version')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await expect(shownPdf(page)).toContainText('New rates', { timeout: 60_000 });
  await expect(text(page, 'This is an older version')).toBeHidden();
});

test('a label attached offline reaches the farm, and one asked for offline follows', async ({ farm, device }) => {
  const consultant = await device(farm.users.consultant);
  await goOffline(consultant);
  await openTab(consultant, 'Library');
  await button(consultant, 'Attach PDFs to Weedaway').click();
  const attach = button(consultant, 'Attach the label');
  await pickWith(attach, 'page.pdf', 'application/pdf', Buffer.from('<html>Not found</html>'));
  await expect(text(consultant, 'page.pdf is not a PDF. Choose a PDF file.')).toBeVisible();
  await pickWith(attach, 'label.pdf', 'application/pdf', await pdfSaying('Attached in the paddock'));
  await expect(text(consultant, 'label.pdf')).toBeVisible();
  await button(consultant, 'Save').click();
  await expect(text(consultant, 'Pending')).toBeVisible();
  await goOnline(consultant);
  await expect(text(consultant, 'Pending')).toBeHidden();

  const staff = await device(farm.users.staff);
  await goOffline(staff);
  await openTab(staff, 'Library');
  await button(staff, 'Label of Weedaway').click();
  await expect(text(staff, 'Not on this device yet')).toBeVisible();
  await goOnline(staff);
  await expect(shownPdf(staff)).toContainText('Attached in the paddock');
});

test('a damaged PDF says so, and Settings shows and frees the space it takes', async ({ backend, farm, device }) => {
  await attachSheet(backend.url, farm, 'label', Buffer.from('%PDF-1.7'.padEnd(300 * 1024, 'x')));
  const page = await device(farm.users.grower);
  await openTab(page, 'Library');
  await button(page, 'Label of Weedaway').click();
  await expect(text(page, 'This file cannot be shown')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'More');
  await button(page, /^Settings/).click();
  await expect(group(page, 'Labels, sheets and documents')).toContainText('300 kB');
  await button(page, 'Remove downloads').click();
  await button(page, 'Remove').click();
  await expect(text(group(page, 'Labels, sheets and documents'), '0 kB')).toBeVisible();
  await restart(page);
  await openTab(page, 'Library');
  await expect(button(page, 'Download Weedaway')).toBeVisible();
});
