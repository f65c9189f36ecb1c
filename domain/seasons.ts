import type { Field, Season } from './records';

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
