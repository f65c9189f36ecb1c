import { daysAfter } from '../dates';
import type { Job } from '../records';
import { groupByChain, liveWorkOrder, openFieldIds } from './chain';

const DUE_WITHIN_DAYS = 7;

const isToDo = (job: Job) => job.status === 'todo';

export const isOverdue = (job: Job, today: string) => isToDo(job) && job.dueDate !== null && job.dueDate < today;

/** The jobs that are still to do, one for each chain: a work order stands for its recommendation. */
export const openWork = <J extends Job>(jobs: readonly J[]): J[] =>
  [...groupByChain(jobs.filter(isToDo)).values()].flatMap((open) => liveWorkOrder(open) ?? open);

/** How many jobs are overdue or due within a week on each field. Give it all jobs, since actuals finish fields. */
export function jobsDueByField(jobs: readonly Job[], today: string): Map<string, number> {
  const horizon = daysAfter(today, DUE_WITHIN_DAYS);
  const due = jobs.filter((job) => isToDo(job) && job.dueDate !== null && job.dueDate <= horizon);
  const dueChains = groupByChain(due);
  const chains = groupByChain(jobs.filter((job) => dueChains.has(job.chainId ?? job.id)));
  const counts = new Map<string, number>();
  for (const job of due) {
    const open = openFieldIds(job, chains.get(job.chainId ?? job.id) ?? []);
    for (const fieldId of open) counts.set(fieldId, (counts.get(fieldId) ?? 0) + 1);
  }
  return counts;
}
