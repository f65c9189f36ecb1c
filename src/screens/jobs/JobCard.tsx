import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../domain/records';
import { IconFact } from '../../components/Fact';
import { ListCard } from '../../components/ListCard';
import { Pill, SyncPill } from '../../components/Pill';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';

export const stageLooks = {
  observation: { icon: 'eye-outline', tone: 'orange' },
  recommendation: { icon: 'bulb-outline', tone: 'violet' },
  work_order: { icon: 'clipboard-outline', tone: 'teal' },
  actual: { icon: 'checkmark-done-outline', tone: 'success' },
} as const;

export const jobTitle = (t: TFunction, job: Job) =>
  job.title || job.lines.map((line) => line.product?.name).join(' + ') || t(`common.stages.${job.stage}`);

export function JobCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const fields = useTable('field').pick(job.fieldIds);
  const syncState = useTable('job').syncState(job.id);
  return (
    <ListCard
      {...stageLooks[job.stage]}
      title={jobTitle(t, job)}
      subtitle={fields.map((field) => field.name).join(', ')}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    >
      <Pill label={t(`common.stages.${job.stage}`)} tone={stageLooks[job.stage].tone} />
      <SyncPill state={syncState} />
      {!!job.dueDate && <IconFact icon="calendar-outline" text={format.date(job.dueDate)} />}
    </ListCard>
  );
}
