import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../domain/refusal';
import { formatStamp } from '../../../domain/sync/stamp';
import { onlyRow, type Queryable } from '../database/pool';

/** Refuses edits that were based on versions from before a restore, whose numbers may since have been reused. */
export async function requireEpoch(db: Queryable, expected: string) {
  const { epoch } = onlyRow(await db.query<{ epoch: string }>('SELECT epoch FROM server_state'));
  if (epoch !== expected)
    throw new Refusal('server_restored', 'The server was restored from a backup. Sync again.', undefined, 409);
}

/** An epoch starts with the backup's newest stamp, from which a device can tell what the backup lacks. */
export async function beginEpoch(db: Queryable) {
  const { clock } = onlyRow(await db.query<{ clock: string | null }>('SELECT max(clock) AS clock FROM spaces'));
  await db.query('UPDATE server_state SET epoch = $1', [`${formatStamp(Number(clock))}/${randomUUID()}`]);
}
