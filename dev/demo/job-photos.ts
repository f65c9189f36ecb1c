import { randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';
import { writeToDisk } from '../../backend/src/media/disk';
import { insertMedia } from '../../backend/src/media/repository';
import type { Demo } from './farm';

const SIDE = 480;

/** A drawing of a wheat leaf with stripes of rust, lying across soil at `angle`. */
function drawLeaf(angle: number) {
  const png = new PNG({ width: SIDE, height: SIDE });
  for (let pixel = 0; pixel < SIDE * SIDE; pixel++) {
    const [x, y] = [(pixel % SIDE) - SIDE / 2, Math.floor(pixel / SIDE) - SIDE / 2];
    const along = x * Math.cos(angle) + y * Math.sin(angle);
    const across = y * Math.cos(angle) - x * Math.sin(angle) + along ** 2 / 1800;
    const onLeaf = Math.abs(across) < 95 - along / 7;
    const rusty = Math.sin(across / 9) + Math.sin(along / 70 + across) / 2 > 0.7 && Math.sin(along / 1.6) > -0.5;
    const colour = !onLeaf ? [104, 80, 58] : rusty ? [232, 168, 38] : [78, 140, 58];
    const light = onLeaf
      ? 1 + Math.sin(across / 1.5) / 16 - across / 700
      : 0.9 + (Math.sin(x / 37) * Math.cos(y / 29)) / 8;
    png.data.set([...colour.map((value) => Math.min(255, value * light)), 255], pixel * 4);
  }
  return PNG.sync.write(png);
}

export async function storeLeafPhoto({ pool, settings, farm, people }: Demo, angle: number) {
  const stored = await writeToDisk(settings.MEDIA_DIR, [drawLeaf(angle)]);
  const file = { fileKey: randomUUID(), name: 'leaf.png', mimeType: 'image/png' };
  await insertMedia(pool, { ...file, ...stored, farmId: farm.id, uploaderId: people.consultant.id });
  return file.fileKey;
}
