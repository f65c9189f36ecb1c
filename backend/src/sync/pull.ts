import type { User } from '../../../domain/account';
import { entities, type Entity, type RecordOf } from '../../../domain/records';
import { revealTo, seesWhole } from '../../../domain/rules';
import { jsonArray, type PageText } from '../../../domain/sync/page-text';
import { viewpointOf } from '../../../domain/sync/protocol';
import { formatStamp, parseStamp } from '../../../domain/sync/stamp';
import type { Queryable } from '../database/pool';
import { requireMember } from '../farms/repository';

export const PAGE_ROWS = 2000;
const PAGE_CHARS = 8_000_000;

interface PullQuery {
  since?: string;
  limit?: number;
  /** Sets history apart: `now` on a first pull's first page, then the stamp which that page gave. */
  historyBefore?: string;
}

/** `json` is null for a deleted record. */
type ChangedRow = [id: string, entity: Entity, stamp: string, json: string | null, history: boolean];

async function changedRows(db: Queryable, farmId: string, after: number, limit: number, historyBefore: number) {
  const { rows } = await db.query<ChangedRow>({
    name: 'changed-rows',
    text: `SELECT id, entity, stamp, CASE WHEN NOT deleted THEN data::text END,
                  stamp <= $4 AND chain_id IS NOT NULL
                    AND chain_id NOT IN (SELECT chain_id FROM records WHERE space_id = $1 AND open)
           FROM records WHERE space_id = $1 AND stamp > $2 ORDER BY stamp LIMIT $3`,
    values: [farmId, after, limit, historyBefore],
    rowMode: 'array',
  });
  return rows;
}

/** One page of a farm's changes. Records that need no redaction are never parsed. */
export async function pullChanges(db: Queryable, user: User, farmId: string, query: PullQuery): Promise<PageText> {
  const { actor, clock, epoch } = await requireMember(db, user, farmId);
  const { since, limit = PAGE_ROWS } = query;
  const after = since ? parseStamp(since) : 0;
  const historyBefore = query.historyBefore === 'now' ? formatStamp(clock) : query.historyBefore;
  const rows =
    after < clock ? await changedRows(db, farmId, after, limit + 1, historyBefore ? parseStamp(historyBefore) : 0) : [];

  const records: Partial<Record<Entity, string[]>> = {};
  const deleted: PageText['deleted'] = {};
  const history: string[] = [];
  let taken = 0;
  let chars = 0;
  for (const [id, entity, , stored, isHistory] of rows) {
    if (taken === limit || chars > PAGE_CHARS) break;
    taken += 1;
    chars += stored?.length ?? 0;
    const json =
      stored && !seesWhole(entity, actor)
        ? JSON.stringify(revealTo(actor, entity, JSON.parse(stored) as RecordOf) ?? undefined)
        : stored;
    if (json) (isHistory ? history : (records[entity] ??= [])).push(json);
    else (deleted[entity] ??= []).push(id);
  }

  const hasMore = taken < rows.length;
  // Rows may have been committed since the clock was read.
  const cursor = formatStamp(Math.max(Number(rows[taken - 1]?.[2] ?? 0), hasMore ? 0 : clock));
  return {
    mark: { cursor, hasMore, viewpoint: viewpointOf(actor), epoch, historyBefore: hasMore ? historyBefore : undefined },
    deleted,
    lists: entities.flatMap((entity) =>
      records[entity] ? [[entity, jsonArray(records[entity])] as [Entity, string]] : [],
    ),
    history: history.length ? jsonArray(history) : '',
  };
}

/** A page as one JSON object that lists every kind of record, for other programs. */
export function pageAsJson({ mark, deleted, lists }: PageText): string {
  const byEntity = new Map(lists);
  const records = entities.map((entity) => `"${entity}":${byEntity.get(entity) ?? '[]'}`);
  const rest = { deleted: Object.fromEntries(entities.map((entity) => [entity, deleted[entity] ?? []])), ...mark };
  return `{"records":{${records.join()}},${JSON.stringify(rest).slice(1)}`;
}
