import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { daysAfter } from '../../domain/dates';
import { button, choose, expect, goOffline, group, openTab, restart, test, text, textbox } from '../support/browser';
import { fieldLabel, openField } from '../support/field-steps';
import { chooseFields, fromJobMenu, openJob, startNextActual, submitJob } from '../support/job-steps';
import { readCsv, readPdf } from '../support/paper';

const day = (offset: number) => daysAfter(new Date().toISOString().slice(0, 10), offset);

async function downloaded(page: Page, label: string) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await download).path());
}

async function openReports(page: Page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Reports/ }).click();
}

test('audit: offline, a third application needs a reason, closes the field and is in the register', async ({
  farm,
  device,
}) => {
  const productId = await farm.add('consultant', 'product', {
    name: 'Ferrugão 250',
    registrationNumber: 'R-1003',
    modeOfAction: 'F3',
    reentryHours: 72,
    cropLabels: [{ crop: 'Wheat', maxRate: 2, seasonMax: 5, maxUses: 4, withholdingDays: 14 }],
  });
  const job = (rest) => farm.job({ fieldIds: [farm.fieldIds[0]], lines: [farm.line(2, { productId })], ...rest });
  for (const [ago, notes] of [
    [40, '=1+1'],
    [20, '<b>Señor Peña</b>'],
  ] as const)
    await farm.add(
      'grower',
      'job',
      job({ stage: 'actual', status: 'done', appliedOn: day(-ago), treatedAreaHa: 16, notes }),
    );
  const page = await device(farm.users.grower);
  await goOffline(page);

  await openTab(page, 'Jobs');
  await button(page, 'New job').click();
  await chooseFields(page, ['North']);
  await choose(page, 'Add a product', 'Ferrugão 250');
  await textbox(page, 'Rate').fill('1.5');
  const checks = group(page, 'Label checks');
  await expect(checks).toContainText('Season total 5.5 L/ha passes the maximum of 5 L/ha');
  await expect(checks).toContainText('Use 3 of 4');
  await expect(checks).toContainText('Same group (F3) twice running');
  await button(page, 'Submit').click();
  await expect(text(page, 'Give a reason for passing the seasonal limit.')).toBeVisible();
  await textbox(page, 'Reason for passing the limit').fill('Emergency permit 77');
  await submitJob(page);

  await restart(page);
  await openJob(page, 'Ferrugão 250');
  await startNextActual(page);
  await page.locator('input[type=date]').fill(day(-1));
  await textbox(page, /^Treated area/).fill('16');
  await page.getByLabel('Start time').fill('08:00');
  await page.getByLabel('End time').fill('10:30');
  await submitJob(page);

  await restart(page);
  await expect(fieldLabel(page, 'North')).toContainText('No entry');
  await openField(page, 'North');
  const on = (offset: number) =>
    new Date(day(offset)).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
  await expect(group(page, 'May I enter?')).toContainText(`Not until ${on(2)}, 10:30 AM`);
  await expect(group(page, 'May I harvest?')).toContainText(`Not until ${on(13)}, 10:30 AM`);

  await restart(page);
  await openReports(page);
  await button(page, 'Open the register').click();
  await expect(page.getByRole('tab', { name: 'All · 3' })).toBeVisible();
  const rows = readCsv(await downloaded(page, 'Share CSV'));
  expect(rows.map((row) => [row.Date, row.Field, row.Product, row['Total product'], row.Notes])).toEqual([
    [day(-40), 'North', 'Ferrugão 250', '32', "'=1+1"],
    [day(-20), 'North', 'Ferrugão 250', '32', '<b>Señor Peña</b>'],
    [day(-1), 'North', 'Ferrugão 250', '24', ''],
  ]);
  expect(rows[2]['Enter from']).toBe(`${day(2)} 10:30`);

  const pdf = await readPdf(await downloaded(page, 'Share PDF'));
  expect(pdf.text).toContain('Ferrugão 250 – R-1003 3 48 ha 88 L');
  expect(pdf.text.match(/[\d.]+ L\/ha 16 ha \d+ L/g)).toEqual([
    '2 L/ha 16 ha 32 L',
    '2 L/ha 16 ha 32 L',
    '1.5 L/ha 16 ha 24 L',
  ]);
  for (const words of ['=1+1', '<b>Señor Peña</b>', 'Reason given by Gus Grower: Emergency permit 77'])
    expect(pdf.text).toContain(words);
  expect(await farm.stored('job')).toHaveLength(2);
});

