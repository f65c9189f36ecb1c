import { useTranslation } from 'react-i18next';
import { liveWorkOrder } from '../../../../domain/jobs/chain';
import type { Job } from '../../../../domain/records';
import { Fact } from '../../../components/Fact';
import { Row } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useTable } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { PhotoGrid } from '../../scouting/PhotoGrid';
import { stageLooks } from '../looks';
import { useOpenJob } from '../useOpenJob';

/** The top bar has room for about this many characters on a phone. */
const TITLE_THAT_FITS = 28;

const namesOf = (records: { name: string }[]) => [...new Set(records)].map(({ name }) => name).join(', ');

/** What was written, by whom, for when and for whom. */
export function SummaryPanel({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const operators = useTable('operator').pick(job.assignments.flatMap(({ operatorId }) => operatorId ?? []));
  const assets = useTable('asset').pick(job.assignments.flatMap(({ assetId }) => assetId ?? []));
  const season = useTable('season').get(job.seasonId);
  const facts = [
    { label: t('jobs.due'), value: job.dueDate && format.date(job.dueDate) },
    { label: t('jobs.appliedOn'), value: job.appliedOn && format.date(job.appliedOn) },
    { label: t('jobs.treatedArea'), value: job.treatedAreaHa && format.area(job.treatedAreaHa) },
    { label: t('jobs.season'), value: season?.name },
    { label: t('jobs.operator.title'), value: namesOf(operators) },
    { label: t('jobs.asset.title'), value: namesOf(assets) },
    { label: t('jobs.author'), value: job.authorName },
  ];
  return (
    <Panel>
      {job.title.length > TITLE_THAT_FITS && <Text kind="heading">{job.title}</Text>}
      {!!job.notes && <Text selectable>{job.notes}</Text>}
      <PhotoGrid photoKeys={job.photoKeys} />
      <Row wrap gap="md">
        {facts.map(({ label, value }) => !!value && <Fact half key={label} label={label} value={value} />)}
      </Row>
    </Panel>
  );
}

/** Why a job was cancelled, and the job that has taken its place. */
export function Outcome({ job, chain }: { job: Job; chain: Job[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openJob = useOpenJob();
  const replacement = chain.find(({ id }) => id === job.replacedBy);
  const successor = replacement ?? (job.stage === 'recommendation' ? liveWorkOrder(chain) : undefined);
  return (
    <>
      {!!job.cancelReason && <Notice tone="warning" title={t('jobs.detail.reason')} text={job.cancelReason} />}
      {successor && (
        <ListCard
          {...stageLooks[successor.stage]}
          title={replacement ? t('jobs.detail.replaced') : t('jobs.detail.ordered')}
          subtitle={`${successor.authorName} · ${format.dateTime(successor.createdAt)}`}
          onPress={() => openJob(successor.id)}
        />
      )}
    </>
  );
}
