import type { Page } from '@playwright/test';
import { button } from './browser';

/** From the map, imports every field in a file. */
export async function importFields(page: Page, file: string, count: number) {
  await button(page, 'Import fields').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles(file);
  await button(page, `Import ${count} fields`).click();
}
