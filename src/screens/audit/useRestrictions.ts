import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { restrictionsByField, type Restriction } from '../../../domain/spray/restrictions';
import { useFarm, useTable } from '../../hooks/useFarm';
import type { Table } from '../../store/table';
import { useLookup } from './useLookup';

const TICK_MS = 30_000;
const DAY_MS = 86_400_000;

interface Worked {
  products: Table<'product'>;
  timeZone: string;
  /** When the first of these waits ends. */
  staleAt: number;
  byField: Map<string, Restriction>;
}

/** The map, a field and a job can be open at once. They share one pass over the jobs. */
const worked = new WeakMap<Table<'job'>, Worked>();

function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  const foreground = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The re-entry and harvest waits of each field that has any, kept up to date as they end. */
export function useRestrictions(): Map<string, Restriction> {
  const { timeZone } = useFarm().farm;
  const jobs = useTable('job');
  const products = useTable('product');
  const lookup = useLookup();

  const read = useCallback(() => {
    const now = Date.now();
    const last = worked.get(jobs);
    if (last?.products === products && last.timeZone === timeZone && now < last.staleAt) return last.byField;
    // An actual that is held up in the outbox was still sprayed, so every record on the device counts.
    const byField = restrictionsByField(jobs.all(), lookup, timeZone, now);
    const ends = [...byField.values()].flatMap(({ entry, harvest }) => [entry.until, harvest.until]);
    const staleAt = ends.reduce((first, end) => (end ? Math.min(first, Date.parse(end)) : first), now + DAY_MS);
    worked.set(jobs, { products, timeZone, staleAt, byField });
    return byField;
  }, [jobs, products, lookup, timeZone]);

  return useSyncExternalStore(watchClock, read);
}
