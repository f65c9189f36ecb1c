import { startTransition, useEffect, useState } from 'react';

/** Turns true for good a frame after `ready` does, so that what can wait does not hold up what is drawn first. */
export function useAfterFrame(ready = true): boolean {
  const [after, setAfter] = useState(false);
  useEffect(() => {
    if (!ready) return;
    const frame = requestAnimationFrame(() => startTransition(() => setAfter(true)));
    return () => cancelAnimationFrame(frame);
  }, [ready]);
  return after;
}
