import type { Season } from '../records';

const holds = (season: Season, date: string) => season.startDate <= date && date <= season.endDate;

/** The season that a date falls in. Where seasons overlap, or none holds the date, the preferred one stands. */
export const seasonOn = <S extends Season>(date: string, seasons: readonly S[], preferred: S | undefined) =>
  preferred && holds(preferred, date) ? preferred : (seasons.find((season) => holds(season, date)) ?? preferred);

/** A new job follows its date. With none it is for today, unless the user is looking at a season still to come. */
export function seasonForNewJob<S extends Season>(
  date: string | null,
  today: string,
  seasons: readonly S[],
  viewed: S | undefined,
) {
  return !date && viewed && viewed.startDate > today ? viewed : seasonOn(date ?? today, seasons, viewed);
}
