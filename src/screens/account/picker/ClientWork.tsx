import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { dateIn } from '../../../../domain/dates';
import { isOverdue, openWork } from '../../../../domain/jobs/todo';
import { soonestFirst } from '../../../../domain/overview';
import type { Job } from '../../../../domain/records';
import { matcher } from '../../../../domain/search';
import { Blank, Busy } from '../../../components/Blank';
import { CardList } from '../../../components/CardList';
import { IconFact } from '../../../components/Fact';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { Pill, SyncPill } from '../../../components/Pill';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useProfile, useSession } from '../../../hooks/useSession';
import { openFarm } from '../../../navigation/open-farm';
import { jobTitle, stageLooks } from '../../jobs/JobCard';
import { NoMatches } from '../NoMatches';
import { useKeptFarms, type KeptFarm } from './useKeptFarms';

const fieldNames = (job: Job, { fields }: KeptFarm) =>
  fields
    .pick(job.fieldIds)
    .map(({ name }) => name)
    .join(', ');

/** What is still to do on every farm, soonest first. */
export function ClientWork({ query }: { query: string }) {
  const { t } = useTranslation();
  const { farms, reading } = useKeptFarms();
  const missing = useProfile((profile) => profile.memberships.length) - farms.length;
  const words = useDeferredValue(query);
  const work = useMemo(
    () =>
      farms
        .flatMap((kept) => openWork(kept.jobs.all()).map((job) => ({ job, kept })))
        .sort((a, b) => soonestFirst(a.job, b.job)),
    [farms],
  );
  const matching = useMemo(() => {
    const matches = matcher(words);
    return work.filter(
      ({ job, kept }) =>
        !words || matches(`${kept.view.standing.farm.name} ${jobTitle(t, job)} ${fieldNames(job, kept)}`),
    );
  }, [work, words, t]);

  if (reading) return <Busy />;
  return (
    <CardList
      items={matching}
      keyOf={({ job }) => job.id}
      render={(item) => <WorkCard {...item} />}
      controls={
        missing > 0 && <Notice icon="cloud-download-outline" text={t('account.picker.leftOut', { count: missing })} />
      }
      empty={
        words ? (
          <NoMatches />
        ) : (
          <Blank
            icon="checkmark-done-outline"
            title={t('account.picker.noWork')}
            text={t('account.picker.noWorkText')}
          />
        )
      }
    />
  );
}

function WorkCard({ job, kept }: { job: Job; kept: KeptFarm }) {
  const { t } = useTranslation();
  const { workspace } = useSession();
  const format = useFormat();
  const { farm } = kept.view.standing;
  const overdue = isOverdue(job, dateIn(farm.timeZone));
  const [open] = useAction(() => openFarm(workspace, farm.id, { name: 'JobDetail', params: { jobId: job.id } }));
  return (
    <ListCard
      {...stageLooks[job.stage]}
      title={jobTitle(t, job)}
      subtitle={[farm.name, fieldNames(job, kept)].filter(Boolean).join(' · ')}
      onPress={open}
    >
      <Pill label={t(`common.stages.${job.stage}`)} tone={stageLooks[job.stage].tone} />
      {overdue && <Pill tone="error" label={t('farm.overview.overdue')} />}
      <SyncPill state={kept.jobs.syncState(job.id)} />
      {!!job.dueDate && <IconFact icon="calendar-outline" text={format.date(job.dueDate)} />}
    </ListCard>
  );
}
