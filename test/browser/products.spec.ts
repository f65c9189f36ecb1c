import { button, choose, expect, goOffline, goOnline, group, openTab, test, text, textbox } from '../support/browser';
import { card, openTool } from '../support/catalogue-steps';
import { workbook } from '../support/workbook';

async function chooseFile(page, name, bytes) {
  await button(page, 'Import').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

const catalogue = async (farm) =>
  (await farm.stored('product'))
    .map((each) => `${each.name}: ${each.labelMaxRate} ${each.unit}, ${each.costPerUnit}/${each.costUnit}`)
    .sort();

test('a product is added offline, with a message at each wrong value', async ({ device, farm }) => {
  const page = await device(farm.users.consultant);
  await goOffline(page);
  await openTool(page, 'Products');
  await button(page, 'New product').click();
  await choose(page, 'Rate unit', 'mL/ha');
  const fill = async (values) => {
    for (const [label, value] of Object.entries<string>(values)) await textbox(page, label).fill(value);
  };
  await fill({ Name: 'weedaway', 'Minimum rate': '350', 'Maximum rate': '70', Price: '-1' });
  await button(page, 'Save').click();
  for (const message of [
    'The catalogue already has a product with this name.',
    'This is lower than the minimum.',
    'Enter at least 0.',
  ])
    await expect(text(page, message)).toBeVisible();

  await fill({ Name: 'Thistlebane', 'Maximum rate': '700', Price: '21,5' });
  await button(page, 'Save').click();
  await textbox(page, 'Search products').fill('thist');
  await expect(card(page, 'Weedaway')).toBeHidden();
  await expect(card(page, 'Thistlebane')).toContainText(/Pending.*350–700 mL\/ha.*\$21\.50\/L/);
  await goOnline(page);
  await expect.poll(() => catalogue(farm)).toContain('Thistlebane: 700 mL/ha, 21.5/L');
});

test('a price in another currency is not shown as this farm’s, and stays until one is typed', async ({
  backend,
  device,
  farm,
}) => {
  await backend.pool.query("UPDATE farms SET currency = 'EUR' WHERE id = $1", [farm.id]);
  const stored = async () =>
    (await farm.stored('product')).map((each) => [each.labelMaxRate, each.costPerUnit, each.costCurrency]);
  const page = await device(farm.users.consultant);
  await openTool(page, 'Products');
  await expect(card(page, 'Weedaway')).toContainText('1–2 L/ha');
  await expect(card(page, 'Weedaway')).not.toContainText('10');
  await card(page, 'Weedaway').click();
  await expect(page.getByText(/10 USD\/L is not used on this farm/)).toBeVisible();
  await expect(textbox(page, 'Price')).toHaveValue('');
  await textbox(page, 'Maximum rate').fill('3');
  await button(page, 'Save').click();
  await expect.poll(stored).toEqual([[3, 10, 'USD']]);

  await card(page, 'Weedaway').click();
  await textbox(page, 'Price').fill('10');
  await button(page, 'Save').click();
  await expect(card(page, 'Weedaway')).toContainText('€10.00/L');
  await expect.poll(stored).toEqual([[3, 10, 'EUR']]);
});

test('importing twice updates, never duplicates, and keeps what the file leaves out', async ({ device, farm }) => {
  const page = await device(farm.users.consultant);
  await openTool(page, 'Products');
  await chooseFile(
    page,
    'labels.csv',
    'Product;Max rate;Price\nThistlebane;700 ml/ha;$21/L\nWEEDAWAY;2,5 L/ha;\nMystery;plenty;',
  );
  await expect(card(page, 'Thistlebane')).toContainText('New');
  await expect(card(page, 'Weedaway')).toContainText('Will be updated');
  await openTab(page, 'Skipped · 1');
  await expect(text(page, 'Row 4 · Mystery')).toBeVisible();
  await expect(text(page, '“plenty” is not a usable value for “Max rate”.')).toBeVisible();
  await button(page, 'Import 2 products').click();
  await expect.poll(() => catalogue(farm)).toEqual(['Thistlebane: 700 mL/ha, 21/L', 'Weedaway: 2.5 L/ha, 10/L']);

  await chooseFile(
    page,
    'prices.xlsx',
    workbook([
      ['Name', 'Price'],
      ['Thistlebane', 23],
      ['Weedaway', 10],
    ]),
  );
  await expect(card(page, 'Weedaway')).toContainText('No change');
  await button(page, 'Import 1 product').click();
  await expect.poll(() => catalogue(farm)).toEqual(['Thistlebane: 700 mL/ha, 23/L', 'Weedaway: 2.5 L/ha, 10/L']);
});

test('the user matches unknown headings, and answers what the file leaves open', async ({ device, farm }) => {
  const page = await device(farm.users.manager);
  await openTool(page, 'Products');
  await chooseFile(page, 'shed.csv', 'Stuff,Most,Paid\nAphistop,300,€62');
  await choose(page, 'Stuff', 'Product name');
  await choose(page, 'Most', 'Maximum rate', 'max');
  await choose(page, 'Read them as', 'g/ha', 'g/ha');
  await choose(page, 'Paid', 'Price', 'price');
  await page.getByRole('checkbox', { name: 'Take the same numbers as USD' }).click();
  await expect(button(page, 'Review the products')).toBeDisabled();
  await page.getByRole('radio', { name: 'A litre, kilogram' }).click();
  await button(page, 'Review the products').click();
  await button(page, 'Import 1 product').click();
  await expect.poll(() => catalogue(farm)).toContain('Aphistop: 300 g/ha, 62/kg');
});

test('a consultant’s product is read-only for a grower, and has no price for staff', async ({ device, farm }) => {
  for (const [role, prices] of [
    ['grower', 1],
    ['staff', 0],
  ]) {
    const page = await device(farm.users[role]);
    await openTool(page, 'Products');
    await card(page, 'Weedaway').click();
    await expect(group(page, 'Rate range')).toContainText('1–2 L/ha');
    await expect(group(page, 'Re-entry interval')).toContainText('Unknown');
    await expect(group(page, 'Price')).toHaveCount(prices);
    await expect(button(page, 'Save')).toBeHidden();
  }
});
