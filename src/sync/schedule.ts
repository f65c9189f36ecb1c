import type { NetworkWatcher } from '../services/device';
import type { SyncEngine } from './engine';

export interface Timing {
  everyMs: number;
  /** The waits after each failure in a row. After the last, only the regular triggers remain. */
  retryMs: number[];
}

const usualTiming: Timing = { everyMs: 5 * 60_000, retryMs: [2000, 5000, 15_000, 60_000] };

interface Triggers {
  network: NetworkWatcher;
  onForeground(listener: () => void): () => void;
}

/** Syncs now, on reconnect, on coming to the foreground and on a timer, until the returned function is called. */
export function keepInSync(engine: SyncEngine, { network, onForeground }: Triggers, timing = usualTiming): () => void {
  const syncIfOnline = () => {
    if (engine.state.getState().online) void engine.syncAll();
  };
  const timer = setInterval(syncIfOnline, timing.everyMs);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let lastFailureAt = 0;

  const stops = [
    onForeground(syncIfOnline),
    network.watch((online) => {
      engine.state.setState({ online });
      syncIfOnline();
    }),
    engine.state.subscribe(({ problem }, before) => {
      if (!problem || problem === before.problem) return;
      if (Date.now() - lastFailureAt > timing.everyMs / 2) failures = 0;
      lastFailureAt = Date.now();
      clearTimeout(retry);
      const wait = timing.retryMs[failures++];
      if (wait !== undefined) retry = setTimeout(syncIfOnline, wait);
    }),
  ];
  return () => {
    clearInterval(timer);
    clearTimeout(retry);
    for (const stop of stops) stop();
  };
}
