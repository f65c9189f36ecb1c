import { isLive } from '../jobs/chain';
import { sumBy } from '../lists';
import type { Field, FieldFinance, Job } from '../records';
import { fold } from '../search';
import { cropIn } from '../seasons';
import { addSums, jobCost, nothingSpent, type Sum } from './cost';

/** What the actuals have cost, by season and then by field. Plans, drafts and voided records cost nothing. */
export function costsToDate(jobs: Iterable<Job>): Map<string, Map<string, Sum>> {
  const seasons = new Map<string, Map<string, Sum>>();
  for (const job of jobs) {
    const fieldId = job.fieldIds[0];
    if (job.stage !== 'actual' || !isLive(job) || !fieldId) continue;
    const fields = seasons.get(job.seasonId) ?? new Map<string, Sum>();
    const cost = job.treatedAreaHa === null ? { amount: 0, complete: false } : jobCost(job, job.treatedAreaHa);
    seasons.set(job.seasonId, fields.set(fieldId, addSums(fields.get(fieldId) ?? nothingSpent, cost)));
  }
  return seasons;
}

type Entered = Pick<FieldFinance, 'plannedRevenue' | 'plannedCost' | 'actualRevenue' | 'yieldTHa'>;

/** One field's season. Sums are for the whole field, and null until what they need has been entered. */
export interface FieldEconomics {
  field: Field;
  crop: string | null;
  finance: Entered | undefined;
  /** As typed, or else from the field's yield layers. */
  yieldTHa: number | null;
  plannedRevenue: Sum | null;
  plannedCost: Sum | null;
  plannedMargin: Sum | null;
  actualRevenue: Sum | null;
  costToDate: Sum;
  actualMargin: Sum | null;
}

export type MoneyFigure = Exclude<keyof FieldEconomics, 'field' | 'crop' | 'finance' | 'yieldTHa'>;

const entered = (amount: number | null = null): Sum | null => (amount === null ? null : { amount, complete: true });

const margin = (revenue: Sum | null, cost: Sum | null) =>
  revenue && cost && addSums(revenue, { ...cost, amount: -cost.amount });

export function fieldEconomics(
  field: Field,
  seasonId: string,
  known: { finance?: Entered; cost?: Sum; layerYieldTHa?: number | null },
): FieldEconomics {
  const { finance, cost = nothingSpent, layerYieldTHa = null } = known;
  const plannedRevenue = entered(finance?.plannedRevenue);
  const plannedCost = entered(finance?.plannedCost);
  const actualRevenue = entered(finance?.actualRevenue);
  return {
    field,
    crop: cropIn(field, seasonId),
    finance,
    yieldTHa: finance?.yieldTHa ?? layerYieldTHa,
    plannedRevenue,
    plannedCost,
    plannedMargin: margin(plannedRevenue, plannedCost),
    actualRevenue,
    costToDate: cost,
    actualMargin: margin(actualRevenue, cost),
  };
}

/** A draft or archived field counts only in a season in which it had a budget or a cost. */
export const countsInSeason = ({ field, finance, costToDate }: FieldEconomics) =>
  field.status === 'active' || !!finance || costToDate.amount > 0 || !costToDate.complete;

/** A figure over the fields that have it. Dividing by their area gives the average weighted by area. */
export function farmTotal(fields: readonly FieldEconomics[], figure: MoneyFigure) {
  const having = fields.filter((each) => each[figure]);
  return {
    sum: having.length ? having.flatMap((each) => each[figure] ?? []).reduce(addSums) : null,
    areaHa: sumBy(having, (each) => each.field.areaHa),
    fieldCount: having.length,
  };
}

/** Average yields weighted by area. Each crop has its own, since wheat and canola do not add up. */
export function yieldsByCrop(fields: readonly FieldEconomics[]) {
  const crops = new Map<string, { crop: string | null; tonnes: number; areaHa: number }>();
  for (const { field, crop, yieldTHa } of fields) {
    if (yieldTHa === null) continue;
    const key = fold(crop ?? '');
    const total = crops.get(key) ?? { crop, tonnes: 0, areaHa: 0 };
    crops.set(key, { ...total, tonnes: total.tonnes + yieldTHa * field.areaHa, areaHa: total.areaHa + field.areaHa });
  }
  return Array.from(crops.values(), ({ crop, tonnes, areaHa }) => ({ crop, areaHa, yieldTHa: tonnes / areaHa })).sort(
    (a, b) => b.areaHa - a.areaHa,
  );
}
