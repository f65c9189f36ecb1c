import equal from 'fast-deep-equal';
import type { Account } from '../../domain/account';
import type { SyncParts } from './parts';

/** Keeps the object that screens already hold when nothing in it has changed. */
const reuse = <T>(held: T | undefined, fresh: T) => (equal(held, fresh) ? (held as T) : fresh);

/** Fetches the user and their farms. A farm they have lost leaves the device, unless it holds unsent work. */
export async function refreshAccount({ api, workspace }: SyncParts) {
  const account = await api.get<Account>('/me');
  const before = workspace.profile;
  const isMember = (farmId: string | null) => account.memberships.some((membership) => membership.farmId === farmId);
  const gone = [...before.memberships, ...before.lost].filter(({ farmId }) => !isMember(farmId));

  await workspace.updateProfile({
    epoch: account.epoch,
    user: reuse(before.user, account.user),
    memberships: account.memberships.map((fresh) => ({
      ...fresh,
      farm: reuse(before.memberships.find(({ farmId }) => farmId === fresh.farmId)?.farm, fresh.farm),
    })),
    lost: gone,
    currentFarmId: isMember(before.currentFarmId) ? before.currentFarmId : null,
  });
  for (const { farmId } of gone) {
    if (!workspace.outbox.entries.some(({ item }) => item.farmId === farmId)) await forgetLostFarm(workspace, farmId);
  }
}

/** Removes every trace of a farm that the user no longer belongs to, unsent work included. */
export async function forgetLostFarm(workspace: SyncParts['workspace'], farmId: string) {
  const items = workspace.outbox.entries.map(({ item }) => item).filter((item) => item.farmId === farmId);
  await workspace.outbox.remove(items.map((item) => item.id));
  workspace.showOutbox(items);
  await workspace.eraseFarm(farmId);
  await workspace.updateProfile({ lost: workspace.profile.lost.filter((membership) => membership.farmId !== farmId) });
}
