import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { finishedFieldIds, isPlan, liveWorkOrder } from '../../../domain/jobs/chain';
import { actualFrom, workOrderFrom } from '../../../domain/jobs/steps';
import { mayEditJob } from '../../../domain/rules/job';
import { chainTag } from '../../../domain/rules/job-tags';
import { Blank } from '../../components/Blank';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListCard';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Pill, SyncPill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { SyncNotice } from '../sync/SyncNotice';
import { jobTitle, stageLooks } from './JobCard';

export function JobDetailScreen({ route }: ScreenProps<{ jobId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { actor, can, save } = useFarm();
  const jobs = useTable('job');
  const fields = useTable('field');
  const job = jobs.get(route.params.jobId);
  if (!job) {
    return (
      <Page title={t('sync.entities.job')}>
        <Blank icon="help-outline" tone="neutral" title={t('common.gone')} />
      </Page>
    );
  }

  const chain = jobs.tagged(chainTag(job.chainId ?? job.id));
  const open = isPlan(job) && job.status === 'todo' && (liveWorkOrder(chain) ?? job).id === job.id;
  const approve = async () =>
    navigation.dispatch(StackActions.replace('JobDetail', { jobId: (await save('job', workOrderFrom(job))).id }));

  return (
    <Page
      title={jobTitle(t, job)}
      actions={
        mayEditJob(actor, job) && (
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
          />
        )
      }
      footer={
        open &&
        job.stage === 'recommendation' &&
        can('issueWorkOrders') && <Button fill label={t('jobs.approve')} onPress={approve} />
      }
    >
      <Row wrap>
        <Pill label={t(`common.stages.${job.stage}`)} {...stageLooks[job.stage]} />
        <Pill label={t(`common.statuses.${job.status}`)} />
        <SyncPill state={jobs.syncState(job.id)} />
      </Row>
      <SyncNotice recordId={job.id} />
      <Panel icon="map-outline" title={t('jobs.fields')}>
        {fields.pick(job.fieldIds).map((field) => (
          <ListRow key={field.id} title={field.name} subtitle={format.area(field.areaHa)}>
            {open && !finishedFieldIds(chain).has(field.id) && (
              <Button look="pale" label={t('jobs.convert')} onPress={() => save('job', actualFrom(job, field.id))} />
            )}
          </ListRow>
        ))}
      </Panel>
      <Panel icon="flask-outline" title={t('jobs.products')}>
        {job.lines.map((line) => (
          <ListRow
            key={line.id}
            title={line.product?.name ?? ''}
            subtitle={`${format.rate(line)} · ${t(`jobs.checks.${line.rateCheck}`)}`}
          />
        ))}
      </Panel>
      {!!job.notes && (
        <Panel icon="document-text-outline" title={t('jobs.notes')}>
          <Text>{job.notes}</Text>
        </Panel>
      )}
    </Page>
  );
}
