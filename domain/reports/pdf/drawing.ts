import { drawSvgPath, LineCapStyle, rgb } from 'pdf-lib/cjs/index.js';
import type { Drawing } from '../paper';
import { channelsOf } from './canvas';

/** The instructions that draw a picture `width` wide, down and right from a point measured from the page's foot. */
export function drawingAt({ size, paths }: Drawing, x: number, y: number, width: number): string {
  const colour = (hex: string | undefined) => (hex ? rgb(...channelsOf(hex)) : undefined);
  return paths
    .flatMap(({ d, fill, stroke, strokeWidth = 0 }) =>
      drawSvgPath(d, {
        x,
        y,
        scale: width / size,
        color: colour(fill),
        borderColor: colour(stroke),
        borderWidth: strokeWidth,
        borderLineCap: LineCapStyle.Round,
      }),
    )
    .join('\n');
}
