import { sameItems } from '../lists';
import type { Job } from '../records';
import type { Lookup } from '../rules/types';
import { restrictionsByField, type Restriction } from './restrictions';

const DAY_MS = 86_400_000;

interface FarmNow {
  actualsByField: ReadonlyMap<string, readonly Job[]>;
  /** Whatever changes when a label does. */
  labels: unknown;
  lookup: Pick<Lookup, 'find'>;
  timeZone: string;
}

interface Worked {
  basis: unknown[];
  restriction: Restriction | undefined;
  /** When the first of its waits ends. */
  staleAt: number;
}

const workings = new WeakMap<readonly Job[], Worked>();

/** A field is worked out when it is asked for, and again only when its actuals, crop or labels change or a wait ends. */
export function trackRestrictions({ actualsByField, labels, lookup, timeZone }: FarmNow, clock = () => Date.now()) {
  let staleAt = Infinity;

  function workOut(fieldId: string, actuals: readonly Job[], now: number): Worked {
    const basis = [labels, lookup.find('field', fieldId), timeZone];
    const known = workings.get(actuals);
    if (known && now < known.staleAt && sameItems(known.basis, basis)) return known;
    const restriction = restrictionsByField(actuals, lookup, timeZone, now).get(fieldId);
    const ends = [restriction?.entry.until, restriction?.harvest.until].flatMap((end) => (end ? Date.parse(end) : []));
    return { basis, restriction, staleAt: Math.min(now + DAY_MS, ...ends) };
  }

  function get(fieldId: string): Restriction | undefined {
    const actuals = actualsByField.get(fieldId);
    if (!actuals) return undefined;
    const worked = workOut(fieldId, actuals, clock());
    workings.set(actuals, worked);
    staleAt = Math.min(staleAt, worked.staleAt);
    return worked.restriction;
  }

  let restrictions = { get };
  /** Gives a new object once a wait that the last one told of has ended. */
  return () => {
    if (clock() >= staleAt) [restrictions, staleAt] = [{ get }, Infinity];
    return restrictions;
  };
}

/** The re-entry and harvest waits of each field that has any. */
export type Restrictions = ReturnType<ReturnType<typeof trackRestrictions>>;
