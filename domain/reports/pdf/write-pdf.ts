import { strToU8 } from 'fflate';
// pdf-lib's ES build reaches tslib 1 through a wrapper that Metro cannot load.
import { PageSizes, PDFDocument, PDFName, type PDFRef } from 'pdf-lib/cjs/index.js';
import type { Paper, Stationery } from '../paper';
import { drawBlocks } from './blocks';
import { Canvas } from './canvas';
import { drawingAt } from './drawing';
import { EmbeddedFont, embedStream } from './embedding';
import { Flow } from './flow';
import { styles } from './styles';
import { Typeface } from './typeface';

const APP_NAME = 'Fieldfare';
const MARGIN = 36;
const HEAD = 66;
const FOOT = 46;
/** After writing this many, the screen gets a turn. */
const OBJECTS_PER_TURN = 500;

export async function writePdf(paper: Paper, { fonts, logo, inks }: Stationery): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle(`${paper.title} · ${paper.subtitle}`);
  document.setCreator(APP_NAME);
  document.setLanguage(paper.language);
  const faces = {
    regular: new Typeface(new EmbeddedFont(fonts.regular)),
    bold: new Typeface(new EmbeddedFont(fonts.bold)),
  };

  const [short, long] = PageSizes[paper.size];
  const [width, height] = paper.landscape ? [long, short] : [short, long];
  const area = { x: MARGIN, y: HEAD, width: width - 2 * MARGIN, height: height - HEAD - FOOT };
  const canvas = new Canvas(faces, inks, height);
  const { context } = document;
  const packed = (instructions: string) => embedStream(context, strToU8(instructions));
  const bodies: PDFRef[] = [];

  function finishPage() {
    // A loose page must say which document it is from.
    const head = [...new Set([paper.kind, bodies.length ? paper.title : paper.kind])].join(' · ');
    canvas.write(canvas.lines(head, styles.subtitle, area.width - 120).slice(0, 1), width - MARGIN, 29, 1);
    bodies.push(packed(canvas.take()));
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

  const footY = height - FOOT + 12;
  canvas.write(canvas.lines(APP_NAME, styles.brand), MARGIN + 26, 28);
  canvas.box({ ...area, y: 53, height: 1.2 }, { fill: 'brand' });
  const letterhead = packed(`${drawingAt(logo, MARGIN, height - 26, 20)}\n${canvas.take()}`);
  canvas.write(canvas.lines(paper.footer, styles.tiny, area.width - 90).slice(0, 2), MARGIN, footY);
  const footer = packed(canvas.take());
  const resources = context.nextRef();
  // From the last page back, since pdf-lib counts through all the pages before the one that it adds.
  for (const [index, body] of [...bodies.entries()].reverse()) {
    canvas.write(canvas.lines(paper.pageLabel(index + 1, bodies.length), styles.tiny), width - MARGIN, footY, 1);
    const label = context.register(context.stream(canvas.take()));
    const { node } = document.insertPage(0, [width, height]);
    node.set(PDFName.Contents, context.obj([letterhead, body, footer, label]));
    node.set(PDFName.Resources, resources);
  }
  const Font = {
    regular: await faces.regular.font.embedIntoContext(context),
    bold: await faces.bold.font.embedIntoContext(context),
  };
  context.assign(resources, context.obj({ Font }));
  return document.save({ objectsPerTick: OBJECTS_PER_TURN });
}
