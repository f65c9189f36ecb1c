import { useSession } from '../../hooks/useSession';
import { refreshAccount } from '../../sync/account';

/** Makes a change that only the server can, such as who is on a farm, then brings the device up to date with it. */
export function useServerChange() {
  const session = useSession();
  return async <T>(method: 'POST' | 'PATCH' | 'DELETE', url: string, data: object = {}) => {
    const reply = await session.api.request<T>({ method, url, data });
    await refreshAccount(session);
    void session.sync.syncAll();
    return reply;
  };
}
