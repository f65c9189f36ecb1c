import equal from 'fast-deep-equal';
import { entities, type Entity, type Payload, type RecordOf } from '../../domain/records';
import { readPayload } from '../../domain/records/validate';
import { fileKeysOf, rulesFor } from '../../domain/rules';
import type { FarmView } from '../store/farm-view';
import type { OutboxItem } from '../store/outbox';
import type { Replica } from '../store/replica';
import type { SyncParts } from './parts';

/** The server signs these afresh when a record is resent. */
const signatures = new Set(['history', 'revisions', 'overriddenBy']);

const unsigned = (entity: Entity, content: Payload): unknown =>
  JSON.parse(
    JSON.stringify(readPayload(entity, content), (key, value: unknown) => (signatures.has(key) ? undefined : value)),
  );

const saysTheSame = (entity: Entity, mine: Payload | undefined, theirs: Payload | undefined) =>
  !!mine && !!theirs && equal(unsigned(entity, mine), unsigned(entity, theirs));

async function offer(
  { workspace, media, newId }: SyncParts,
  view: FarmView,
  entity: Entity,
  mine: RecordOf,
  theirs: RecordOf | undefined,
  baseVersion: number,
) {
  const { actor, farm } = view.standing;
  const unsent = workspace.outbox.entriesFor(mine.id).map(({ item }) => item);
  const latest = unsent.at(-1);
  const payload = latest ? latest.payload : readPayload(entity, mine);
  if (!latest && (saysTheSame(entity, mine, theirs) || !rulesFor(entity).mayWrite(actor, payload, theirs, farm)))
    return;

  const replaces = unsent.map((item) => item.id);
  if (!payload && !theirs) return workspace.outbox.remove(replaces);
  for (const fileKey of fileKeysOf(entity, payload)) {
    const lacking = !fileKeysOf(entity, theirs).includes(fileKey) && (await media.localUri(fileKey));
    if (lacking) await media.markForUpload(fileKey, { name: fileKey, mimeType: 'application/octet-stream' });
  }
  const item: OutboxItem = {
    id: newId(),
    farmId: farm.id,
    entity,
    entityId: mine.id,
    op: !payload ? 'delete' : theirs ? 'update' : 'create',
    payload,
    baseVersion,
    replaces,
    savedAt: latest?.savedAt ?? mine.updatedAt,
    // An edit that the user already meant to send needs no further question.
    offered: !latest || workspace.outbox.entriesFor(mine.id).some((entry) => entry.verdict) || undefined,
  };
  await workspace.enqueue([{ item, text: JSON.stringify(item) }]);
}

/**
 * After the server is restored from a backup, puts what this device has and the backup lacks in the
 * outbox, where the user chooses whether to resend it.
 */
export async function offerWhatBackupLacks(parts: SyncParts, view: FarmView, restored: Replica) {
  const { outbox } = parts.workspace;
  const [backedUpAt = ''] = String(restored.mark?.epoch).split('/');
  await Promise.all([view.replica.readHistory(), restored.readHistory()]);
  for (const { item } of outbox.entries)
    if (item.farmId === view.farmId) outbox.update(item.id, { progress: 'queued' });

  for (const entity of entities) {
    for (const mine of view.replica.map(entity).byId.values()) {
      const theirs = restored.map(entity).byId.get(mine.id);
      if (mine.updatedAt <= backedUpAt && theirs && mine.version <= theirs.version) continue;
      // If someone has changed it since the restore, a base of 0 makes resending it a conflict.
      await offer(parts, view, entity, mine, theirs, theirs && theirs.updatedAt <= backedUpAt ? theirs.version : 0);
    }
  }
}

/** Stops offering what another device has resent meanwhile. */
export async function withdrawNeedlessOffers({ workspace, media }: SyncParts, { farmId, replica }: FarmView) {
  const needless = workspace.outbox.entries
    .map(({ item }) => item)
    .filter(
      ({ offered, entityId, ...item }) =>
        offered && item.farmId === farmId && workspace.outbox.entriesFor(entityId).length === 1,
    )
    .filter(({ entity, payload }) => !fileKeysOf(entity, payload).some((fileKey) => media.isWaiting(fileKey)))
    .filter(({ entity, entityId, payload }) => saysTheSame(entity, payload, replica.map(entity).byId.get(entityId)));
  if (!needless.length) return;
  await workspace.outbox.remove(needless.map((item) => item.id));
  workspace.showOutbox(needless);
}
