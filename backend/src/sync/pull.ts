import type { User } from '../../../domain/account';
import { sumBy } from '../../../domain/lists';
import type { Actor } from '../../../domain/permissions';
import { entities, type Entity } from '../../../domain/records';
import { revealTo, seesWhole } from '../../../domain/rules';
import type { WrittenRow } from '../../../domain/sync/ledger';
import { asRecord, jsonArray, packedList, type Listed } from '../../../domain/sync/list-text';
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

/** A page's records by kind, as one viewer may see them. */
class Contents {
  readonly records: Partial<Record<Entity, Listed[]>> = {};
  readonly deleted: PageText['deleted'] = {};

  constructor(private readonly viewer: Actor) {}

  add(id: string, entity: Entity, stored: Listed | null) {
    const shown = stored && !seesWhole(entity, this.viewer) ? revealTo(this.viewer, entity, asRecord(stored)) : stored;
    if (shown) (this.records[entity] ??= []).push(shown);
    else (this.deleted[entity] ??= []).push(id);
  }

  lists(listOf: (items: Listed[]) => string): PageText['lists'] {
    return entities.flatMap((entity) => (this.records[entity] ? [[entity, listOf(this.records[entity])]] : []));
  }
}

function fillPage(rows: ChangedRow[], limit: number, viewer: Actor) {
  const contents = new Contents(viewer);
  let taken = 0;
  let chars = 0;
  for (const [id, entity, , json] of rows) {
    if (taken === limit || chars > PAGE_CHARS) break;
    taken += 1;
    chars += json?.length ?? 0;
    contents.add(id, entity, json);
  }
  return { contents, hasMore: taken < rows.length, last: Number(rows[taken - 1]?.[2] ?? 0) };
}

/** The page that a device would pull next if nothing but these rows had been written since its cursor. */
export function pageOfWrites(rows: WrittenRow[], viewer: Actor, epoch: string): PageText | undefined {
  if (!rows.length || sumBy(rows, ({ json }) => json.length) > PAGE_CHARS) return undefined;
  const contents = new Contents(viewer);
  for (const { entity, record, deleted } of rows) contents.add(record.id, entity, deleted ? null : record);
  const cursor = rows.reduce((last, { record }) => (record.updatedAt > last ? record.updatedAt : last), '');
  const mark = { cursor, hasMore: false, viewpoint: viewpointOf(viewer), epoch };
  return { mark, deleted: contents.deleted, lists: contents.lists(packedList), history: '' };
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

  const { contents, hasMore, last } = await select('current', stampOf(since));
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
    deleted: contents.deleted,
    lists: contents.lists(listOf),
    history: past?.contents.records.job ? listOf(past.contents.records.job) : '',
  };
}

/** A page as one JSON object that lists every kind of record, for other programs. */
export function pageAsJson({ mark, deleted, lists }: PageText): string {
  const byEntity = new Map(lists);
  const records = entities.map((entity) => `"${entity}":${byEntity.get(entity) ?? '[]'}`);
  const rest = { deleted: Object.fromEntries(entities.map((entity) => [entity, deleted[entity] ?? []])), ...mark };
  return `{"records":{${records.join()}},${JSON.stringify(rest).slice(1)}`;
}
