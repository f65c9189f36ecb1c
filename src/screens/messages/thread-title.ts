import type { TFunction } from 'i18next';
import { FARM_THREAD } from '../../../domain/messages';
import type { Job } from '../../../domain/records';
import { jobTitle } from '../jobs/JobCard';

export function threadTitle(t: TFunction, thread: string, job: Job | undefined): string {
  if (thread === FARM_THREAD) return t('messages.everyone');
  return job ? jobTitle(t, job) : t('messages.deletedJob');
}
