import type { Actor } from '../../../domain/permissions';
import type { Entity, Payload, RecordOf } from '../../../domain/records';
import { toRecord } from '../../../domain/sync/write';
import type { Queryable } from '../database/pool';
import { lockSpace, rowsById, saveLedger } from './repository';

interface Target<E extends Entity> {
  farmId: string;
  entity: E;
  id: string;
  actor: Actor;
}

/**
 * Writes a farm record on the server's own authority, inside a transaction. `change` returns the new
 * content, or null to delete. The version stays, so no one's pending edit conflicts with it.
 */
export async function writeAsServer<E extends Entity>(
  tx: Queryable,
  { farmId, entity, id, actor }: Target<E>,
  change: (stored: RecordOf<E> | undefined) => Payload<E> | null,
) {
  const ledger = await lockSpace(tx, farmId);
  for (const row of await rowsById(tx, farmId, [id])) if (!row.deleted) ledger.load(row);
  const stored = ledger.find(entity, id);
  const payload = change(stored);
  const content = payload ?? stored;
  if (!content) return;
  const record = toRecord(entity, content, stored?.version ?? 1, {
    id,
    actor,
    farm: { id: farmId },
    now: ledger.tick(),
    stored,
  });
  ledger.write({ entity, record, deleted: !payload });
  await saveLedger(tx, farmId, ledger);
}
