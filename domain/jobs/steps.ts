import type { Job, Payload } from '../records';

// Each step along a chain makes a child job and leaves the original as it was.

const inherited = (parent: Job) => ({
  parentJobId: parent.id,
  seasonId: parent.seasonId,
  title: parent.title,
  waterRateLha: parent.waterRateLha,
  lines: parent.lines,
  assignments: parent.assignments,
});

export const workOrderFrom = (recommendation: Job): Partial<Payload<'job'>> => ({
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
export const actualFrom = (plan: Job, fieldId: string): Partial<Payload<'job'>> => ({
  ...inherited(plan),
  stage: 'actual',
  status: 'done',
  fieldIds: [fieldId],
});
