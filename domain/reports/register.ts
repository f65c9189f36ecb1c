import { compareDates } from '../dates';
import { isLive } from '../jobs/chain';
import { isSeed, labelFactsOf } from '../labels/facts';
import { groupBy, sumBy } from '../lists';
import { lineTotal } from '../money/cost';
import type { Field, Job } from '../records';
import type { JobLine } from '../records/job';
import type { Lookup } from '../rules/types';
import { byName } from '../search';
import type { Quantity } from '../units';

export const registerOrders = ['date', 'field', 'product'] as const;

/** Null leaves a property unfiltered. */
export interface RegisterFilter {
  seasonId: string | null;
  from: string | null;
  to: string | null;
  fieldId: string | null;
  productId: string | null;
  order: (typeof registerOrders)[number];
}

/** One product of one application. */
export interface RegisterRow {
  actual: Job;
  line: JobLine;
  field: Field | undefined;
  facts: ReturnType<typeof labelFactsOf>;
  /** Null for a voided record, and for a concentration with no water rate. */
  total: Quantity | null;
}

const linesIn = (actual: Job, { productId }: RegisterFilter) =>
  actual.lines.filter((line) => !isSeed(line) && (!productId || line.productId === productId));

const timeOf = ({ spray, createdAt }: Job) => spray?.startedAt ?? spray?.endedAt ?? createdAt;

/** The applications that a filter takes, voided ones too, oldest first. */
export function applicationsIn(jobs: readonly Job[], filter: RegisterFilter): Job[] {
  const { seasonId, from, to, fieldId } = filter;
  return jobs
    .filter(
      (job) =>
        job.stage === 'actual' &&
        job.status !== 'draft' &&
        !!job.appliedOn &&
        (!seasonId || job.seasonId === seasonId) &&
        (!from || job.appliedOn >= from) &&
        (!to || job.appliedOn <= to) &&
        (!fieldId || job.fieldIds.includes(fieldId)) &&
        linesIn(job, filter).length > 0,
    )
    .sort((a, b) => compareDates(a.appliedOn ?? '', b.appliedOn ?? '') || compareDates(timeOf(a), timeOf(b)));
}

function grouped(rows: RegisterRow[], groupOf: (row: RegisterRow) => { key: string; name: string }) {
  const groups = groupBy(rows, (row) => groupOf(row).key);
  return Array.from(groups.values(), (own) => ({ name: groupOf(own[0]).name, first: own[0], rows: own })).sort(byName);
}

const groupings = {
  field: ({ field }: RegisterRow) => ({ key: field?.id ?? '', name: field?.name ?? '' }),
  product: ({ line, facts }: RegisterRow) => ({ key: line.productId, name: facts.name }),
};

export function registerRows(applications: Job[], filter: RegisterFilter, lookup: Pick<Lookup, 'find'>): RegisterRow[] {
  const rows = applications.flatMap((actual) =>
    linesIn(actual, filter).map((line) => ({
      actual,
      line,
      field: lookup.find('field', actual.fieldIds[0] ?? ''),
      facts: labelFactsOf(line, actual, lookup),
      total: isLive(actual) && actual.treatedAreaHa ? lineTotal(line, actual.treatedAreaHa, actual.waterRateLha) : null,
    })),
  );
  return filter.order === 'date' ? rows : grouped(rows, groupings[filter.order]).flatMap((group) => group.rows);
}

/** What was used of each product. Litres and kilograms of one product are kept apart. */
export function productTotals(rows: RegisterRow[]) {
  const live = rows.filter(({ actual }) => isLive(actual));
  return grouped(live, groupings.product).map(({ first, rows: own }) => {
    const actuals = [...new Set(own.map(({ actual }) => actual))];
    const amounts = new Map<Quantity['dimension'], number>();
    for (const { total } of own)
      if (total) amounts.set(total.dimension, (amounts.get(total.dimension) ?? 0) + total.value);
    return {
      facts: first.facts,
      applications: actuals.length,
      areaHa: sumBy(actuals, (actual) => actual.treatedAreaHa ?? 0),
      amounts: Array.from(amounts, ([dimension, value]): Quantity => ({ dimension, value })),
      complete: own.every(({ total }) => total),
    };
  });
}
