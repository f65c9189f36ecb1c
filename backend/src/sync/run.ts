import type { User } from '../../../domain/account';
import { inChunks } from '../../../domain/lists';
import { fileKeysOf, referencesOf, rulesFor } from '../../../domain/rules';
import { judge, readChange, rejection, type Court, type ReadChange } from '../../../domain/sync/judge';
import { Ledger } from '../../../domain/sync/ledger';
import type { Change, PushResult } from '../../../domain/sync/protocol';
import type { Queryable } from '../database/pool';
import { requireMember } from '../farms/repository';
import { claimFileKeys } from '../media/repository';
import { lockCatalogues, spreadCatalogue } from './catalogues';
import { findReceipts, saveReceipts, type Receipt } from './receipts';
import { lockSpace, rowsById, rowsByTag, saveLedger, saveRows } from './repository';

/** PostgreSQL stores one lot while the next is judged. This many jobs fit in the socket's buffer. */
const JUDGED_AT_ONCE = 64;

/** Neighbouring items that can share a transaction. */
export interface Run {
  farmId: string;
  catalogue: boolean;
  items: Change[];
  recordIds: Set<string>;
}

export type Results = Map<string, PushResult>;

const distinct = (values: string[]) => [...new Set(values)];

/** The items that have no result yet and pass their schemas. The others are rejected. */
function readChanges(items: Change[], court: Pick<Court, 'actor' | 'ledger'>, results: Results) {
  const changes: ReadChange[] = [];
  for (const item of items) {
    try {
      if (!results.has(item.id)) changes.push(readChange(item, court));
    } catch (error) {
      results.set(item.id, rejection(item.id, error));
    }
  }
  return changes;
}

async function loadRows(tx: Queryable, ledger: Ledger, farmId: string, ids: string[]) {
  const missing = distinct(ids).filter((id) => !ledger.rows.has(id));
  for (const row of await rowsById(tx, farmId, missing)) ledger.load(row);
}

async function fillLedger(tx: Queryable, ledger: Ledger, farmId: string, changes: ReadChange[]) {
  const named: string[] = [];
  for (const { entity, entityId, payload } of changes)
    named.push(entityId, ...referencesOf(entity, payload).map(([, id]) => id));
  await loadRows(tx, ledger, farmId, named);
  // What one round loads can show that more is needed.
  const loaded = new Set<string>();
  for (;;) {
    const needed = changes.flatMap(
      ({ entity, entityId, payload }) => rulesFor(entity).needs?.(entityId, payload, ledger) ?? [],
    );
    const tags = distinct(needed).filter((tag) => !loaded.has(tag));
    if (!tags.length) return;
    for (const tag of tags) loaded.add(tag);
    for (const row of await rowsByTag(tx, farmId, tags, [...ledger.rows.keys()])) ledger.load(row);
  }
}

/** The record ids and file keys in a run that are taken outside this farm's view. */
async function findForeign(
  tx: Queryable,
  user: User,
  ledger: Ledger,
  { farmId, catalogue }: Run,
  changes: ReadChange[],
) {
  const recordIds = changes.map((change) => change.entityId).filter((id) => catalogue || !ledger.rows.has(id));
  const fileKeys = changes.flatMap(({ entity, payload }) => fileKeysOf(entity, payload));
  if (!recordIds.length && !fileKeys.length) return new Set<string>();
  const { rows } = await tx.query<{ id: string }>(
    `SELECT id FROM records WHERE id = ANY($2) AND copied_from IS NULL AND space_id <> $1
       AND space_id NOT IN (SELECT org_id FROM farm_catalogues WHERE farm_id = $1)
     UNION ALL
     SELECT file_key FROM media WHERE file_key = ANY($3) AND farm_id <> $1 AND NOT ($4 AND uploader_id = $5)`,
    [farmId, recordIds, fileKeys, catalogue, user.id],
  );
  return new Set(rows.map((row) => row.id));
}

/** Catalogue writes are judged against the farm's copies, then stored with their organisation. */
async function saveToCatalogues(tx: Queryable, ledger: Ledger) {
  const byOrganisation = new Map<string, Ledger>();
  for (const row of ledger.written.values()) {
    const orgId = String(row.record.orgId);
    if (!byOrganisation.has(orgId)) byOrganisation.set(orgId, new Ledger(ledger.clock));
    byOrganisation.get(orgId)?.write(row, row.json);
  }
  for (const [orgId, own] of byOrganisation) {
    await saveLedger(tx, orgId, own);
    await spreadCatalogue(tx, orgId, [...own.written.keys()]);
  }
}

/** Answers the items that were applied before. */
export async function acknowledge(db: Queryable, user: User, { items }: Run, results: Results) {
  const itemIds = items.map((item) => item.id);
  for (const { id, version } of await findReceipts(db, user.id, itemIds))
    results.set(id, { id, status: 'ok', version });
}

/** Gives the results of those that were applied. */
function judgeEach(changes: ReadChange[], court: Court, results: Results) {
  const applied: Receipt[] = [];
  for (const change of changes) {
    if (results.has(change.id)) continue;
    const result = judge(change, court);
    results.set(change.id, result);
    if (result.status === 'ok') applied.push(result);
  }
  return applied;
}

/** Adds a result for each item. Gives what was written, and how the farm and the user stood just before. */
export async function applyRun(tx: Queryable, user: User, run: Run, results: Results) {
  // Checked before the lock, so that an outsider cannot hold it, and again under it, so that a removal counts at once.
  await requireMember(tx, user, run.farmId);
  if (run.catalogue) await lockCatalogues(tx);
  const ledger = await lockSpace(tx, run.farmId);
  const { actor, farm, clock, epoch } = await requireMember(tx, user, run.farmId);

  await acknowledge(tx, user, run, results);
  const patched = run.items.filter(({ op }) => op === 'patch').map(({ entityId }) => entityId);
  await loadRows(tx, ledger, run.farmId, patched);
  const changes = readChanges(run.items, { actor, ledger }, results);
  await fillLedger(tx, ledger, run.farmId, changes);
  const court = { changes, actor, farm, ledger, results, foreign: await findForeign(tx, user, ledger, run, changes) };
  const applied: Receipt[] = [];
  for (const some of inChunks(changes, JUDGED_AT_ONCE)) {
    const saving = run.catalogue ? undefined : saveRows(tx, run.farmId, ledger);
    try {
      applied.push(...judgeEach(some, court, results));
    } finally {
      await saving;
    }
  }
  await (run.catalogue ? saveToCatalogues(tx, ledger) : saveLedger(tx, run.farmId, ledger));
  await claimFileKeys(tx, user.id, ledger.written.values());
  await saveReceipts(tx, user.id, applied);
  return { written: [...ledger.written.values()], actor, clock, epoch };
}
