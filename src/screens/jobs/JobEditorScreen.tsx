import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobStart } from '../../../domain/jobs/steps';
import { useTable } from '../../hooks/useFarm';
import type { ScreenProps } from '../../navigation/types';
import { JobForm } from './form/JobForm';
import { jobTitle } from './JobCard';
import { NothingToResume, Resumable } from './unfinished/Resumable';

/** A job to edit, or what a new one starts with. */
export type JobEditorParams = { jobId?: string; start?: JobStart; templateId?: string };

export function JobEditorScreen({ route: { params } }: ScreenProps<JobEditorParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [job] = useState(useTable('job').get(params.jobId));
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
          onSaved={navigation.goBack}
        />
      )}
    </Resumable>
  );
}
