import type { Job } from '../records';

// Most of a farm's data is closed jobs, which the map and the to-do list can open without.

export const isOpen = (job: Job) => job.status === 'todo' || job.status === 'draft';

/** History is the jobs whose whole chain is closed. The backend makes the same split in SQL. */
export function splitHistory(jobs: Job[]) {
  const openChains = new Set(jobs.filter(isOpen).map((job) => job.chainId));
  return {
    current: jobs.filter((job) => openChains.has(job.chainId)),
    history: jobs.filter((job) => !openChains.has(job.chainId)),
  };
}
