import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { liveWorkOrder } from '../../../domain/jobs/chain';
import type { JobStart } from '../../../domain/jobs/steps';
import { Notice } from '../../components/Notice';
import { useTable } from '../../hooks/useFarm';
import type { ScreenProps } from '../../navigation/types';
import { chainOf } from './chainOf';
import { JobForm } from './form/JobForm';
import { jobTitle } from './JobCard';
import { NothingToResume, Resumable } from './unfinished/Resumable';

/** A job to edit, or what a new one starts with. */
export type JobEditorParams = { jobId?: string; start?: JobStart; templateId?: string };

export function JobEditorScreen({ route: { params } }: ScreenProps<JobEditorParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = useTable('job');
  const [job] = useState(jobs.get(params.jobId));
  const ordered = job?.stage === 'recommendation' && liveWorkOrder(chainOf(jobs, job));
  const correcting = job?.stage === 'actual' && job.status !== 'draft';
  return (
    <Resumable>
      {params.jobId && !job ? (
        <NothingToResume title={t('jobs.actions.edit')} />
      ) : (
        <JobForm
          title={correcting ? t('jobs.actions.correct') : job ? t('jobs.actions.edit') : t('jobs.new')}
          subtitle={job && jobTitle(t, job)}
          source={job ?? { ...params.start, templateId: params.templateId }}
          notice={ordered && <Notice tone="warning" text={t('jobs.alreadyOrdered')} />}
          onSaved={navigation.goBack}
        />
      )}
    </Resumable>
  );
}
