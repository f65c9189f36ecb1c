import equal from 'fast-deep-equal';
import type { Role } from '../permissions';
import type { Job } from '../records';

export type AlertKind = 'recommendation' | 'work_order' | 'assigned' | 'unassigned' | 'changed' | 'cancelled';

/** One change to one job that a user is told about. It names the job, and holds nothing of the farm's. */
export interface Alert {
  /** The same for the same change, however often it arrives. */
  id: string;
  kind: AlertKind;
  farmId: string;
  jobId: string;
  /** The user who made the change. */
  by: string;
  at: string;
}

interface Recipient {
  userId: string;
  role: Role;
  /** The farm's operators that are linked to this user. */
  operatorIds: ReadonlySet<string>;
}

const sorted = (ids: (string | null)[]) => ids.filter(Boolean).sort();

/** What an operator goes by. A new price, or a rate check worked out again, changes none of it. */
const instructions = (job: Job) => [
  [job.status, job.title, job.notes, job.dueDate, job.waterRateLha, job.location],
  [job.fieldIds, job.layerIds, job.photoKeys].map(sorted),
  sorted(job.assignments.flatMap(({ operatorId, assetId }) => [operatorId, assetId])),
  job.lines.map(({ productId, rate, unit }) => [productId, rate, unit]),
];

const operatorsOf = (job: Job) => job.assignments.flatMap(({ operatorId }) => operatorId ?? []);

function kindOf(before: Job | undefined, after: Job, { userId, role, operatorIds }: Recipient): AlertKind | undefined {
  if (after.stage !== 'recommendation' && after.stage !== 'work_order') return undefined;
  // A status that follows from actuals keeps the version.
  if (after.editorId === userId || after.version === before?.version) return undefined;
  const isMine = (job: Job) => operatorsOf(job).some((id) => operatorIds.has(id));
  const open = after.status === 'todo';

  if (!before || before.status === 'draft') {
    // A device may not have read its closed jobs, so one that a voided actual reopens can come with no `before`.
    const isNew = open && !after.history.some(({ status }) => status === 'done');
    return isNew && after.authorId !== userId && (role === 'grower' || isMine(after)) ? after.stage : undefined;
  }
  if (open && isMine(after) && !isMine(before)) return 'assigned';

  const concernsMe = (job: Job) => isMine(job) || (role === 'grower' && operatorsOf(job).length > 0);
  if (after.stage !== 'work_order' || ![before, after].some(concernsMe)) return undefined;
  if (!open) return after.status === 'cancelled' && before.status === 'todo' ? 'cancelled' : undefined;
  if (isMine(before) && !isMine(after)) return 'unassigned';
  return equal(instructions(before), instructions(after)) ? undefined : 'changed';
}

/** What a user is told, if anything, when a pull brings a job that the device held as `before`. */
export function alertFor(before: Job | undefined, after: Job, recipient: Recipient): Alert | undefined {
  const kind = kindOf(before, after, recipient);
  const { id: jobId, farmId, editorId: by, updatedAt: at } = after;
  return kind && farmId ? { id: `${jobId}@${at}`, kind, farmId, jobId, by, at } : undefined;
}
