import type { Page } from '@playwright/test';
import { button, expect, group } from './browser';

type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

/** From the map, opens the preview of a file's fields. */
export async function previewFields(page: Page, file: ChosenFile) {
  await button(page, 'Map field').click();
  await expect(button(page, 'Start')).toBeVisible();
  await button(page, 'Import fields').click();
  await chooseBoundaryFile(page, file);
}

export async function chooseBoundaryFile(page: Page, file: ChosenFile) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles(file);
}

/** From the map, imports every field in a file. */
export async function importFields(page: Page, file: ChosenFile, count: number) {
  await previewFields(page, file);
  await button(page, `Import ${count} fields`).click();
}

/** A field's name and caption, as written on the map in front. */
export const fieldLabel = (page: Page, name: string) =>
  page
    .getByRole('application')
    .getByTestId('field-label')
    .filter({ has: page.getByText(name, { exact: true }) });

/** Taps the ground under a field's name, which takes no presses itself. */
export async function tapField(page: Page, name: string) {
  await expect(fieldLabel(page, name)).toBeVisible();
  await fieldLabel(page, name).click({ force: true });
}

/** From the map, opens a field's own screen. */
export async function openField(page: Page, name: string) {
  await tapField(page, name);
  await button(group(page, name), 'Details').click();
}

/** Moves the device through positions while it records, waiting for each to be counted. */
export async function driveThrough(page: Page, positions: number[][]) {
  const points = group(page, 'Points');
  for (const [longitude, latitude] of positions) {
    const before = await points.textContent();
    await page.context().setGeolocation({ longitude, latitude, accuracy: 4 });
    await expect(points).not.toHaveText(before);
  }
}
