import { can } from '../permissions';
import { Refusal } from '../refusal';
import { seasonTag } from '../seasons';
import { seesMoney } from './prices';
import type { RecordRules } from './types';

export const financeTag = ({ fieldId, seasonId }: { fieldId: string; seasonId: string }) =>
  `finance:${fieldId}:${seasonId}`;

export const financeRules: RecordRules<'fieldFinance'> = {
  mayWrite: (actor) => can(actor.role, 'editFinance'),
  seesAll: seesMoney,
  reveal: () => null,
  references: (finance) => [
    ['field', finance.fieldId],
    ['season', finance.seasonId],
  ],
  tags: (finance) => [financeTag(finance), seasonTag(finance.seasonId)],
  needs: (_id, finance) => (finance ? [financeTag(finance)] : []),
  // The app derives a row's id, so two devices meet in one row. Other programs choose their own ids.
  settle(finance, { id, stored, tagged }) {
    const tag = financeTag(finance);
    if (stored && financeTag(stored) !== tag)
      throw new Refusal('finance_moved', 'A budget cannot move to another field or season.');
    if (tagged('fieldFinance', tag).some((other) => other.id !== id))
      throw new Refusal('finance_exists', 'This field already has a budget for this season. Change that one.');
    return finance;
  },
};
