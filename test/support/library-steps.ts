import type { Locator, Page } from '@playwright/test';
import { makePdf } from '../../dev/demo/papers';
import type { TestFarm } from './farm';
import { item, signIn } from './http';

export const pdfSaying = async (words: string) =>
  Buffer.from(await makePdf({ title: 'Test paper', subtitle: 'Fictional', sections: [['Rates', words]] }));

/** Presses a button that opens the file picker, and picks a file. */
export async function pickWith(opener: Locator, name: string, mimeType: string, buffer: Buffer) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles({ name, mimeType, buffer });
}

/** The PDF on show, whose text is there once its page has been drawn. */
export const shownPdf = (page: Page) => page.getByRole('main').getByRole('document');

/** Gives the test farm's product a label or a safety data sheet, as its consultant would from another device. */
export async function attachSheet(url: string, farm: TestFarm, kind: 'label' | 'sds', bytes: Buffer) {
  const consultant = await signIn(url, farm.users.consultant);
  const { body } = await consultant.upload('/media', 'sheet.pdf', bytes, { farmId: farm.id }, 'application/pdf');
  const product = (await farm.stored('product')).find(({ id }) => id === farm.productId);
  const update = { entityId: product.id, op: 'update', baseVersion: product.version };
  await consultant.push(item(farm.id, 'product', { ...product, [`${kind}DocKey`]: body.fileKey }, update));
}
