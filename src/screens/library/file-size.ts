import type { Format } from '../../i18n/format';

const KB = 1024;

export function fileSize({ number }: Pick<Format, 'number'>, bytes: number): string {
  if (bytes < 1000 * KB) return `${number(Math.ceil(bytes / KB))} kB`;
  return bytes < 1000 * KB ** 2 ? `${number(bytes / KB ** 2, 1)} MB` : `${number(bytes / KB ** 3, 1)} GB`;
}
