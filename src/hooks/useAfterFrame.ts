import { useEffect, useState } from 'react';

/** Turns true for good a frame after `ready` does, so that what can wait does not hold up what is drawn first. */
export function useAfterFrame(ready: boolean): boolean {
  const [after, setAfter] = useState(false);
  useEffect(() => {
    if (!ready) return;
    const frame = requestAnimationFrame(() => setAfter(true));
    return () => cancelAnimationFrame(frame);
  }, [ready]);
  return after;
}
