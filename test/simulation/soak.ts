import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { simulate } from './simulate';

// A device's wrong clock is the whole process's, so the run is shared out between processes.
const SHARES = 4;

const seed = Number(process.argv[2] ?? randomInt(2 ** 30));

if (process.send) {
  process.send(await simulate({ seed, scenarios: 100, steps: 250 }), () => process.exit());
} else {
  console.log(`Seed ${seed}. Repeat it with: npm run test:soak -- ${seed}`);
  const totals = {};
  const shares = Array.from({ length: SHARES }, (_, share) =>
    fork(new URL(import.meta.url), [String(seed + share)]).on('message', (counts) => {
      for (const [what, count] of Object.entries(counts)) totals[what] = (totals[what] ?? 0) + count;
    }),
  );
  const codes = await Promise.all(shares.map((share) => once(share, 'close')));
  console.table(Object.fromEntries(Object.entries(totals).sort()));
  process.exitCode = codes.every(([code]) => code === 0) ? 0 : 1;
  console.log(process.exitCode ? 'A check failed.' : 'Every check held.');
}
