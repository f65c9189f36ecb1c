import { isLive } from '../jobs/chain';
import { isSeed, labelFactsOf } from '../labels/facts';
import type { Job } from '../records';
import type { Lookup } from '../rules/types';
import { endOfDay } from './times';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export const waitKinds = ['entry', 'harvest'] as const;
export type WaitKind = (typeof waitKinds)[number];

/** How long after an application a missing interval could still matter. */
const DOUBT_MS: Record<WaitKind, number> = { entry: 30 * DAY_MS, harvest: 365 * DAY_MS };

export interface Wait {
  /** When the longest interval in force ends, and the product that sets it. */
  until: string | null;
  product: string;
  /** Products lately applied whose interval is not on record. */
  unknown: string[];
}

export type Restriction = Record<WaitKind, Wait>;

type Intervals = Pick<ReturnType<typeof labelFactsOf>, 'reentryHours' | 'withholdingDays'>;

/** With no end time on record, an application is taken to have gone on until the end of its day. */
const endOf = (actual: Job, timeZone: string) =>
  actual.spray?.endedAt
    ? Date.parse(actual.spray.endedAt)
    : endOfDay(actual.appliedOn ?? actual.createdAt.slice(0, 10), timeZone);

/** When one product's waits end, in milliseconds. They are elapsed time, so a clock change does not shorten them. */
export function waitEnds(actual: Job, { reentryHours, withholdingDays }: Intervals, timeZone: string) {
  const end = endOf(actual, timeZone);
  return {
    entry: reentryHours === null ? null : end + reentryHours * HOUR_MS,
    harvest: withholdingDays === null ? null : end + withholdingDays * DAY_MS,
  };
}

const noWait = (): Wait => ({ until: null, product: '', unknown: [] });

/** What stands in the way of entering or harvesting each field at `now`. A field that is clear is left out. */
export function restrictionsByField(
  jobs: readonly Job[],
  lookup: Pick<Lookup, 'find'>,
  timeZone: string,
  now: number,
): Map<string, Restriction> {
  const byField = new Map<string, Restriction>();
  function waitOn(fieldId: string, kind: WaitKind) {
    const restriction = byField.get(fieldId) ?? { entry: noWait(), harvest: noWait() };
    byField.set(fieldId, restriction);
    return restriction[kind];
  }

  for (const job of jobs) {
    const [fieldId] = job.fieldIds;
    if (job.stage !== 'actual' || !isLive(job) || !fieldId) continue;
    // No zone's day ends later than this, which spares most actuals the slow zone arithmetic.
    const latestEnd = Date.parse(job.spray?.endedAt ?? job.appliedOn ?? job.createdAt) + 2 * DAY_MS;
    for (const line of job.lines) {
      const facts = labelFactsOf(line, job, lookup);
      const longest = Math.max(
        DOUBT_MS.harvest,
        (facts.reentryHours ?? 0) * HOUR_MS,
        (facts.withholdingDays ?? 0) * DAY_MS,
      );
      if (latestEnd + longest < now) continue;
      const end = endOf(job, timeZone);
      const ends = waitEnds(job, facts, timeZone);
      for (const kind of waitKinds) {
        const until = ends[kind];
        if (until === null) {
          if (isSeed(line) || end + DOUBT_MS[kind] < now) continue;
          const { unknown } = waitOn(fieldId, kind);
          if (!unknown.includes(facts.name)) unknown.push(facts.name);
        } else if (until > now && until > end) {
          const wait = waitOn(fieldId, kind);
          if (wait.until && Date.parse(wait.until) >= until) continue;
          wait.until = new Date(until).toISOString();
          wait.product = facts.name;
        }
      }
    }
  }
  return byField;
}
