import type { UserDetails } from '../../../../domain/account-input';
import { useSession } from '../../../hooks/useSession';
import { changeOwnDetails } from '../../../sync/account';

/** Changes the user's name, phone, units or language, with or without signal. */
export function useOwnDetails() {
  const { workspace, sync } = useSession();
  return async (change: Partial<UserDetails>) => {
    await changeOwnDetails(workspace, change);
    if (sync.state.getState().online) void sync.syncAll();
  };
}
