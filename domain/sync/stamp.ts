// A stamp is a tick of a farm's clock: microseconds since 1970, written as an ISO instant.

export function formatStamp(micros: number): string {
  return `${new Date(Math.floor(micros / 1000)).toISOString().slice(0, -1)}${String(micros % 1000).padStart(3, '0')}Z`;
}

export function parseStamp(stamp: string): number {
  const beyondMillis = /\.\d{3}(\d{1,3})/.exec(stamp)?.[1] ?? '';
  return Date.parse(stamp) * 1000 + Number(beyondMillis.padEnd(3, '0'));
}

/** Follows the wall clock, but never stands still or runs backwards. */
export const nextTick = (last: number) => Math.max(last + 1, Date.now() * 1000);
