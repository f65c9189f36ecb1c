import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  actualsOn,
  finishedFieldIds,
  isLive,
  isPlan,
  openFieldIds,
  remainingAreaHa,
} from '../../../../domain/jobs/chain';
import { totalAreaHa } from '../../../../domain/lists';
import type { Job } from '../../../../domain/records';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { ListRow } from '../../../components/ListCard';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useTable } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { FieldsMap } from '../../map/FieldsMap';
import { useNavigateTo } from '../../map/useNavigateTo';
import { MAP_HEIGHT, usePinsAt } from '../../scouting/PointMap';
import { Abridged } from '../Abridged';
import { fieldSummary } from '../fieldSummary';
import { useOpenJob } from '../useOpenJob';

interface Props {
  job: Job;
  chain: Job[];
  mayRecord: boolean;
}

/** Where a job is, and how far each of its fields has got. Those still to do come first. */
export function FieldsPanel({ job, chain, mayRecord }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const table = useTable('field');
  const fields = useMemo(() => table.pick(job.fieldIds), [table, job.fieldIds]);
  const pins = usePinsAt(job.location);
  const navigateTo = useNavigateTo();
  const [tapped, setTapped] = useState<string[]>();
  if (!job.fieldIds.length && !job.location) return null;

  const finished = finishedFieldIds(isPlan(job) ? chain : []);
  const done = job.fieldIds.filter((id) => finished.has(id));
  const ordered = [...job.fieldIds.filter((id) => !finished.has(id)), ...done];
  const [destination] = job.location && !tapped ? [] : table.pick(tapped ?? ordered);
  const open = new Set(mayRecord ? openFieldIds(job, chain) : []);
  const areaHa = totalAreaHa(fields);
  const progress = t('jobs.progress', { done: done.length, count: job.fieldIds.length });

  return (
    <Panel icon="map-outline" title={t('jobs.fields')} aside={areaHa > 0 && <Pill label={format.area(areaHa)} />}>
      {fields.length + pins.length > 0 && (
        <>
          <FieldsMap
            height={MAP_HEIGHT}
            fields={fields}
            pins={pins}
            chosenIds={tapped}
            onPressField={(id) => setTapped([id])}
          />
          <Button
            look="pale"
            icon="navigate-outline"
            label={
              destination && fields.length > 1 ? t('jobs.navigateTo', { name: destination.name }) : t('jobs.navigate')
            }
            onPress={() => navigateTo(destination ? { location: null, fieldIds: [destination.id] } : job)}
          />
        </>
      )}
      {isPlan(job) && isLive(job) && done.length > 0 && (
        <Stack gap="xs">
          <Text kind="label" colour="soft">
            {progress}
          </Text>
          <ProgressBar label={progress} fraction={done.length / job.fieldIds.length} />
        </Stack>
      )}
      <Abridged
        items={ordered}
        render={(id) => <FieldProgress key={id} fieldId={id} job={job} chain={chain} mayRecord={open.has(id)} />}
      />
    </Panel>
  );
}

function FieldProgress({ fieldId, job, chain, mayRecord }: Props & { fieldId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const openJob = useOpenJob();
  const field = useTable('field').get(fieldId);
  const name = field?.name ?? t('jobs.removedField');
  const actuals = isPlan(job) ? actualsOn(chain, fieldId) : [];
  const finish = actuals.find((actual) => !actual.moreToDo);
  const convert = () => navigation.navigate('RecordActual', { jobId: job.id, fieldIds: [fieldId] });
  const state = finish ? (
    <Pill
      tone="success"
      icon="checkmark"
      label={t('jobs.detail.doneOn', { date: format.date(finish.appliedOn ?? '') })}
    />
  ) : (
    field &&
    actuals.length > 0 && (
      <Pill tone="warning" label={t('jobs.detail.left', { area: format.area(remainingAreaHa(chain, field)) })} />
    )
  );

  return (
    <Stack role="group" aria-label={name}>
      <ListRow
        title={name}
        subtitle={field && fieldSummary(format, field, job.seasonId)}
        onPress={finish ? () => openJob(finish.id) : undefined}
        aside={mayRecord && <Button look="pale" label={t('jobs.convert')} onPress={convert} />}
      >
        {state}
      </ListRow>
    </Stack>
  );
}
