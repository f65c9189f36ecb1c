import type { ControllerFile, Job } from '../records';
import type { JobLine } from '../records/job';
import { convertRate } from '../units';
import { dosesAt, tidyRate, type ProductOf } from './doses';

/** The average doses that a job's files give one field, from the newest file to the oldest. */
const averageDoses = (job: Job, fieldId: string, files: readonly ControllerFile[], productOf: ProductOf) =>
  files
    .filter((file) => file.jobId === job.id && file.fieldId === fieldId)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .flatMap((file) =>
      file.rates
        .filter((column) => column.mean > 0)
        .map((column) => ({ file, column, doses: dosesAt(column, column.mean, job, productOf) })),
    );

/** A job's lines at the rates which, over the whole field, come to its prescriptions' totals. */
export function linesFromPrescriptions(
  job: Job,
  fieldId: string,
  files: readonly ControllerFile[],
  productOf: ProductOf,
): JobLine[] {
  const columns = averageDoses(job, fieldId, files, productOf);
  return job.lines.flatMap((line) => {
    const ofProduct = ({ productId }: { productId: string }) => productId === line.productId;
    const source = columns.find(({ doses }) => doses.some(ofProduct));
    if (!source) return line;
    // A product's own column holds all of it, so a second line of that product would count it twice.
    const dose = source.doses.filter(ofProduct)[job.lines.filter(ofProduct).indexOf(line)];
    if (!dose) return [];
    const inLineUnit = convertRate(dose, line.unit, { seedsPerBag: line.product?.seedsPerBag });
    return {
      ...line,
      rate: tidyRate(inLineUnit ?? dose.rate),
      unit: inLineUnit === null ? dose.unit : line.unit,
      overrideReason: source.file.overrideReason || line.overrideReason,
    };
  });
}

/** The job's water rate, or the average of a prescription that varies its tank mix. */
export function waterFromPrescriptions(
  job: Job,
  fieldId: string,
  files: readonly ControllerFile[],
  productOf: ProductOf,
): number | null {
  const water = averageDoses(job, fieldId, files, productOf).find(({ column }) => !column.productId)?.doses[0]
    ?.waterRateLha;
  return water ? tidyRate(water) : job.waterRateLha;
}
