import {
  button,
  choose,
  expect,
  goOffline,
  goOnline,
  group,
  openTab,
  restart,
  signInAs,
  test,
  text,
  textbox,
} from '../support/browser';
import { inTransaction } from '../../backend/src/database/pool';
import { setMember } from '../../backend/src/farms/members';
import { makeFarm, makeUser, PASSWORD } from '../support/farm';
import { signIn } from '../support/http';

async function openFromMore(page, name: string) {
  await openTab(page, 'More');
  await button(page, new RegExp(`^${name}`)).click();
}

test('a manager sets up a season, an operator and an asset with no signal', async ({ backend, farm, device }) => {
  await farm.add('manager', 'asset', { name: 'Boom', kind: 'sprayer', tankSizeL: 3000 });
  await (await signIn(backend.url, farm.users.manager)).send('PATCH', '/me', { unitSystem: 'imperial' });
  const page = await device(farm.users.manager);
  await goOffline(page);

  await openFromMore(page, 'Seasons');
  await button(page, 'New season').click();
  await page.getByRole('checkbox', { name: 'Carry crops forward' }).click();
  await expect(text(page, '2 fields get their crops.')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Back').click();

  await openFromMore(page, 'Operators');
  await button(page, 'New operator').click();
  await choose(page, 'Linked member', 'Sam Staff');
  await textbox(page, 'Licence number').fill('AU-1234');
  await button(page, 'Save').click();
  await button(page, 'Back').click();

  await openFromMore(page, 'Assets');
  await button(page, /^Boom/).click();
  await textbox(page, 'Name').fill('Big boom');
  await button(page, 'Save').click();
  await button(page, 'New asset').click();
  await textbox(page, 'Name').fill('Spot sprayer');
  await textbox(page, 'Tank size').fill('1,000');
  await button(page, 'Save').click();
  await expect(text(page, 'Sprayer · 1,000 gal tank')).toBeVisible();

  await goOnline(page);
  await expect
    .poll(() => farm.stored('asset'))
    .toMatchObject([
      { name: 'Big boom', tankSizeL: 3000 },
      { name: 'Spot sprayer', tankSizeL: expect.closeTo(3785.41) },
    ]);
  const [, next] = await farm.stored('season');
  expect(next.name).toBe(String(new Date().getUTCFullYear() + 1));
  for (const field of await farm.stored('field'))
    expect(field.otherCrops).toEqual([{ seasonId: next.id, crop: 'Wheat' }]);
  expect(await farm.stored('operator')).toMatchObject([
    { name: 'Sam Staff', userId: farm.users.staff.id, licenceNumber: 'AU-1234' },
  ]);
});

test('a consultant finds work across clients with no signal', async ({ backend, farm, blankDevice }) => {
  const other = await makeFarm(backend);
  await (await signIn(backend.url, other.users.manager)).send('PATCH', `/farms/${other.id}`, { name: 'São João' });
  await inTransaction(backend.pool, (tx) => setMember(tx, other.id, farm.users.consultant, 'consultant'));
  await farm.add('consultant', 'job', farm.job({ title: 'Later spray', dueDate: '2099-01-01' }));
  await other.add(
    'consultant',
    'job',
    other.job({ title: 'Urgent spray', dueDate: '2020-01-01', notes: 'Mind the creek' }),
  );

  const page = await blankDevice();
  await signInAs(page, farm.users.consultant);
  await expect(text(page, /^Synced /)).toHaveCount(2);
  await goOffline(page);
  await restart(page);

  await openTab(page, 'To-do');
  await expect(button(page, /spray/)).toHaveText([/Urgent spray.*São João.*Overdue/, /Later spray.*Test Farm/]);
  await textbox(page, 'Search by farm, field or job').fill('sao joao');
  await expect(button(page, /spray/)).toHaveCount(1);
  await button(page, /spray/).click();
  await expect(text(page, 'Mind the creek')).toBeVisible();
});

test('a consultant sets up a client’s farm and ends up its consultant', async ({ backend, blankDevice }) => {
  const [consultant, client] = [await makeUser(backend, 'Cleo'), await makeUser(backend, 'Clint')];
  const page = await blankDevice({ permissions: ['geolocation'], geolocation: { latitude: 41.5, longitude: -93.25 } });
  await signInAs(page, consultant);
  await button(page, 'New farm').click();
  await textbox(page, 'Farm name').fill('Prairie');
  await choose(page, 'Currency', 'USD', 'usd');
  await button(page, 'Use my position').click();
  await expect(textbox(page, 'Latitude, longitude')).toHaveValue('41.50000, -93.25000');
  await page.getByRole('checkbox', { name: 'This is a client’s farm' }).click();
  await textbox(page, 'Email').fill(client.email);
  await button(page, 'Create farm').click();
  await openFromMore(page, 'Farm details');
  await expect(group(page, 'Your role')).toContainText('Manager');

  const clientPage = await blankDevice();
  await signInAs(clientPage, client);
  await button(clientPage, 'Accept').click();
  await expect(button(clientPage, /^Prairie/)).toContainText('Manager');
  await expect(group(page, 'Your role')).toContainText('Consultant');
  await expect(button(page, 'Edit farm')).toBeHidden();
});

test('a removed member is shown their unsent work before the farm leaves the device', async ({ farm, device }) => {
  const page = await device(farm.users.consultant);
  await goOffline(page);
  await openFromMore(page, 'Operators');
  await button(page, 'New operator').click();
  await textbox(page, 'Name').fill('Ridge Contracting');
  await button(page, 'Save').click();

  const manager = await device(farm.users.manager);
  await openFromMore(manager, 'Members');
  await button(manager, 'Manage Cal Consultant').click();
  await button(manager, 'Remove from this farm').click();
  await button(manager, 'Remove').click();
  await expect(group(manager, '4 people')).toBeVisible();

  await goOnline(page);
  await button(page, /^You are no longer on Test Farm/).click();
  await expect(text(page, 'Operator: Ridge Contracting')).toBeVisible();
  const [copy] = await Promise.all([page.waitForEvent('download'), button(page, 'Save a copy').click()]);
  expect(copy.suggestedFilename()).toBe('unsent-work.zip');
  await button(page, 'Discard all').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No farms yet')).toBeVisible();
});

test('units and language change with no signal, and reach the server later', async ({ backend, farm, device }) => {
  const page = await device(farm.users.grower);
  await goOffline(page);
  await openFromMore(page, 'Settings');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await goOnline(page);
  const elsewhere = await signIn(backend.url, farm.users.grower);
  await expect
    .poll(async () => (await elsewhere.send('GET', '/me')).body.user)
    .toMatchObject({ unitSystem: 'imperial', locale: 'es' });
});

test('a farm that is switched off leaves the device until it is opened again', async ({ farm, device }) => {
  const page = await device(farm.users.grower);
  await openFromMore(page, 'Settings');
  await button(page, /^Farms on this device/).click();
  await page.getByRole('checkbox', { name: farm.name }).click();
  await button(page, 'Remove').click();
  await button(page, /^Test Farm.*Not on this device/).click();
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
});

test('a user changes their password, then deletes their account', async ({ farm, device }) => {
  const page = await device(farm.users.staff);
  await openFromMore(page, 'Settings');
  await button(page, 'Change password').click();
  await textbox(page, 'Current password').fill(PASSWORD);
  await textbox(page, 'New password').fill('barley after beans');
  await button(page, 'Save').click();

  await button(page, 'Delete account').click();
  await textbox(page, 'Current password').fill(PASSWORD);
  await button(page, 'Delete for good').click();
  await expect(text(page, 'This is not your current password.')).toBeVisible();
  await textbox(page, 'Current password').fill('barley after beans');
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Create an account')).toBeVisible();
  expect(await farm.stored('member')).toHaveLength(4);
});
