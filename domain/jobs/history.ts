import type { Job } from '../records';
import { stages, type JobStatus } from '../records/job';

const kindOf = (status: JobStatus, before: JobStatus = 'draft') =>
  status === 'todo' && before !== 'draft' ? ('reopened' as const) : status;

/** The status changes of several jobs as one story, the latest first. */
export function historyOf(jobs: readonly Job[]) {
  // The sort is stable, and an actual shares its instant with the plans that it finishes, which must come above it.
  return [...jobs]
    .sort((a, b) => stages.indexOf(a.stage) - stages.indexOf(b.stage))
    .flatMap((job) =>
      job.history
        .map(({ status, name, at }, index) => ({ job, name, at, kind: kindOf(status, job.history[index - 1]?.status) }))
        .reverse(),
    )
    .sort((a, b) => b.at.localeCompare(a.at));
}
