import type { Job } from '../../../domain/records';
import { chainTag } from '../../../domain/rules/job-tags';
import type { Table } from '../../store/table';

export const chainOf = (jobs: Table<'job'>, job: Job) => jobs.tagged(chainTag(job.chainId ?? job.id));
