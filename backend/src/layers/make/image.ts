import { PNG } from 'pngjs';
import { rgbAt, shareOf } from '../../../../domain/colour-scale';
import { maskOf, type Grid } from '../../../../domain/layers/grid';
import { colourRange } from '../../../../domain/layers/spread';
import type { Boundary } from '../../../../domain/records/parts';

const MAX_PIXELS = 200_000;

/** Few enough shades that the picture packs small and its bands read as contours. */
const SHADES = 16;
const rgba = Array.from({ length: SHADES }, (_, shade) => [...rgbAt(shade / (SHADES - 1)), 255]);
const palette = new Uint32Array(Uint8Array.from(rgba.flat()).buffer);

/** For each pixel along one side: its own cell, the neighbour on its side of the centre, and that neighbour's pull. */
function blendsAlong(cells: number, zoom: number) {
  return Array.from({ length: cells * zoom }, (_, pixel) => {
    const own = Math.floor(pixel / zoom);
    const offset = (pixel + 0.5) / zoom - own - 0.5;
    return { own, other: Math.min(cells - 1, Math.max(0, own + Math.sign(offset))), pull: Math.abs(offset) };
  });
}

/** A PNG over the grid's bounds, finer than the grid so that it is smooth inside and crisp along the boundary. */
export function paintGrid({ bounds, columns, rows, values }: Grid, boundary: Boundary): Uint8Array {
  const zoom = Math.min(8, Math.max(1, Math.floor(Math.sqrt(MAX_PIXELS / values.length))));
  const [width, height] = [columns * zoom, rows * zoom];
  const inside = maskOf({ bounds, columns: width, rows: height }, boundary);
  const { low, high } = colourRange(values);
  const across = blendsAlong(columns, zoom);
  const pixels = new Uint32Array(width * height);
  let pixel = -1;
  for (const y of blendsAlong(rows, zoom)) {
    for (const x of across) {
      const own = values[y.own * columns + x.own] ?? 0;
      if (!inside[++pixel] || Number.isNaN(own)) continue;
      const sideways = ((values[y.own * columns + x.other] ?? 0) - own) * x.pull || 0;
      const upright = ((values[y.other * columns + x.own] ?? 0) - own) * y.pull || 0;
      const share = Math.min(1, Math.max(0, shareOf(own + sideways + upright, low, high)));
      pixels[pixel] = palette[Math.round(share * (SHADES - 1))] ?? 0;
    }
  }
  const png = Object.assign(new PNG(), { width, height, data: Buffer.from(pixels.buffer) });
  return PNG.sync.write(png, { filterType: 0, deflateLevel: 3, deflateStrategy: 0 });
}
