import { heightOf, type Box, type Canvas, type Line } from './canvas';

/** Lines of text, one above the other, to be set beside others. */
export interface Strip {
  lines: Line[];
  x: number;
  anchor?: number;
}

/** Moves down a page, and on to the next when it is full. */
export class Flow {
  y: number;
  /** Draws again at the top of each new page, as a table's heading must. */
  onNewPage: (() => void) | undefined;

  constructor(
    readonly canvas: Canvas,
    readonly area: Box,
    private readonly turnPage: () => void,
  ) {
    this.y = area.y;
  }

  private get room() {
    return this.area.y + this.area.height - this.y;
  }

  /** Starts a new page unless `height` still fits on this one. */
  reserve(height: number) {
    if (height <= this.room) return;
    this.turnPage();
    this.y = this.area.y;
    this.onNewPage?.();
  }

  /** Sets strips side by side. They stay on one page unless they are long, and then run on: no text is cut off. */
  band(strips: Strip[], padding = 0, backdrop?: (box: Box) => void) {
    const tallest = (parts: Strip[]) => Math.max(0, ...parts.map(({ lines }) => heightOf(lines))) + 2 * padding;
    const whole = tallest(strips);
    this.reserve(whole > this.area.height / 3 ? MIN_START : whole);
    for (let rest = strips; ; this.reserve(Infinity)) {
      const fits = tallest(rest) <= this.room;
      const here = fits
        ? rest
        : rest.map((strip) => ({ ...strip, lines: fitting(strip.lines, this.room - 2 * padding) }));
      const height = tallest(here);
      backdrop?.({ ...this.area, y: this.y, height });
      for (const { lines, x, anchor } of here) this.canvas.write(lines, x, this.y + padding, anchor);
      this.y += height;
      if (fits) return;
      rest = rest.map((strip, index) => ({ ...strip, lines: strip.lines.slice(here[index]?.lines.length) }));
    }
  }

  rule() {
    this.canvas.box({ ...this.area, y: this.y - 0.25, height: 0.5 }, { fill: 'rule' });
  }
}

const MIN_START = 60;

function fitting(lines: Line[], room: number): Line[] {
  let used = 0;
  return lines.filter((line) => (used += line.height) <= room);
}
