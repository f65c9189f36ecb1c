import { actualFrom } from '../../domain/jobs/steps';
import { button, expect, group, openTab, test, text, textbox } from '../support/browser';
import { fromJobMenu, jobCard, openJob, startNextActual, submitJob } from '../support/job-steps';

test('a work order stands for its recommendation, and is worked off in parts', async ({ device, farm }) => {
  await farm.add('consultant', 'job', farm.job({ lines: [farm.line(2)] }));
  const page = await device(farm.users.manager);
  await openJob(page, 'Weedaway');
  await button(page, 'Approve to work order').click();
  await expect(group(page, 'History')).toContainText('Work order issued');
  await expect(text(page, 'Work order')).toBeVisible();

  await startNextActual(page);
  await textbox(page, 'Treated area').fill('120');
  await button(page, 'Submit').click();
  await expect(group(page, 'North')).toContainText('Enter at most');
  await textbox(page, 'Treated area').fill('12');
  await page.getByRole('checkbox', { name: 'More to do' }).click();
  await expect(group(page, 'Product cost')).toContainText('$240.00');
  await submitJob(page);
  await expect(group(page, 'North')).toContainText(/4\.0\d ha left/);

  await button(page, 'Back').click();
  await expect(jobCard(page, 'Weedaway')).toHaveText([/Work order/]);
  await fromJobMenu(page, 'Mark done');
  await expect(textbox(page, 'Treated area').first()).toHaveValue(/^4\.0\d$/);
  await submitJob(page);
  await expect(text(page, 'Nothing to do')).toBeVisible();
  await expect.poll(async () => (await farm.stored('job')).map((job) => job.status)).toEqual(Array(5).fill('done'));
});

test('staff see their own work first, see no money, and tick off a task', async ({ device, farm }) => {
  const operatorId = await farm.add('manager', 'operator', { name: 'Sam', userId: farm.users.staff.id });
  await farm.add('manager', 'job', farm.job({ stage: 'work_order', title: 'Task: spray', dueDate: '2020-01-01' }));
  const task = farm.job({ stage: 'work_order', title: 'Task: slash', lines: [], assignments: [{ operatorId }] });
  const taskId = await farm.add('manager', 'job', task);
  const page = await device(farm.users.staff);
  await openJob(page, 'Task: spray');
  await expect(group(page, 'Products')).toContainText('1.5 L/ha');
  await expect(group(page, 'Products')).not.toContainText(/\$|cost/);
  await expect(button(page, 'Edit')).toBeHidden();
  await button(page, 'Back').click();
  await expect(jobCard(page, 'Task:')).toHaveText([/slash.*Assigned to you/, /spray.*Overdue/]);

  await jobCard(page, 'Task: slash').click();
  await button(page, 'Mark done').click();
  await button(page.getByRole('dialog'), 'Mark done').click();
  await expect.poll(async () => (await farm.stored('job')).find(({ id }) => id === taskId).status).toBe('done');
});

test('an actual is corrected and voided only with a reason', async ({ device, farm }) => {
  await farm.add('consultant', 'job', farm.job());
  const actualId = await farm.add('staff', 'job', actualFrom((await farm.stored('job'))[0], farm.fieldIds[0]));
  const actual = async () => (await farm.stored('job')).find(({ id }) => id === actualId);
  const { treatedAreaHa, appliedOn } = await actual();
  const page = await device(farm.users.grower);
  await openJob(page, 'Weedaway', 'Done');

  await fromJobMenu(page, 'Correct record');
  await textbox(page, 'Rate').fill('1.7');
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('Say why');
  await textbox(page, 'Reason for the correction').fill('Misread the meter');
  await submitJob(page);
  await expect
    .poll(actual)
    .toMatchObject({ lines: [{ rate: 1.7 }], correctionReason: 'Misread the meter', treatedAreaHa, appliedOn });

  await fromJobMenu(page, 'Void record');
  await expect(textbox(page, 'Reason for voiding')).toBeVisible();
  await button(page, 'Void record').click();
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await textbox(page, 'Reason for voiding').fill('Wrong field');
  await button(page, 'Void record').click();
  await expect(group(page, 'History')).toContainText('Actual voided');
  await expect.poll(actual).toMatchObject({ status: 'cancelled', cancelReason: 'Wrong field' });
});

test('the list is searched, and a job is duplicated from its menu and cancelled by a swipe', async ({
  device,
  farm,
}) => {
  for (const [index, title] of ['Pass one', 'Pass two'].entries())
    await farm.add('consultant', 'job', farm.job({ title, fieldIds: [farm.fieldIds[index]] }));
  const statuses = async () => (await farm.stored('job')).map((job) => `${job.title} ${job.status}`).sort();
  const page = await device(farm.users.consultant);
  await openTab(page, 'Jobs');
  await textbox(page, 'Search jobs').fill('SOUTH weed');
  await expect(jobCard(page, 'Pass')).toHaveText([/Pass two/]);
  await fromJobMenu(page, 'Duplicate');
  await button(page, 'Save draft').click();

  await jobCard(page, 'Pass two').hover();
  const { x, y, width } = await jobCard(page, 'Pass two').boundingBox();
  await page.mouse.move(x + width - 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 10, { steps: 10 });
  await page.mouse.up();
  await button(page, 'Cancel job').click();
  await button(page.getByRole('dialog'), 'Cancel job').click();
  await expect.poll(statuses).toEqual(['Pass one todo', 'Pass two cancelled', 'Pass two draft']);

  await openTab(page, 'Draft');
  await fromJobMenu(page, 'Delete draft');
  await button(page, 'Delete').click();
  await expect.poll(statuses).toEqual(['Pass one todo', 'Pass two cancelled']);
});
