import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { finishedFieldIds, isPlan } from '../../../domain/jobs/chain';
import type { Job } from '../../../domain/records';
import { IconFact } from '../../components/Fact';
import { ListCard } from '../../components/ListCard';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useChain } from './chainOf';
import { JobPills } from './JobPills';
import { stageLooks } from './looks';
import { useOpenJob } from './useOpenJob';

export { stageLooks };

export const jobTitle = (t: TFunction, job: Job) =>
  job.title ||
  job.lines.flatMap((line) => line.product?.name ?? []).join(' + ') ||
  job.notes.trim().split('\n', 1)[0]?.slice(0, 80) ||
  t(`common.stages.${job.stage}`);

export const JobCard = memo(function JobCard({ job, aside }: { job: Job; aside?: ReactNode }) {
  const { t } = useTranslation();
  const openJob = useOpenJob();
  const format = useFormat();
  const chain = useChain(job);
  const total = job.fieldIds.length;
  const named = total > 3 ? 2 : total;
  const names = useTable('field')
    .pick(job.fieldIds.slice(0, named))
    .map((field) => field.name)
    .join(', ');
  const finished = isPlan(job) && job.status === 'todo' ? finishedFieldIds(chain) : undefined;
  const done = finished?.size ? job.fieldIds.filter((id) => finished.has(id)).length : 0;
  const date = job.appliedOn ?? job.dueDate;

  return (
    <ListCard
      {...stageLooks[job.stage]}
      title={jobTitle(t, job)}
      subtitle={total > named ? t('jobs.andMore', { names, count: total - named }) : names}
      aside={aside}
      onPress={() => openJob(job.id)}
    >
      <JobPills job={job} />
      {!!date && <IconFact icon="calendar-outline" text={format.date(date)} />}
      {done > 0 && <IconFact icon="checkmark-circle-outline" text={t('jobs.progress', { done, count: total })} />}
    </ListCard>
  );
});
