import type { Page } from '@playwright/test';
import { button, expect, goOffline, goOnline, group, openTab, restart, test, text, textbox } from '../support/browser';
import { jobCard } from '../support/job-steps';

const bubbles = (page: Page) => page.getByRole('article');
const unread = (page: Page, thread: RegExp) => button(page, thread).getByRole('img');

async function openFarmThread(page: Page) {
  await openTab(page, 'Messages');
  await button(page, /^Everyone/).click();
}

async function say(page: Page, words: string, kind = 'message') {
  await textbox(page, `Write a ${kind}`).fill(words);
  await button(page, `Send ${kind}`).click();
  await expect(textbox(page, `Write a ${kind}`)).toHaveValue('');
}

test('messages written offline are marked, survive a restart, and land in one order', async ({ farm, device }) => {
  const [staff, grower] = [await device(farm.users.staff), await device(farm.users.grower)];
  await goOffline(staff);
  await openFarmThread(staff);
  await say(staff, 'Boom is <b>blocked</b>');
  await say(staff, 'Fixed it');
  await textbox(staff, 'Write a message').fill('Half typed');
  await expect(text(staff, 'Pending')).toHaveCount(2);
  await openFarmThread(grower);
  await say(grower, 'Rain at three');
  await expect.poll(() => farm.stored('message')).toHaveLength(1);
  await button(grower, 'Back').click();

  await restart(staff);
  await openFarmThread(staff);
  await expect(textbox(staff, 'Write a message')).toHaveValue('Half typed');
  await goOnline(staff);
  await expect(text(staff, 'Pending')).toHaveCount(0);
  await expect(unread(grower, /^Everyone/)).toHaveAccessibleName('2 unread');
  await expect(grower.getByRole('tab', { name: 'Messages' })).toContainText('2');
  await button(grower, /^Everyone/).click();
  // The list is drawn from the bottom up.
  for (const page of [staff, grower])
    await expect(bubbles(page)).toHaveText([/Fixed it/, /Boom is <b>blocked<\/b>/, /Rain at three/]);

  await button(grower, 'Back').click();
  await expect(unread(grower, /^Everyone/)).toBeHidden();
  await restart(grower);
  await say(staff, 'Heading home');
  await openTab(grower, 'Messages');
  await expect(button(grower, /^Everyone/)).toContainText('Heading home');
  await expect(unread(grower, /^Everyone/)).toHaveAccessibleName('1 unread');
});

test('a job’s comments are a thread of their own, which leads back to the job', async ({ farm, device }) => {
  await farm.add('consultant', 'job', farm.job({ title: 'Knockdown' }));
  const [grower, consultant] = [await device(farm.users.grower), await device(farm.users.consultant)];
  await openTab(grower, 'Jobs');
  await jobCard(grower, 'Knockdown').click();
  await say(grower, 'Can it wait until Friday?', 'comment');

  await openTab(consultant, 'Messages');
  await expect(unread(consultant, /^Knockdown/)).toHaveAccessibleName('1 unread');
  await textbox(consultant, 'Search messages').fill('friday');
  await expect(button(consultant, /^Everyone/)).toBeHidden();
  await button(consultant, /^Knockdown/).click();
  await say(consultant, 'Yes, but no later', 'comment');
  await expect(group(grower, 'Comments').getByRole('article')).toHaveText([/until Friday/, /no later/]);
  await button(consultant, 'Open the job').click();
  await expect(group(consultant, 'Comments').getByRole('article')).toHaveCount(2);
});
