import type { Page } from '@playwright/test';
import { button, choose, openTab, textbox } from './browser';

export const jobCard = (page: Page, title: string) => page.getByRole('main').getByRole('button', { name: title });

/** Fills in a new recommendation of the test farm's product, and leaves it unsaved. */
export async function startRecommendation(page: Page, fields: string[], rate: string) {
  await openTab(page, 'Jobs');
  await button(page, 'New job').click();
  for (const field of fields) await choose(page, 'Add a field', field, field);
  await choose(page, 'Add a product', 'Weedaway');
  await textbox(page, 'Rate').fill(rate);
}

/** On a job's detail screen, converts the first field that is still to do. */
export async function convertNextField(page: Page) {
  await button(page, 'Convert to actual').first().click();
}
