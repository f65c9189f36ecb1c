import { button, expect, goOffline, goOnline, openTab, restart, test } from '../support/browser';
import { importFields } from '../support/field-steps';
import { convertNextField, jobCard, startRecommendation } from '../support/job-steps';
import { samplePath } from '../support/samples';

test('the main job: a recommendation written offline on imported fields becomes actuals', async ({ device, farm }) => {
  const [consultant, grower] = [await device(farm.users.consultant), await device(farm.users.grower)];
  await importFields(consultant, samplePath('boundaries/brazil-wgs84.zip'), 100);
  const imported = async () => (await farm.stored('field')).filter((field) => !farm.fieldIds.includes(field.id));
  await expect.poll(imported, { timeout: 90_000 }).toHaveLength(100);
  const totalHa = (await imported()).reduce((sum, field) => sum + field.areaHa, 0);
  expect(Math.abs(totalHa / 8996.6 - 1)).toBeLessThan(0.0005);

  await openTab(grower, 'Jobs');
  await goOffline(consultant);
  await startRecommendation(
    consultant,
    (await imported()).slice(40, 42).map((field) => field.name),
    '1.5',
  );
  await button(consultant, 'Submit').click();
  await expect(button(consultant, 'Submit')).toBeHidden();
  await restart(consultant);
  await goOnline(consultant);

  await jobCard(grower, 'Weedaway').click();
  await convertNextField(grower);
  await expect.poll(() => farm.stored('job')).toHaveLength(2);
  await convertNextField(grower);
  await openTab(consultant, 'Jobs');
  await openTab(consultant, 'Done');
  await consultant.getByRole('checkbox', { name: 'Recommendation' }).click();
  await expect(jobCard(consultant, 'Weedaway')).toContainText('Recommendation');
});
