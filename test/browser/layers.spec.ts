import type { Page } from '@playwright/test';
import { shifted } from '../../dev/demo/tools';
import { button, choose, expect, goOffline, group, restart, test, text } from '../support/browser';
import { ORIGIN, square } from '../support/farm';
import { chooseBoundaryFile, openField } from '../support/field-steps';
import { csvOf, evenHarvest } from '../support/layer-files';

const chooseFile = (page: Page, rows) =>
  chooseBoundaryFile(page, { name: 'export.csv', mimeType: 'text/csv', buffer: csvOf(rows) });

async function startImport(page: Page) {
  await openField(page, 'North');
  await button(page, 'Import a layer').click();
}

test('a harvest over two fields is imported, and a grower reads it with no signal', async ({ device, farm }) => {
  const grower = await device(farm.users.grower);
  const page = await device(farm.users.precision);
  const rows = [...evenHarvest(square(0, 400), 60), ...evenHarvest(square(450, 300), 30)];
  [rows[300][2], rows[700][2]] = [0, 900];
  await startImport(page);
  await chooseFile(page, [['Lon', 'Lat', 'Yield'], ...rows]);
  await button(page, 'Preview on the map').click();
  await expect(text(page, 'Choose the unit that the column is in.')).toBeVisible();
  await choose(page, 'Unit', 'bu/ac');
  await button(page, 'Preview on the map').click();
  await expect(text(page, '2 points removed (zeros: 1, spikes: 1)')).toBeVisible();
  await expect(page.getByRole('application').locator('img')).toHaveCount(2);

  let downloads = 0;
  grower.on('requestfinished', (request) => (downloads += Number(request.url().includes('/media/'))));
  await button(page, 'Save 2 layers').click();
  await expect(button(page, /Yield map.*4\.04 t\/ha/)).toBeVisible();
  await expect.poll(() => downloads).toBeGreaterThanOrEqual(4);
  await openField(grower, 'North');
  await goOffline(grower);
  await restart(grower);
  await openField(grower, 'North');
  await expect(text(grower, '4.04 t/ha').first()).toBeVisible();
  await expect(button(grower, 'Import a layer')).toBeHidden();
  await button(grower, /Yield map/).click();
  await expect(grower.getByRole('img', { name: 'Histogram' })).toBeVisible();
  await grower.getByRole('application').click();
  await expect(group(grower, 'At this spot')).toContainText('4.04 t/ha');
});

test('soil samples show by nutrient, after a file from elsewhere is turned away', async ({ device, farm }) => {
  const page = await device(farm.users.consultant);
  const header = ['Sample', 'Longitude', 'Latitude', 'pH', 'K (mg/kg)'];
  await startImport(page);
  await chooseFile(page, [header, ['A', -93.2, 39.3, 6, 100]]);
  await expect(text(page, /not over any field of this farm/)).toBeVisible();
  await chooseFile(page, [
    header,
    ['A', ...shifted(ORIGIN, 200, 200), 5.5, 100],
    ['B', ...shifted(ORIGIN, 20, 20), 6.5, 300],
  ]);
  await button(page, 'Preview on the map').click();
  await button(page, 'Save layer').click();
  await button(page, /Soil samples.*pH 6/).click();
  await page.getByRole('radio', { name: 'K (mg/kg)' }).click();
  await expect(group(page, 'Mean K')).toContainText('200 mg/kg');
  await page.getByRole('application').click();
  await expect(group(page, 'Sample A')).toContainText('100 mg/kg');

  await button(page, 'Edit layer').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Topsoil');
  await button(page, 'Save').click();
  await expect.poll(async () => (await farm.stored('layer'))[0]?.name).toBe('Topsoil');
  await button(page, 'Delete layer').click();
  await button(page, 'Delete').click();
  await expect.poll(() => farm.stored('layer')).toEqual([]);
});
