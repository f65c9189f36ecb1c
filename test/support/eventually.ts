import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** Runs `check` until it stops throwing, for what happens in the background. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await pause(20);
    }
  }
}
