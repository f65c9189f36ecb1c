import { addYears } from 'date-fns/addYears';
import { daysAfter, fromCalendarDate, toCalendarDate } from './dates';
import type { Field, Payload, Season } from './records';

/** Carried by every record that belongs to a season, which keeps that season from being deleted. */
export const seasonTag = (seasonId: string) => `season:${seasonId}`;

/** The calendar year that holds `today`: what a new farm starts with. */
export function firstSeason(today: string): Payload<'season'> {
  const year = today.slice(0, 4);
  return { name: year, startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

const yearAfter = (date: string) => toCalendarDate(addYears(fromCalendarDate(date), 1));

const countOn = (digits: string) =>
  String(Number(digits) + 1)
    .padStart(digits.length, '0')
    .slice(-digits.length);

/** The same season a year on: "Winter 2026/27" gives "Winter 2027/28". A name without a year gives none. */
export function followingSeason({ name, startDate, endDate }: Payload<'season'>): Payload<'season'> {
  const next = name.replace(/\b(\d{4}|\d{2})\b/g, countOn);
  return {
    name: next === name ? '' : next,
    startDate: yearAfter(startDate),
    // Counted from the day after, so that a season ending with February takes in a leap day.
    endDate: daysAfter(yearAfter(daysAfter(endDate, 1)), -1),
  };
}

/** The season that holds `today`, else the last one begun, else the first to come. */
export function currentSeason<S extends Season>(seasons: readonly S[], today: string): S | undefined {
  const latestFirst = [...seasons].sort((a, b) => b.startDate.localeCompare(a.startDate));
  const begun = latestFirst.filter((season) => season.startDate <= today);
  return begun.find((season) => season.endDate >= today) ?? begun[0] ?? latestFirst.at(-1);
}

type Cropping = Pick<Field, 'crop' | 'seasonId' | 'otherCrops'>;

export function cropIn(field: Cropping, seasonId: string): string | null {
  if (field.seasonId === seasonId) return field.crop || null;
  return field.otherCrops.find((other) => other.seasonId === seasonId)?.crop ?? null;
}

/** A field's cropping with one season's crop set or cleared. */
export function withCrop(field: Cropping, seasonId: string, crop: string | null): Cropping {
  const otherCrops = field.otherCrops.filter((other) => other.seasonId !== seasonId);
  if (field.seasonId === seasonId) return { seasonId, crop, otherCrops };
  return {
    seasonId: field.seasonId,
    crop: field.crop,
    otherCrops: crop ? [...otherCrops, { seasonId, crop }] : otherCrops,
  };
}

/** The edits that give each field in use, in one season, the crop that it had in another. */
export const carriedCrops = (fields: readonly Field[], fromId: string, toId: string) =>
  fields.flatMap((field) => {
    const crop = field.status === 'active' && cropIn(field, fromId);
    return crop ? [{ id: field.id, version: field.version, ...withCrop(field, toId, crop) }] : [];
  });
