import type { Block } from '../paper';
import type { Flow } from './flow';
import { drawMap } from './map';
import { styles } from './styles';
import { drawTable } from './table';

const GAP = 8;
const FACTS_ACROSS = 4;
const SHORT_TABLE = 12;
const WRITING_ROOM = 18;

function drawFacts(flow: Flow, facts: { label: string; value: string }[]) {
  const { canvas, area } = flow;
  const step = area.width / FACTS_ACROSS;
  const width = step - 12;
  for (let first = 0; first < facts.length; first += FACTS_ACROSS) {
    const row = facts.slice(first, first + FACTS_ACROSS).map(({ label, value }, index) => ({
      blank: !value,
      x: area.x + index * step,
      lines: [...canvas.lines(label, styles.small, width), ...canvas.lines(value, styles.strong, width)],
    }));
    flow.reserve(2 * WRITING_ROOM);
    const baseline = flow.y + 1.8 * WRITING_ROOM;
    const blanks = row.filter(({ blank }) => blank);
    for (const { x } of blanks) canvas.box({ x, y: baseline, width, height: 0.5 }, { fill: 'soft' });
    flow.band(row, 3);
    if (blanks.length) flow.y = Math.max(flow.y, baseline + 3);
  }
}

/** A heading stays with the start of what it heads, and with all of a short table: half a tank recipe is dangerous. */
function roomToStart(block: Block | undefined): number {
  if (block?.kind === 'text') return 45;
  const rows = block?.kind === 'table' && Array.isArray(block.rows) ? block.rows.length : Infinity;
  return rows <= SHORT_TABLE ? 65 + 23 * Math.max(rows, 2) : 135;
}

async function drawBlock(flow: Flow, block: Block, next: Block | undefined) {
  const { canvas } = flow;
  const { x, width } = flow.area;
  switch (block.kind) {
    case 'heading':
      flow.y += GAP / 2;
      flow.reserve(roomToStart(next));
      return flow.band([
        {
          x,
          lines: [
            ...canvas.lines(block.text, styles.heading, width),
            ...canvas.lines(block.hint ?? '', styles.small, width),
          ],
        },
      ]);
    case 'text':
      return flow.band([{ x, lines: canvas.lines(block.text, styles.body, width) }]);
    case 'notice': {
      const lines = [
        ...canvas.lines(block.title, styles.alert, width - 22),
        ...canvas.lines(block.text, styles.body, width - 22),
      ];
      return flow.band([{ x: x + 12, lines }], 6, (box) => {
        canvas.box(box, { fill: 'alertTint' });
        canvas.box({ ...box, width: 3 }, { fill: 'alert' });
      });
    }
    case 'facts':
      return drawFacts(flow, block.facts);
    case 'table':
      return drawTable(flow, block);
    case 'map':
      return drawMap(flow, block);
  }
}

export async function drawBlocks(flow: Flow, blocks: Block[]) {
  for (const [index, block] of blocks.entries()) {
    await drawBlock(flow, block, blocks[index + 1]);
    flow.y += block.kind === 'heading' ? GAP / 2 : GAP;
  }
}
