import { useCallback, useState } from 'react';

/** Hands a failure of background work to the nearest CrashBoundary, which offers to try again. */
export function useCrash(): (error: unknown) => void {
  const [failure, setFailure] = useState<{ error: unknown }>();
  const crash = useCallback((error: unknown) => setFailure({ error }), []);
  if (failure) throw failure.error;
  return crash;
}
