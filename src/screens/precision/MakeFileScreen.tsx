import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { GonePage } from '../../components/GonePage';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { TextBox } from '../../components/TextBox';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { FieldChoice, ReasonPanel, UnitChoice } from './FormParts';
import { RatesPanel } from './RatesPanel';
import { targetsOf } from './targets';
import { useMakeForm, type MakeProps } from './useMakeForm';
import { ZoneRatesPanel } from './ZoneRatesPanel';

export function MakeFileScreen({ route }: ScreenProps<{ jobId: string }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const job = useTable('job').get(route.params.jobId);
  const [field, ...otherFields] = useTable('field').pick(job?.fieldIds ?? []);
  if (!job) return <GonePage title={t('precision.make')} />;
  const [target, ...otherTargets] = targetsOf(job, t, format);
  if (field && target)
    return <MakeFile job={job} fields={[field, ...otherFields]} targets={[target, ...otherTargets]} />;
  return (
    <Page title={t('precision.make')}>
      <Blank icon="flask-outline" title={t('precision.nothingToVary')} text={t('precision.nothingToVaryText')} />
    </Page>
  );
}

function MakeFile(props: MakeProps) {
  const { t } = useTranslation();
  const { job, fields, targets } = props;
  const form = useMakeForm(props);
  const { set, field, target, column } = form;
  const sprayHint = t(target.meters.productId ? 'precision.injectionHint' : 'precision.tankMixHint');

  return (
    <Page
      title={t('precision.make')}
      footer={
        <Button fill icon="checkmark" label={t('common.save')} disabled={!form.rows.length} onPress={form.save} />
      }
    >
      <Panel icon="options-outline" title={t('precision.whatAndWhere')}>
        <FieldChoice
          fields={fields}
          value={field.id}
          onChange={(fieldId) => set({ fieldId, layerId: null, measure: null })}
        />
        <Choice
          label={t('precision.product')}
          hint={job.waterRateLha ? sprayHint : undefined}
          options={targets}
          value={target.value}
          onChange={(value) => value !== target.value && set({ target: value, unit: null, rates: {} })}
        />
        <UnitChoice like={target.unit} value={form.unit} onChange={(unit) => set({ unit })} />
        <TextBox label={t('common.name')} value={form.name} onChange={(name) => set({ name })} />
      </Panel>
      <ZoneRatesPanel form={form} />
      {column && <RatesPanel file={form.file} column={column} job={job} field={field} />}
      {form.needsReason && (
        <ReasonPanel value={form.values.reason} onChange={(reason) => set({ reason })} error={form.reasonError} />
      )}
    </Page>
  );
}
