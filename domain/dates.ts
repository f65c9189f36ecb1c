import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The `YYYY-MM-DD` of a date, in that date's own zone. */
export const toCalendarDate = (date: Date) => formatISO(date, { representation: 'date' });

/** Local midnight of a `YYYY-MM-DD`. `new Date` would give UTC's, a day early in the Americas. */
export const fromCalendarDate = (date: string) => parseISO(date);

/** The calendar date on a farm at an instant. */
export const dateIn = (timeZone: string, instant: Date | string = new Date()) =>
  toCalendarDate(new TZDate(new Date(instant), timeZone));

const todays = new Map<string, { minute: number; date: string }>();

/** Every card of a list asks, and zone arithmetic is slow. A date can change only on the minute. */
export function todayIn(timeZone: string): string {
  const minute = Math.floor(Date.now() / 60_000);
  let today = todays.get(timeZone);
  if (today?.minute !== minute) todays.set(timeZone, (today = { minute, date: dateIn(timeZone) }));
  return today.date;
}

export const daysAfter = (date: string, days: number) => toCalendarDate(addDays(fromCalendarDate(date), days));

/** ISO dates and instants sort as plain text. `localeCompare` is many times slower on phones. */
export const compareDates = (a: string, b: string) => (a < b ? -1 : Number(a > b));
