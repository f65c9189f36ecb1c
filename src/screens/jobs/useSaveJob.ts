import { useFarm } from '../../hooks/useFarm';
import { useSession } from '../../hooks/useSession';
import type { Draft } from '../../store/editor';

/** Saves one job, or many with one redraw. A new one notes whether the device had a connection. */
export function useSaveJob() {
  const { save, saveAll } = useFarm();
  const { sync } = useSession();
  const noted = (draft: Draft<'job'>): Draft<'job'> => ({ ...draft, createdOffline: !sync.state.getState().online });
  return {
    save: (draft: Draft<'job'>) => save('job', noted(draft)),
    saveAll: (drafts: Draft<'job'>[]) => saveAll('job', drafts.map(noted)),
  };
}
