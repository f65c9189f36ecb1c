import { usageOf } from '../../../domain/prescriptions/usage';
import type { Field, Job } from '../../../domain/records';
import type { FileRate } from '../../../domain/records/controller-file';
import { cropIn } from '../../../domain/seasons';
import { useFarm, useTable } from '../../hooks/useFarm';

/** Works from today's labels and prices, so a file is checked afresh whenever it is shown. */
export function useUsage(job: Job, field: Field | undefined) {
  const { currency } = useFarm().farm;
  const products = useTable('product');
  const crop = field ? cropIn(field, job.seasonId) : null;
  const usage = (column: FileRate, areaHa: number) =>
    usageOf(column, areaHa, job, crop, (id) => products.get(id), currency);
  const isAboveLabel = (rates: readonly FileRate[]) =>
    rates.some((column) => usage(column, 0).some(({ check }) => check === 'above'));
  return { usage, isAboveLabel };
}
