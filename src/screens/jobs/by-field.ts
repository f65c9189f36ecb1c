import type { Job } from '../../../domain/records';
import { perObject } from '../../../domain/remembered';
import { trackGroups } from '../../../domain/track-groups';
import type { Table } from '../../store/table';

/** Every screen of a farm shares one index, which follows its table from change to change. */
function indexBy(keysOf: (job: Job) => readonly string[]) {
  const trackerOf = perObject(() => trackGroups(keysOf));
  return (table: Table<'job'>, jobs = table.all()) => trackerOf(table.server)(jobs);
}

/** A field's list outlasts any change to plans. */
export const actualsByField = indexBy((job) => (job.stage === 'actual' ? job.fieldIds : []));
const othersByField = indexBy((job) => (job.stage === 'actual' ? [] : job.fieldIds));

export const jobsOn = (table: Table<'job'>, fieldId: string) =>
  [othersByField, actualsByField].flatMap((index) => index(table).get(fieldId) ?? []);
