import type { Queryable } from '../database/pool';

export interface Receipt {
  id: string;
  version: number;
}

export async function findReceipts(db: Queryable, userId: string, itemIds: string[]): Promise<Receipt[]> {
  const { rows } = await db.query<Receipt>(
    `SELECT id, version FROM unnest($2::uuid[]) id,
       LATERAL (SELECT version FROM receipts WHERE item_id = id AND user_id = $1 OFFSET 0) receipt`,
    [userId, itemIds],
  );
  return rows;
}

export async function saveReceipts(tx: Queryable, userId: string, receipts: Receipt[]) {
  await tx.query(
    'INSERT INTO receipts (user_id, item_id, version) SELECT $1, * FROM unnest($2::uuid[], $3::integer[])',
    [userId, receipts.map((receipt) => receipt.id), receipts.map((receipt) => receipt.version)],
  );
}
