import { PNG } from 'pngjs';
import { addFarm, addRecords } from '../../dev/demo/tools';
import { contains, extentOf } from '../../domain/geometry/boundary';
import { button, expect, group, openTab, test, text, textbox } from '../support/browser';
import { makeUser, square } from '../support/farm';
import { fieldLabel, openField, tapField } from '../support/field-steps';
import { item, pin, signIn } from '../support/http';
import { addYieldLayer } from '../support/layers';

const desk = { viewport: { width: 1200, height: 800 } };
const today = () => new Date().toISOString().slice(0, 10);
const colourBy = (page, name) => page.getByRole('radio', { name }).click();
const actualOn = (farm, fieldId) =>
  farm.job({ stage: 'actual', status: 'done', fieldIds: [fieldId], appliedOn: today() });

test('acceptance 1: a new farm’s map asks for its first field', async ({ backend, device, farm }) => {
  const newcomer = await makeUser(backend, 'Nell Newcomer');
  await addFarm(backend.pool, { ...farm, orgId: newcomer.orgId }, [[newcomer, 'manager']]);
  const page = await device(newcomer);
  await expect(text(page, 'No fields yet – map your first field')).toBeInViewport();
});

test('fields are coloured and ranked by yield, cost and jobs due', async ({ backend, device, farm }) => {
  const [north, south] = farm.fieldIds;
  await addYieldLayer(backend, farm, north, () => 4);
  await farm.add('grower', 'job', actualOn(farm, south));
  await farm.add('consultant', 'job', farm.job({ fieldIds: [north], dueDate: today() }));
  const page = await device(farm.users.grower);
  const rows = page.getByTestId('field-row');
  await button(page, 'Raise the panel').click();

  const shapes = await page.locator('.leaflet-shapes-pane path').elementHandles();
  await colourBy(page, 'Cost to date');
  await expect(rows).toHaveText([/^South.*\$15\.00\/ha/, /^North.*\$0\.00\/ha/]);
  await expect(group(page, 'Legend')).toHaveText('$0.00/ha$15.00/ha');
  expect(await Promise.all(shapes.map((shape) => shape.getAttribute('fill')))).toEqual(['#fde725c7', '#46327ec7']);

  await colourBy(page, 'Yield');
  await expect(rows).toHaveText([/^North.*4 t\/ha/, /^South.*No data/]);
  await expect(group(page, 'Legend')).toContainText('No data');

  await colourBy(page, 'Jobs due');
  await expect(rows).toHaveText([/^North.*1 due/, /^South.*0 due/]);
  await expect(fieldLabel(page, 'North')).toContainText('1 due');
});

test('the map’s costs follow a colleague’s actuals, in sight and from behind another tab', async ({ device, farm }) => {
  const page = await device(farm.users.grower);
  const record = () => farm.add('manager', 'job', actualOn(farm, farm.fieldIds[1]));
  await colourBy(page, 'Cost to date');
  await expect(group(page, 'Legend')).toHaveText('$0.00/ha');
  await record();
  await expect(group(page, 'Legend')).toHaveText('$0.00/ha$15.00/ha');

  await openTab(page, 'Jobs');
  await record();
  await expect(page.getByRole('tab', { name: 'Done · 2' })).toBeVisible();
  await openTab(page, 'Map');
  await expect(group(page, 'Legend')).toHaveText('$0.00/ha$30.00/ha');
});

test('a farm of many fields gets its pins and figures, and keeps the chosen outline on top', async ({
  backend,
  device,
  farm,
}) => {
  const plots = Array.from({ length: 120 }, (_, n) => ({
    name: `Plot ${n}`,
    seasonId: farm.seasonId,
    boundary: square(800 + n * 50, 400),
  }));
  await addRecords(backend.pool, farm.users.manager, farm.id, 'field', plots);
  await farm.add('consultant', 'job', farm.job({ dueDate: today() }));
  const page = await device(farm.users.grower, desk);
  await expect(button(page, 'Recommendation: Weedaway')).toBeVisible();
  await colourBy(page, 'Jobs due');
  await expect(group(page, 'Legend')).toHaveText('0 due1 due');

  const shapes = page.locator('.leaflet-shapes-pane path');
  await page.getByTestId('field-row').first().click();
  await expect.poll(() => shapes.count()).toBeLessThan(20);
  await button(page, 'Show the whole farm').click();
  await expect(shapes).toHaveCount(124);
  await expect(shapes.last()).toHaveAttribute('stroke', '#FFFFFF');
});

test('staff are offered no money, and cannot change an active field', async ({ device, farm }) => {
  const page = await device(farm.users.staff);
  await expect(page.getByRole('radiogroup', { name: 'Colour fields by' }).getByRole('radio')).toHaveText([
    'Crop',
    'Yield',
    'Jobs due',
  ]);
  await openField(page, 'North');
  await expect(button(page, 'Navigate')).toBeVisible();
  await expect(button(page, /^(Edit|Archive field|Delete field)$/)).toHaveCount(0);
});

