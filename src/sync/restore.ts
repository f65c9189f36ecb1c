import { entities } from '../../domain/records';
import { readPayload } from '../../domain/records/validate';
import { fileKeysOf, rulesFor } from '../../domain/rules';
import type { FarmView } from '../store/farm-view';
import type { Replica } from '../store/replica';
import type { SyncParts } from './parts';

/**
 * After the server is restored from a backup, puts what this device has and the backup lacks in the
 * outbox, where the user chooses whether to resend it.
 */
export async function offerWhatBackupLacks({ workspace, media, newId }: SyncParts, view: FarmView, restored: Replica) {
  const { outbox } = workspace;
  const { actor, farm } = view.standing;
  for (const { item } of outbox.entries) if (item.farmId === farm.id) outbox.update(item.id, { progress: 'queued' });

  for (const entity of entities) {
    for (const mine of view.replica.map(entity).byId.values()) {
      const theirs = restored.map(entity).byId.get(mine.id);
      const baseVersion = theirs?.version ?? 0;
      if (mine.version <= baseVersion || outbox.entriesFor(mine.id).length) continue;
      const payload = readPayload(entity, mine);
      if (!rulesFor(entity).mayWrite(actor, payload, theirs, farm)) continue;

      for (const fileKey of fileKeysOf(entity, payload)) {
        const lacking = !fileKeysOf(entity, theirs).includes(fileKey) && (await media.localUri(fileKey));
        if (lacking) await media.markForUpload(fileKey, { name: fileKey, mimeType: 'application/octet-stream' });
      }
      const op = theirs ? 'update' : 'create';
      await workspace.enqueue({
        id: newId(),
        farmId: farm.id,
        entity,
        entityId: mine.id,
        op,
        payload,
        baseVersion,
        savedAt: mine.updatedAt,
        offered: true,
      });
    }
  }
}
