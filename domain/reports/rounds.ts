import { linesFromPrescriptions, waterFromPrescriptions } from '../prescriptions/prefill';
import type { ControllerFile, Job } from '../records';
import { controllerFilesTag } from '../rules/controller-file';
import type { Lookup } from '../rules/types';
import type { Ground } from './job-sheet';

/** The part of a job that takes one set of rates. */
export interface Round extends Pick<Job, 'lines' | 'waterRateLha'> {
  fieldNames: string[];
  areaHa: number;
  /** Products that a file varies by themselves, and that so cannot be mixed into the tank. */
  injected: string[];
}

function isInjected(productId: string, fieldId: string, files: ControllerFile[]): boolean {
  const newest = files
    .filter((file) => file.fieldId === fieldId)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .flatMap((file) => file.rates)
    .find((column) => column.productId === productId || column.mixedProductIds.includes(productId));
  return !!newest?.productId && newest.min < newest.max;
}

/** A job's remaining ground, grouped by its rates: a file's averages where a field has one, and else the job's own. */
export function roundsOf(job: Job, ground: Ground[], { find, tagged }: Lookup): Round[] {
  const files = job.stage === 'actual' ? [] : tagged('controllerFile', controllerFilesTag(job.id));
  const productOf = (id: string) => find('product', id);
  const rounds = new Map<string, Round>();
  for (const { field, areaHa } of ground.filter((part) => part.areaHa > 0)) {
    const lines = linesFromPrescriptions(job, field.id, files, productOf);
    const waterRateLha = waterFromPrescriptions(job, field.id, files, productOf);
    const injected = lines.map(({ productId }) => productId).filter((id) => isInjected(id, field.id, files));
    const key = JSON.stringify([lines.map(({ id, rate, unit }) => [id, rate, unit]), waterRateLha, injected]);
    const round = rounds.get(key) ?? { lines, waterRateLha, injected, fieldNames: [], areaHa: 0 };
    round.fieldNames.push(field.name);
    round.areaHa += areaHa;
    rounds.set(key, round);
  }
  return [...rounds.values()];
}
