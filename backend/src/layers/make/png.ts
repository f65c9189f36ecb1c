import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
/** Eight bits a pixel, from a palette, not interlaced. */
const INDEXED_COLOUR = Uint8Array.of(8, 3, 0, 0, 0);

function word(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...parts: Uint8Array[]) {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return [word(body.length - type.length), body, word(crc32(body))];
}

/**
 * A PNG whose pixels count through `colours` from 1, with 0 for clear. That is a quarter as much to
 * pack as the full colour that pngjs writes.
 */
export function paletteImage(pixels: Uint8Array, width: number, colours: number[][]): Uint8Array {
  const height = pixels.length / width;
  // Each line opens with a zero, for no filter.
  const lines = new Uint8Array(pixels.length + height);
  for (let y = 0; y < height; y++) lines.set(pixels.subarray(y * width, (y + 1) * width), y * (width + 1) + 1);
  return Buffer.concat([
    SIGNATURE,
    ...chunk('IHDR', word(width), word(height), INDEXED_COLOUR),
    ...chunk('PLTE', Uint8Array.of(0, 0, 0, ...colours.flat())),
    ...chunk('tRNS', Uint8Array.of(0)),
    ...chunk('IDAT', deflateSync(lines, { level: 3 })),
    ...chunk('IEND'),
  ]);
}
