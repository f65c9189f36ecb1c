import { useTranslation } from 'react-i18next';
import type { RateUnit } from '../../../domain/units';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { ErrorText } from '../../components/Labelled';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { TextBox } from '../../components/TextBox';
import { useFormat } from '../../hooks/useFormat';
import { CoverageNotice } from './CoverageNotice';
import { FieldChoice, ReasonPanel, UnitChoice } from './FormParts';
import { RatesPanel } from './RatesPanel';
import { targetsOf } from './targets';
import { useAttachForm, type AttachProps } from './useAttachForm';

const UNUSED = 'unused';

/** Says which field a picked file is for, and what each of its rate columns means. */
export function AttachForm(props: AttachProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { job, fields, picked } = props;
  const targets = targetsOf(job, t, format);
  const form = useAttachForm(props, targets);
  const { values, set, field, lacks } = form;
  const tasks = picked.preview?.tasks ?? [];

  return (
    <Page
      title={t('precision.attach')}
      footer={<Button fill icon="checkmark" label={t('common.save')} onPress={form.save} />}
    >
      <Panel icon="document-outline" title={t('precision.file')} hint={picked.file.name}>
        <TextBox label={t('common.name')} value={values.name} onChange={(name) => set({ name })} />
        <FieldChoice fields={fields} value={field.id} onChange={(fieldId) => set({ fieldId })} />
        {tasks.length > 1 && (
          <Choice
            label={t('precision.task')}
            options={tasks.map(({ name }, index) => ({ value: String(index), label: name }))}
            value={String(values.task)}
            onChange={(task) => set({ task: Number(task), uses: {} })}
          />
        )}
      </Panel>
      <CoverageNotice coverage={form.facts.coverage} field={field.name} />
      {!form.map && <Notice title={t('precision.untouched')} text={t('precision.untouchedText')} />}
      {form.map && !targets.length && <Notice title={t('precision.untouched')} text={t('precision.noProductsText')} />}
      {form.map && targets.length > 0 && (
        <Panel icon="list-outline" title={t('precision.columns')} hint={t('precision.columnsHint')}>
          {form.columns.map(({ column, name, min, max, statesUnit, unit, target, options }) => {
            const choose = (chosen: string, chosenUnit?: RateUnit) =>
              set({ uses: { ...values.uses, [column]: { target: chosen, unit: chosenUnit } } });
            const high = `${format.number(max)} ${statesUnit && unit ? format.unit(unit) : ''}`.trim();
            return (
              <Stack key={column} gap="sm">
                <Choice
                  label={name || t('precision.product')}
                  hint={t('precision.range', { low: format.number(min), high })}
                  options={[...options, { value: UNUSED, label: t('precision.notUsed') }]}
                  value={target?.value ?? UNUSED}
                  onChange={choose}
                />
                {target && !statesUnit && (
                  <UnitChoice
                    like={target.unit}
                    hint={t('precision.unitHint')}
                    error={lacks && !unit ? t('precision.unitRequired') : undefined}
                    value={unit}
                    onChange={(chosenUnit) => choose(target.value, chosenUnit)}
                  />
                )}
              </Stack>
            );
          })}
          {lacks?.product && <ErrorText text={t('precision.productRequired')} />}
          {lacks?.ownProducts && <ErrorText text={t('precision.productTwice')} />}
        </Panel>
      )}
      {form.used.map(({ index, rate }) => (
        <RatesPanel key={index} file={form.facts} column={rate} job={job} field={field} map={form.map} index={index} />
      ))}
      {form.needsReason && (
        <ReasonPanel
          value={values.reason}
          onChange={(reason) => set({ reason })}
          error={lacks?.reason ? t('precision.reasonRequired') : undefined}
        />
      )}
    </Page>
  );
}
