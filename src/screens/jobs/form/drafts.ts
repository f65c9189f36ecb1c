import { derivedId } from '../../../../domain/ids';
import type { Draft } from '../../../store/editor';
import type { Intent, JobFormState } from './useJobForm';
import type { JobSource } from './values';

/** What a form saves: one job, or an actual for each of its fields. Saving twice gives the same ids. */
export function draftsOf(form: JobFormState, source: JobSource, intent: Intent): Draft<'job'>[] {
  const { values } = form;
  const job: Draft<'job'> = {
    ...form.mix,
    // A submitted job's status is not the form's to change.
    ...(!form.submitted && { status: intent === 'draft' ? 'draft' : 'todo' }),
    id: values.id,
    version: values.version,
    parentJobId: source.parentJobId ?? null,
    layerIds: source.layerIds ?? [],
    seasonId: form.seasonId,
    stage: values.stage,
    fieldIds: values.fieldIds,
    assignments: values.assignments,
    photoKeys: values.photoKeys,
    location: values.location,
    title: values.title.trim(),
    notes: values.notes.trim(),
    limitReason: values.limitReason,
    correctionReason: values.correctionReason.trim(),
    dueDate: form.isActual ? null : form.date,
    appliedOn: form.isActual ? form.date : null,
  };
  if (!form.isActual || !form.parts.length) return [job];

  return form.parts.map(({ id: fieldId, coverage }, index) => ({
    ...job,
    ...((!source.id || index > 0) && { id: derivedId(values.id, fieldId), version: undefined }),
    fieldIds: [fieldId],
    treatedAreaHa: coverage?.treatedAreaHa ?? null,
    moreToDo: coverage?.moreToDo ?? false,
  }));
}
