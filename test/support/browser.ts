import { test as base, expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';
import { startTestBackend, type TestBackend } from './backend';
import { makeFarm, PASSWORD, type TestFarm } from './farm';

export { expect };

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
export const textbox = (scope: Scope, name: string | RegExp) => scope.getByRole('textbox', { name, exact: true });
/** A Panel, Fact, FigureCard or Choice, by its title or label. */
export const group = (scope: Scope, name: string | RegExp) => scope.getByRole('group', { name, exact: true });
/** Text on the screen in front. Screens and tabs behind it stay in the page, hidden. */
export const text = (scope: Scope, words: string | RegExp) =>
  scope
    .getByText(words, { exact: true })
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
    .filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Picks from a Choice, typing in its search box first if `search` is given. */
export async function choose(page: Page, label: string, option: string, search?: string) {
  await group(page, label).last().click();
  const list = page.getByRole('dialog').last();
  if (search) await list.getByRole('textbox').fill(search);
  await list.getByText(option, { exact: true }).first().click();
}

export async function signInAs(page: Page, user: { email: string }, password = PASSWORD) {
  await textbox(page, 'Email').fill(user.email);
  await textbox(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

interface Fixtures {
  farm: TestFarm;
  /** A fresh browser profile showing the app, signed out. Any uncaught error in it fails the test. */
  blankDevice(options?: BrowserContextOptions): Promise<Page>;
  /** A fresh browser profile, signed in with the test's farm open. */
  device(user: { email: string }, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { backend: TestBackend }>({
  backend: [
    async ({ browser: _browser }, provide) => {
      const backend = await startTestBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  farm: async ({ backend }, provide) => provide(await makeFarm(backend)),
  async blankDevice({ browser, backend }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: backend.url, ...options });
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error().stack));
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },
  async device({ blankDevice, farm }, provide) {
    await provide(async (user, options) => {
      const page = await blankDevice(options);
      await signInAs(page, user);
      await page.getByRole('button', { name: farm.name }).click();
      await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
      return page;
    });
  },
});

/** Closes the app and opens it again, once the browser has stored it for use offline. */
export async function restart(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.reload();
}

export async function goOffline(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