test('audit: a correction in US units keeps the earlier version and every untouched value', async ({
  backend,
  farm,
  device,
}) => {
  const spray = { endedAt: `${day(-2)}T09:15:42.000Z`, windSpeedKmh: 11, temperatureC: 17.33 };
  await farm.add(
    'grower',
    'job',
    farm.job({ stage: 'actual', status: 'done', fieldIds: [farm.fieldIds[0]], appliedOn: day(-2), spray }),
  );
  await backend.pool.query("UPDATE users SET unit_system = 'imperial' WHERE id = $1", [farm.users.manager.id]);
  const page = await device(farm.users.manager);
  await openJob(page, 'Weedaway', 'Done');
  await expect(group(page, 'Spray record')).toContainText('Not recorded: start time, growth stage, target');
  await fromJobMenu(page, 'Correct record');
  await textbox(page, 'Temperature').fill('50');
  await textbox(page, 'Reason for the correction').fill('Misread the gauge');
  await button(page, /^(Save|Submit)/).click();

  await expect(group(page, 'Versions')).toContainText('Corrected by Mia Manager');
  await expect(group(page, 'Versions')).toContainText('Was: 63.2 °F');
  const stored = async () => (await farm.stored('job'))[0];
  await expect.poll(async () => (await stored()).revisions.map(({ was }) => was)).toEqual([{ temperatureC: 17.33 }]);
  expect((await stored()).spray).toMatchObject({ ...spray, temperatureC: 10 });
});

test('audit: a manager downloads the farm, and staff are offered neither that nor margins', async ({
  farm,
  device,
}) => {
  const manager = await device(farm.users.manager);
  await openReports(manager);
  const files = unzipSync(await downloaded(manager, 'Download the farm'));
  expect(JSON.parse(strFromU8(files['fields.geojson'])).features).toHaveLength(2);
  expect(readCsv(await downloaded(manager, 'Share CSV')).map((row) => row.Field)).toEqual(['North', 'South']);

  const staff = await device(farm.users.staff);
  await openReports(staff);
  await expect(group(staff, 'Spray register')).toBeVisible();
  await expect(group(staff, /Margin report|Farm archive/)).toHaveCount(0);
});

test('a form that is being typed in keeps its words, and takes in a colleague’s application', async ({
  farm,
  device,
}) => {
  const productId = await farm.add('consultant', 'product', { name: 'Rustoff', modeOfAction: 'F3', reentryHours: 72 });
  const page = await device(farm.users.consultant);
  await openTab(page, 'Jobs');
  await button(page, 'New job').click();
  await chooseFields(page, ['North']);
  await choose(page, 'Add a product', 'Rustoff');
  await textbox(page, 'Rate').fill('1');

  const applied = { stage: 'actual', status: 'done', appliedOn: day(0), lines: [farm.line(1, { productId })] };
  await Promise.all([
    textbox(page, 'Notes').pressSequentially('Headland first', { delay: 40 }),
    farm.add('grower', 'job', farm.job({ ...applied, fieldIds: [farm.fieldIds[0]] })),
  ]);
  await expect(text(page, 'No entry')).toBeVisible();
  await expect(group(page, 'Label checks')).toContainText('Same group (F3) twice running');

  await textbox(page, 'Rate').fill('2');
  await submitJob(page);
  await expect
    .poll(async () => (await farm.stored('job')).filter(({ stage }) => stage === 'recommendation'))
    .toMatchObject([{ notes: 'Headland first', lines: [{ rate: 2 }] }]);
});
