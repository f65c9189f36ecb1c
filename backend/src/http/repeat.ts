import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

/** Runs `work` again and again, with a pause before each run. Closing the server waits for the run under way. */
export function repeat(app: FastifyInstance, pauseMs: number, work: (closing: AbortSignal) => Promise<unknown>) {
  const closer = new AbortController();
  const { signal } = closer;
  let running: Promise<void> | undefined;

  async function run() {
    while (await pause(pauseMs, true, { signal, ref: false }).catch(() => false)) {
      await work(signal).catch((error: unknown) => app.log.warn({ err: error }, 'background work failed'));
    }
  }

  app.addHook('onReady', async () => void (running = run()));
  app.addHook('onClose', async () => {
    closer.abort();
    await running;
  });
}
