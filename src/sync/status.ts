import type { Problem } from '../../domain/refusal';
import type { OutboxEntry } from '../store/outbox';
import type { EngineState } from './engine';

export type SyncStatus =
  | { kind: 'attention'; count: number }
  | { kind: 'offline'; count: number }
  | { kind: 'failing'; count: number; problem: Problem }
  | { kind: 'syncing'; count: number }
  | { kind: 'synced'; count: 0 };

export const countRecords = (entries: OutboxEntry[]) => new Set(entries.map(({ item }) => item.entityId)).size;

/** The one thing most worth telling the user. Counts are of records, however often each was edited. */
export function syncStatus({ online, running, problem }: EngineState, outbox: OutboxEntry[]): SyncStatus {
  const blocked = countRecords(outbox.filter((entry) => entry.verdict));
  if (blocked) return { kind: 'attention', count: blocked };
  const count = countRecords(outbox);
  if (!online || problem?.code === 'unreachable') return { kind: 'offline', count };
  if (problem) return { kind: 'failing', count, problem };
  return running || count ? { kind: 'syncing', count } : { kind: 'synced', count: 0 };
}
