import { TZDate, tzOffset } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { daysAfter } from '../dates';

/** The instant at which a farm's clocks show `HH:mm` on a date. */
function instantAt(date: string, time: string, timeZone: string): string {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(+new TZDate(year, month - 1, day, hours, minutes, timeZone)).toISOString();
}

export const clockTime = (instant: string | Date, timeZone: string) =>
  lightFormat(new TZDate(new Date(instant), timeZone), 'HH:mm');

export const endsNextDay = (start: string | null, end: string | null) => !!start && !!end && end < start;

/** The instants of work that began on `date`. An end before the start is after midnight. */
export const spanOn = (date: string, start: string | null, end: string | null, timeZone: string) => ({
  startedAt: start && instantAt(date, start, timeZone),
  endedAt: end && instantAt(endsNextDay(start, end) ? daysAfter(date, 1) : date, end, timeZone),
});

const dayEnds = new Map<string, number>();

/** Midnight at the end of a farm's day, in milliseconds. Zone arithmetic is slow, and thousands of actuals share a date. */
export function endOfDay(date: string, timeZone: string): number {
  const key = date + timeZone;
  const end = dayEnds.get(key) ?? Date.parse(instantAt(date, '24:00', timeZone));
  dayEnds.set(key, end);
  return end;
}

const QUARTER_HOUR_MS = 900_000;

/** Writes instants as `YYYY-MM-DD HH:mm` on a farm's clock. Clocks change on a quarter hour, so offsets are kept by it. */
export function wallClock(timeZone: string): (instant: number) => string {
  const offsets = new Map<number, number>();
  return (instant) => {
    const quarter = Math.floor(instant / QUARTER_HOUR_MS);
    const minutes = offsets.get(quarter) ?? tzOffset(timeZone, new Date(instant));
    offsets.set(quarter, minutes);
    return new Date(instant + minutes * 60_000).toISOString().slice(0, 16).replace('T', ' ');
  };
}
