import type { Entity } from '../../domain/records';
import type { FarmView } from './farm-view';
import type { Workspace } from './workspace';

/** Long enough for a save to reach the screen first, and for a burst of changes to be handled as one. */
const SETTLE_MS = 200;

/** Calls `listener` with every kept farm whenever these kinds of record change, until the returned function is called. */
export function watchFarms(workspace: Workspace, entities: readonly Entity[], listener: (views: FarmView[]) => void) {
  let seen: unknown[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function look() {
    timer = undefined;
    const farmIds = workspace.keptFarms.map(({ farmId }) => farmId);
    const unread = farmIds.find((farmId) => !workspace.view(farmId));
    // One farm at a time, since each load comes back here. Sync reports a farm that cannot be read.
    if (unread) workspace.loadCurrent(unread).catch(() => {});

    const views = farmIds.flatMap((farmId) => workspace.view(farmId) ?? []).filter((view) => view.replica.whole);
    const tables = views.flatMap((view) => entities.map((entity) => view.table(entity)));
    if (tables.length === seen.length && tables.every((table, index) => table === seen[index])) return;
    seen = tables;
    listener(views);
  }

  const lookSoon = () => void (timer ??= setTimeout(look, SETTLE_MS));
  const unsubscribe = workspace.state.subscribe(lookSoon);
  lookSoon();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
