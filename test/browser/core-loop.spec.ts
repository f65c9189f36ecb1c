import { button, expect, goOffline, goOnline, group, openTab, restart, test, text, textbox } from '../support/browser';
import { inspect } from '../support/inspect';
import { convertNextField, jobCard, startRecommendation, submitJob } from '../support/job-steps';

test('acceptance 2: an offline draft is pending, then syncs to a second device', async ({ device, farm }) => {
  const [phone, tablet] = [await device(farm.users.consultant), await device(farm.users.consultant)];
  await goOffline(phone);
  await startRecommendation(phone, ['North', 'South'], '1.5');
  await button(phone, 'Save draft').click();
  await openTab(phone, 'Draft');
  await restart(phone);
  await openTab(phone, 'Jobs');
  await openTab(phone, 'Draft');
  await expect(jobCard(phone, 'Weedaway')).toContainText('Pending');

  await goOnline(phone);
  await expect(jobCard(phone, 'Weedaway')).not.toContainText('Pending');
  await openTab(tablet, 'Jobs');
  await openTab(tablet, 'Draft');
  await expect(jobCard(tablet, 'Weedaway')).toContainText('North, South');
  expect(await farm.stored('job')).toMatchObject([{ status: 'draft', createdOffline: true }]);
});

test('acceptance 3: a rate above the label shows as above, and submit asks for a reason', async ({ device, farm }) => {
  const page = await device(farm.users.consultant);
  await startRecommendation(page, ['North'], '2.5');
  await expect(text(page, 'Above label')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('reason');
  expect(await farm.stored('job')).toEqual([]);

  await textbox(page, /Reason/).fill('Permit 1234');
  await button(page, 'Submit').click();
  await expect
    .poll(async () => (await farm.stored('job'))[0]?.lines[0])
    .toMatchObject({ rateCheck: 'above', overrideReason: 'Permit 1234', overriddenBy: { name: 'Cal Consultant' } });
});

test('acceptance 7: a recommendation is done once each field has its actual', async ({ device, farm }) => {
  await farm.add('consultant', 'job', farm.job());
  const page = await device(farm.users.grower);
  const stored = async () => (await farm.stored('job')).map((job) => `${job.stage} ${job.status}`).sort();
  await openTab(page, 'Jobs');
  await jobCard(page, 'Weedaway').click();

  await convertNextField(page);
  await expect.poll(stored).toEqual(['actual done', 'recommendation todo']);
  await expect(text(page, 'To-do')).toBeVisible();
  await convertNextField(page);
  await expect.poll(stored).toEqual(['actual done', 'actual done', 'recommendation done']);
  await expect(text(page, 'Done')).toBeVisible();
});

test('acceptance 8: two stage chips list only those stages', async ({ device, farm }) => {
  for (const stage of ['observation', 'recommendation', 'work_order'])
    await farm.add('consultant', 'job', farm.job({ stage, title: `A job at ${stage}` }));
  const page = await device(farm.users.grower);
  await openTab(page, 'Jobs');
  await expect(jobCard(page, 'A job at')).toHaveCount(3);
  for (const name of ['Recommendation', 'Work order']) await page.getByRole('checkbox', { name }).click();
  await expect(jobCard(page, 'A job at')).toHaveCount(2);
  await expect(jobCard(page, 'A job at observation')).toBeHidden();
});

test('acceptance 10: the second of two offline edits gets the conflict choice', async ({ device, farm }) => {
  await farm.add('consultant', 'job', farm.job({ lines: [farm.line(1.2)] }));
  const [first, second] = [await device(farm.users.consultant), await device(farm.users.manager)];
  const storedRate = async () => (await farm.stored('job'))[0].lines[0].rate;
  for (const [page, rate] of [
    [first, '1.5'],
    [second, '1.8'],
  ] as const) {
    await goOffline(page);
    await openTab(page, 'Jobs');
    await jobCard(page, 'Weedaway').click();
    await button(page, 'Edit').click();
    await textbox(page, 'Rate').fill(rate);
    await submitJob(page);
  }
  await goOnline(first);
  await expect.poll(storedRate).toBe(1.5);
  await goOnline(second);

  await button(second, 'Compare versions').click();
  await expect(group(second, 'Mine')).toContainText('1.8 L/ha');
  await expect(group(second, 'Theirs')).toContainText('1.5 L/ha');
  await button(second, 'Keep mine').click();
  await expect.poll(storedRate).toBe(1.8);
  await expect(text(first, /1\.8 L\/ha/)).toBeVisible();
});

test('acceptance 12: "spr" in the asset picker lists the sprayer', async ({ device, farm }) => {
  const assetId = await farm.add('manager', 'asset', { name: 'Big boom', kind: 'sprayer' });
  await farm.add('manager', 'asset', { name: 'Spot sprayer', kind: 'other' });
  await farm.add('manager', 'asset', { name: 'Header', kind: 'harvester' });
  const page = await device(farm.users.consultant);
  await startRecommendation(page, ['North'], '1.5');
  await group(page, 'Assets').click();
  const picker = page.getByRole('dialog');
  await expect(picker.getByTestId('option')).toHaveCount(3);
  await picker.getByRole('textbox').fill('spr');
  await expect(picker.getByTestId('option')).toContainText(['Big boom', 'Spot sprayer']);
  await expect(picker.getByText('Header')).toBeHidden();
  await inspect(page, 'Asset picker');

  await picker.getByText('Big boom').click();
  await submitJob(page);
  await expect.poll(() => farm.stored('job')).toMatchObject([{ assignments: [{ assetId }], createdOffline: false }]);
});