test('a field’s name and each season’s crop are edited, and shown on the map as text', async ({ device, farm }) => {
  const name = '<img src=x> & co';
  await farm.add('manager', 'season', { name: 'Earlier', startDate: '2020-01-01', endDate: '2020-12-31' });
  const page = await device(farm.users.manager);
  await openField(page, 'North');
  await button(page, 'Edit').first().click();
  await textbox(page, 'Name').fill(name);
  await textbox(page, 'Crop in Earlier').fill('Lupins');
  await button(page, 'Save').click();
  await expect(group(page, 'Other seasons')).toContainText('Earlier · Lupins');

  await button(page, 'Back').click();
  await expect(fieldLabel(page, name)).toContainText('Wheat');
  await page.getByRole('radio', { name: 'Earlier' }).click();
  await expect(fieldLabel(page, name)).toContainText('Lupins');
});

test('a field with application records is archived, and one without is deleted', async ({ device, farm }) => {
  await farm.add('grower', 'job', actualOn(farm, farm.fieldIds[0]));
  const page = await device(farm.users.consultant);
  await openField(page, 'South');
  await button(page, 'Delete field').click();
  await button(page, 'Delete').click();
  await expect(fieldLabel(page, 'South')).toBeHidden();

  await openField(page, 'North');
  await expect(group(page, 'Jobs')).toContainText('Weedaway');
  await expect(button(page, 'Delete field')).toBeHidden();
  await button(page, 'Archive field').click();
  await button(page, 'Archive').click();
  await expect(button(page, 'Restore')).toBeVisible();
  await expect.poll(() => farm.stored('field')).toMatchObject([{ name: 'North', status: 'archived' }]);
});

test('at a desk, a tapped field’s detail opens beside the map, and a job’s pin opens the job', async ({
  device,
  farm,
}) => {
  await farm.add('consultant', 'job', farm.job({ notes: 'Mind the dam' }));
  const page = await device(farm.users.grower, desk);
  await tapField(page, 'South');
  await expect(group(page, 'Jobs')).toContainText('Weedaway');
  await button(page, 'Recommendation: Weedaway').click();
  await expect(text(page, 'Mind the dam')).toBeVisible();
});

test('Navigate hands over a point inside the field', async ({ device, farm }) => {
  const page = await device(farm.users.staff);
  const opened = [];
  await page.exposeFunction('noteOpened', (url) => opened.push(url));
  await page.evaluate(() => void (window.open = window.noteOpened));
  await openField(page, 'South');
  await button(page, 'Navigate').click();

  await expect.poll(() => opened).toHaveLength(1);
  const [latitude, longitude] = new URL(opened[0]).searchParams.get('destination').split(',').map(Number);
  expect(contains(square(450, 300), [longitude, latitude])).toBe(true);
});

test('yield maps are switched on under Map layers', async ({ backend, device, farm }) => {
  await addYieldLayer(backend, farm, farm.fieldIds[0]);
  const uploader = await signIn(backend.url, farm.users.precision);
  const picture = PNG.sync.write(new PNG({ width: 4, height: 4 }));
  const { body } = await uploader.upload('/media', 'yield.png', picture, { farmId: farm.id }, 'image/png');
  const [layer] = await farm.stored('layer');
  const update = { entityId: layer.id, op: 'update', baseVersion: layer.version };
  const imageBounds = extentOf((await farm.stored('field'))[0].boundary);
  await uploader.push(item(farm.id, 'layer', { ...layer, imageKey: body.fileKey, imageBounds }, update));
  const page = await device(farm.users.grower);
  const pictures = page.getByRole('application').locator('img');
  await expect(fieldLabel(page, 'North')).toBeVisible();
  await expect(pictures).toHaveCount(0);

  await button(page, 'Map layers').click();
  await page.getByRole('checkbox', { name: 'Yield maps' }).click();
  await button(page, 'Done').click();
  await expect(pictures).toBeVisible();
  await expect(group(page, 'Legend')).toContainText('t/ha');
});

test('pins that share a spot are listed, and each opens', async ({ device, farm }) => {
  for (const note of ['Broken gate', 'Leaking trough']) await farm.add('staff', 'pin', pin(note));
  const page = await device(farm.users.grower);
  const scale = await page.getByTestId('scale-bar').textContent();
  await button(page, '2 pins').click();
  await expect(page.getByTestId('scale-bar')).not.toHaveText(scale);
  await button(page, '2 pins').click();
  await button(page, 'Leaking trough').click();
  await expect(button(page, 'Back')).toBeVisible();
  await expect(text(page, 'Leaking trough')).toBeVisible();
});

test('with location off, a pin placed by hand saves and shows on the map', async ({ device, farm }) => {
  const page = await device(farm.users.staff, { permissions: [] });
  await button(page, 'New pin').click();
  await textbox(page, 'Note').fill('Washout');
  await tapField(page, 'South');
  await button(page, 'Save pin').click();

  await expect(button(page, 'Washout')).toBeVisible();
  await expect.poll(() => farm.stored('pin')).toHaveLength(1);
  expect(contains(square(450, 300), (await farm.stored('pin'))[0].point.coordinates)).toBe(true);
});
