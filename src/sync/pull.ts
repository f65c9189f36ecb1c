import { entities, type Entity, type RecordOf } from '../../domain/records';
import type { ChangesPage } from '../../domain/sync/protocol';
import type { Replica } from '../store/replica';
import type { SyncParts } from './parts';
import { offerWhatBackupLacks } from './restore';

export type Arrival = { [E in Entity]: { entity: E; before: RecordOf<E> | undefined; after: RecordOf<E> } }[Entity];

/** Records that changed on a farm already on the device. A first or fresh pull brings no news. */
export interface FarmNews {
  farmId: string;
  arrivals: Arrival[];
}

const arrivalsIn = (page: ChangesPage, replica: Replica) =>
  entities.flatMap((entity) =>
    (page.records[entity] ?? []).map(
      (after) => ({ entity, after, before: replica.map(entity).byId.get(after.id) }) as Arrival,
    ),
  );

/** Pulls one farm to its end. */
export async function pullFarm(parts: SyncParts, farmId: string, onNews: (news: FarmNews) => void) {
  const { api, workspace } = parts;
  const view = await workspace.load(farmId);
  const fetchPage = (since: string | undefined) => {
    const request = api.get<ChangesPage>(`/farms/${farmId}/changes`, { since });
    // It is awaited only after the page before it is stored, and may fail sooner.
    request.catch(() => {});
    return request;
  };

  let replica = view.replica;
  let coming: Promise<ChangesPage> | undefined = fetchPage(replica.mark?.cursor);
  while (coming) {
    const page: ChangesPage = await coming;
    const { records, deleted, ...mark } = page;
    if (replica.mark && (replica.mark.viewpoint !== mark.viewpoint || replica.mark.epoch !== mark.epoch)) {
      // The old copy stays in use until the new one is whole.
      replica = replica.successor();
      coming = fetchPage(undefined);
      continue;
    }
    coming = mark.hasMore ? fetchPage(mark.cursor) : undefined;
    if (replica.whole && mark.cursor === replica.mark?.cursor) continue;

    const arrivals = replica.whole ? arrivalsIn(page, replica) : undefined;
    await replica.append({ records, deleted }, mark);
    if (replica !== view.replica) continue;
    workspace.showRecords(
      view,
      entities.filter((entity) => records[entity]?.length || deleted[entity]?.length),
    );
    if (arrivals) onNews({ farmId, arrivals });
  }

  if (replica.mark?.epoch !== view.replica.mark?.epoch) await offerWhatBackupLacks(parts, view, replica);
  replica = (await replica.compacted()) ?? replica;
  if (replica !== view.replica) await workspace.replaceReplica(view, replica);
}
