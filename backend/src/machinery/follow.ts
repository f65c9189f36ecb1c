import { setTimeout as wait } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { inTransaction } from '../database/pool';
import type { Links } from './links';
import { problems } from './problems';
import { endTransfer, showTransfer, takeDueTransfers, type FollowedTransfer } from './repository';

async function check(pool: pg.Pool, links: Links, transfer: FollowedTransfer) {
  const progress = await links.account(transfer.farmId).progress(transfer.remoteId);
  if (progress === 'sent') return;
  const { code, message } = problems.rejected();
  const outcome =
    progress === 'delivered' ? { status: progress } : { status: 'failed' as const, problem: { code, message } };
  await inTransaction(pool, async (tx) => {
    if (!(await endTransfer(tx, transfer, progress)).rowCount) return;
    await showTransfer(tx, transfer, (shown) =>
      shown?.machineId === transfer.machineId ? { ...shown, ...outcome } : shown,
    );
  });
}

/** Asks after transfers until each has arrived or been turned down. Gives the function that stops it. */
export function followTransfers(pool: pg.Pool, links: Links, everySeconds: number, log: FastifyBaseLogger) {
  const stopping = new AbortController();
  const warn = (err: unknown) => log.warn({ err }, 'could not check a transfer to a machine');
  const round = async () => {
    for (const transfer of await takeDueTransfers(pool)) await check(pool, links, transfer).catch(warn);
  };
  const running = (async () => {
    while (await wait(everySeconds * 1000, true, { signal: stopping.signal, ref: false }).catch(() => false))
      await round().catch(warn);
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
