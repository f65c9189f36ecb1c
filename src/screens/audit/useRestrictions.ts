import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Restriction } from '../../../domain/spray/restrictions';
import { trackRestrictions } from '../../../domain/spray/track-restrictions';
import { useFarm, useTable } from '../../hooks/useFarm';
import type { FarmView } from '../../store/farm-view';
import { useLookup } from './useLookup';

const TICK_MS = 30_000;

/** The map, a field and a job can be open at once. They share one farm's workings. */
const trackers = new WeakMap<FarmView, ReturnType<typeof trackRestrictions>>();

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
  const { view, farm } = useFarm();
  const [jobs, products, fields] = [useTable('job'), useTable('product'), useTable('field')];
  const lookup = useLookup();
  const read = trackers.get(view) ?? trackRestrictions();
  trackers.set(view, read);
  // An actual that is held up in the outbox was still sprayed, so every record on the device counts.
  return useSyncExternalStore(watchClock, () =>
    read({ jobs: jobs.all(), labelSources: [products, fields], lookup, timeZone: farm.timeZone }, Date.now()),
  );
}
