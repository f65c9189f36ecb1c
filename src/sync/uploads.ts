import { fileKeysOf } from '../../domain/rules';
import { isFinal } from '../http/client';
import type { OutboxEntry, OutboxItem } from '../store/outbox';
import { toProblem, type SyncParts } from './parts';

const waitingFiles = ({ media }: SyncParts, { item }: OutboxEntry) =>
  fileKeysOf(item.entity, item.payload).filter((fileKey) => media.isWaiting(fileKey));

/** Takes out of the outbox every item whose record is back from the server and whose files are up. */
export async function clearFinished(parts: SyncParts, justLanded: OutboxItem[] = []) {
  const { workspace } = parts;
  const finished = workspace.outbox.entries.filter(
    (entry) => entry.progress === 'landed' && !waitingFiles(parts, entry).length,
  );
  const changed = [...justLanded, ...finished.map(({ item }) => item)];
  if (!changed.length) return;
  await workspace.outbox.remove(finished.map(({ item }) => item.id)).finally(() => workspace.showOutbox(changed));
}

/** Uploads the files of records that the server has accepted. */
export async function uploadFiles(parts: SyncParts) {
  const { workspace, media } = parts;
  for (const entry of workspace.outbox.entries) {
    const { item } = entry;
    if (entry.progress === 'queued' || entry.verdict) continue;
    for (const fileKey of waitingFiles(parts, entry)) {
      try {
        await media.upload(item.farmId, fileKey);
        await clearFinished(parts);
      } catch (error) {
        if (isFinal(error))
          await workspace.outbox.block(item.id, { status: 'rejected', error: error.toProblem(), fileKey });
        else await workspace.outbox.noteFailure([item.id], toProblem(error));
        workspace.showOutbox([item]);
        if (isFinal(error)) break;
        throw error;
      }
    }
  }
}
