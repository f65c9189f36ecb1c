import type { Job } from '../../../domain/records';
import type { JobLine } from '../../../domain/records/job';
import type { Signature } from '../../../domain/records/parts';
import type { Lookup } from '../../../domain/rules/types';
import { someNames, type Voice } from './wording';

const reasonText = (reason: string, signature: Signature | null, { t }: Pick<Voice, 't'>) =>
  signature ? t('audit.breach.reason', { name: signature.name, reason }) : t('audit.breach.noReason');

/** That a line is above its label rate, then the reason that was given. Empty within the label. */
export const aboveLabelText = (line: JobLine, { t }: Pick<Voice, 't'>): string[] =>
  line.rateCheck === 'above'
    ? [
        t('audit.breach.rate', { product: line.product?.name ?? '' }),
        reasonText(line.overrideReason, line.overriddenBy, { t }),
      ]
    : [];

/** One sentence for each limit that a job passes, then the reason that was given. Empty within the limits. */
export function breachText(job: Job, { find }: Pick<Lookup, 'find'>, { t }: Pick<Voice, 't'>): string[] {
  if (!job.overLimit) return [];
  const { breaches, acceptedBy } = job.overLimit;
  const kinds = new Map(breaches.map((breach) => [breach.productId + breach.limit, breach]));
  const sentences = [...kinds.values()].map(({ productId, limit }) => {
    const fields = breaches
      .filter((breach) => breach.productId === productId && breach.limit === limit)
      .map(({ fieldId }) => find('field', fieldId)?.name ?? t('audit.removed'));
    const product = job.lines.find((line) => line.productId === productId)?.product?.name ?? '';
    return t(`audit.breach.${limit}`, { product, fields: someNames(fields, t) });
  });
  return [...sentences, reasonText(job.limitReason, acceptedBy, { t })];
}
