import { button, expect, goOffline, goOnline, group, restart, test, text, textbox } from '../support/browser';
import { driveThrough, openField } from '../support/field-steps';
import { ground, route } from '../support/ground';

const fixAt = (east, north, accuracy = 4) => {
  const [longitude, latitude] = ground(east, north);
  return { longitude, latitude, accuracy };
};
const atTheGate = { permissions: ['geolocation'], geolocation: fixAt(0, 0) };
const drive = (page, corners) =>
  driveThrough(
    page,
    route(corners).map(([east, north]) => ground(east, north)),
  );
const fieldNamed = async (farm, name) => (await farm.stored('field')).find((field) => field.name === name);

async function start(page) {
  await button(page, 'Map field').click();
  await button(page, 'Start').click();
  await expect(group(page, 'Points')).toHaveText(/[1-9]/);
}

async function finishAs(page, name, action = 'Save as draft') {
  await button(page, 'Finish').click();
  await textbox(page, 'Field name').fill(name);
  await button(page, action).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('acceptance 5: with location denied there is an explanation, a Settings link and no field', async ({
  device,
  farm,
}) => {
  const page = await device(farm.users.consultant, { permissions: [] });
  await button(page, 'Map field').click();
  await button(page, 'Start').click();

  await expect(text(page, /Fieldfare needs your position to trace the boundary/)).toBeVisible();
  await button(page, 'Open Settings').click();
  await expect(text(page, /open the site settings and allow Location/)).toBeVisible();
  await expect(button(page, 'Finish')).toBeHidden();
  expect(await farm.stored('field')).toHaveLength(2);
});

test('acceptance 6: a 10 m outward offset saves more area than the track encloses', async ({ device, farm }) => {
  const page = await device(farm.users.consultant, atTheGate);
  await start(page);
  await drive(page, '100,0 100,100');
  await page.context().setGeolocation(fixAt(60, 300, 40));
  await expect(text(page, /Weak signal/)).toBeVisible();
  await drive(page, '0,100 0,5');
  await expect(text(group(page, 'Area'), '1 ha')).toBeVisible();

  await textbox(page, 'Offset').fill('51');
  await expect(text(page, 'Enter at most 50 m.')).toBeVisible();
  await textbox(page, 'Offset').fill('10');
  await expect(text(page, /lies 10 m outside your blue track\. It is on your right/)).toBeVisible();
  await finishAs(page, 'Lease');
  await expect
    .poll(() => fieldNamed(farm, 'Lease'))
    .toMatchObject({ status: 'draft', areaHa: expect.closeTo(1.435, 2) });

  await button(page, 'Activate').click();
  await expect.poll(() => fieldNamed(farm, 'Lease')).toMatchObject({ status: 'active' });
  await button(page, 'Back').click();
  await button(page, 'Map field').click();
  await expect(button(page, 'Start')).toBeVisible();
});

test('a trace outlives a refusal and a restart, with no signal', async ({ device, farm }) => {
  const page = await device(farm.users.staff, atTheGate);
  await goOffline(page);
  await start(page);
  await drive(page, '100,0');
  await button(page, 'Finish').click();
  await expect(text(page, 'A boundary needs at least 3 points.')).toBeVisible();

  await restart(page);
  await button(page, 'Map field').click();
  await page.context().setGeolocation(fixAt(100, 60));
  await button(page, 'Resume').click();
  await expect(text(group(page, 'Area'), '0.3 ha')).toBeVisible();
  await drive(page, '100,100 0,100 0,5');
  await button(page, 'Pause').click();
  await expect(text(page, '60 m while paused')).toBeVisible();
  await finishAs(page, 'Back block');
  await expect(button(page, 'Activate')).toBeHidden();

  await goOnline(page);
  await expect.poll(() => fieldNamed(farm, 'Back block')).toMatchObject({ areaHa: expect.closeTo(1, 3) });
});

test('a field is drawn by hand with location off, and cannot be saved while it crosses itself', async ({
  device,
  farm,
}) => {
  const page = await device(farm.users.manager);
  await button(page, 'Map field').click();
  await button(page, 'Draw a field').click();
  await expect(button(page, 'Undo')).toBeDisabled();
  const tap = (x, y) => page.getByRole('application').click({ position: { x, y } });
  for (const [x, y] of route('60,60 260,60 60,160 260,160')) await tap(x, y);
  await expect(text(page, /crosses or overlaps itself/)).toBeVisible();
  await expect(button(page, 'Finish')).toBeDisabled();

  await button(page, 'Undo').click();
  await finishAs(page, 'Triangle', 'Save and activate');
  await expect.poll(async () => (await fieldNamed(farm, 'Triangle'))?.boundary.coordinates[0].length).toBe(4);
});

test('a boundary’s corners are dragged and removed', async ({ device, farm }) => {
  const before = await fieldNamed(farm, 'North');
  const page = await device(farm.users.manager);
  await openField(page, 'North');
  await button(page, 'Edit').first().click();
  await button(page, 'Adjust boundary').click();
  await button(page, 'Corner 4').click();
  await button(page, 'Remove corner').click();
  const halfway = await button(page, 'Add a corner after corner 2').boundingBox();
  await button(page, 'Corner 3').hover();
  await page.mouse.down();
  await page.mouse.move(halfway.x + halfway.width / 2, halfway.y + halfway.height / 2, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Save').click();
  await expect.poll(async () => (await fieldNamed(farm, 'North')).areaHa / before.areaHa).toBeCloseTo(0.25, 2);
});
