import type { Page } from '@playwright/test';
import { button, expect, test, text } from './browser';
import { inspect } from './inspect';
import { translator } from './strings';

/** The key of a control's label, or words in it that came from the farm's data. */
type Tap = string | RegExp;

/** The taps that lead from the first screen to each stop. A stop's name starts with the name of its route. */
export type Stops = Record<string, Tap[]>;

/** Waits for sheets and maps to stop moving. */
async function stillness(page: Page) {
  const seen: string[] = [];
  const isStill = async () => seen.push(await page.content()) > 1 && seen.at(-1) === seen.at(-2);
  await expect.poll(isStill, { intervals: [100] }).toBe(true);
}

export function tourOf(page: Page, language = 'en') {
  const t = translator(language);
  const dialog = page.getByRole('dialog');
  const complaints: string[] = [];
  page.on('console', (message) => {
    const cutOff = message.text().includes('ERR_INTERNET_DISCONNECTED');
    if (['error', 'warning'].includes(message.type()) && !cutOff) complaints.push(message.text());
  });

  async function tap(...taps: Tap[]) {
    for (const each of taps) {
      const label = { name: typeof each === 'string' ? t(each) : each, exact: true };
      const scope = (await dialog.count()) ? dialog.last() : page;
      const kinds = (['button', 'tab', 'radio', 'checkbox'] as const).map((role) => scope.getByRole(role, label));
      await kinds
        .reduce((any, kind) => any.or(kind))
        .first()
        .click();
    }
  }

  async function look(stop: string) {
    await expect(page.getByTestId(`screen-${stop.split(' ')[0]}`).last()).toBeVisible();
    await expect(text(page, t('common.loading'))).toHaveCount(0);
    await stillness(page);
    await inspect(page, `${language} ${stop}`);
    expect.soft(complaints.splice(0), `the console at ${stop}`).toEqual([]);
  }

  async function goHome() {
    if (await dialog.count()) await page.keyboard.press('Escape');
    await expect(dialog).toHaveCount(0);
    const screens = page.getByTestId(/^screen-/);
    const back = button(page, t('common.back'));
    while (await back.count()) {
      const open = await screens.count();
      await back.click();
      await expect(screens).toHaveCount(open - 1);
    }
  }

  async function visit(stops: Stops) {
    for (const [stop, taps] of Object.entries(stops))
      await test.step(stop, async () => {
        await tap(...taps);
        await look(stop);
        await goHome();
      });
  }

  return { tap, look, visit, goHome };
}
