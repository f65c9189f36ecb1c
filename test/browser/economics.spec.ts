import { derivedId } from '../../domain/ids';
import { button, expect, goOffline, goOnline, group, openTab, test, text, textbox } from '../support/browser';
import { card, openTool } from '../support/catalogue-steps';

async function openBudget(page, field) {
  await openTool(page, 'Economics');
  await openTab(page, 'Fields');
  await card(page, field).click();
}

const addActual = (farm, lines) =>
  farm.add(
    'grower',
    'job',
    farm.job({ stage: 'actual', status: 'done', fieldIds: [farm.fieldIds[0]], treatedAreaHa: 10, lines }),
  );

test('a budget entered offline gives both margins, for the field and the farm', async ({ device, farm }) => {
  await addActual(farm, [farm.line(2)]);
  const page = await device(farm.users.grower);
  await goOffline(page);
  await openBudget(page, 'North');
  await textbox(page, 'Planned revenue').fill('20,000');
  await textbox(page, 'Planned cost').fill('-5');
  await textbox(page, 'Yield').fill('3,5');
  await textbox(page, 'Actual revenue').fill('18000');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter at least 0.')).toBeVisible();
  await textbox(page, 'Planned cost').fill('5000');
  await button(page, 'Save').click();
  await expect(card(page, 'North')).toContainText(/3\.5 t\/ha.*Pending/);

  await openTab(page, 'Whole farm');
  await expect(group(page, 'Planned margin')).toContainText(/\$15,000.*1 of 2 fields/);
  await expect(group(page, 'Cost to date')).toContainText('$200.00');
  await expect(group(page, 'Actual margin')).toContainText('$17,800');
  await goOnline(page);
  await expect
    .poll(() => farm.stored('fieldFinance'))
    .toMatchObject([{ id: derivedId(farm.fieldIds[0], farm.seasonId), plannedCost: 5000 }]);
});

test('a cost typed per acre leaves the untouched figures exactly as they were', async ({ backend, device, farm }) => {
  const north = (await farm.stored('field')).find(({ name }) => name === 'North');
  await farm.add('manager', 'fieldFinance', {
    fieldId: north.id,
    seasonId: farm.seasonId,
    plannedRevenue: 20_000,
    yieldTHa: 4,
  });
  await backend.pool.query(`UPDATE users SET unit_system = 'imperial' WHERE id = $1`, [farm.users.grower.id]);
  const page = await device(farm.users.grower);
  await openBudget(page, 'North');
  await expect(textbox(page, 'Yield')).toHaveValue('59.48');
  await openTab(page, 'Per acre');
  await textbox(page, 'Planned cost').fill('100');
  await button(page, 'Save').click();
  const plannedCost = expect.closeTo((100 * north.areaHa) / 0.40468564224, 6);
  await expect
    .poll(() => farm.stored('fieldFinance'))
    .toMatchObject([{ plannedRevenue: 20_000, yieldTHa: 4, plannedCost }]);
});

test('a missing price shows as incomplete, and staff are offered no economics', async ({ device, farm }) => {
  await addActual(farm, [farm.line(2, { productId: await farm.add('consultant', 'product', { name: 'Unpriced' }) })]);
  const page = await device(farm.users.precision);
  await openBudget(page, 'North');
  await expect(group(page, 'Cost to date')).toHaveText('Cost to dateIncomplete');
  await expect(button(page, 'Save')).toBeHidden();

  const staff = await device(farm.users.staff);
  await openTab(staff, 'More');
  await expect(card(staff, 'Tank mix')).toBeVisible();
  await expect(card(staff, 'Economics')).toBeHidden();
});
