import { cropLabelFor } from '../jobs/rate-check';
import type { Job } from '../records';
import type { JobLine } from '../records/job';
import type { Lookup, WriteContext } from '../rules/types';
import { fold } from '../search';
import { cropIn } from '../seasons';

export function cropTreated(actual: Pick<Job, 'spray' | 'fieldIds' | 'seasonId'>, { find }: Pick<Lookup, 'find'>) {
  if (actual.spray?.crop) return actual.spray.crop;
  const field = find('field', actual.fieldIds[0] ?? '');
  return field ? cropIn(field, actual.seasonId) : null;
}

/**
 * The crop that a correction moves a recorded actual to, by changing its field or season: blank if the new field has
 * none, and undefined if the crop stays what it was.
 */
export function cropMovedTo(job: Pick<Job, 'fieldIds' | 'seasonId'>, { stored, find }: WriteContext<'job'>) {
  const field = find('field', job.fieldIds[0] ?? '');
  if (!field || stored?.stage !== 'actual' || stored.status === 'draft') return undefined;
  const crop = cropIn(field, job.seasonId) ?? '';
  const moved = field.id !== stored.fieldIds[0] || (job.seasonId !== stored.seasonId && !!crop);
  return moved && fold(crop) !== fold(stored.spray?.crop ?? '') ? crop : undefined;
}

/** The label facts that a line was saved with. What it lacked then comes from the catalogue as it is now. */
export function labelFactsOf(
  line: JobLine,
  job: Pick<Job, 'spray' | 'fieldIds' | 'seasonId'>,
  { find }: Pick<Lookup, 'find'>,
) {
  const saved = line.product;
  const product = find('product', line.productId);
  return {
    name: saved?.name ?? product?.name ?? '',
    activeIngredient: saved?.activeIngredient || product?.activeIngredient || '',
    registrationNumber: saved?.registrationNumber || product?.registrationNumber || '',
    modeOfAction: saved?.modeOfAction || product?.modeOfAction || '',
    reentryHours: saved?.reentryHours ?? product?.reentryHours ?? null,
    withholdingDays:
      saved?.withholdingDays ?? (product && cropLabelFor(product, cropTreated(job, { find }))?.withholdingDays) ?? null,
  };
}

export const isSeed = ({ unit }: Pick<JobLine, 'unit'>) => unit.startsWith('seeds') || unit.startsWith('bags');
