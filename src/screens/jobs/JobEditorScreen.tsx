import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { checkRate } from '../../../domain/jobs/rate-check';
import type { Payload } from '../../../domain/records';
import { stages } from '../../../domain/records/job';
import { abilityToWrite } from '../../../domain/rules/job';
import { byName } from '../../../domain/search';
import { Button, IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { DateBox } from '../../components/DateBox';
import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { NumberBox, TextBox } from '../../components/TextBox';
import { toggled } from '../../components/Tick';
import { useFarm, useSeason, useTable } from '../../hooks/useFarm';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';

/** A job to edit, or what a new one starts with. */
export type JobEditorParams = { jobId?: string; start?: Partial<Payload<'job'>> };

const checkTones = { ok: 'success', below: 'warning', above: 'error', unknown: 'neutral' } as const;

export function JobEditorScreen({ route: { params } }: ScreenProps<JobEditorParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { newId } = useServices();
  const { can, save } = useFarm();
  const { season } = useSeason();
  const fields = useTable('field');
  const products = useTable('product');
  const job = useTable('job').get(params.jobId);
  const start = job ?? params.start;
  const readRate = (typed: string) => format.readNumber(typed, { required: true, positive: true });

  const form = useForm(
    {
      version: job?.version,
      stage: start?.stage ?? (can('recommend') ? 'recommendation' : 'observation'),
      title: start?.title ?? '',
      fieldIds: start?.fieldIds ?? [],
      dueDate: start?.dueDate ?? null,
      notes: start?.notes ?? '',
      lines: (start?.lines ?? []).map((line) => ({ ...line, rate: format.input(line.rate) })),
    },
    ({ lines }) => ({ lines: lines.map((line) => readRate(line.rate).error).find(Boolean) }),
  );
  const { stage, fieldIds, lines } = form.values;
  const release = useLeaveGuard(form.changed);
  const changeLine = (id: string, change: Partial<(typeof lines)[number]>) =>
    form.set({ lines: lines.map((line) => (line.id === id ? { ...line, ...change } : line)) });
  const options = (records: readonly { id: string; name: string }[]) =>
    [...records].sort(byName).map(({ id, name }) => ({ value: id, label: name }));

  function addLine(productId: string) {
    const unit = products.get(productId)?.unit ?? 'L/ha';
    const blank = {
      rate: '',
      costPerUnit: null,
      costUnit: null,
      overrideReason: '',
      overriddenBy: null,
      product: null,
      rateCheck: 'unknown',
    } as const;
    form.set({ lines: [...lines, { ...blank, id: newId(), productId, unit }] });
  }

  async function saveAs(status: 'draft' | 'todo') {
    if (!form.validate()) return;
    const typed = lines.map((line) => ({ ...line, rate: Number(readRate(line.rate).value) }));
    await save('job', {
      ...params.start,
      ...form.values,
      id: job?.id,
      seasonId: start?.seasonId ?? season?.id,
      status,
      lines: typed,
    });
    release();
    navigation.goBack();
  }

  return (
    <Page
      title={job ? t('jobs.edit') : t('jobs.new')}
      footer={
        <>
          {(!job || job.status === 'draft') && (
            <Button fill look="pale" label={t('jobs.saveDraft')} onPress={() => saveAs('draft')} />
          )}
          <Button fill label={t('jobs.submit')} onPress={() => saveAs('todo')} />
        </>
      }
    >
      <Panel>
        <Row wrap>
          {stages
            .filter((value) => can(abilityToWrite[value]))
            .map((value) => (
              <Chip
                key={value}
                role="radio"
                label={t(`common.stages.${value}`)}
                chosen={value === stage}
                onPress={() => form.set({ stage: value })}
              />
            ))}
        </Row>
        <TextBox label={t('jobs.title')} {...form.bind('title')} />
        <Choice
          label={t('jobs.addField')}
          searchable
          options={options(fields.all())}
          value={null}
          onChange={(id) => form.set({ fieldIds: toggled(fieldIds, id) })}
        />
        <Row wrap>
          {fields.pick(fieldIds).map(({ id, name }) => (
            <Chip key={id} label={name} chosen onPress={() => form.set({ fieldIds: toggled(fieldIds, id) })} />
          ))}
        </Row>
      </Panel>
      {lines.map((line) => {
        const product = products.get(line.productId);
        const { value, error } = readRate(line.rate);
        const check = value === null ? undefined : checkRate({ rate: value, unit: line.unit }, product);
        const remove = () => form.set({ lines: lines.filter((other) => other !== line) });
        return (
          <Panel
            key={line.id}
            icon="flask-outline"
            title={product?.name ?? line.product?.name}
            aside={<IconButton icon="trash-outline" label={t('common.remove')} onPress={remove} />}
          >
            <NumberBox
              label={t('jobs.rate')}
              unit={format.unit(line.unit)}
              value={line.rate}
              error={form.submitted ? error : undefined}
              onChange={(rate) => changeLine(line.id, { rate, overrideReason: '' })}
            />
            {check && <Pill label={t(`jobs.checks.${check}`)} tone={checkTones[check]} />}
            {check === 'above' && (
              <TextBox
                label={t('jobs.reason')}
                value={line.overrideReason}
                onChange={(overrideReason) => changeLine(line.id, { overrideReason })}
              />
            )}
          </Panel>
        );
      })}
      <Panel>
        <Choice
          label={t('jobs.addProduct')}
          searchable
          options={options(products.all())}
          value={null}
          onChange={addLine}
        />
        <DateBox label={t('jobs.due')} optional {...form.bind('dueDate')} />
        <TextBox label={t('jobs.notes')} multiline {...form.bind('notes')} />
      </Panel>
    </Page>
  );
}
