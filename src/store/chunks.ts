import { limits } from '../../domain/limits';
import { entities } from '../../domain/records';
import type { ChangesPage, RecordBatch } from '../../domain/sync/protocol';

/** How far a farm has been pulled. */
export type Mark = Omit<ChangesPage, keyof RecordBatch>;

/** One stored value. Only a page's last chunk has the mark, so the cursor is always saved last. */
export interface Chunk extends RecordBatch {
  mark?: Mark;
}

/** Splits a page into the JSON of chunks that a phone can read back. */
export function toChunks(batch: RecordBatch, mark: Mark): string[] {
  const chunks: string[] = [];
  let lists = new Map<string, string[]>();
  let chars = 0;
  const close = (tail: string) => {
    const records = [...lists].map(([entity, list]) => `"${entity}":[${list.join()}]`);
    chunks.push(`{"records":{${records.join()}},${tail}`);
    lists = new Map();
    chars = 0;
  };
  const makeRoom = (needed: number) => {
    if (chars && chars + needed > limits.recordChars) close('"deleted":{}}');
    chars += needed;
  };

  for (const entity of entities) {
    for (const record of batch.records[entity] ?? []) {
      const json = JSON.stringify(record);
      makeRoom(json.length);
      if (!lists.get(entity)?.push(json)) lists.set(entity, [json]);
    }
  }
  const tail = JSON.stringify({ deleted: batch.deleted, mark }).slice(1);
  makeRoom(tail.length);
  close(tail);
  return chunks;
}
