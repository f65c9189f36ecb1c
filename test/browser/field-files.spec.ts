import { readFile } from 'node:fs/promises';
import { button, choose, expect, goOffline, test, text } from '../support/browser';
import { square } from '../support/farm';
import { chooseBoundaryFile, previewFields } from '../support/field-steps';

const fileOf = (content) => ({
  name: 'lease.geojson',
  mimeType: 'application/json',
  buffer: Buffer.from(JSON.stringify(content)),
});
const feature = (name, code, geometry) => ({ type: 'Feature', geometry, properties: { name, code, crop: 'Oats' } });

test('an import is previewed, with a choice of name column and a warning for fields already there', async ({
  device,
  farm,
}) => {
  const page = await device(farm.users.manager);
  await previewFields(page, fileOf({ type: 'Point', coordinates: [146, -34] }));
  await expect(page.getByRole('alert')).toContainText('no coordinates of field outlines');

  const features = [
    feature('Old', 'A1', square(0, 400)),
    feature('New', 'B2', square(900, 200)),
    feature('Shed', 'C3', square(1200, 8)),
  ];
  await chooseBoundaryFile(page, fileOf({ type: 'FeatureCollection', features }));
  await expect(text(page, 'Already mapped as North')).toBeVisible();
  await expect(text(page, 'Shed: A field must cover at least 0.01 ha.')).toBeVisible();
  expect(await farm.stored('field')).toHaveLength(2);

  await choose(page, 'Name column', 'code');
  await button(page, 'Import 1 field').click();
  await expect
    .poll(async () => (await farm.stored('field')).map(({ name, crop }) => `${name} ${crop}`).sort())
    .toEqual(['B2 Oats', 'North Wheat', 'South Wheat']);
});

test('fields are exported with no signal', async ({ device, farm }) => {
  const page = await device(farm.users.grower, { viewport: { width: 1200, height: 800 } });
  await goOffline(page);
  await button(page, 'Export fields').click();
  const download = page.waitForEvent('download');
  await button(page, /^GeoJSON/).click();

  const { features } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect((await download).suggestedFilename()).toBe('test-farm.geojson');
  expect(features.map(({ properties, geometry }) => [properties.name, geometry])).toEqual([
    ['North', square(0, 400)],
    ['South', square(450, 300)],
  ]);
});
