import type { Job } from '../../../domain/records';
import type { Lookup } from '../../../domain/rules/types';
import { someNames, type Voice } from './wording';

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
  const reason = acceptedBy
    ? t('audit.breach.reason', { name: acceptedBy.name, reason: job.limitReason })
    : t('audit.breach.noReason');
  return [...sentences, reason];
}
