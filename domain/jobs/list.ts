import { compareDates } from '../dates';
import type { Job } from '../records';
import { groupByChain, isPlan, liveWorkOrder } from './chain';

export const listTabs = ['todo', 'done', 'draft'] as const;
export type ListTab = (typeof listTabs)[number];

export const isAssignedTo = (job: Job, operatorIds: ReadonlySet<string>) =>
  job.assignments.some(({ operatorId }) => operatorId !== null && operatorIds.has(operatorId));

/** The recommendations whose work order stands for them, and so are listed only when asked for by stage. */
function supersededIds(jobs: readonly Job[]): Set<string> {
  const ids = new Set<string>();
  for (const plans of groupByChain(jobs.filter(isPlan)).values()) {
    const order = liveWorkOrder(plans);
    const recommendation = order && plans.find((plan) => plan.stage === 'recommendation');
    if (!recommendation || recommendation.status === 'draft') continue;
    const keepsFields =
      recommendation.status === 'todo' && recommendation.fieldIds.some((id) => !order.fieldIds.includes(id));
    if (!keepsFields) ids.add(recommendation.id);
  }
  return ids;
}

const sortedBy = (jobs: Job[], keyOf: (job: Job) => string, direction: 1 | -1) =>
  jobs
    .map((job) => ({ job, key: keyOf(job) }))
    .sort((a, b) => compareDates(a.key, b.key) * direction)
    .map(({ job }) => job);

/** The date that a finished job is known by. */
const endedAt = (job: Job) => `${job.appliedOn ?? job.dueDate ?? job.createdAt.slice(0, 10)} ${job.createdAt}`;

/** Jobs under their tabs. To-do has the user's own work first, then the soonest due; the others, the latest first. */
export function arrangeJobs(jobs: readonly Job[], ownOperatorIds: ReadonlySet<string>) {
  const under: Record<ListTab, Job[]> = { todo: [], done: [], draft: [] };
  for (const job of jobs) under[job.status === 'cancelled' ? 'done' : job.status].push(job);
  const urgency = (job: Job) => `${isAssignedTo(job, ownOperatorIds) ? 0 : 1} ${job.dueDate ?? 'undated'}`;
  let done: Job[] | undefined;
  const newestFirst = sortedBy(under.todo, (job) => job.createdAt, -1);
  return {
    todo: sortedBy(newestFirst, urgency, 1),
    /** Nine jobs in ten are done, so they are sorted only when someone looks. */
    get done() {
      return (done ??= sortedBy(under.done, endedAt, -1));
    },
    doneInAnyOrder: under.done,
    draft: sortedBy(under.draft, (job) => job.updatedAt, -1),
    superseded: supersededIds(jobs),
  };
}
