import equal from 'fast-deep-equal';
import type { JobFormState } from './useJobForm';
import type { JobValues } from './values';

/** A job's form as it is seen by the sections that have no use for its title and notes. */
export type JobDetails = Omit<JobFormState, 'values' | 'validate'> & { values: Omit<JobValues, 'title' | 'notes'> };

interface Props {
  form: JobDetails;
}

const detailsIn = ({ form, ...props }: Props) => [
  props,
  { ...form, validate: null, values: { ...form.values, title: null, notes: null } },
];

/** For `memo`, so that such a section is not drawn again at each key of a note. A deep comparison cannot see into a table. */
export const sameDetails = (a: Props, b: Props) =>
  a.form.tools.products === b.form.tools.products && equal(detailsIn(a), detailsIn(b));
