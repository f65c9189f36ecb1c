import type { Farm } from '../account';
import type { Actor } from '../permissions';
import type { Entity, Payload, RecordOf } from '../records';
import { readEdit, readPayload } from '../records/validate';
import { notFound, Refusal } from '../refusal';
import { fileKeysOf, isEntity, referencesOf, revealTo, rulesFor } from '../rules';
import type { WriteContext } from '../rules/types';
import type { Ledger } from './ledger';
import type { Change, Conflict, PushResult } from './protocol';
import { checkAllowed, settle, storedJson, toRecord } from './write';

/** A change whose payload is whole, and has passed its schema. */
export interface ReadChange extends Change {
  entity: Entity;
  payload: Payload | undefined;
}

export interface Court {
  actor: Actor;
  farm: Farm;
  ledger: Ledger;
  /** Everything being judged together. */
  changes?: readonly ReadChange[];
  /** Record ids and file keys in the batch that belong to some other farm. */
  foreign: ReadonlySet<string>;
  /** The results so far in this push. */
  results: ReadonlyMap<string, PushResult>;
}

export function entityOf({ entity }: Change): Entity {
  if (!isEntity(entity)) throw new Refusal('unknown_entity', 'The server does not know this kind of record.');
  return entity;
}

function seenBy(actor: Actor, entity: Entity, record: RecordOf | undefined): RecordOf {
  const revealed = record && revealTo(actor, entity, record);
  if (!revealed) throw notFound();
  return revealed;
}

/** A patch is laid over its record as the actor sees it, which gives the update that they could have sent. */
export function readChange(change: Change, { actor, ledger }: Pick<Court, 'actor' | 'ledger'>): ReadChange {
  const entity = entityOf(change);
  if (change.op === 'delete') return { ...change, entity, payload: undefined };
  const payload =
    change.op === 'patch'
      ? readEdit(entity, seenBy(actor, entity, ledger.find(entity, change.entityId)), change.payload)
      : readPayload(entity, change.payload);
  return { ...change, entity, payload };
}

/** Turns a Refusal into an item's result, and lets any fault through. */
export function rejection(id: string, error: unknown): PushResult {
  if (error instanceof Refusal) return { id, status: 'rejected', error: error.toProblem() };
  throw error;
}

function checkReferences({ entity, payload }: ReadChange, stored: RecordOf | undefined, { ledger, foreign }: Court) {
  const unknown = [
    ...referencesOf(entity, payload)
      .filter(([kind, id]) => !ledger.find(kind, id))
      .map(([, id]) => id),
    ...fileKeysOf(entity, payload).filter((key) => foreign.has(key)),
  ];
  if (!unknown.length) return;
  const accepted = [...referencesOf(entity, stored).map(([, id]) => id), ...fileKeysOf(entity, stored)];
  if (unknown.some((id) => !accepted.includes(id))) {
    throw new Refusal('unknown_reference', 'This refers to a record or file that is not on this farm.');
  }
}

function decide(change: ReadChange, court: Court): PushResult {
  const { id, entity, entityId, payload, baseVersion, onRival } = change;
  const { actor, farm, ledger } = court;
  const rules = rulesFor(entity);
  const row = ledger.rows.get(entityId);
  const stored = ledger.find(entity, entityId);
  const context: WriteContext<Entity> = {
    id: entityId,
    actor,
    farm,
    stored,
    now: ledger.tick(),
    find: ledger.find,
    tagged: ledger.tagged,
    pushedWith: () => court.changes?.flatMap((other) => (other.entity === entity && other.payload) || []) ?? [],
  };
  const version = (stored?.version ?? 0) + 1;

  const conflict = (cause: Conflict['cause'], record: RecordOf): PushResult => ({
    id,
    status: 'conflict',
    cause,
    record: seenBy(actor, entity, record),
  });

  const earlier = change.after && court.results.get(change.after);
  if (earlier && earlier.status !== 'ok')
    throw new Refusal('held', 'An earlier change to this record has not been accepted.');
  if (court.foreign.has(entityId) || (!stored && (row || change.op !== 'create'))) throw notFound();
  if (stored) seenBy(actor, entity, stored);
  checkAllowed(entity, payload, context);

  if (stored && row?.deleted) {
    const deleteWins = !payload || (rules.isDraft?.(stored) && rules.isDraft(payload));
    if (deleteWins) return { id, status: 'ok', version: stored.version };
    if (baseVersion !== stored.version) return conflict('deleted', stored);
  } else if (stored && baseVersion !== stored.version && (payload || !rules.isDraft?.(stored))) {
    return conflict('edited', stored);
  }

  if (payload) {
    checkReferences(change, stored, court);
    const settled = settle(entity, payload, context);
    const rival = rules.rival?.(settled, context, onRival);
    if (rival) return conflict('rival', rival);
    const record = toRecord(entity, settled, version, context);
    ledger.write({ entity, record, deleted: false }, storedJson(record));
    for (const { record: other, derived } of rules.consequences?.(record, context, onRival) ?? []) {
      ledger.write({
        entity,
        record: {
          ...other,
          editorId: actor.userId,
          version: other.version + (derived ? 0 : 1),
          updatedAt: ledger.tick(),
        },
        deleted: false,
      });
    }
  } else if (stored) {
    rules.checkDelete?.(stored, context);
    ledger.write({ entity, record: { ...stored, version, updatedAt: context.now }, deleted: true });
  }
  return { id, status: 'ok', version };
}

/** Decides one change and, if it stands, writes it to the ledger. */
export function judge(change: ReadChange, court: Court): PushResult {
  try {
    return decide(change, court);
  } catch (error) {
    return rejection(change.id, error);
  }
}
