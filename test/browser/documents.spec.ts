import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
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
  text,
  textbox,
} from '../support/browser';
import { jobCard } from '../support/job-steps';
import { pdfSaying, pickWith, shownPdf } from '../support/library-steps';

async function openDocuments(page: Page) {
  await openTab(page, 'Library');
  await openTab(page, 'Farm documents');
}

test('a document is added offline, found, kept offline, renamed, replaced and deleted', async ({ farm, device }) => {
  const grower = await device(farm.users.grower);
  await goOffline(grower);
  await openDocuments(grower);
  await expect(text(grower, 'No documents yet')).toBeVisible();
  await button(grower, 'Add document').click();
  await button(grower, 'Save').click();
  await expect(text(grower, 'Choose a file or a photo.')).toBeVisible();
  await pickWith(button(grower, 'Choose a file'), 'empty.pdf', 'application/pdf', Buffer.alloc(0));
  await expect(text(grower, 'empty.pdf is empty. Choose another file.')).toBeVisible();
  await pickWith(button(grower, 'Choose a file'), 'Soil_report.pdf', 'application/pdf', await pdfSaying('pH 4.9'));
  await expect(textbox(grower, 'Title')).toHaveValue('Soil report');
  await choose(grower, 'Category', 'Test result');
  await grower.getByRole('radio', { name: 'Field' }).click();
  await choose(grower, 'Field', 'North');
  await button(grower, 'Save').click();
  await expect(text(grower, 'Pending')).toBeVisible();
  await restart(grower);
  await openDocuments(grower);
  await expect(text(grower, 'Pending')).toBeVisible();
  await goOnline(grower);
  await expect(text(grower, 'Pending')).toBeHidden();

  const staff = await device(farm.users.staff);
  await openDocuments(staff);
  await textbox(staff, 'Search documents').fill('south');
  await expect(text(staff, 'Nothing matches')).toBeVisible();
  await textbox(staff, 'Search documents').fill('north test');
  await button(staff, 'Options for Soil report').click();
  await staff.getByRole('checkbox', { name: 'Keep offline' }).click();
  await expect(staff.getByRole('checkbox', { name: 'Keep offline' })).toContainText('Downloaded');
  await expect(button(staff, 'Delete')).toBeHidden();
  await button(staff, 'Close').click();
  await goOffline(staff);
  await button(staff, /^Soil report/).click();
  await expect(shownPdf(staff)).toContainText('pH 4.9');
  await goOnline(staff);

  await button(grower, 'Options for Soil report').click();
  await button(grower, 'Edit').click();
  await textbox(grower, 'Title').fill('After liming');
  await pickWith(button(grower, 'Replace the file'), 'second.pdf', 'application/pdf', await pdfSaying('pH 5.6'));
  await expect(text(grower, 'second.pdf')).toBeVisible();
  await button(grower, 'Save').click();
  await expect(staff.getByRole('heading', { name: 'After liming' })).toBeVisible();
  await expect(shownPdf(staff)).toContainText('pH 5.6');

  await button(grower, 'Options for After liming').click();
  await button(grower, 'Delete').click();
  await button(grower.getByRole('dialog', { name: 'Delete this document?' }), 'Delete').click();
  await expect(text(grower, 'No documents yet')).toBeVisible();
  await expect(text(staff, 'This is no longer here')).toBeVisible();
});

test('a job takes a photo and a web page; the photo shows, and the page is only ever handed over', async ({
  farm,
  device,
}) => {
  const jobId = await farm.add('consultant', 'job', farm.job({ title: 'Knockdown' }));
  const page = await device(farm.users.grower);
  await openTab(page, 'Jobs');
  await jobCard(page, 'Knockdown').click();
  async function add(source: string, name: string, mimeType: string, bytes: Buffer) {
    await button(page, 'Add document').click();
    await pickWith(button(page, source), name, mimeType, bytes);
    await expect(button(page, 'Replace the file')).toBeVisible();
    await button(page, 'Save').click();
  }

  await add('Photos', 'Docket.png', 'image/png', readFileSync('src/assets/icon.png'));
  await button(group(page, 'Documents'), /^Docket/).click();
  await expect(page.getByRole('img', { name: 'Docket' })).toHaveJSProperty('complete', true);
  await button(page, 'Back').click();

  const html = Buffer.from('<script>localStorage.ran = "yes"</script>');
  await add('Choose a file', 'Permit.html', 'text/html', html);
  await button(group(page, 'Documents'), /^Permit/).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Open in another app').click()]);
  expect([download.suggestedFilename(), readFileSync(await download.path())]).toEqual(['Permit.html', html]);
  expect(await page.evaluate(() => localStorage.ran)).toBeUndefined();
  await expect
    .poll(() => farm.stored('document'))
    .toMatchObject([
      { title: 'Docket', category: 'photo', jobId },
      { title: 'Permit', category: 'other', jobId },
    ]);
});
