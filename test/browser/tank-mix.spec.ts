import { button, choose, expect, goOffline, group, test, text, textbox } from '../support/browser';
import { openTool } from '../support/catalogue-steps';
import { openJob } from '../support/job-steps';

async function setUp(page, tank, water, area) {
  await textbox(page, 'Tank size').fill(tank);
  await textbox(page, 'Water rate').fill(water);
  await textbox(page, 'Total area').fill(area);
}

const shows = (page, panel, words) => expect(text(group(page, panel), words)).toBeVisible();

test('acceptance 4: 1,000 L, 100 L/ha, 25 ha and 1.5 L/ha show 10 ha a tank, 3 tanks, 15 L and 7.5 L', async ({
  device,
  farm,
}) => {
  const page = await device(farm.users.staff);
  await goOffline(page);
  await openTool(page, 'Tank mix');
  await setUp(page, '1,000', '100', '25');
  await choose(page, 'Add a product', 'Weedaway');
  await textbox(page, 'Rate').fill('1.5');

  await shows(page, 'Area per tank', '10 ha');
  await shows(page, 'Tanks needed', '3');
  await shows(page, 'Each full tank', '15 L');
  await shows(page, 'Last tank', '7.5 L');
  await shows(page, 'Last tank', '500 L');
  await shows(page, 'Whole job', '37.5 L');

  await setUp(page, '20001', '0', 'lots');
  for (const message of ['Enter at most 20,000 L.', 'Enter more than zero.', 'This is not a number.'])
    await expect(text(page, message)).toBeVisible();
  await expect(group(page, 'Tanks needed')).toBeHidden();
  await expect(textbox(page, 'Rate')).toHaveValue('1.5');
});

test('the tank mix works in US units, with a product that is in no catalogue', async ({ backend, device, farm }) => {
  await backend.pool.query(`UPDATE users SET unit_system = 'imperial' WHERE id = $1`, [farm.users.grower.id]);
  const page = await device(farm.users.grower);
  await openTool(page, 'Tank mix');
  await setUp(page, '500', '20', '50');
  await button(page, 'Add an unlisted product').click();
  await textbox(page, 'Rate').fill('3');
  await choose(page, 'Unit', 'pt/ac');
  await shows(page, 'Area per tank', '25 ac');
  await shows(page, 'Each full tank', '75 pt');
  await shows(page, 'Each full tank', 'Mix this 2 times. The last tank is full too.');
});

test('a job fills in its sprayer and what is left to do, and seed and fertiliser stay out', async ({
  device,
  farm,
}) => {
  const assetId = await farm.add('manager', 'asset', { name: 'Boom', kind: 'sprayer', tankSizeL: 800 });
  await farm.add('manager', 'asset', { name: 'ATV', kind: 'sprayer', tankSizeL: 100 });
  const urea = await farm.add('consultant', 'product', { name: 'Greenlift', unit: 'kg/ha' });
  const seed = await farm.add('consultant', 'product', { name: 'Goldtassel', unit: 'seeds/ha', seedsPerBag: 80_000 });
  const north = (await farm.stored('field')).find(({ name }) => name === 'North');
  const lines = [
    farm.line(),
    farm.line(100, { productId: urea, unit: 'kg/ha' }),
    farm.line(84_000, { productId: seed, unit: 'seeds/ha' }),
  ];
  const job = farm.job({
    title: 'Planting pass',
    fieldIds: [north.id],
    waterRateLha: 100,
    lines,
    assignments: [{ assetId }],
  });
  const parentJobId = await farm.add('consultant', 'job', job);
  await farm.add('grower', 'job', {
    ...job,
    parentJobId,
    stage: 'actual',
    status: 'done',
    treatedAreaHa: north.areaHa - 10,
    moreToDo: true,
  });

  const page = await device(farm.users.grower);
  await openJob(page, 'Planting pass');
  await button(page, 'Tank mix').click();
  await expect(textbox(page, 'Total area')).toHaveValue('10');
  await shows(page, 'Each full tank', '12 L');
  await shows(page, 'Last tank', '3 L');
  await expect(group(page, 'Each full tank')).not.toContainText(/Greenlift|Goldtassel/);
  for (const amount of ['1,000 kg', '10.5 bags', '11 to order']) await shows(page, 'Not in the tank', amount);
});
