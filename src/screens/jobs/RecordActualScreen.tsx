import { StackActions, useNavigation } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openFieldIds } from '../../../domain/jobs/chain';
import { actualFrom } from '../../../domain/jobs/steps';
import type { ProductOf } from '../../../domain/prescriptions/doses';
import { linesFromPrescriptions, waterFromPrescriptions } from '../../../domain/prescriptions/prefill';
import type { ControllerFile, Job } from '../../../domain/records';
import { controllerFilesTag } from '../../../domain/rules/controller-file';
import { Notice } from '../../components/Notice';
import { useTable } from '../../hooks/useFarm';
import type { ScreenProps } from '../../navigation/types';
import { chainOf } from './chainOf';
import { JobForm } from './form/JobForm';
import { jobTitle } from './JobCard';
import { NothingToResume, Resumable } from './unfinished/Resumable';

/** A plan, and which of its fields to convert. With none named, that is all that are still to do. */
export type RecordActualParams = { jobId: string; fieldIds?: string[] };

/** A prescription gives each field rates of its own, so fields are recorded together only where their rates agree. */
function firstBatch(
  plan: Job,
  open: string[],
  wanted: string[],
  files: readonly ControllerFile[],
  productOf: ProductOf,
) {
  const mixOn = (fieldId: string) => ({
    lines: linesFromPrescriptions(plan, fieldId, files, productOf),
    waterRateLha: waterFromPrescriptions(plan, fieldId, files, productOf),
  });
  const [first = ''] = wanted;
  const mix = mixOn(first);
  const alike = [...new Set([...open, ...wanted])].filter((fieldId) => equal(mixOn(fieldId), mix));
  return {
    source: { ...actualFrom(plan, first), ...mix, fieldIds: wanted.filter((id) => alike.includes(id)) },
    alike,
    later: wanted.filter((id) => !alike.includes(id)),
    prescribed: !equal(mix, { lines: plan.lines, waterRateLha: plan.waterRateLha }),
  };
}

export function RecordActualScreen({ route: { params } }: ScreenProps<RecordActualParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = useTable('job');
  const files = useTable('controllerFile');
  const products = useTable('product');
  // Fixed when the screen opens: work that was done stands, whatever becomes of its plan meanwhile.
  const [plan] = useState(jobs.get(params.jobId));
  const [batch] = useState(() => {
    const open = plan ? openFieldIds(plan, chainOf(jobs, plan)) : [];
    return (
      plan &&
      firstBatch(plan, open, params.fieldIds ?? open, files.tagged(controllerFilesTag(plan.id)), (id) =>
        products.get(id),
      )
    );
  });

  function moveOn() {
    if (!batch?.later.length) return navigation.goBack();
    navigation.dispatch(StackActions.replace('RecordActual', { jobId: params.jobId, fieldIds: batch.later }));
  }

  return (
    <Resumable>
      {plan && batch ? (
        <JobForm
          title={t('jobs.record.title')}
          subtitle={jobTitle(t, plan)}
          source={batch.source}
          planFieldIds={batch.alike}
          notice={
            <>
              {batch.prescribed && <Notice text={t('jobs.record.prescribed')} />}
              {batch.later.length > 0 && <Notice text={t('jobs.record.later', { count: batch.later.length })} />}
            </>
          }
          onSaved={moveOn}
        />
      ) : (
        <NothingToResume title={t('jobs.record.title')} />
      )}
    </Resumable>
  );
}
