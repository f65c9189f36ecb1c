import { inTransaction } from '../../backend/src/database/pool';
import { setMember } from '../../backend/src/farms/members';
import { addRecords } from '../../dev/demo/tools';
import { spawnBackend } from '../support/backend-process';
import { button, expect, goOffline, goOnline, openTab, restart, test, text } from '../support/browser';
import { makeFarm } from '../support/farm';
import { bell, issueWorkOrder, startSocketCutter, watchNotifications } from '../support/notification-steps';

const allowed = { permissions: ['notifications'] };
const newOrder = (title: string) => `New work order: ${title} · Test Farm · Cal Consultant`;

const running = [];
test.afterEach(() => Promise.all(running.splice(0).map((server) => server.stop())));

async function start<T>(starting: Promise<T>) {
  running.push(await starting);
  return starting;
}

test('acceptance 9: a work order notifies a grower on another backend process, and again after a cut', async ({
  backend,
  farm,
  device,
}) => {
  for (const title of ['First', 'Second', 'Third']) await farm.add('consultant', 'job', farm.job({ title }));
  const [one, other] = [await start(spawnBackend(backend.env)), await start(spawnBackend(backend.env))];
  const line = await start(startSocketCutter(other.url));
  const consultant = await device(farm.users.consultant, { ...allowed, baseURL: one.url });
  const grower = await device(farm.users.grower, { ...allowed, baseURL: line.url });
  const [toConsultant, toGrower] = [await watchNotifications(consultant), await watchNotifications(grower)];
  const growerHears = (...titles: string[]) =>
    expect.poll(toGrower.texts, { timeout: 60_000 }).toEqual(titles.map(newOrder));

  await issueWorkOrder(consultant, 'First');
  await growerHears('First');

  line.cut();
  await expect.poll(line.refused).toBeGreaterThan(0);
  await issueWorkOrder(consultant, 'Second');
  await expect.poll(() => farm.stored('job')).toHaveLength(5);
  await growerHears('First');
  line.restore();
  await growerHears('First', 'Second');

  await issueWorkOrder(consultant, 'Third');
  await growerHears('First', 'Second', 'Third');
  await expect(bell(grower)).toHaveAccessibleName('Notifications, 3 unread');
  expect(await toConsultant.texts()).toEqual([]);
});

test('acceptance 9: with the dev poller, a work order notifies the grower at the next poll', async ({
  backend,
  farm,
  device,
}) => {
  await farm.add('consultant', 'job', farm.job({ title: 'Knockdown' }));
  const { url: baseURL } = await start(spawnBackend({ ...backend.env, WEB_DIR: 'dist/dev-web' }));
  const consultant = await device(farm.users.consultant, { baseURL });
  const grower = await device(farm.users.grower, { ...allowed, baseURL });
  const sockets = [];
  grower.on('websocket', (socket) => sockets.push(socket.url()));
  await grower.clock.install();
  await Promise.all([grower.waitForResponse('**/me'), grower.reload()]);
  const raised = await watchNotifications(grower);

  await issueWorkOrder(consultant, 'Knockdown');
  await expect.poll(() => farm.stored('job')).toHaveLength(2);
  await Promise.all([grower.waitForRequest(/changes\?.*limit=1$/), grower.clock.fastForward(30_000)]);
  await expect.poll(raised.texts).toEqual([newOrder('Knockdown')]);
  expect(sockets).toEqual([]);
});

test('tapping a notification opens its job, whichever farm is open', async ({ backend, farm, device }) => {
  const other = await makeFarm(backend);
  await backend.pool.query(`UPDATE farms SET name = 'Far Block' WHERE id = $1`, [other.id]);
  await inTransaction(backend.pool, (tx) => setMember(tx, other.id, farm.users.grower, 'grower'));
  const page = await device(farm.users.grower, allowed);
  const raised = await watchNotifications(page);
  // Syncs run in turn, so once this is announced the first pull of the other farm is over.
  await farm.add('consultant', 'job', farm.job({ title: 'Near job' }));
  await expect.poll(raised.texts).toHaveLength(1);
  await other.add('consultant', 'job', other.job({ title: 'Far job' }));
  await expect.poll(raised.texts).toContain('New recommendation: Far job · Far Block · Cal Consultant');

  await raised.tapLast();
  await expect(page.getByRole('heading', { name: 'Far job' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('banner')).toContainText('Far Block');
  await expect(bell(page)).toHaveAccessibleName('Notifications, 1 unread');

  await bell(page).click();
  await button(page, /Near job/).click();
  await expect(page.getByRole('heading', { name: 'Near job' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('banner')).toContainText('Test Farm');
  await expect(bell(page)).toHaveAccessibleName('Notifications');
});

test('with permission denied only the badge shows, and it outlasts a restart', async ({ browser, farm, device }) => {
  const page = await device(farm.users.grower);
  const { targetInfo } = await (await page.context().newCDPSession(page)).send('Target.getTargetInfo');
  const chromium = await browser.newBrowserCDPSession();
  await chromium.send('Browser.setPermission', {
    browserContextId: targetInfo.browserContextId,
    permission: { name: 'notifications' },
    setting: 'denied',
  });
  const raised = await watchNotifications(page);

  await farm.add('consultant', 'job', farm.job({ stage: 'work_order', title: 'Knockdown' }));
  await expect(bell(page)).toHaveAccessibleName('Notifications, 1 unread');
  await bell(page).click();
  await expect(text(page, 'Notifications are off')).toBeVisible();
  expect([await raised.texts(), await page.getByRole('alert').count()]).toEqual([[], 0]);

  await restart(page);
  await bell(page).click();
  await expect(button(page, /Knockdown/)).toContainText('Unread');
  await button(page, 'Mark all as read').click();
  await expect(button(page, /Knockdown/)).not.toContainText('Unread');
});

test('a first sync announces nothing, and a backlog is announced once', async ({ backend, farm, device }) => {
  const addJobs = () =>
    addRecords(
      backend.pool,
      farm.users.consultant,
      farm.id,
      'job',
      Array.from({ length: 12 }, () => farm.job()),
    );
  await addJobs();
  const page = await device(farm.users.grower, allowed);
  await openTab(page, 'Library');
  const raised = await watchNotifications(page);

  await goOffline(page);
  await addJobs();
  await goOnline(page);
  await expect.poll(raised.texts).toEqual(['12 jobs are new or changed: Test Farm']);
  await raised.tapLast();
  await expect(text(page, '12 unread')).toBeVisible();
});
