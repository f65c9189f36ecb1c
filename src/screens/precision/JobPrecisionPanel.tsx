import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isPlan } from '../../../domain/jobs/chain';
import type { Job } from '../../../domain/records';
import { controllerFilesTag } from '../../../domain/rules/controller-file';
import { mayEditJob } from '../../../domain/rules/job';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { useFarm, useTable } from '../../hooks/useFarm';
import { ControllerFileRow } from './ControllerFileRow';
import { JobLayersPanel } from './JobLayersPanel';

/** A job's layers and controller files. An actual shows the files that its work order has for its field. */
export function JobPrecisionPanel({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actor, can } = useFarm();
  const parent = useTable('job').get(job.parentJobId);
  const plan = job.stage === 'actual' && parent ? parent : job;
  const files = useTable('controllerFile')
    .tagged(controllerFilesTag(plan.id))
    .filter(({ fieldId }) => plan === job || job.fieldIds.includes(fieldId))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const isOpen = isPlan(job) && (job.status === 'todo' || job.status === 'draft');
  const mayAdd = isOpen && job.stage === 'work_order' && job.fieldIds.length > 0 && can('editControllerFiles');

  return (
    <>
      <JobLayersPanel job={job} editable={isOpen && mayEditJob(actor, job)} />
      {(mayAdd || files.length > 0) && (
        <Panel
          icon="hardware-chip-outline"
          title={t('precision.controllerFiles')}
          hint={files.length ? undefined : t('precision.noFiles')}
        >
          {files.map((file) => (
            <ControllerFileRow key={file.id} file={file} job={plan} />
          ))}
          {mayAdd && (
            <>
              <Button
                look="pale"
                icon="grid-outline"
                label={t('precision.make')}
                onPress={() => navigation.navigate('MakePrescription', { jobId: job.id })}
              />
              <Button
                look="plain"
                icon="attach"
                label={t('precision.attach')}
                onPress={() => navigation.navigate('AttachControllerFile', { jobId: job.id })}
              />
            </>
          )}
        </Panel>
      )}
    </>
  );
}
