import type { Job, Payload, Pin } from '../records';
import { noPrice } from '../rules/prices';

// Each step along a chain makes a child job and leaves the original as it was.

export type JobStart = Partial<Payload<'job'>>;

const inherited = (parent: Job) => ({
  parentJobId: parent.id,
  seasonId: parent.seasonId,
  title: parent.title,
  waterRateLha: parent.waterRateLha,
  lines: parent.lines,
  assignments: parent.assignments,
});

export const recommendationFrom = (observation: Job): JobStart => ({
  ...inherited(observation),
  stage: 'recommendation',
  fieldIds: observation.fieldIds,
  notes: observation.notes,
  location: observation.location,
  photoKeys: observation.photoKeys,
});

export const recommendationAt = (pin: Pin, fieldIds: string[]): JobStart => ({
  stage: 'recommendation',
  fieldIds,
  notes: pin.note,
  location: pin.point,
  photoKeys: pin.photoKeys,
});

export const workOrderFrom = (recommendation: Job): JobStart => ({
  ...inherited(recommendation),
  stage: 'work_order',
  status: 'todo',
  fieldIds: recommendation.fieldIds,
  dueDate: recommendation.dueDate,
  notes: recommendation.notes,
  location: recommendation.location,
  photoKeys: recommendation.photoKeys,
  layerIds: recommendation.layerIds,
});

/** Saved as it is, the actual is dated today and covers what remains of the field. */
export const actualFrom = (plan: Job, fieldId: string): JobStart => ({
  ...inherited(plan),
  stage: 'actual',
  status: 'done',
  fieldIds: [fieldId],
});

/** The same work as a new job: no dates, today's prices, and no reason that was given for another occasion. */
export const copyOf = (job: Job): JobStart => ({
  stage: job.stage,
  title: job.title,
  fieldIds: job.fieldIds,
  waterRateLha: job.waterRateLha,
  notes: job.notes,
  assignments: job.assignments,
  lines: job.lines.map((line) => ({ ...line, ...noPrice, overrideReason: '', overriddenBy: null })),
});
