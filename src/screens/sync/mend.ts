import type { Entity } from '../../../domain/records';
import type { Destination } from '../../navigation/open-farm';
import type { OutboxItem } from '../../store/outbox';

/** The screen where a rejected record can be corrected. Saving there takes the rejected item's place. */
export function placeToMend({ entity, entityId: id, payload }: OutboxItem): Destination | undefined {
  if (payload && 'plannedCost' in payload)
    return { name: 'FieldBudget', params: { fieldId: payload.fieldId, seasonId: payload.seasonId } };
  const editors: Partial<Record<Entity, Destination>> = {
    job: { name: 'JobEditor', params: { jobId: id } },
    pin: { name: 'PinEditor', params: { pinId: id } },
    field: { name: 'FieldEditor', params: { fieldId: id } },
    product: { name: 'ProductEditor', params: { productId: id } },
    template: { name: 'TemplateEditor', params: { templateId: id } },
    document: { name: 'DocumentEditor', params: { documentId: id } },
    season: { name: 'Seasons', params: undefined },
    operator: { name: 'Operators', params: undefined },
    asset: { name: 'Assets', params: undefined },
  };
  return editors[entity];
}
