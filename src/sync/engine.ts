import { createStore } from 'zustand/vanilla';
import type { Problem } from '../../domain/refusal';
import { viewpointOf } from '../../domain/sync/page-text';
import { hasStatus, isUnreachable } from '../http/client';
import { refreshAccount } from './account';
import { Listeners } from './listeners';
import { oneAtATime } from './one-at-a-time';
import { toProblem, type SyncParts } from './parts';
import { compactIfBloated, pullFarm, takePushedPage, type FarmNews } from './pull';
import { pushOutbox } from './push';
import { clearFinished, uploadFiles } from './uploads';

export interface EngineState {
  online: boolean;
  running: boolean;
  /** Why the last attempt stopped short. */
  problem: Problem | null;
}

/** Enough to keep a slow link busy through its round trips. */
const FARMS_AT_ONCE = 4;

/** Pushes the outbox, then pulls. One sync runs at a time; failures are reported in `state`, never thrown. */
export class SyncEngine {
  readonly state = createStore<EngineState>(() => ({ online: true, running: false, problem: null }));
  readonly news = new Listeners<FarmNews>();
  private readonly wanted = new Set<string>();
  private everythingWanted = false;
  private stopped = false;

  constructor(private readonly parts: SyncParts) {}

  /** Syncs the account, every kept farm and all waiting files. */
  async syncAll() {
    this.everythingWanted = true;
    await this.syncFarms([]);
  }

  /** Sends the outbox and pulls these farms. Files go separately, so a large one holds up no record. */
  async syncFarms(farmIds: string[]) {
    for (const farmId of farmIds) this.wanted.add(farmId);
    await this.exchangeRecords();
    if (!this.state.getState().problem) await this.sendFiles();
  }

  afterSave() {
    if (this.state.getState().online) void this.syncFarms([]);
  }

  stop() {
    this.stopped = true;
  }

  private readonly sendFiles = oneAtATime(() => this.attempt(() => uploadFiles(this.parts)));

  private readonly exchangeRecords = oneAtATime(async () => {
    this.state.setState({ running: true });
    await this.attempt(async () => {
      await this.pushAndPull();
      this.state.setState({ problem: null });
    });
    this.state.setState({ running: false });
  });

  private async attempt(work: () => Promise<void>) {
    if (this.stopped) return;
    try {
      await work();
    } catch (error) {
      if (this.stopped) return;
      this.everythingWanted = true;
      this.state.setState({ problem: toProblem(error) });
    }
  }

  private async pushAndPull(): Promise<void> {
    const { workspace } = this.parts;
    const restored = (await pushOutbox(this.parts, this.landWithoutPull)) === 'restored';
    const everything = this.everythingWanted || restored;
    const asked = new Set(this.wanted);
    this.everythingWanted = false;
    this.wanted.clear();

    if (everything) await refreshAccount(this.parts);
    for (const { item, progress } of workspace.outbox.entries) if (progress === 'accepted') asked.add(item.farmId);

    await this.pullFarms(asked, everything);
    if (restored && !this.stopped) await this.pushAndPull();
  }

  private async pullFarms(asked: Set<string>, everything: boolean) {
    const { workspace } = this.parts;
    const kept = workspace.keptFarms.map(({ farmId }) => farmId);
    const waiting = new Set(everything ? [...kept, ...asked] : asked);
    const synced: string[] = [];
    const failures: unknown[] = [];

    const pull = async (farmId: string) => {
      waiting.delete(farmId);
      try {
        if (kept.includes(farmId)) {
          if (asked.has(farmId) || (await this.isBehind(farmId))) await pullFarm(this.parts, farmId, this.news.emit);
          synced.push(farmId);
        }
        await this.land(farmId);
        await compactIfBloated(this.parts, farmId);
      } catch (error) {
        // A farm that answers 404 has been lost, which the account will confirm.
        if (hasStatus(error, 404) && !everything) void this.syncAll();
        else failures.push(error);
      }
    };
    const openFarm = () => [...waiting].find((farmId) => farmId === workspace.profile.currentFarmId);
    const lane = async () => {
      for (let [next] = waiting; next && !this.stopped && !failures.some(isUnreachable); [next] = waiting)
        await pull(openFarm() ?? next);
    };

    // The open farm has the link to itself, and one that is opened meanwhile goes next.
    const first = openFarm();
    if (first && !this.stopped) await pull(first);
    await Promise.all(Array.from({ length: FARMS_AT_ONCE }, lane));
    await workspace.noteSynced(synced);
    if (failures.length) throw failures.find(isUnreachable) ?? failures[0];
  }

  /** Compares with the account just fetched, so forty quiet farms cost one request. */
  private async isBehind(farmId: string) {
    const { workspace } = this.parts;
    const { replica, standing } = await workspace.loadCurrent(farmId);
    const { memberships, epoch } = workspace.profile;
    const newest = memberships.find((membership) => membership.farmId === farmId)?.cursor;
    const { mark } = replica;
    return (
      !replica.whole ||
      mark?.cursor !== newest ||
      mark?.epoch !== epoch ||
      mark.viewpoint !== viewpointOf(standing.actor)
    );
  }

  private readonly landWithoutPull = async (farmId: string, page: string) => {
    try {
      if (await takePushedPage(this.parts, farmId, page, this.news.emit)) await this.land(farmId);
    } catch (error) {
      // A full disk must not hold up the rest of the outbox. The pull that follows will meet it and report it.
      if (!hasStatus(error, 507)) throw error;
    }
  };

  /** The page that followed a push has brought back the server's version of everything accepted. */
  private async land(farmId: string) {
    const { workspace } = this.parts;
    const items = workspace.outbox.entries.flatMap(({ item, progress }) =>
      item.farmId === farmId && progress === 'accepted' ? item : [],
    );
    for (const item of items) workspace.outbox.update(item.id, { progress: 'landed' });
    await clearFinished(this.parts, items);
  }
}
