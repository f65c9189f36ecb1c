import type { Destination } from '../../navigation/open-farm';
import type { OutboxItem } from '../../store/outbox';

/** The screen where a rejected record can be corrected. Saving there takes the rejected item's place. */
export function placeToMend({ entity, entityId }: OutboxItem): Destination | undefined {
  return entity === 'job' ? { name: 'JobEditor', params: { jobId: entityId } } : undefined;
}
