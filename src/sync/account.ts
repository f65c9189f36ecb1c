import equal from 'fast-deep-equal';
import type { Account } from '../../domain/account';
import type { UserDetails } from '../../domain/account-input';
import { hasStatus } from '../http/client';
import type { Workspace } from '../store/workspace';
import { oneAtATime } from './one-at-a-time';
import type { SyncParts } from './parts';

type AccountParts = Pick<SyncParts, 'api' | 'workspace'>;

/** Keeps the object that screens already hold when nothing in it has changed. */
const reuse = <T>(held: T | undefined, fresh: T) => (equal(held, fresh) ? (held as T) : fresh);

/** Takes effect on this device at once, and reaches the server with the next `refreshAccount`. */
export function changeOwnDetails(workspace: Workspace, change: Partial<UserDetails>) {
  const { user, unsentDetails } = workspace.profile;
  return workspace.updateProfile({ user: { ...user, ...change }, unsentDetails: { ...unsentDetails, ...change } });
}

async function sendOwnDetails({ api, workspace }: AccountParts) {
  const data = workspace.profile.unsentDetails;
  if (!data) return;
  await api.request({ url: '/me', method: 'PATCH', data }).catch((error: unknown) => {
    // Details that the server will never take must not hold up every later sync.
    if (!hasStatus(error, 400)) throw error;
  });
  if (workspace.profile.unsentDetails === data) await workspace.updateProfile({ unsentDetails: undefined });
}

const refreshes = new WeakMap<Workspace, () => Promise<void>>();

/** Screens call this as well as sync. They take turns, since a late reply would make a new farm look lost. */
export function refreshAccount(parts: AccountParts) {
  const refresh = refreshes.get(parts.workspace) ?? oneAtATime(() => exchangeAccount(parts));
  refreshes.set(parts.workspace, refresh);
  return refresh();
}

/** Fetches the user and their farms. A farm they have lost leaves the device, unless it holds unsent work. */
async function exchangeAccount({ api, workspace }: AccountParts) {
  await sendOwnDetails({ api, workspace });
  const account = await api.get<Account>('/me');
  const before = workspace.profile;
  const isMember = (farmId: string | null) => account.memberships.some((membership) => membership.farmId === farmId);
  const gone = [...before.memberships, ...before.lost].filter(({ farmId }) => !isMember(farmId));

  await workspace.updateProfile({
    epoch: account.epoch,
    user: reuse(before.user, { ...account.user, ...before.unsentDetails }),
    invitations: reuse(before.invitations, account.invitations),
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
export async function forgetLostFarm(workspace: Workspace, farmId: string) {
  const items = workspace.outbox.entries.map(({ item }) => item).filter((item) => item.farmId === farmId);
  await workspace.outbox.remove(items.map((item) => item.id));
  workspace.showOutbox(items);
  await workspace.eraseFarm(farmId);
  await workspace.updateProfile({ lost: workspace.profile.lost.filter((membership) => membership.farmId !== farmId) });
}
