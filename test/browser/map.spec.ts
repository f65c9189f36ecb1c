import { addFarm } from '../../dev/demo/tools';
import { expect, test, text } from '../support/browser';
import { makeUser } from '../support/farm';

test('acceptance 1: a new farm’s map asks for its first field', async ({ backend, device, farm }) => {
  const newcomer = await makeUser(backend, 'Nell Newcomer');
  await addFarm(backend.pool, { ...farm, orgId: newcomer.orgId }, [[newcomer, 'manager']]);
  const page = await device(newcomer);
  await expect(text(page, 'No fields yet – map your first field')).toBeVisible();
});
