import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLive } from '../../../domain/jobs/chain';
import { arrangeJobs } from '../../../domain/jobs/list';
import type { Field, Season } from '../../../domain/records';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { useTable } from '../../hooks/useFarm';
import { jobsOn } from '../jobs/by-field';
import { JobCard } from '../jobs/JobCard';

const AT_FIRST = 4;
const STEP = 20;

/** The season's jobs on a field: what is to do, then drafts, then what was done. */
export function FieldJobs({ field, season }: { field: Field; season: Season }) {
  const { t } = useTranslation();
  const table = useTable('job');
  const [shown, setShown] = useState(AT_FIRST);
  const jobs = useMemo(() => {
    const here = jobsOn(table, field.id).filter((job) => job.seasonId === season.id);
    const { todo, draft, done } = arrangeJobs(here, new Set());
    const ordered = new Set(here.flatMap((job) => (job.stage === 'work_order' && isLive(job) ? job.parentJobId : [])));
    return [...todo, ...draft, ...done].filter((job) => job.stage !== 'recommendation' || !ordered.has(job.id));
  }, [table, field.id, season.id]);

  return (
    <Panel
      icon="clipboard-outline"
      title={t('common.tabs.jobs')}
      hint={jobs.length ? undefined : t('fields.noJobs', { season: season.name })}
    >
      {jobs.length > 0 && (
        <Stack gap="sm">
          {jobs.slice(0, shown).map((job) => (
            <JobCard key={job.id} job={job} />
          ))}
        </Stack>
      )}
      {jobs.length > shown && (
        <Button
          look="plain"
          label={t('fields.moreJobs', { count: Math.min(jobs.length - shown, STEP) })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </Panel>
  );
}
