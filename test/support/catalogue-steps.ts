import type { Page } from '@playwright/test';
import { openTab } from './browser';

/** A row or card on the screen in front, by how its text begins. */
export const card = (page: Page, title: string) =>
  page.getByRole('main').getByRole('button', { name: new RegExp(`^${title}`) });

export async function openTool(page: Page, title: 'Products' | 'Templates' | 'Tank mix' | 'Economics') {
  await openTab(page, 'More');
  await card(page, title).click();
}
