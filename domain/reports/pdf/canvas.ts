import type { Point } from '../../geometry/plane';
import { sumBy } from '../../lists';
import type { Ink, Stationery, Weight } from '../paper';
import type { Typeface } from './typeface';

export interface TextStyle {
  size: number;
  weight: Weight;
  ink: Ink;
}

/** One line of text, ready to be placed. */
export interface Line {
  style: TextStyle;
  codes: string;
  width: number;
  height: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Paint {
  fill?: Ink;
  stroke?: Ink;
  thickness?: number;
}

const LEADING = 1.35;

const n = (value: number) => Math.round(value * 100) / 100;

export const channelsOf = (hex: string) =>
  [1, 3, 5].map((at) => Number((parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3))) as [number, number, number];

/**
 * Draws in points from a page's top left. It writes a page's instructions as text, because
 * pdf-lib's `drawText` keeps a dozen objects for each call and a register makes hundreds of thousands.
 */
export class Canvas {
  private readonly instructions: string[] = [];
  private readonly colours: Record<string, string>;
  /** The style that the page's next text would have. */
  private inForce: TextStyle | undefined;

  constructor(
    private readonly faces: Record<Weight, Typeface>,
    inks: Stationery['inks'],
    private readonly pageHeight: number,
  ) {
    this.colours = Object.fromEntries(Object.entries(inks).map(([ink, hex]) => [ink, channelsOf(hex).join(' ')]));
  }

  /** Text wrapped to a width. */
  lines(text: string, style: TextStyle, room = Infinity): Line[] {
    const face = this.faces[style.weight];
    return face.wrap(text, style.size, Math.floor(room)).map((line) => ({
      style,
      codes: face.encode(line),
      width: face.width(line, style.size),
      height: style.size * LEADING,
    }));
  }

  /** `anchor` is the share of each line's width that lies left of `x`. Gives the `y` below the last line. */
  write(lines: Line[], x: number, top: number, anchor = 0): number {
    let y = top;
    for (const { style, codes, width, height } of lines) {
      const at = `${n(x - width * anchor)} ${n(this.pageHeight - y - style.size * 1.04)}`;
      if (style !== this.inForce) {
        this.instructions.push(`/${style.weight} ${style.size} Tf ${this.colours[style.ink]} rg`);
        this.inForce = style;
      }
      this.instructions.push(`BT ${at} Td <${codes}> Tj ET`);
      y += height;
    }
    return y;
  }

  box(box: Box, paint: Paint) {
    this.paint(this.outline(box), paint);
  }

  /** Rings within rings are holes. */
  shape(rings: Point[][], paint: Paint) {
    const steps = (ring: Point[]) =>
      ring.map(([x, y], index) => `${n(x)} ${n(this.pageHeight - y)} ${index ? 'l' : 'm'}`);
    this.paint(rings.map((ring) => `${steps(ring).join(' ')} h`).join(' '), paint);
  }

  clipped(box: Box, draw: () => void) {
    this.instructions.push(`q ${this.outline(box)} W n`);
    draw();
    this.instructions.push('Q');
    this.inForce = undefined;
  }

  /** Hands over what has been drawn, and starts afresh. */
  take(): string {
    this.inForce = undefined;
    return this.instructions.splice(0).join('\n');
  }

  private outline({ x, y, width, height }: Box) {
    return `${n(x)} ${n(this.pageHeight - y - height)} ${n(width)} ${n(height)} re`;
  }

  private paint(path: string, { fill, stroke, thickness = 0.6 }: Paint) {
    this.inForce = undefined;
    if (fill) this.instructions.push(`${this.colours[fill]} rg`);
    if (stroke) this.instructions.push(`${this.colours[stroke]} RG ${thickness} w 1 j`);
    this.instructions.push(`${path} ${fill && stroke ? 'B*' : fill ? 'f*' : 'S'}`);
  }
}

export const heightOf = (lines: Line[]) => sumBy(lines, (line) => line.height);
