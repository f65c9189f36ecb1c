import { button, choose, expect, test, text, textbox } from '../support/browser';
import { card, openTool } from '../support/catalogue-steps';
import { fromJobMenu, openJob } from '../support/job-steps';

const sharing = (page) => page.getByRole('checkbox', { name: 'Share with my organisation' });

test('a template is written, shared later, un-shared and deleted', async ({ device, farm }) => {
  const author = await device(farm.users.consultant);
  await openTool(author, 'Templates');
  await button(author, 'New template').click();
  await textbox(author, 'Name').fill('Knockdown');
  await choose(author, 'Add a product', 'Weedaway');
  await button(author, 'Save').click();
  await expect(text(author, 'Enter a number.')).toBeVisible();
  await textbox(author, 'Rate').fill('2.5');
  await expect(text(author, 'Above label')).toBeVisible();
  await textbox(author, 'Rate').fill('1.5');
  await button(author, 'Save').click();
  await expect.poll(() => farm.stored('template')).toHaveLength(1);

  const colleague = await device(farm.users.precision);
  await openTool(colleague, 'Templates');
  await expect(text(colleague, 'No templates yet')).toBeVisible();
  for (const copies of [1, 0]) {
    await card(author, 'Knockdown').click();
    await sharing(author).click();
    await button(author, 'Save').click();
    await expect(card(colleague, 'Knockdown')).toHaveCount(copies);
  }

  await card(author, 'Knockdown').click();
  await button(author, 'Delete template').click();
  await button(author, 'Delete').click();
  await expect.poll(() => farm.stored('template')).toEqual([]);
});

test('a grower starts a job from a shared template, but cannot edit it', async ({ device, farm }) => {
  await farm.add('manager', 'template', { name: 'Knockdown', sharedWithOrg: true, lines: [farm.line(1.2)] });
  const page = await device(farm.users.grower);
  await openTool(page, 'Templates');
  await expect(text(page, 'Weedaway · 1.2 L/ha')).toBeVisible();
  await expect(card(page, 'Knockdown')).toBeHidden();
  await expect(button(page, 'New template')).toBeHidden();
  await button(page, 'Use').click();
  await expect(textbox(page, 'Rate')).toHaveValue('1.2');
});

test('a job saved as a template keeps its rates and water exactly, in any units', async ({ backend, device, farm }) => {
  await backend.pool.query(`UPDATE users SET unit_system = 'imperial' WHERE id = $1`, [farm.users.consultant.id]);
  await farm.add('consultant', 'job', farm.job({ title: 'Fallow spray', waterRateLha: 70 }));
  const page = await device(farm.users.consultant);
  await openJob(page, 'Fallow spray');
  await fromJobMenu(page, 'Save as template');
  await button(page, 'Save').click();
  await expect
    .poll(() => farm.stored('template'))
    .toMatchObject([{ name: 'Fallow spray', waterRateLha: 70, lines: [{ rate: 1.5, unit: 'L/ha' }] }]);
});
