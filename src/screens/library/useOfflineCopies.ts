import { useEffect } from 'react';
import { useSession } from '../../hooks/useSession';
import { freeFilesOfDepartedFarms } from '../../store/file-space';
import { keepPapersFresh } from '../../store/kept-papers';

/** Runs background downloads for the session, refreshes what the user keeps offline, and clears up. */
export function useOfflineCopies() {
  const session = useSession();
  useEffect(() => keepPapersFresh(session), [session]);
  useEffect(() => freeFilesOfDepartedFarms(session), [session]);
}
