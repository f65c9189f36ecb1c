import { measureField } from '../geometry/measure';
import { can, ownsOr } from '../permissions';
import { Refusal } from '../refusal';
import { seasonTag } from '../seasons';
import { actualsTag } from './job-tags';
import type { RecordRules } from './types';

export const fieldRules: RecordRules<'field'> = {
  mayWrite(actor, next, stored) {
    const draftThroughout = [next, stored].every((field) => !field || field.status === 'draft');
    return can(actor.role, draftThroughout ? 'draftFields' : 'editFields') && ownsOr(actor, stored, 'editFields');
  },
  references: (field) => [field, ...field.otherCrops].map(({ seasonId }) => ['season', seasonId]),
  tags: (field) => [field, ...field.otherCrops].map(({ seasonId }) => seasonTag(seasonId)),
  needs: (id, field) => (field ? [] : [actualsTag(id)]),
  isDraft: (field) => field.status === 'draft',
  settle: (field) => ({ ...field, ...measureField(field.boundary) }),
  checkDelete(field, { tagged }) {
    if (tagged('job', actualsTag(field.id)).length) {
      throw new Refusal('field_has_actuals', 'This field has application records. Archive it instead.');
    }
  },
};
