import type { Job } from '../../../../domain/records';
import { remembered } from '../../../../domain/remembered';
import type { RegisterRow } from '../../../../domain/reports/register';
import { missingFacts, type RecordFact } from '../../../../domain/spray/record';
import { aboveLabelText, breachText } from '../breach-text';
import { missingText } from '../wording';
import { joined, type Desk } from './desk';

/** The remarks on a register's rows, which read the same in its PDF and its CSV. */
export function registerWords(desk: Desk) {
  const { t, lookup } = desk;
  const listed = remembered((facts: string) => (facts ? missingText(facts.split(' ') as RecordFact[], t) : ''));
  return {
    missing: remembered((actual: Job) => listed(missingFacts(actual, lookup)?.join(' ') ?? '')),
    offLabel({ actual, line }: RegisterRow) {
      const { overLimit } = actual;
      const breaches = overLimit?.breaches.filter(({ productId }) => productId === line.productId) ?? [];
      const limits =
        overLimit && breaches.length
          ? breachText({ ...actual, overLimit: { ...overLimit, breaches } }, lookup, desk)
          : [];
      return joined([...aboveLabelText(line, desk), ...limits], ' ');
    },
    voidReason: (actual: Job) => actual.cancelReason || (actual.replacedBy ? t('audit.register.replaced') : ''),
  };
}
