import type { Offset } from '../../../../domain/geometry/enclose';
import type { TracePoint } from '../../../../domain/geometry/track';
import type { Shelf } from '../../../store/shelf';

export interface TraceSettings extends Offset {
  /** The gaps whose way back the user has made part of the boundary. */
  joined: number[];
}

export interface Trace {
  points: TracePoint[];
  settings: TraceSettings;
}

/** Each new point rewrites only its own page, however long the drive. */
const PAGE_POINTS = 100;

/** A farm's one unfinished trace on this device. */
export function traceStore(shelf: Shelf, farmId: string) {
  const nameOf = (part: number | 'settings') => `farm/${farmId}/trace/${part}`;
  let stored = 0;

  return {
    async load(): Promise<Trace> {
      const points: TracePoint[] = [];
      for (let page = 0; points.length === page * PAGE_POINTS; page++) {
        points.push(...((await shelf.recall<TracePoint[]>(nameOf(page))) ?? []));
      }
      stored = points.length;
      const settings = await shelf.recall<TraceSettings>(nameOf('settings'));
      return { points, settings: settings ?? { side: 'outward', distanceM: 0, joined: [] } };
    },

    /** Stores the points that are new, and any that an earlier call failed to store. */
    async savePoints(points: readonly TracePoint[]) {
      const writes = [];
      for (let page = Math.floor(stored / PAGE_POINTS); page * PAGE_POINTS < points.length; page++) {
        writes.push(shelf.keep(nameOf(page), points.slice(page * PAGE_POINTS, (page + 1) * PAGE_POINTS)));
      }
      await Promise.all(writes);
      stored = points.length;
    },

    saveSettings: (settings: TraceSettings) => shelf.keep(nameOf('settings'), settings),

    /** Last page first, so an interruption leaves a shorter trace and no stray pages for the next one. */
    async clearPoints(count: number) {
      for (let page = Math.floor(count / PAGE_POINTS); page >= 0; page--) await shelf.keep(nameOf(page), null);
      stored = 0;
    },
  };
}

export type TraceStore = ReturnType<typeof traceStore>;
