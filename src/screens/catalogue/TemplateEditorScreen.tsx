import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, Payload, Template } from '../../../domain/records';
import { stages } from '../../../domain/records/job';
import { MAX_TEMPLATE_LINES } from '../../../domain/records/template';
import { Blank } from '../../components/Blank';
import { Choice } from '../../components/Choice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { NumberBox, TextBox } from '../../components/TextBox';
import { Tick } from '../../components/Tick';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { SyncNotice } from '../sync/SyncNotice';
import { addLine, ProductLines } from './ProductLines';
import { ProductPicker } from './ProductPicker';
import { readRate } from './RateInput';
import { useRecordEditor } from './useRecordEditor';
import { useTemplateForm } from './useTemplateForm';

export type TemplateEditorParams = { templateId?: string; fromJobId?: string } | undefined;

/** Fields, dates, prices and reasons for going above a label belong to one job, and stay with it. */
const templateFrom = (job: Job | undefined): Payload<'template'> => ({
  name: job?.title ?? '',
  stage: job?.stage ?? 'recommendation',
  waterRateLha: job?.waterRateLha ?? null,
  notes: job?.notes ?? '',
  sharedWithOrg: false,
  lines: (job?.lines ?? []).map(({ productId, rate, unit, product }) => ({
    productId,
    rate,
    unit,
    productName: product?.name ?? '',
  })),
});

export function TemplateEditorScreen({ route: { params } }: ScreenProps<TemplateEditorParams>) {
  const { t } = useTranslation();
  const mayEdit = useFarm().can('editTemplates');
  const [opened] = useState(useTable('template').get(params?.templateId));
  const [job] = useState(useTable('job').get(params?.fromJobId));
  if (mayEdit && (opened || !params?.templateId))
    return <TemplateForm opened={opened} start={opened ?? templateFrom(job)} />;
  return (
    <Page title={t('catalogue.templates')}>
      <Blank icon="copy-outline" title={t(mayEdit ? 'common.gone' : 'catalogue.template.notAllowed')} />
    </Page>
  );
}

function TemplateForm({ opened, start }: { opened: Template | undefined; start: Payload<'template'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actor } = useFarm();
  const form = useTemplateForm(start);
  const { lines } = form.values;
  const colleague = opened?.authorId === actor.userId ? undefined : opened?.authorName;

  return (
    <Page {...useRecordEditor('template', opened, form)}>
      {opened && <SyncNotice recordId={opened.id} />}
      <Panel>
        <TextBox label={t('common.name')} {...form.bind('name')} />
        <Choice
          label={t('catalogue.template.stage')}
          options={stages.map((value) => ({ value, label: t(`common.stages.${value}`) }))}
          {...form.bind('stage')}
        />
        <Tick
          label={t('catalogue.template.share')}
          detail={colleague ? t('catalogue.template.sharedBy', { name: colleague }) : t('catalogue.template.shareHint')}
          disabled={!!colleague}
          {...form.bind('sharedWithOrg')}
        />
      </Panel>
      <Panel icon="flask-outline" title={t('catalogue.products')}>
        <ProductLines
          lines={lines}
          onChange={form.bind('lines').onChange}
          waterRateLha={form.waterRateLha}
          errorOf={(line) => (form.submitted ? readRate(format, line).error : undefined)}
        />
        {lines.length < MAX_TEMPLATE_LINES && (
          <ProductPicker onPick={(product) => form.set({ lines: addLine(lines, product) })} />
        )}
        <NumberBox label={t('tankMix.waterRate')} unit={format.unitOf('waterRate')} {...form.bind('water')} />
      </Panel>
      <Panel>
        <TextBox multiline label={t('catalogue.template.notes')} {...form.bind('notes')} />
      </Panel>
    </Page>
  );
}
