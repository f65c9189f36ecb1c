import { useMemo, useState } from 'react';
import { checkDraft, type JobDraft } from '../../../domain/labels/draft-checks';
import { remembering } from '../../../domain/labels/limits';
import { treatmentsByField } from '../../../domain/labels/rotation';
import { useTable, useToday } from '../../hooks/useFarm';
import { moveToFirstError } from '../../hooks/useForm';
import { jobsOn } from '../jobs/by-field';
import { useLookup } from './useLookup';

/** A job's label checks while it is typed. `validate` is false while a passed limit still lacks its reason. */
export function useLabelChecks(typed: JobDraft & { limitReason: string }) {
  const { limitReason, ...draft } = typed;
  const jobs = useTable('job');
  const lookup = useLookup();
  const today = useToday();
  const [submitted, setSubmitted] = useState(false);

  const { fieldIds } = typed;
  const needed = draft.lines.length > 0;
  const treatments = useMemo(() => {
    const onFields = needed ? fieldIds.flatMap((id) => jobsOn(jobs, id)) : [];
    return treatmentsByField([...new Set(onFields)], today);
  }, [jobs, fieldIds, needed, today]);
  const known = useMemo(() => remembering(lookup), [lookup]);
  // The draft is a new object at each keystroke, also in the notes. Its text changes only with its content.
  const content = JSON.stringify(draft);
  const result = useMemo(
    () => checkDraft(JSON.parse(content) as JobDraft, known, treatments, today),
    [content, known, treatments, today],
  );

  const lacksReason = result.overLimit && !result.plannedReason && !limitReason.trim();
  return {
    ...result,
    limitReason,
    showsError: submitted && lacksReason,
    validate(): boolean {
      setSubmitted(true);
      if (lacksReason) moveToFirstError();
      return !lacksReason;
    },
  };
}

export type LabelChecks = ReturnType<typeof useLabelChecks>;
