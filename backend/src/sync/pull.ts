import type { User } from '../../../domain/account';
import { entities, type Entity, type RecordOf } from '../../../domain/records';
import { revealTo, seesWhole } from '../../../domain/rules';
import { viewpointOf } from '../../../domain/sync/protocol';
import { formatStamp, parseStamp } from '../../../domain/sync/stamp';
import type { Queryable } from '../database/pool';
import { requireMember } from '../farms/repository';

export const PAGE_ROWS = 2000;
const PAGE_CHARS = 4_000_000;

interface ChangedRow {
  id: string;
  entity: Entity;
  stamp: string;
  /** Null for a deleted record. */
  json: string | null;
}

async function changedRows(db: Queryable, farmId: string, after: number, upTo: number, limit: number) {
  if (after >= upTo) return [];
  const { rows } = await db.query<ChangedRow>({
    name: 'changed-rows',
    text: `SELECT id, entity, stamp, CASE WHEN NOT deleted THEN data::text END AS json
           FROM records WHERE space_id = $1 AND stamp > $2 AND stamp <= $3 ORDER BY stamp LIMIT $4`,
    values: [farmId, after, upTo, limit],
  });
  return rows;
}

const listPerEntity = () =>
  Object.fromEntries(entities.map((entity) => [entity, [] as string[]])) as Record<Entity, string[]>;

/** One page of a farm's changes, as JSON text. Records that need no redaction are never parsed. */
export async function pullChanges(
  db: Queryable,
  user: User,
  farmId: string,
  since: string | undefined,
  limit = PAGE_ROWS,
): Promise<string> {
  const { actor, clock, epoch } = await requireMember(db, user, farmId);
  const rows = await changedRows(db, farmId, since ? parseStamp(since) : 0, clock, limit + 1);

  const records = listPerEntity();
  const deleted = listPerEntity();
  let taken = 0;
  let chars = 0;
  for (const { id, entity, json } of rows) {
    if (taken === limit || chars > PAGE_CHARS) break;
    taken += 1;
    chars += json?.length ?? 0;
    if (json && seesWhole(entity, actor)) {
      records[entity].push(json);
      continue;
    }
    const revealed = json && revealTo(actor, entity, JSON.parse(json) as RecordOf);
    if (revealed) records[entity].push(JSON.stringify(revealed));
    else if (since) deleted[entity].push(id);
  }

  const hasMore = taken < rows.length;
  const cursor = formatStamp(hasMore ? Number(rows[taken - 1]?.stamp) : clock);
  const lists = entities.map((entity) => `"${entity}":[${records[entity].join()}]`);
  return `{"records":{${lists.join()}},${JSON.stringify({ deleted, cursor, hasMore, viewpoint: viewpointOf(actor), epoch }).slice(1)}`;
}
