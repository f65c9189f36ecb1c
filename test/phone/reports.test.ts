import { readFileSync } from 'node:fs';
import { writeCsv } from '../../domain/reports/csv';
import { writePdf } from '../../domain/reports/pdf/write-pdf';
import { logo } from '../../src/assets/logo';
import { inks } from '../../src/screens/audit/papers/inks';

describe('under the phones’ Babel preset', () => {
  it('writes a PDF', async () => {
    const font = new Uint8Array(readFileSync('node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'));
    const rows = Array.from({ length: 50 }, () => ({ cells: ['Talhão'] }));
    const blocks = [{ kind: 'table', columns: [{ title: 'Field', width: 1 }], rows }];
    const pageLabel = jest.fn(() => '');
    const paper = {
      kind: '',
      title: 'Register',
      subtitle: '',
      language: 'en',
      size: 'A4',
      footer: '',
      pageLabel,
      blocks,
    };
    const pdf = await writePdf(paper, { fonts: { regular: font, bold: font }, logo, inks });
    expect(String.fromCharCode(...pdf.slice(0, 5))).toBe('%PDF-');
    expect(pageLabel).toHaveBeenCalledWith(2, 2);
  }, 120_000);

  it('writes a CSV', () => {
    expect(new TextDecoder().decode(writeCsv([['Talhão', 1.5]], 'pt-BR'))).toContain('"Talhão";"1,5"');
  });
});
