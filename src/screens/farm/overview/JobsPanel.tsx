import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dateIn } from '../../../../domain/dates';
import { isOverdue } from '../../../../domain/jobs/todo';
import type { Job } from '../../../../domain/records';
import { ListRow } from '../../../components/ListCard';
import { useFarm, useTable, useToday } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { jobTitle, stageLooks } from '../../jobs/JobCard';
import { ShortList } from './ShortList';

export function JobsPanel({ list, jobs }: { list: 'due' | 'recent'; jobs: readonly Job[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { farm } = useFarm();
  const today = useToday();
  const fields = useTable('field');

  function render(job: Job) {
    const date = list === 'due' ? job.dueDate : (job.appliedOn ?? dateIn(farm.timeZone, job.createdAt));
    const overdue = list === 'due' && isOverdue(job, today);
    const facts = [t(`common.stages.${job.stage}`), date && format.date(date), overdue && t('farm.overview.overdue')];
    const names = fields.pick(job.fieldIds).map(({ name }) => name);
    return (
      <ListRow
        icon={stageLooks[job.stage].icon}
        tone={overdue ? 'error' : stageLooks[job.stage].tone}
        title={jobTitle(t, job)}
        subtitle={`${facts.filter(Boolean).join(' · ')}\n${names.join(', ')}`.trim()}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      />
    );
  }

  return (
    <ShortList
      icon={list === 'due' ? 'calendar-outline' : 'time-outline'}
      title={t(`farm.overview.${list}`)}
      empty={t(`farm.overview.${list}None`)}
      items={jobs}
      render={render}
    />
  );
}
