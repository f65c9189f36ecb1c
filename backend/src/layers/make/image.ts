import { encode } from 'fast-png';
import { rgbAt, shareOf } from '../../../../domain/colour-scale';
import { maskOf, type Grid } from '../../../../domain/layers/grid';
import { colourRange } from '../../../../domain/layers/spread';
import type { Boundary } from '../../../../domain/records/parts';

const MAX_PIXELS = 200_000;

/** Few enough shades that the picture packs small and its bands read as contours. */
const SHADES = 16;
const CLEAR = [0, 0, 0, 0];
const palette = [CLEAR, ...Array.from({ length: SHADES }, (_, shade) => [...rgbAt(shade / (SHADES - 1)), 255])];

/** For each pixel along one side: its own cell, the neighbour on its side of the centre, and that neighbour's pull. */
function blendsAlong(cells: number, zoom: number) {
  return Array.from({ length: cells * zoom }, (_, pixel) => {
    const own = Math.floor(pixel / zoom);
    const offset = (pixel + 0.5) / zoom - own - 0.5;
    return { own, other: Math.min(cells - 1, Math.max(0, own + Math.sign(offset))), pull: Math.abs(offset) };
  });
}

type Blend = ReturnType<typeof blendsAlong>[number];

/** Turns one line of a mask into shades. `levels` are the cells' values, counted in shades. */
function paintLine(line: Uint8Array, levels: Float64Array, columns: number, across: Blend[], y: Blend) {
  const ownRow = y.own * columns;
  const otherRow = y.other * columns;
  for (let pixel = 0; pixel < line.length; pixel++) {
    const x = across[pixel];
    if (!x || !line[pixel]) continue;
    const own = levels[ownRow + x.own] ?? 0;
    const sideways = ((levels[ownRow + x.other] ?? 0) - own) * x.pull || 0;
    const upright = ((levels[otherRow + x.own] ?? 0) - own) * y.pull || 0;
    const level = own + sideways + upright;
    // A byte drops the fraction, and holds NaN as 0.
    line[pixel] = level < 0 ? 1 : level > SHADES - 1 ? SHADES : level + 1.5;
  }
}

function levelsOf(values: Float32Array, low: number, high: number) {
  const levels = new Float64Array(values.length);
  for (let cell = 0; cell < values.length; cell++) {
    const value = values[cell] ?? 0;
    levels[cell] = Number.isNaN(value) ? NaN : shareOf(value, low, high) * (SHADES - 1);
  }
  return levels;
}

/** A PNG over the grid's bounds, finer than the grid so that it is smooth inside and crisp along the boundary. */
export function paintGrid({ bounds, columns, rows, values }: Grid, boundary: Boundary): Uint8Array {
  const zoom = Math.min(8, Math.max(1, Math.floor(Math.sqrt(MAX_PIXELS / values.length))));
  const width = columns * zoom;
  const pixels = maskOf({ bounds, columns: width, rows: rows * zoom }, boundary);
  const { low, high } = colourRange(values);
  const levels = levelsOf(values, low, high);
  const across = blendsAlong(columns, zoom);
  blendsAlong(rows, zoom).forEach((y, line) =>
    paintLine(pixels.subarray(line * width, (line + 1) * width), levels, columns, across, y),
  );
  return encode({ width, height: rows * zoom, data: pixels, channels: 1, palette }, { zlib: { level: 1, mem: 0 } });
}
