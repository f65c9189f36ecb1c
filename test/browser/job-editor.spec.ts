import { inTransaction } from '../../backend/src/database/pool';
import { setMember } from '../../backend/src/farms/members';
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
import { makeUser } from '../support/farm';
import { tapField } from '../support/field-steps';
import { openJob, startRecommendation, submitJob } from '../support/job-steps';

test('a recommendation from a template takes at most five taps from a field on the map', async ({ device, farm }) => {
  await farm.add('consultant', 'template', { name: 'Knockdown', lines: [farm.line(1.8)], waterRateLha: 70 });
  const page = await device(farm.users.consultant);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });
  await tapField(page, 'South');
  await button(page, 'New recommendation').click();
  await choose(page, 'Template', 'Knockdown');
  await submitJob(page);

  expect(await taps.jsonValue()).toEqual({ count: 5 });
  await expect
    .poll(() => farm.stored('job'))
    .toMatchObject([
      {
        stage: 'recommendation',
        status: 'todo',
        fieldIds: [farm.fieldIds[1]],
        lines: [{ rate: 1.8 }],
        waterRateLha: 70,
      },
    ]);
});

test('a half-typed job survives the app being killed, and is forgotten once saved', async ({ device, farm }) => {
  const page = await device(farm.users.consultant);
  await goOffline(page);
  await startRecommendation(page, ['North'], '1,');
  await textbox(page, 'Notes').fill('Wait for the dew to');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await restart(page);

  await openTab(page, 'Jobs');
  await button(page, /Continue where you left off/).click();
  await expect(textbox(page, 'Rate')).toHaveValue('1,');
  await textbox(page, 'Rate').fill('1,4');
  await submitJob(page);
  await expect(button(page, /Continue where you left off/)).toBeHidden();
  await goOnline(page);
  await expect
    .poll(() => farm.stored('job'))
    .toMatchObject([{ notes: 'Wait for the dew to', fieldIds: [farm.fieldIds[0]], lines: [{ rate: 1.4 }] }]);
});

test('totals follow the typing, with fields tapped on the map and seed in bags', async ({ device, farm }) => {
  const seed = { name: 'Corn seed', unit: 'seeds/ha', seedsPerBag: 80_000, costPerUnit: 400, costUnit: 'bags' };
  await farm.add('consultant', 'product', seed);
  const page = await device(farm.users.consultant);
  await startRecommendation(page, ['North'], '2');
  await expect(group(page, 'Weedaway').first()).toContainText(/32\.1\d? L/);
  await expect(group(page, 'Product cost')).toContainText('$20.00/ha');

  await button(page, 'Choose fields').click();
  await openTab(page, 'On the map');
  await tapField(page, 'South');
  await expect(text(page, '2 fields')).toBeVisible();
  await button(page, 'Done').click();
  await choose(page, 'Add a product', 'Corn seed');
  await textbox(page, 'Rate').last().fill('88,000');
  await expect(group(page, 'Corn seed').first()).toContainText('27.6 bags, 28 to order');
  await expect(group(page, 'Product cost')).toContainText('$460.00/ha');

  await button(page, 'Change price').first().click();
  await textbox(page, 'Price for this job').fill('12.5');
  await submitJob(page);
  await expect.poll(() => farm.stored('job')).toMatchObject([{ lines: [{ costPerUnit: 12.5 }, { rate: 88_000 }] }]);
});

test('bad input gets a message at its field, and nothing typed is lost', async ({ device, farm }) => {
  const page = await device(farm.users.consultant);
  await startRecommendation(page, [], '');
  await button(page, 'Submit').click();
  await expect(group(page, 'Fields')).toContainText('Choose at least one field.');
  for (const [typed, message] of [
    ['', 'Enter a number.'],
    ['-1', 'Enter more than zero.'],
    ['lots', 'This is not a number.'],
    ['1,500', 'This could mean 1.5 or 1500.'],
  ]) {
    await textbox(page, 'Rate').fill(typed);
    await button(page, 'Submit').click();
    await expect(group(page, 'Weedaway').getByRole('alert')).toContainText(message);
    await expect(textbox(page, 'Rate')).toHaveValue(typed);
  }
  await choose(page, 'Unit', '% v/v', '%');
  await expect(group(page, 'Products')).toContainText('needs the water rate');
  expect(await farm.stored('job')).toEqual([]);
});

test('a changed rate above the label needs its reason again', async ({ device, farm }) => {
  await farm.add('consultant', 'job', farm.job({ lines: [farm.line(2.5, { overrideReason: 'Permit 1234' })] }));
  const page = await device(farm.users.manager);
  await openJob(page, 'Weedaway');
  await expect(group(page, 'Weedaway')).toContainText(/Permit 1234.*Cal Consultant/);
  await button(page, 'Edit').click();
  await expect(textbox(page, /Reason/)).toHaveValue('Permit 1234');
  await textbox(page, 'Rate').fill('3');
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('Give a reason');

  await textbox(page, /Reason/).fill('Permit 1234');
  await submitJob(page);
  await expect
    .poll(() => farm.stored('job'))
    .toMatchObject([{ lines: [{ rate: 3, overriddenBy: { name: 'Mia Manager' } }] }]);
});

test('22 fl oz/ac stays exactly that when a metric colleague edits the notes', async ({ backend, device, farm }) => {
  const american = await makeUser(backend, 'Ida Iowa', { unitSystem: 'imperial' });
  await inTransaction(backend.pool, (tx) => setMember(tx, farm.id, american, 'consultant'));
  const author = await device(american);
  await startRecommendation(author, ['North'], '22');
  await choose(author, 'Unit', 'fl oz/ac');
  await expect(text(author, 'Label: 13.69–27.36 fl oz/ac')).toBeVisible();
  await textbox(author, 'Water rate').fill('10');
  await submitJob(author);
  await expect.poll(() => farm.stored('job')).toMatchObject([{ lines: [{ rate: 22, unit: 'fl oz/ac' }] }]);
  const [{ lines, waterRateLha }] = await farm.stored('job');
  expect(waterRateLha).toBeCloseTo(93.54, 2);

  const colleague = await device(farm.users.manager);
  await openJob(colleague, 'Weedaway');
  await button(colleague, 'Edit').click();
  await textbox(colleague, 'Notes').fill('Mind the creek');
  await submitJob(colleague);
  await expect.poll(() => farm.stored('job')).toMatchObject([{ notes: 'Mind the creek', lines, waterRateLha }]);
});
