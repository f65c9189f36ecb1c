import { useTranslation } from 'react-i18next';
import type { Job } from '../../../domain/records';
import { Notice } from '../../components/Notice';
import { breachText } from './breach-text';
import { useLookup } from './useLookup';

export function OverLimitNotice({ job }: { job: Job }) {
  const { t } = useTranslation();
  const lookup = useLookup();
  if (!job.overLimit) return null;
  return (
    <Notice
      tone={job.overLimit.acceptedBy ? 'warning' : 'error'}
      title={t('audit.breach.title')}
      text={breachText(job, lookup, { t }).join('\n')}
    />
  );
}
