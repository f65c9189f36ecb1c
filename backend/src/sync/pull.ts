import type { User } from '../../../domain/account';
import type { Actor } from '../../../domain/permissions';
import { entities, type Entity, type RecordOf } from '../../../domain/records';
import { revealTo, seesWhole } from '../../../domain/rules';
import { jsonArray, packedList } from '../../../domain/sync/list-text';
import { viewpointOf, type PageText } from '../../../domain/sync/page-text';
import { formatStamp, parseStamp } from '../../../domain/sync/stamp';
import type { Queryable } from '../database/pool';
import { requireMember } from '../farms/repository';

export const PAGE_ROWS = 2000;
const PAGE_CHARS = 8_000_000;

interface PullQuery {
  since?: string;
  limit?: number;
  layout?: 'json' | 'lines' | 'columns';
  /** Leaves closed chains of jobs until last: `now` on a first pull's first page, then the stamp which that page gave. */
  historyBefore?: string;
  historySince?: string;
}

/** `json` is null for a deleted record. */
type ChangedRow = [id: string, entity: Entity, stamp: string, json: string | null];

// A chain can close or reopen between two pages, so history takes in every closed job, and some come twice.
const selections = {
  current: `(stamp > $4 OR chain_id IS NULL OR chain_id IN (SELECT chain_id FROM records WHERE space_id = $1 AND open))`,
  history: `stamp <= $4 AND chain_id IS NOT NULL AND NOT open`,
};

const stampOf = (given: string | undefined) => (given ? parseStamp(given) : 0);

/** Sorts as many rows as fit on a page by kind. */
function fillPage(rows: ChangedRow[], limit: number, viewer: Actor) {
  const records: Partial<Record<Entity, string[]>> = {};
  const deleted: PageText['deleted'] = {};
  let taken = 0;
  let chars = 0;
  for (const [id, entity, , stored] of rows) {
    if (taken === limit || chars > PAGE_CHARS) break;
    taken += 1;
    chars += stored?.length ?? 0;
    const json =
      stored && !seesWhole(entity, viewer)
        ? JSON.stringify(revealTo(viewer, entity, JSON.parse(stored) as RecordOf) ?? undefined)
        : stored;
    if (json) (records[entity] ??= []).push(json);
    else (deleted[entity] ??= []).push(id);
  }
  return { records, deleted, hasMore: taken < rows.length, last: Number(rows[taken - 1]?.[2] ?? 0) };
}

/** One page of a farm's changes. */
export async function pullChanges(db: Queryable, user: User, farmId: string, query: PullQuery): Promise<PageText> {
  const { actor, clock, epoch } = await requireMember(db, user, farmId);
  const { since, limit = PAGE_ROWS } = query;
  const historyBefore = query.historyBefore === 'now' ? formatStamp(clock) : query.historyBefore;

  async function select(part: keyof typeof selections, after: number) {
    if (after >= clock) return fillPage([], limit, actor);
    const { rows } = await db.query<ChangedRow>({
      name: `pull-${part}`,
      text: `SELECT id, entity, stamp, CASE WHEN NOT deleted THEN data::text END FROM records
             WHERE space_id = $1 AND stamp > $2 AND ${selections[part]} ORDER BY stamp LIMIT $3`,
      values: [farmId, after, limit + 1, stampOf(historyBefore)],
      rowMode: 'array',
    });
    return fillPage(rows, limit, actor);
  }

  const { records, deleted, hasMore, last } = await select('current', stampOf(since));
  const past = historyBefore && !last ? await select('history', stampOf(query.historySince)) : undefined;
  const listOf = query.layout === 'columns' ? packedList : jsonArray;
  return {
    mark: {
      // Rows may have been committed since the clock was read.
      cursor: formatStamp(Math.max(last, hasMore ? 0 : clock)),
      hasMore,
      viewpoint: viewpointOf(actor),
      epoch,
      ...(past?.hasMore !== false && {
        historyBefore,
        historySince: past ? formatStamp(past.last) : query.historySince,
      }),
    },
    deleted,
    lists: entities.flatMap((entity) =>
      records[entity] ? [[entity, listOf(records[entity])] as [Entity, string]] : [],
    ),
    history: past?.records.job ? listOf(past.records.job) : '',
  };
}

/** A page as one JSON object that lists every kind of record, for other programs. */
export function pageAsJson({ mark, deleted, lists }: PageText): string {
  const byEntity = new Map(lists);
  const records = entities.map((entity) => `"${entity}":${byEntity.get(entity) ?? '[]'}`);
  const rest = { deleted: Object.fromEntries(entities.map((entity) => [entity, deleted[entity] ?? []])), ...mark };
  return `{"records":{${records.join()}},${JSON.stringify(rest).slice(1)}`;
}
