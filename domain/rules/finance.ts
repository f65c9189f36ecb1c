import { can } from '../permissions';
import { seesMoney } from './prices';
import type { RecordRules } from './types';

export const financeRules: RecordRules<'fieldFinance'> = {
  mayWrite: (actor) => can(actor.role, 'editFinance'),
  seesAll: seesMoney,
  reveal: () => null,
  references: (finance) => [
    ['field', finance.fieldId],
    ['season', finance.seasonId],
  ],
};
