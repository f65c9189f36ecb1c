import equal from 'fast-deep-equal';
import type { Job, Payload } from '../records';
import type { Signature } from '../records/parts';
import type { ActualVersion, Revision } from '../records/spray-record';
import { blankSprayRecord } from './record';

const versionOf = (job: Payload<'job'>): ActualVersion => ({
  voided: job.status === 'cancelled',
  cancelReason: job.cancelReason,
  title: job.title,
  seasonId: job.seasonId,
  fieldIds: job.fieldIds,
  appliedOn: job.appliedOn,
  treatedAreaHa: job.treatedAreaHa,
  moreToDo: job.moreToDo,
  waterRateLha: job.waterRateLha,
  lines: job.lines.map(({ productId, product, rate, unit, overrideReason, costPerUnit, costUnit }) => ({
    productId,
    name: product?.name ?? '',
    rate,
    unit,
    overrideReason,
    costPerUnit,
    costUnit,
  })),
  limitReason: job.limitReason,
  assignments: job.assignments,
  notes: job.notes,
  photoKeys: job.photoKeys,
  ...(job.spray ?? blankSprayRecord),
});

/** The stored revisions, and one more if this write corrects a recorded actual. What the payload holds is ignored. */
export function revisionsAfter(job: Payload<'job'>, stored: Job | undefined, signature: Signature): Revision[] {
  if (stored?.stage !== 'actual' || stored.status === 'draft') return [];
  const next: Record<string, unknown> = versionOf(job);
  const replaced = Object.entries(versionOf(stored)).filter(([key, value]) => !equal(value, next[key]));
  if (!replaced.length) return stored.revisions;
  // Voiding has a reason of its own, and leaves the last correction's in the payload.
  const reason = job.status === 'cancelled' ? '' : job.correctionReason.trim();
  return [...stored.revisions, { ...signature, reason, was: Object.fromEntries(replaced) }];
}

export interface Correction extends Omit<Revision, 'was'> {
  changed: (keyof ActualVersion)[];
  before: ActualVersion;
  after: ActualVersion;
}

/** Each correction with the whole record on either side of it, latest first. */
export function correctionsOf(job: Job): Correction[] {
  let current = versionOf(job);
  return [...job.revisions].reverse().map(({ was, ...signature }) => {
    const after = current;
    current = { ...after, ...was };
    return { ...signature, changed: Object.keys(was) as Correction['changed'], before: current, after };
  });
}

/** Who first submitted an actual, which for one that began as a draft need not be its author. */
export const recordedBy = (actual: Job): Pick<Signature, 'name' | 'at'> =>
  actual.history.find(({ status }) => status === 'done') ?? { name: actual.authorName, at: actual.createdAt };
