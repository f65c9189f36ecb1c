import { createStore, type StoreApi } from 'zustand/vanilla';
import { actorOf, type Account, type Membership, type User } from '../../domain/account';
import { entities, type Entity } from '../../domain/records';
import { notFound } from '../../domain/refusal';
import { FarmView } from './farm-view';
import { Outbox, type OutboxEntry, type OutboxItem, type Save } from './outbox';
import { Replica } from './replica';
import type { Shelf } from './shelf';

/** What the device remembers about its user between runs. */
export interface Profile extends Account {
  currentFarmId: string | null;
  seasonByFarm: Record<string, string>;
  syncedAt: Record<string, string>;
  /** Farms that the user has chosen not to keep on this device. */
  switchedOff: string[];
  /** Farms that the user was removed from, held until they have seen their unsent work. */
  lost: Membership[];
  /** Changes to the user's own details that the server has not been sent. */
  unsentDetails?: Partial<User>;
}

export interface WorkspaceState {
  profile: Profile;
  outbox: OutboxEntry[];
}

/** One account's data on this device: its profile, its farms and its outbox. */
export class Workspace {
  readonly state: StoreApi<WorkspaceState>;
  private readonly views = new Map<string, FarmView>();
  private readonly loading = new Map<string, Promise<FarmView>>();
  private batches = 0;

  private constructor(
    readonly shelf: Shelf,
    readonly outbox: Outbox,
    profile: Profile,
  ) {
    this.state = createStore(() => ({ profile, outbox: outbox.entries }));
  }

  /** `account` is needed only the first time. Without it or a stored profile, there is nothing to open. */
  static async open(shelf: Shelf, account?: Account): Promise<Workspace | undefined> {
    const [stored, outbox] = await Promise.all([shelf.recall<Profile>('profile'), Outbox.open(shelf)]);
    if (stored) return new Workspace(shelf, outbox, stored);
    if (!account) return undefined;
    const profile = { ...account, currentFarmId: null, seasonByFarm: {}, syncedAt: {}, switchedOff: [], lost: [] };
    await shelf.keep('profile', profile);
    return new Workspace(shelf, outbox, profile);
  }

  get profile() {
    return this.state.getState().profile;
  }

  get keptFarms(): Membership[] {
    return this.profile.memberships.filter(({ farmId }) => !this.profile.switchedOff.includes(farmId));
  }

  async updateProfile(change: Partial<Profile>) {
    const profile = { ...this.profile, ...change };
    for (const { farmId, farm, role } of profile.memberships) {
      const view = this.views.get(farmId);
      if (view) view.standing = { farm, actor: actorOf(profile.user, role) };
    }
    this.state.setState({ profile });
    await this.shelf.keep('profile', profile);
  }

  /** The times are shown to the minute, so only a new minute is worth a write. */
  async noteSynced(farmIds: string[]) {
    const minute = `${new Date().toISOString().slice(0, 16)}:00Z`;
    const { syncedAt } = this.profile;
    if (farmIds.every((farmId) => syncedAt[farmId] === minute)) return;
    await this.updateProfile({
      syncedAt: { ...syncedAt, ...Object.fromEntries(farmIds.map((farmId) => [farmId, minute])) },
    });
  }

  /** A farm that has been read from disk. */
  view(farmId: string): FarmView | undefined {
    return this.views.get(farmId);
  }

  /** Resolves once every job of a farm is in memory, which on a first download takes the network. */
  async whenComplete(farmId: string) {
    const view = await this.load(farmId);
    if (view.replica.hasHistory) return;
    await new Promise<void>((resolve) => {
      const stop = this.state.subscribe(() => view.replica.hasHistory && resolve(stop()));
    });
  }

  /** A farm with all that the device has of it. */
  async load(farmId: string): Promise<FarmView> {
    const view = await this.loadCurrent(farmId);
    view.wantsHistory = true;
    if (!view.replica.hasHistory) {
      await view.replica.readHistory();
      this.showRecords(view, ['job']);
    }
    return view;
  }

  /** A farm without its closed chains of jobs, which is several times quicker and enough for open work. */
  loadCurrent(farmId: string): Promise<FarmView> {
    const loading = this.loading.get(farmId) ?? this.read(farmId);
    this.loading.set(farmId, loading);
    loading.catch(() => this.loading.delete(farmId));
    return loading;
  }

  /** The commit of a save: one durable write, then the screens. */
  async enqueue(saves: Save[]) {
    if (!saves.length) return;
    for (const entry of await this.outbox.add(saves)) {
      const { farmId, entity, replaces } = entry.item;
      if (replaces) this.views.get(farmId)?.invalidate([entity]);
      else this.views.get(farmId)?.layOver(entry);
    }
    if (!this.batches) this.showOutbox([]);
  }

  /** Redraws once, after all of the saves that `work` makes. */
  async batch(work: () => Promise<void>) {
    this.batches += 1;
    try {
      await work();
    } finally {
      this.batches -= 1;
      this.showOutbox([]);
    }
  }

  /** Redraws whatever these items touch, after their place in the outbox has changed. */
  showOutbox(items: OutboxItem[]) {
    for (const { farmId, entity } of items) this.views.get(farmId)?.invalidate([entity]);
    this.state.setState({ outbox: this.outbox.entries });
  }

  showRecords(view: FarmView, changed: Iterable<Entity> = entities) {
    view.invalidate(changed);
    this.state.setState({});
  }

  async replaceReplica(view: FarmView, replica: Replica) {
    if (view.wantsHistory) await replica.readHistory();
    view.replica = replica;
    this.showRecords(view);
    await replica.removeOtherGenerations();
  }

  /** Takes a farm's records off the device. Its outbox items stay. */
  async eraseFarm(farmId: string) {
    this.views.delete(farmId);
    await Replica.erase(this.shelf, farmId).finally(() => this.loading.delete(farmId));
    await this.shelf.remove(this.shelf.keys(`kept/farm/${farmId}/`));
    const { [farmId]: _erased, ...syncedAt } = this.profile.syncedAt;
    await this.updateProfile({ syncedAt });
  }

  private async read(farmId: string) {
    const replica = await Replica.open(this.shelf, farmId);
    const { user, memberships, lost } = this.profile;
    const membership = [...memberships, ...lost].find((candidate) => candidate.farmId === farmId);
    if (!membership) throw notFound();
    const view = new FarmView(farmId, replica, this.outbox, {
      farm: membership.farm,
      actor: actorOf(user, membership.role),
    });
    this.views.set(farmId, view);
    this.showRecords(view);
    return view;
  }
}
