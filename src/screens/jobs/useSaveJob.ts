import { useFarm } from '../../hooks/useFarm';
import { useSession } from '../../hooks/useSession';
import type { Draft } from '../../store/editor';

/** Saves a job. A new one notes whether the device had a connection. */
export function useSaveJob() {
  const { save } = useFarm();
  const { sync } = useSession();
  return (draft: Draft<'job'>) => save('job', { ...draft, createdOffline: !sync.state.getState().online });
}
