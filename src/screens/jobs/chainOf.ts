import { useCallback } from 'react';
import type { Job } from '../../../domain/records';
import { chainTag } from '../../../domain/rules/job-tags';
import { useWatched } from '../../hooks/useFarm';
import type { FarmView } from '../../store/farm-view';
import type { Table } from '../../store/table';

export const chainOf = (jobs: Table<'job'>, job: Job) => jobs.tagged(chainTag(job.chainId ?? job.id));

/** For a row of a list, which should not be drawn again because some other job has changed. */
export const useChain = (job: Job) =>
  useWatched(useCallback((view: FarmView) => chainOf(view.table('job'), job), [job]));
