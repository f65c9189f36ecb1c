import { useTranslation } from 'react-i18next';
import type { Job } from '../../../domain/records';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { useFarm, useTable } from '../../hooks/useFarm';
import { jobPaper } from './papers/job-paper';
import { useDocuments } from './useDocuments';
import { useRestrictions } from './useRestrictions';

export function JobPaperPanel({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { farm } = useFarm();
  const { sharePdf } = useDocuments();
  const fields = useTable('field');
  const surroundings = { fields: fields.all(), assets: useTable('asset').all(), restrictions: useRestrictions() };
  const place = (job.fieldIds.length === 1 && fields.get(job.fieldIds[0])) || farm;
  const name = `${t(`common.stages.${job.stage}`)} ${place.name} ${job.title}`;
  return (
    <Panel
      title={t('audit.job.onPaper')}
      icon="print-outline"
      hint={t(job.stage === 'actual' ? 'audit.job.actualHint' : 'audit.job.planHint')}
    >
      <Button
        look="pale"
        icon="share-outline"
        label={t('audit.sharePdf')}
        onPress={() => sharePdf(name, (desk) => jobPaper(job, surroundings, desk))}
      />
    </Panel>
  );
}
