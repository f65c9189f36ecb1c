import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { historyOf } from '../../../../domain/jobs/history';
import type { Job } from '../../../../domain/records';
import { ListRow } from '../../../components/ListCard';
import { Panel } from '../../../components/Panel';
import { useTable } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { Abridged } from '../Abridged';
import { stageLooks } from '../looks';
import { useOpenJob } from '../useOpenJob';

/** Every change of status in a job and in those that it came from or led to. A row opens its own job. */
export function HistoryPanel({ job, chain }: { job: Job; chain: Job[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openJob = useOpenJob();
  const jobs = useTable('job');
  const fields = useTable('field');
  const events = useMemo(() => {
    // An observation is outside the chains that it leads to.
    const observation = jobs.pick([jobs.get(job.chainId)?.parentJobId ?? '']);
    const followers = job.stage === 'observation' ? jobs.all().filter((other) => other.parentJobId === job.id) : [];
    const related = job.stage === 'actual' ? chain.filter((other) => other.stage !== 'actual' || other === job) : chain;
    return historyOf([...observation, ...related, ...followers]);
  }, [jobs, job, chain]);

  return (
    <Panel
      icon="time-outline"
      title={t('jobs.detail.history')}
      hint={job.createdOffline ? t('jobs.detail.offline') : undefined}
    >
      <Abridged
        items={events}
        render={({ job: subject, kind, name, at }, index) => (
          <ListRow
            key={index}
            icon={stageLooks[subject.stage].icon}
            tone={kind === 'cancelled' ? 'error' : stageLooks[subject.stage].tone}
            title={t(`jobs.events.${subject.stage}.${kind}`, { defaultValue: t(`common.stages.${subject.stage}`) })}
            subtitle={[subject.stage === 'actual' && fields.get(subject.fieldIds[0])?.name, name, format.dateTime(at)]
              .filter(Boolean)
              .join(' · ')}
            onPress={subject.id === job.id ? undefined : () => openJob(subject.id)}
          />
        )}
      />
    </Panel>
  );
}
