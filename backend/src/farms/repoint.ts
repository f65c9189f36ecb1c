import type { RecordOf } from '../../../domain/records';
import type { Queryable } from '../database/pool';
import { lockSpace, recordsOf, saveLedger } from '../sync/repository';

/**
 * Has a farm's records name the products that took the place of others, so that open work keeps its labels and
 * seasonal limits go on counting. Versions stay, so no one's pending edit conflicts with this.
 */
export async function repointProducts(tx: Queryable, farmId: string, successors: ReadonlyMap<string, string>) {
  const ledger = await lockSpace(tx, farmId);
  const swap = (_key: string, value: unknown) => (typeof value === 'string' && successors.get(value)) || value;
  for (const entity of ['job', 'controllerFile'] as const) {
    for (const stored of await recordsOf(tx, farmId, entity)) {
      const json = JSON.stringify(stored, swap);
      if (json === JSON.stringify(stored)) continue;
      ledger.write({ entity, deleted: false, record: { ...(JSON.parse(json) as RecordOf), updatedAt: ledger.tick() } });
    }
  }
  await saveLedger(tx, farmId, ledger);
}
