import { groupBy } from '../lists';
import type { Job, Payload } from '../records';
import type { JobStatus } from '../records/job';
import { exceeds } from '../units';

// A chain is a recommendation, its work order and their actuals. All share one `chainId`.

type JobContent = Payload<'job'>;

export const isPlan = (job: Pick<Job, 'stage'>) => job.stage === 'recommendation' || job.stage === 'work_order';

/** Submitted, and neither cancelled nor voided. Only such jobs count in any total. */
export const isLive = (job: Pick<Job, 'status'>) => job.status === 'todo' || job.status === 'done';

export const liveWorkOrder = <J extends Job>(chain: readonly J[]) =>
  chain.find((job) => job.stage === 'work_order' && isLive(job));

const liveActuals = <J extends Job>(chain: readonly J[]) =>
  chain.filter((job) => job.stage === 'actual' && isLive(job));

export const actualsOn = <J extends Job>(chain: readonly J[], fieldId: string) =>
  liveActuals(chain).filter((job) => job.fieldIds.includes(fieldId));

export const finishedFieldIds = (chain: readonly Job[]) =>
  new Set(liveActuals(chain).flatMap((actual) => (actual.moreToDo ? [] : actual.fieldIds)));

/** The fields still to be converted through a plan. A recommendation keeps those that its work order leaves out. */
export function openFieldIds(job: Job, chain: readonly Job[]): string[] {
  if (job.status !== 'todo') return [];
  const finished = finishedFieldIds(chain);
  const ordered = new Set(job.stage === 'recommendation' ? liveWorkOrder(chain)?.fieldIds : []);
  return job.fieldIds.filter((id) => !finished.has(id) && !ordered.has(id));
}

/** What the field's part-done actuals have left. If they cover it all, a new pass starts afresh. */
export function remainingAreaHa(chain: readonly Job[], field: { id: string; areaHa: number }): number {
  const treated = actualsOn(chain, field.id).reduce(
    (sum, actual) => sum + (actual.moreToDo ? (actual.treatedAreaHa ?? 0) : 0),
    0,
  );
  return exceeds(field.areaHa, treated) ? field.areaHa - treated : field.areaHa;
}

/** A plan is done when each of its fields has a finishing actual. */
export function statusIn(job: JobContent, chain: readonly Job[]): JobStatus {
  if (!isLive(job) || job.stage === 'observation') return job.status;
  if (job.stage === 'actual') return 'done';
  const coveredBy = (done: Set<string>) => (job.fieldIds.every((id) => done.has(id)) ? 'done' : 'todo');
  if (job.lines.length || chain.some((other) => other.stage === 'actual')) return coveredBy(finishedFieldIds(chain));

  // A task with no products needs no record, so whoever may edit it can also just call it done.
  const order = job.stage === 'recommendation' ? liveWorkOrder(chain) : undefined;
  return order ? coveredBy(new Set(order.status === 'done' ? order.fieldIds : [])) : job.status;
}

/** The other jobs that hold the place this one claims: a chain's one work order, or a field's one finish. */
export function rivalsOf(job: JobContent, others: readonly Job[]): Job[] {
  if (!isLive(job)) return [];
  if (job.stage === 'work_order') return others.filter((other) => other.stage === 'work_order' && isLive(other));
  if (job.stage !== 'actual' || job.moreToDo) return [];
  return job.fieldIds.flatMap((fieldId) => actualsOn(others, fieldId)).filter((other) => !other.moreToDo);
}

export const groupByChain = <J extends Job>(jobs: Iterable<J>): Map<string, J[]> =>
  groupBy(jobs, (job) => job.chainId ?? job.id);
