import { checkHighest } from '../prescriptions/doses';
import type { Payload } from '../records';
import type { FileRate } from '../records/controller-file';
import { Refusal } from '../refusal';
import { cropIn } from '../seasons';
import { convertRate, exceeds } from '../units';
import { controllerFilesTag } from './controller-file';
import type { Lookup, WriteContext } from './types';

// A file that varies the tank mix holds only volumes, so editing its job changes what it applies.

type JobContent = Payload<'job'>;

export const mixFileNeeds = (id: string, job: JobContent, { find }: Lookup) =>
  job.waterRateLha && find('job', id) ? [controllerFilesTag(id)] : [];

/** The highest rate, in its label's unit, of each product that a column takes above its label. */
function ratesAboveLabel(column: FileRate, fieldId: string, job: JobContent, { find }: Lookup) {
  const field = find('field', fieldId);
  const crop = field ? cropIn(field, job.seasonId) : null;
  const rates = new Map<string, number>();
  for (const { dose, product, check } of checkHighest(column, job, crop, (id) => find('product', id))) {
    if (product && check === 'above')
      rates.set(product.id, (rates.get(product.id) ?? 0) + (convertRate(dose, product.unit, dose) ?? 0));
  }
  return rates;
}

/** Refuses an edit that takes such a file above a label, or further above it than its reason was given for. */
export function checkMixFiles(job: JobContent, context: WriteContext<'job'>) {
  const { id, stored, find, tagged } = context;
  if (!stored || !job.waterRateLha) return;
  for (const { fieldId, rates } of tagged('controllerFile', controllerFilesTag(id))) {
    if (!job.fieldIds.includes(fieldId)) continue;
    for (const column of rates.filter(({ productId }) => !productId)) {
      const before = stored.fieldIds.includes(fieldId) ? ratesAboveLabel(column, fieldId, stored, context) : undefined;
      for (const [productId, rate] of ratesAboveLabel(column, fieldId, job, context)) {
        if (!exceeds(rate, before?.get(productId) ?? 0)) continue;
        const name = find('product', productId)?.name ?? '';
        const field = find('field', fieldId)?.name ?? '';
        const message = `The controller file for ${field} would apply ${name} above its label rate. Remove that file first, and make another after this change.`;
        throw new Refusal('file_above_label', message, { name, field });
      }
    }
  }
}
