import { randomUUID } from 'node:crypto';
import type { Product, Template } from '../../../domain/records';
import { fold } from '../../../domain/search';
import type { Queryable } from '../database/pool';
import { lockSpace, recordsOf, saveLedger } from '../sync/repository';

// The caller spreads the receiving catalogue to its farms afterwards.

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

/** Gives each product's id in the receiving catalogue: its copy's, or that of a product of that name already there. */
export async function copyProducts(tx: Queryable, products: Product[], toOrgId: string) {
  const held = new Map((await recordsOf(tx, toOrgId, 'product')).map(({ id, name }) => [fold(name), id]));
  const successors = new Map<string, string>();
  const copies = [];
  for (const product of products) {
    const heldId = held.get(fold(product.name));
    const id = heldId ?? randomUUID();
    successors.set(product.id, id);
    if (!heldId) copies.push({ ...product, id });
  }
  await addTo(tx, 'product', copies, toOrgId);
  return successors;
}
