import type { Layer, Season } from '../records';

type Period = Pick<Season, 'id' | 'startDate' | 'endDate'>;

/** Headlands, dams and trees leave part of any field unharvested. */
const WHOLE_FIELD = 0.9;

export const isInSeason = (layer: Layer, season: Period) =>
  layer.seasonId
    ? layer.seasonId === season.id
    : layer.capturedOn >= season.startDate && layer.capturedOn <= season.endDate;

export const newestFirst = (layers: readonly Layer[]) =>
  [...layers].sort((a, b) => b.capturedOn.localeCompare(a.capturedOn) || b.createdAt.localeCompare(a.createdAt));

/**
 * Each field's yield for a season, in t/ha. Layers count newest first until they cover the field,
 * so a harvest in two files is averaged by area and a corrected import supersedes the first.
 */
export function yieldsFromLayers(layers: readonly Layer[], season: Period): Map<string, number> {
  const totals = new Map<string, { sum: number; covered: number }>();
  for (const layer of newestFirst(layers.filter((each) => each.kind === 'yield' && isInSeason(each, season)))) {
    const { sum, covered } = totals.get(layer.fieldId) ?? { sum: 0, covered: 0 };
    if (layer.unit !== 't/ha' || covered >= WHOLE_FIELD) continue;
    const share = Math.min(layer.coverage, 1 - covered);
    totals.set(layer.fieldId, { sum: sum + layer.summaryValue * share, covered: covered + share });
  }
  return new Map(Array.from(totals, ([fieldId, { sum, covered }]) => [fieldId, sum / covered]));
}
