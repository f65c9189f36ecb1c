import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isAssignedTo } from '../../../domain/jobs/list';
import { isOverdue } from '../../../domain/jobs/todo';
import type { Job } from '../../../domain/records';
import { Pill, SyncPill } from '../../components/Pill';
import { useToday, useWatched } from '../../hooks/useFarm';
import type { FarmView } from '../../store/farm-view';
import { RateCheckPill } from '../catalogue/RateCheckPill';
import { stageLooks, statusTones } from './looks';
import { useOwnOperatorIds } from './useOwnOperatorIds';

const statusName = (t: TFunction, { stage, status }: Pick<Job, 'stage' | 'status'>) =>
  stage === 'actual' && status === 'cancelled' ? t('jobs.voided') : t(`common.statuses.${status}`);

/** A job's stage and whatever about it needs noticing. In a list the tab tells the status, unless it is cancelled. */
export function JobPills({ job, withStatus }: { job: Job; withStatus?: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const [syncState] = useWatched(
    useCallback((view: FarmView) => [view.table('job').syncState(job.id)] as const, [job.id]),
  );
  const assigned = isAssignedTo(job, useOwnOperatorIds());
  return (
    <>
      <Pill label={t(`common.stages.${job.stage}`)} tone={stageLooks[job.stage].tone} />
      {(withStatus || job.status === 'cancelled') && <Pill label={statusName(t, job)} tone={statusTones[job.status]} />}
      {assigned && job.status === 'todo' && <Pill label={t('jobs.yours')} tone="primary" icon="person-outline" />}
      {isOverdue(job, today) && <Pill label={t('jobs.overdue')} tone="error" icon="alarm-outline" />}
      {!withStatus && job.lines.some((line) => line.rateCheck === 'above') && <RateCheckPill check="above" />}
      {!!job.overLimit && <Pill label={t('audit.overLimit')} tone="error" icon="warning-outline" />}
      {job.moreToDo && <Pill label={t('jobs.partOfField')} />}
      <SyncPill state={syncState} />
    </>
  );
}
