import { compareDates } from './dates';
import { isLive, isPlan } from './jobs/chain';
import { isOverdue, openWork } from './jobs/todo';
import type { Field, Job } from './records';
import { fold } from './search';
import { cropIn } from './seasons';

export interface CropArea {
  crop: string | null;
  areaHa: number;
  fieldCount: number;
}

/** Largest first, with bare ground last. An archived field counts in the seasons when it had a crop. */
export function areaByCrop(fields: readonly Field[], seasonId: string): CropArea[] {
  const crops = new Map<string, CropArea>();
  for (const field of fields) {
    const crop = cropIn(field, seasonId)?.trim() || null;
    if (field.status === 'draft' || (field.status === 'archived' && !crop)) continue;
    const key = fold(crop ?? '');
    const total = crops.get(key) ?? { crop, areaHa: 0, fieldCount: 0 };
    crops.set(key, { ...total, areaHa: total.areaHa + field.areaHa, fieldCount: total.fieldCount + 1 });
  }
  return [...crops.values()].sort((a, b) => Number(!a.crop) - Number(!b.crop) || b.areaHa - a.areaHa);
}

const NEVER = '9999';

export const soonestFirst = (a: Job, b: Job) =>
  compareDates(a.dueDate ?? NEVER, b.dueDate ?? NEVER) || compareDates(b.createdAt, a.createdAt);

/** What is still to do, soonest first, and what was applied or observed, latest first. */
export function summariseWork(jobs: readonly Job[], today: string) {
  const open = openWork(jobs).sort(soonestFirst);
  return {
    open,
    overdue: open.filter((job) => isOverdue(job, today)).length,
    recent: jobs
      .filter((job) => isLive(job) && !isPlan(job))
      .sort((a, b) => compareDates(b.appliedOn ?? b.createdAt, a.appliedOn ?? a.createdAt)),
  };
}
