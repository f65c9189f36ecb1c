import { groupBy } from '../lists';
import type { Job } from '../records';
import type { Lookup } from '../rules/types';
import { restrictionsByField, type Restriction } from './restrictions';

const DAY_MS = 86_400_000;

interface FarmNow {
  jobs: readonly Job[];
  /** Whatever changes when a label or a crop does. */
  labelSources: readonly unknown[];
  lookup: Pick<Lookup, 'find'>;
  timeZone: string;
}

interface Worked {
  actuals: Job[];
  restriction: Restriction | undefined;
  /** When the first of its waits ends. */
  staleAt: number;
}

const sameItems = (a: readonly unknown[], b: readonly unknown[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Follows a farm's restrictions. A field is worked out again only when its actuals change or a wait ends. */
export function trackRestrictions() {
  let fields = new Map<string, Worked>();
  let last: { basis: unknown[]; jobs: readonly Job[]; staleAt: number; byField: Map<string, Restriction> } | undefined;

  return ({ jobs, labelSources, lookup, timeZone }: FarmNow, now: number) => {
    const basis = [...labelSources, timeZone];
    if (!last || !sameItems(last.basis, basis)) fields.clear();
    else if (last.jobs === jobs && now < last.staleAt) return last.byField;

    function workOut(fieldId: string, actuals: Job[]): Worked {
      const known = fields.get(fieldId);
      if (known && now < known.staleAt && sameItems(known.actuals, actuals)) return known;
      const restriction = restrictionsByField(actuals, lookup, timeZone, now).get(fieldId);
      const ends = [restriction?.entry.until, restriction?.harvest.until].flatMap((end) =>
        end ? Date.parse(end) : [],
      );
      return { actuals, restriction, staleAt: Math.min(now + DAY_MS, ...ends) };
    }

    const actualsByField = groupBy(
      jobs.filter((job) => job.stage === 'actual'),
      (job) => job.fieldIds[0] ?? '',
    );
    fields = new Map([...actualsByField].map(([fieldId, actuals]) => [fieldId, workOut(fieldId, actuals)]));
    last = {
      basis,
      jobs,
      staleAt: Math.min(...[...fields.values()].map((field) => field.staleAt)),
      byField: new Map(
        [...fields].flatMap(([fieldId, { restriction }]) => (restriction ? [[fieldId, restriction]] : [])),
      ),
    };
    return last.byField;
  };
}
