import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../domain/records';
import { missingFacts } from '../../../domain/spray/record';
import { IconFact } from '../../components/Fact';
import { ListCard } from '../../components/ListCard';
import { Pill, SyncPill } from '../../components/Pill';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useLookup } from './useLookup';

export function ApplicationCard({ actual }: { actual: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const lookup = useLookup();
  const syncState = useTable('job').syncState(actual.id);
  const missing = missingFacts(actual, lookup)?.length;
  const voided = actual.status === 'cancelled';
  const offLabel = !!actual.overLimit || actual.lines.some((line) => line.rateCheck === 'above');
  return (
    <ListCard
      icon={voided ? 'ban-outline' : 'water-outline'}
      tone={voided ? 'neutral' : 'teal'}
      title={lookup.find('field', actual.fieldIds[0] ?? '')?.name ?? t('audit.removed')}
      subtitle={actual.lines.map((line) => `${line.product?.name ?? ''}, ${format.rate(line)}`).join(' · ')}
      onPress={() => navigation.navigate('JobDetail', { jobId: actual.id })}
    >
      <IconFact icon="calendar-outline" text={format.date(actual.appliedOn ?? '')} />
      {voided && <Pill label={t('audit.register.voided')} />}
      {missing === 0 && <Pill tone="success" label={t('audit.record.complete')} />}
      {!!missing && <Pill tone="warning" label={t('audit.record.missing', { count: missing })} />}
      {offLabel && !voided && <Pill tone="error" label={t('audit.offLabel')} />}
      <SyncPill state={syncState} />
    </ListCard>
  );
}
