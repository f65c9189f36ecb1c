import { randomUUID } from 'node:crypto';
import type { Product, Template } from '../../../domain/records';
import { fold } from '../../../domain/search';
import type { Queryable } from '../database/pool';
import { lockSpace, recordsOf, saveLedger } from '../sync/repository';

// Both functions give the ids that the receiving catalogue gained, which its farms have yet to be sent.

type CatalogueEntity = 'product' | 'template';

async function addTo(tx: Queryable, entity: CatalogueEntity, records: (Product | Template)[], orgId: string) {
  const ledger = await lockSpace(tx, orgId);
  for (const record of records)
    ledger.write({ entity, deleted: false, record: { ...record, orgId, updatedAt: ledger.tick() } });
  await saveLedger(tx, orgId, ledger);
  return records.map(({ id }) => id);
}

/** The records keep their ids, so the jobs that name them still find them. */
export async function moveRecords(
  tx: Queryable,
  entity: CatalogueEntity,
  records: (Product | Template)[],
  fromOrgId: string,
  toOrgId: string,
) {
  const ids = await addTo(tx, entity, records, toOrgId);
  await tx.query('DELETE FROM records WHERE space_id = $1 AND id = ANY($2)', [fromOrgId, ids]);
  return ids;
}

/** Leaves out products whose names the receiving catalogue already has. */
export async function copyProducts(tx: Queryable, products: Product[], toOrgId: string) {
  const held = new Set((await recordsOf(tx, toOrgId, 'product')).map(({ name }) => fold(name)));
  const copies = products
    .filter(({ name }) => !held.has(fold(name)))
    .map((product) => ({ ...product, id: randomUUID() }));
  return addTo(tx, 'product', copies, toOrgId);
}
