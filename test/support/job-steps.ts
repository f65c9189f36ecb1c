import type { Page } from '@playwright/test';
import { button, choose, expect, openTab, textbox } from './browser';

export const jobCard = (page: Page, title: string) => page.getByRole('main').getByRole('button', { name: title });

/** Opens a job from a tab of the Jobs list. */
export async function openJob(page: Page, title: string, tab = 'To-do') {
  await openTab(page, 'Jobs');
  await openTab(page, tab);
  await jobCard(page, title).first().click();
}

/** In a job's form, ticks fields in the picker. */
export async function chooseFields(page: Page, fields: string[]) {
  await button(page, 'Choose fields').click();
  const picker = page.getByRole('dialog');
  for (const field of fields) {
    await picker.getByRole('textbox').fill(field);
    await picker.getByRole('checkbox').getByText(field, { exact: true }).first().click();
  }
  await button(picker, 'Done').click();
}

/** Fills in a new recommendation of the test farm's product, and leaves it unsaved. */
export async function startRecommendation(page: Page, fields: string[], rate: string) {
  await openTab(page, 'Jobs');
  await button(page, 'New job').click();
  await chooseFields(page, fields);
  await choose(page, 'Add a product', 'Weedaway');
  await textbox(page, 'Rate').fill(rate);
}

/** Submits a job's form and waits for it to close. */
export async function submitJob(page: Page) {
  await button(page, 'Submit').click();
  await expect(button(page, 'Submit')).toBeHidden();
}

/** On a job's detail screen, opens the form for the first field that is still to do. */
export const startNextActual = (page: Page) => button(page, 'Record actual').first().click();

/** On a job's detail screen, converts the first field that is still to do, as planned. */
export async function convertNextField(page: Page) {
  await startNextActual(page);
  await submitJob(page);
}

/** Picks from the menu of the open job, or of the first job in the list. */
export async function fromJobMenu(page: Page, action: string) {
  await button(page, 'More actions').first().click();
  await button(page.getByRole('dialog'), action).click();
}
