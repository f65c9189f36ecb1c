import equal from 'fast-deep-equal';
import { splitPage, type Mark, type SplitPage } from '../../domain/sync/page-text';
import { compact, isBloated } from '../store/compact';
import type { FarmView } from '../store/farm-view';
import type { Arrival, Replica } from '../store/replica';
import { takingTurns } from './one-at-a-time';
import type { SyncParts } from './parts';
import { offerWhatBackupLacks, withdrawNeedlessOffers } from './restore';

/** Jobs that changed on a farm already on the device. A first or fresh pull brings no news. */
export interface FarmNews {
  farmId: string;
  arrivals: Arrival[];
}

/** Farms share products, and two pulled at once must not both offer the same one. */
const offerInTurn = takingTurns();

type OnNews = (news: FarmNews) => void;

const addsUp = (held: Mark, next: Mark) => held.viewpoint === next.viewpoint && held.epoch === next.epoch;

async function storePage({ workspace }: SyncParts, view: FarmView, replica: Replica, page: SplitPage, onNews: OnNews) {
  const isNews = replica.whole;
  const { entities, arrivals } = await replica.append(page);
  if (replica !== view.replica) return;
  workspace.showRecords(view, entities);
  if (isNews && arrivals.length) onNews({ farmId: view.farmId, arrivals });
}

/** Stores the page that came with a push's reply, and says whether that has spared the farm a pull. */
export async function takePushedPage(parts: SyncParts, farmId: string, text: string, onNews: OnNews) {
  const view = parts.workspace.view(farmId);
  const held = view?.replica.mark;
  const page = splitPage(text);
  if (!held || held.hasMore || held.historyBefore || !addsUp(held, page.mark)) return false;
  await storePage(parts, view, view.replica, page, onNews);
  return true;
}

/** Pulls one farm to its end. */
export async function pullFarm(parts: SyncParts, farmId: string, onNews: OnNews) {
  const { api, workspace } = parts;
  const view = await workspace.loadCurrent(farmId);
  const fetchAfter = (mark: Mark | undefined) => {
    const params = {
      layout: 'columns',
      since: mark?.cursor,
      historyBefore: mark ? mark.historyBefore : 'now',
      historySince: mark?.historySince,
    };
    const request = api.request<string>({ url: `/farms/${farmId}/changes`, params, responseType: 'text' });
    // It is awaited only after the page before it is stored, and may fail sooner.
    request.catch(() => {});
    return request;
  };

  let replica = view.replica;
  let coming: Promise<string> | undefined = fetchAfter(replica.mark);
  while (coming) {
    const text: string = await coming;
    // The user may have switched the farm off meanwhile.
    if (workspace.view(farmId) !== view) return;
    const page = splitPage(text);
    const { mark } = page;
    if (replica.mark && !addsUp(replica.mark, mark)) {
      // The old copy stays in use until the new one is whole.
      replica = replica.successor();
      coming = fetchAfter(undefined);
      continue;
    }
    coming = mark.hasMore || mark.historyBefore ? fetchAfter(mark) : undefined;
    if (!replica.whole || !equal(mark, replica.mark)) await storePage(parts, view, replica, page, onNews);
  }

  if (replica.mark?.epoch !== view.replica.mark?.epoch)
    await offerInTurn(() => offerWhatBackupLacks(parts, view, replica));
  if (replica !== view.replica) await workspace.replaceReplica(view, replica);
  if (view.wantsHistory) await workspace.load(farmId);
  await withdrawNeedlessOffers(parts, view);
}

export async function compactIfBloated({ workspace }: SyncParts, farmId: string) {
  const view = workspace.view(farmId);
  if (view && isBloated(view.replica)) await workspace.replaceReplica(view, await compact(view.replica));
}
