import { sumBy } from '../../lists';
import { remembered } from '../../remembered';
import type { Cell, TableBlock } from '../paper';
import { heightOf, type Box, type Line, type TextStyle } from './canvas';
import type { Flow, Strip } from './flow';
import { styles } from './styles';

const GUTTER = 5;
const PADDING = 4;
const MANY_COLUMNS = 7;
/** After working this long, the screen gets a turn. */
const SLICE_MS = 50;

export async function drawTable(flow: Flow, { columns, rows }: TableBlock) {
  const { canvas, area } = flow;
  const [plain, strong, detail] =
    columns.length > MANY_COLUMNS
      ? [styles.dense, styles.denseStrong, styles.tiny]
      : [styles.body, styles.strong, styles.small];
  const unit = area.width / sumBy(columns, (column) => column.width);
  let left = area.x;
  // A register says the same few names over and over, so each is worked out once.
  const typesetter = (room: number) =>
    remembered((style: TextStyle) => remembered((text: string) => canvas.lines(text, style, room)));
  const typesetNote = typesetter(area.width - 2 * GUTTER)(detail);
  const places = columns.map(({ width, numeric }) => {
    const room = width * unit - 2 * GUTTER;
    const x = left + GUTTER + (numeric ? room : 0);
    left += width * unit;
    return { x, anchor: numeric ? 1 : 0, typeset: typesetter(room) };
  });
  const stripsOf = (cells: Cell[], style: TextStyle): Strip[] =>
    places.map(({ x, anchor, typeset }, index) => {
      const cell = cells[index] ?? '';
      if (typeof cell === 'string') return { x, anchor, lines: typeset(style)(cell) };
      const lines: Line[] = [];
      cell.forEach((text, part) => lines.push(...typeset(part ? detail : style)(text)));
      return { x, anchor, lines };
    });
  const tinted = (box: Box) => canvas.box(box, { fill: 'tint' });
  const heading = () =>
    flow.band(
      stripsOf(
        columns.map((column) => column.title),
        styles.label,
      ),
      PADDING,
      tinted,
    );

  flow.reserve(70);
  heading();
  flow.onNewPage = heading;
  let restedAt = Date.now();
  for (const { cells, note = '', total } of rows) {
    const strips = stripsOf(cells, total ? strong : plain);
    const noteLines = typesetNote(note);
    const together = Math.max(...strips.map(({ lines }) => heightOf(lines))) + heightOf(noteLines) + 3 * PADDING;
    flow.reserve(Math.min(together, area.height / 3));
    flow.band(strips, PADDING, total ? tinted : undefined);
    if (noteLines.length) {
      flow.y -= PADDING / 2;
      flow.band([{ x: area.x + GUTTER, lines: noteLines }]);
      flow.y += PADDING;
    }
    flow.rule();
    if (Date.now() - restedAt > SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      restedAt = Date.now();
    }
  }
  flow.onNewPage = undefined;
}
