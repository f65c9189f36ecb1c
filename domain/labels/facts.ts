import { cropLabelFor } from '../jobs/rate-check';
import type { Job } from '../records';
import type { JobLine } from '../records/job';
import type { Lookup } from '../rules/types';
import { cropIn } from '../seasons';

export function cropTreated(actual: Pick<Job, 'spray' | 'fieldIds' | 'seasonId'>, { find }: Pick<Lookup, 'find'>) {
  if (actual.spray?.crop) return actual.spray.crop;
  const field = find('field', actual.fieldIds[0] ?? '');
  return field ? cropIn(field, actual.seasonId) : null;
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
