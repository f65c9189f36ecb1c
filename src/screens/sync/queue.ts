import type { TFunction } from 'i18next';
import type { Entity, Payload } from '../../../domain/records';
import type { OutboxEntry, OutboxItem } from '../../store/outbox';

/** All the unsent edits of one record. */
export interface QueuedRecord {
  /** The entry that holds the others up, or else the oldest. */
  head: OutboxEntry;
  latest: OutboxItem;
}

/** One line per record, with those that wait for the user first. */
export function groupByRecord(outbox: OutboxEntry[]): QueuedRecord[] {
  const records = new Map<string, QueuedRecord>();
  for (const entry of outbox) {
    const head = records.get(entry.item.entityId)?.head ?? entry;
    records.set(entry.item.entityId, { head: entry.verdict && !head.verdict ? entry : head, latest: entry.item });
  }
  return [...records.values()].sort((a, b) => Number(!a.head.verdict) - Number(!b.head.verdict));
}

export const kindOf = (t: TFunction, entity: Entity, content: Payload | undefined) =>
  entity === 'job' && content && 'stage' in content
    ? t(`common.stages.${content.stage}`)
    : t(`sync.entities.${entity}`);

/** The words by which a user would know a record. */
export function nameOf(content: Payload | undefined): string {
  if (!content) return '';
  if ('fieldIds' in content)
    return content.title || content.lines.map((line) => line.product?.name).join(' + ') || content.notes;
  const { name, title, displayName, note, body } = content as Partial<Record<string, string>>;
  return name || title || displayName || note || body || '';
}
