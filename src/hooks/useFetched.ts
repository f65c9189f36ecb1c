import { useEffect, useReducer, useState } from 'react';
import { useOnline } from './useOnline';
import { useSession } from './useSession';

export interface Fetched<T> {
  /** The last reply, which stays while a newer one is awaited or has failed. */
  data?: T;
  error?: unknown;
  reload(): void;
}

/** What only the server knows. It is fetched again when the signal returns, and whenever `revision` changes. */
export function useFetched<T>(url: string, revision?: unknown): Fetched<T> {
  const { api } = useSession();
  const online = useOnline();
  const [state, setState] = useState<Omit<Fetched<T>, 'reload'>>({});
  const [reloads, reload] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    let wanted = true;
    api.get<T>(url).then(
      (data) => wanted && setState({ data }),
      (error: unknown) => wanted && setState(({ data }) => ({ data, error })),
    );
    return () => void (wanted = false);
  }, [api, url, online, reloads, revision]);
  return { ...state, reload };
}
