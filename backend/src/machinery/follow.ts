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

/** Asks after each transfer that is due a check. One that fails does not hold up the rest. */
export async function followTransfers(pool: pg.Pool, links: Links, log: FastifyBaseLogger) {
  const warn = (err: unknown) => log.warn({ err }, 'could not check a transfer to a machine');
  for (const transfer of await takeDueTransfers(pool)) await check(pool, links, transfer).catch(warn);
}
