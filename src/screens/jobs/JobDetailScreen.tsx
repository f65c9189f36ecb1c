import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { actionsOn } from '../../../domain/jobs/actions';
import { openFieldIds } from '../../../domain/jobs/chain';
import type { Job } from '../../../domain/records';
import { Button, IconButton } from '../../components/Button';
import { GonePage } from '../../components/GonePage';
import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { useFarm, useTable } from '../../hooks/useFarm';
import type { ScreenProps } from '../../navigation/types';
import { JobAuditPanel } from '../audit/JobAuditPanel';
import { RestrictionNotice } from '../audit/RestrictionNotice';
import { DocumentsPanel } from '../documents/DocumentsPanel';
import { JobThreadPanel } from '../messages/JobThreadPanel';
import { useJobSeen } from '../notifications/useInbox';
import { JobPrecisionPanel } from '../precision/JobPrecisionPanel';
import { SyncNotice } from '../sync/SyncNotice';
import { JobSheets } from './actions/JobSheets';
import { useJobActions, type JobSheet } from './actions/useJobActions';
import { chainOf } from './chainOf';
import { FieldsPanel } from './detail/FieldsPanel';
import { HistoryPanel } from './detail/HistoryPanel';
import { ProductsPanel } from './detail/ProductsPanel';
import { Outcome, SummaryPanel } from './detail/SummaryPanel';
import { jobTitle } from './JobCard';
import { JobPills } from './JobPills';

export function JobDetailScreen({ route }: ScreenProps<{ jobId: string }>) {
  const { t } = useTranslation();
  const job = useTable('job').get(route.params.jobId);
  return job ? <JobDetail key={job.id} job={job} /> : <GonePage title={t('sync.entities.job')} />;
}

function JobDetail({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actor } = useFarm();
  const jobs = useTable('job');
  const [sheet, setSheet] = useState<JobSheet | null>(null);
  const chain = useMemo(() => chainOf(jobs, job), [jobs, job]);
  const may = actionsOn(job, chain, actor);
  const actions = useJobActions(job, setSheet);
  const [main, second] = actions.filter((action) => action.kind === 'next');
  const jobId = job.id;
  useJobSeen(jobId);

  return (
    <Page
      title={jobTitle(t, job)}
      actions={
        <>
          {may.edit && (
            <IconButton
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('JobEditor', { jobId })}
            />
          )}
          {actions.some((action) => action.kind !== 'next') && (
            <IconButton
              icon="ellipsis-vertical"
              label={t('jobs.actions.more')}
              onPress={() => setSheet({ kind: 'menu', jobId })}
            />
          )}
        </>
      }
      footer={
        main && (
          <>
            {second && <Button fill look="pale" label={second.label} onPress={second.run} />}
            <Button fill label={main.label} onPress={main.run} />
          </>
        )
      }
    >
      <Row wrap>
        <JobPills withStatus job={job} />
      </Row>
      <SyncNotice recordId={jobId} />
      <Outcome job={job} chain={chain} />
      <RestrictionNotice
        fieldIds={openFieldIds(job, chain)}
        entryOnly={job.stage === 'observation' || job.lines.length > 0}
      />
      <SummaryPanel job={job} />
      <ProductsPanel job={job} />
      <FieldsPanel job={job} chain={chain} mayRecord={may.record} />
      <JobPrecisionPanel job={job} />
      <JobAuditPanel job={job} />
      <JobThreadPanel job={job} />
      <DocumentsPanel jobId={jobId} />
      <HistoryPanel job={job} chain={chain} />
      <JobSheets sheet={sheet} onChange={setSheet} />
    </Page>
  );
}
