import { useEffect } from 'react';
import { useSession } from '../../hooks/useSession';
import { keepPapersFresh } from '../../store/kept-papers';

/** Runs background downloads for the session, and refreshes what the user keeps offline. */
export function useOfflineCopies() {
  const session = useSession();
  useEffect(() => keepPapersFresh(session), [session]);
}
