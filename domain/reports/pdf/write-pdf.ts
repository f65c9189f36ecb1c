import fontkit from '@pdf-lib/fontkit';
// pdf-lib's ES build reaches tslib 1 through a wrapper that Metro cannot load.
import { PageSizes, PDFDocument, PDFName, type PDFPage } from 'pdf-lib/cjs/index.js';
import type { Paper, Stationery } from '../paper';
import { drawBlocks } from './blocks';
import { Canvas } from './canvas';
import { drawingAt } from './drawing';
import { Flow } from './flow';
import { styles } from './styles';
import { Typeface } from './typeface';

const APP_NAME = 'Fieldfare';
const MARGIN = 36;
const HEAD = 66;
const FOOT = 46;

export async function writePdf(paper: Paper, { fonts, logo, inks }: Stationery): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  document.setTitle(`${paper.title} · ${paper.subtitle}`);
  document.setCreator(APP_NAME);
  document.setLanguage(paper.language);
  // Whole fonts are embedded, because fontkit's subsets of Inter lose most of their letters.
  const faces = {
    regular: new Typeface(await document.embedFont(fonts.regular)),
    bold: new Typeface(await document.embedFont(fonts.bold)),
  };

  const [short, long] = PageSizes[paper.size];
  const [width, height] = paper.landscape ? [long, short] : [short, long];
  const area = { x: MARGIN, y: HEAD, width: width - 2 * MARGIN, height: height - HEAD - FOOT };
  const canvas = new Canvas(faces, inks, height);
  const stream = (instructions: string) => document.context.register(document.context.flateStream(instructions));
  const flushTo = ({ node }: PDFPage) => node.addContentStream(stream(canvas.take()));
  const mark = stream(drawingAt(logo, MARGIN, height - 26, 20));

  function finishPage() {
    // A loose page must say which document it is from.
    const head = [...new Set([paper.kind, document.getPageCount() ? paper.title : paper.kind])].join(' · ');
    canvas.write(canvas.lines(APP_NAME, styles.brand), MARGIN + 26, 28);
    canvas.write(canvas.lines(head, styles.subtitle, area.width - 120).slice(0, 1), width - MARGIN, 29, 1);
    canvas.box({ ...area, y: 53, height: 1.2 }, { fill: 'brand' });
    const page = document.addPage([width, height]);
    for (const [weight, { font }] of Object.entries(faces)) page.node.setFontDictionary(PDFName.of(weight), font.ref);
    page.node.addContentStream(mark);
    flushTo(page);
  }

  const flow = new Flow(canvas, area, finishPage);
  const title = [
    ...canvas.lines(paper.title, styles.title, area.width),
    ...canvas.lines(paper.subtitle, styles.subtitle, area.width),
  ];
  flow.band([{ x: MARGIN, lines: title }]);
  flow.y += 10;
  await drawBlocks(flow, paper.blocks);
  finishPage();

  const pages = document.getPages();
  for (const [index, page] of pages.entries()) {
    const y = height - FOOT + 12;
    canvas.write(canvas.lines(paper.footer, styles.tiny, area.width - 90).slice(0, 2), MARGIN, y);
    canvas.write(canvas.lines(paper.pageLabel(index + 1, pages.length), styles.tiny), width - MARGIN, y, 1);
    flushTo(page);
  }
  return document.save();
}
