import fc from 'fast-check';
import { openPool } from '../../backend/src/database/pool';
import { throwawayStorage } from '../support/backend';
import { spawnBackend } from '../support/backend-process';
import { openScenario } from './scenario';
import { saves } from './work';

const weights = {
  ...Object.fromEntries(Object.keys(saves).map((name) => [name, 1])),
  ...{ job: 4, approve: 2, actual: 5, edit: 9, remove: 3, race: 1, decide: 4 },
  ...{ sync: 16, signal: 7, late: 1, expire: 1, clock: 1, disk: 2, kill: 3, compact: 1 },
};

const step = fc.noBias(
  fc.tuple(
    fc.oneof(...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
    fc.nat(59),
    fc.nat(999),
  ),
);

interface Options {
  seed: number;
  scenarios: number;
  steps: number;
  /** Breaks the backend on purpose, to show that the checks notice. */
  without?: 'idempotency' | 'lock';
}

/** Runs random work and faults through real devices and a real backend. Gives counts of what happened. */
export async function simulate({ seed, scenarios, steps, without }: Options) {
  const storage = await throwawayStorage();
  // In its own process, so that it keeps the right time while a device's clock is wrong.
  const backend = await spawnBackend(
    { ...storage.env, REQUESTS_PER_MINUTE: '1000000' },
    'source',
    without ? ['--import', `./test/simulation/sabotage.js?${without}`] : [],
  );
  const pool = openPool(storage.env.DATABASE_URL);
  const counts: Record<string, number> = {};
  const count = (what: string) => (counts[what] = (counts[what] ?? 0) + 1);

  const holds = fc.asyncProperty(
    fc.integer({ min: 3, max: 5 }),
    fc.array(step, { minLength: steps, maxLength: steps }),
    async (devices, script) => {
      const scenario = await openScenario({ url: backend.url, pool }, devices, count);
      try {
        for (const [name, who, n] of script) {
          await scenario.step(name, who, n);
          count('operations');
        }
        await scenario.check();
      } finally {
        scenario.close();
      }
    },
  );
  try {
    await fc.assert(holds, { seed, numRuns: scenarios, endOnFailure: true });
    return counts;
  } finally {
    await Promise.all([backend.stop('SIGKILL'), pool.end()]);
    await storage.remove();
  }
}
