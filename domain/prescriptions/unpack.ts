import { unzipSync } from 'fflate';
import { limits } from '../limits';
import { TASK_FOLDER, type Delivery, type Display } from './displays';

function filesInZip(bytes: Uint8Array) {
  let room: number = limits.uploadBytes;
  try {
    const files = unzipSync(bytes, { filter: ({ originalSize }) => (room -= originalSize) >= 0 });
    return Object.entries(room < 0 ? {} : files)
      .map(([path, content]) => ({ name: path.split(/[/\\]/).at(-1) ?? '', content }))
      .filter(({ name }) => name && !name.startsWith('.'));
  } catch {
    return [];
  }
}

/**
 * Lays out a file whose rates were not read, changing none of its contents. One zipped set of task data or
 * shapefiles is unpacked into its folder; anything else goes to the top of the drive as it is.
 */
export function unpackFor(display: Display, fileName: string, bytes: Uint8Array): Delivery {
  const inside = filesInZip(bytes);
  const files = Object.fromEntries(inside.map(({ name, content }) => [name, content]));
  const names = new Set(inside.map(({ name }) => name.toUpperCase()));
  if (names.size === inside.length) {
    if (names.has('TASKDATA.XML')) return { folder: [TASK_FOLDER], files };
    if ([...names].some((name) => name.endsWith('.SHP')))
      return { folder: display.format === 'shapefile' ? display.folder : [], files };
  }
  return { folder: [], files: { [fileName]: bytes } };
}
