import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { sizes } from '../../src/theme';
import { areas } from './strings';

const developerText = new RegExp(
  [
    '[0-9a-f]{8}-[0-9a-f]{4}-',
    `\\b(${areas.join('|')})\\.(?!test\\b)[a-z]\\w+`,
    '\\b(undefined|null|NaN|Infinity|Invalid Date)\\b',
    '\\[object |\\{\\{',
  ].join('|'),
);

/** Runs in the page, over the dialog or screen in front. */
function measure(touch: number) {
  const front = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const shown = [...front.querySelectorAll<HTMLElement>('*')].filter(
    (element) => element.checkVisibility() && !element.parentElement.closest('[aria-hidden="true"]'),
  );
  const nameOf = (element: HTMLElement) => element.ariaLabel ?? element.textContent.slice(0, 60);
  const pans = (element: Element | null) =>
    !!element &&
    (element.matches('.leaflet-container') ||
      getComputedStyle(element).overflowX === 'auto' ||
      pans(element.parentElement));
  const controls = 'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=option]';
  return {
    words: shown.flatMap((element) => [
      element.childElementCount ? '' : element.textContent,
      element.ariaLabel ?? '',
      (element as HTMLInputElement).value ?? '',
    ]),
    overflowing: shown
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !pans(element.parentElement);
      })
      .map(nameOf),
    small: shown
      .filter((element) => element.matches(controls))
      .flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        return Math.round(Math.min(width, height)) < touch ? `${nameOf(element)}: ${width} by ${height}` : [];
      }),
  };
}

/** Holds what is on screen to the floor that every screen shares. With SCREENSHOTS_DIR set, saves a picture there. */
export async function inspect(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const { words, overflowing, small } = await page.evaluate(measure, sizes.touch);
  const folder = process.env.SCREENSHOTS_DIR;
  if (folder) await page.screenshot({ path: path.join(folder, `${page.viewportSize().width} ${name}.png`) });

  const faults = [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html}`),
    ...words.filter((each) => developerText.test(each)).map((each) => `not for users: ${each}`),
    ...overflowing.map((each) => `overflows: ${each}`),
    ...small.map((each) => `too small: ${each}`),
  ];
  expect.soft([...new Set(faults)], name).toEqual([]);
}
