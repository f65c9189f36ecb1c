import { useRef, useState } from 'react';
import { flash } from '../components/prompts';
import { explain } from '../i18n/explain';

/** Wraps what a press does: a second press is ignored while it runs, and a failure is shown. */
export function useAction<A extends unknown[]>(
  action: (...args: A) => unknown,
): [run: (...args: A) => Promise<void>, busy: boolean] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args: A) {
    if (running.current) return;
    running.current = true;
    try {
      const result = action(...args);
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      flash(explain(error), 'error');
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [run, busy];
}
