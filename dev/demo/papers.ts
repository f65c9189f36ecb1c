import { PDFDocument, rgb, StandardFonts, type PDFFont } from 'pdf-lib';

export interface PaperText {
  title: string;
  subtitle: string;
  /** The banner's red, green and blue, from 0 to 1. */
  colour?: [number, number, number];
  sections: [heading: string, text: string][];
}

const [WIDTH, HEIGHT, MARGIN] = [420, 595, 32];
const FOOTER = 'FICTIONAL. Generated for the Fieldfare demo. Not advice for any real product or farm.';

function wrap(text: string, font: PDFFont, size: number): string[] {
  return text.split('\n').flatMap((paragraph) =>
    paragraph.split(' ').reduce<string[]>((lines, word) => {
      const longer = `${lines.at(-1)} ${word}`;
      const fits = lines.length && font.widthOfTextAtSize(longer, size) <= WIDTH - 2 * MARGIN;
      return fits ? [...lines.slice(0, -1), longer] : [...lines, word];
    }, []),
  );
}

/** An A5 PDF with a banner and headed paragraphs. Every page says that it is fictional. */
export async function makePdf({ title, subtitle, colour = [0.12, 0.48, 0.12], sections }: PaperText) {
  const pdf = await PDFDocument.create();
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica);
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const [ink, white] = [rgb(...colour), rgb(1, 1, 1)];
  const newPage = () => {
    const added = pdf.addPage([WIDTH, HEIGHT]);
    added.drawText(FOOTER, { x: MARGIN, y: 20, size: 8, font: bold, color: rgb(0.75, 0.15, 0.15) });
    return added;
  };

  let page = newPage();
  page.drawRectangle({ x: 0, y: HEIGHT - 92, width: WIDTH, height: 92, color: ink });
  page.drawText(title, { x: MARGIN, y: HEIGHT - 48, size: 22, font: bold, color: white });
  page.drawText(subtitle, { x: MARGIN, y: HEIGHT - 70, size: 11, font: regular, color: white });
  let y = HEIGHT - 122;
  for (const [heading, text] of sections) {
    const lines = wrap(text, regular, 11);
    const height = 30 + 15 * lines.length;
    if (y - height < 20) [page, y] = [newPage(), HEIGHT - 48];
    page.drawText(heading, { x: MARGIN, y, size: 12, font: bold, color: ink });
    page.drawText(lines.join('\n'), { x: MARGIN, y: y - 17, size: 11, lineHeight: 15, font: regular });
    y -= height;
  }
  return pdf.save({ useObjectStreams: false });
}
