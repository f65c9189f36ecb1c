import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { trackRestrictions, type Restrictions } from '../../../domain/spray/track-restrictions';
import { useFarm, useTable } from '../../hooks/useFarm';
import { actualsByField } from '../jobs/by-field';
import { useLookup } from './useLookup';

const TICK_MS = 30_000;

function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  const foreground = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The re-entry and harvest waits of each field that has any, kept up to date as they end. */
export function useRestrictions(): Restrictions {
  const { timeZone } = useFarm().farm;
  const [jobs, labels] = [useTable('job'), useTable('product')];
  const lookup = useLookup();
  const read = useMemo(
    () => trackRestrictions({ actualsByField: actualsByField(jobs), labels, lookup, timeZone }),
    [jobs, labels, lookup, timeZone],
  );
  return useSyncExternalStore(watchClock, read);
}
