import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { logo } from '../../src/assets/logo';
import { inks } from '../../src/screens/audit/papers/inks';

// pdfjs-dist needs this, and Node has it only from version 22.
Promise.withResolvers ??= () => {
  const settlers = {};
  return Object.assign(settlers, {
    promise: new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject })),
  });
};

const bundled = (path: string) => readFileSync(new URL(`../../${path}`, import.meta.url));
const font = (weight: string) => bundled(`node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

export const stationery = () => ({
  fonts: { regular: font('400Regular'), bold: font('600SemiBold') },
  logo,
  inks,
});

/** What a PDF reader finds on each page: its words in drawing order, and any that run off the paper. */
export async function readPdf(bytes: Uint8Array) {
  const loading = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  const document = await loading.promise;
  const pages: string[] = [];
  const overflowing: string[] = [];
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const { items } = await page.getTextContent();
    pages.push(
      items
        .map((item) => item.str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
    const outside = ({ transform: [, , , , x, y], width }) => x < 30 || y < 15 || x + width > page.view[2] - 30;
    overflowing.push(...items.filter((item) => item.str.trim() && outside(item)).map((item) => item.str));
  }
  await loading.destroy();
  return { pages, text: pages.join(' '), overflowing };
}

export const readCsv = (bytes: Uint8Array, delimiter = ',') =>
  Papa.parse<Record<string, string>>(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true, delimiter })
    .data;
