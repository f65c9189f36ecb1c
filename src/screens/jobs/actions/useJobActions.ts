import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { actionsOn } from '../../../../domain/jobs/actions';
import { openFieldIds } from '../../../../domain/jobs/chain';
import { actualFrom, copyOf, recommendationFrom, workOrderFrom, type JobStart } from '../../../../domain/jobs/steps';
import type { Job } from '../../../../domain/records';
import type { IconName } from '../../../components/Icon';
import { ask, flash } from '../../../components/prompts';
import { useFarm } from '../../../hooks/useFarm';
import type strings from '../../../i18n/en/jobs.json';
import { useChain } from '../chainOf';
import { useSaveJob } from '../useSaveJob';

export interface JobSheet {
  kind: 'menu' | 'cancel';
  jobId: string;
}

export interface JobAction {
  /** `next` moves the job along; `danger` ends it. */
  kind: 'next' | 'other' | 'danger';
  label: string;
  icon: IconName;
  run(): unknown;
}

/** What the user may do with a job, the likeliest first. */
export function useJobActions(job: Job, openSheet: (sheet: JobSheet) => void): JobAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onDetail = useRoute().name === 'JobDetail';
  const { actor, can, remove } = useFarm();
  const { save, saveAll } = useSaveJob();
  const chain = useChain(job);
  const may = actionsOn(job, chain, actor);
  const jobId = job.id;
  const edit = () => navigation.navigate('JobEditor', { jobId });
  const startJob = (start: JobStart) => navigation.navigate('JobEditor', { start });
  const saveTemplate = () => navigation.navigate('TemplateEditor', { fromJobId: jobId });
  const askWhy = () => openSheet({ kind: 'cancel', jobId });

  async function approve() {
    const order = await save(workOrderFrom(job)).catch((error: unknown) => {
      // A label may have changed since, and the editor is where a reason can be given.
      startJob(workOrderFrom(job));
      throw error;
    });
    flash(t('jobs.saved.work_order'));
    if (onDetail) navigation.dispatch(StackActions.replace('JobDetail', { jobId: order.id }));
  }

  async function markDone() {
    if (job.lines.length) return navigation.navigate('RecordActual', { jobId });
    const fieldIds = openFieldIds(job, chain);
    const question = { title: t('jobs.tickOff.title'), text: t('jobs.tickOff.text', { count: fieldIds.length }) };
    if (!(await ask({ ...question, icon: 'checkmark-done-outline', confirm: t('jobs.actions.markDone') }))) return;
    await saveAll(fieldIds.map((fieldId) => actualFrom(job, fieldId)));
    flash(t('jobs.tickOff.done'));
  }

  async function deleteDraft() {
    const question = { title: t('jobs.deleteDraft.title'), text: t('jobs.deleteDraft.text') };
    if (!(await ask({ ...question, confirm: t('common.delete'), destructive: true }))) return;
    await remove('job', jobId);
    if (onDetail) navigation.goBack();
  }

  const action = (kind: JobAction['kind'], name: keyof typeof strings.actions, icon: IconName, run: () => unknown) => ({
    kind,
    label: t(`jobs.actions.${name}`),
    icon,
    run,
  });
  const draft = job.status === 'draft';
  return [
    may.edit && draft && action('next', 'finishDraft', 'create-outline', edit),
    may.approve && action('next', 'approve', 'clipboard-outline', approve),
    may.record && action('next', 'markDone', 'checkmark-done-outline', markDone),
    may.recommend && action('next', 'recommend', 'bulb-outline', () => startJob(recommendationFrom(job))),
    may.close && action('next', 'markDone', 'checkmark-done-outline', () => save({ id: jobId, status: 'done' })),
    may.edit && !draft && action('other', job.stage === 'actual' ? 'correct' : 'edit', 'create-outline', edit),
    may.duplicate && action('other', 'duplicate', 'copy-outline', () => startJob(copyOf(job))),
    can('editTemplates') && job.lines.length > 0 && action('other', 'template', 'bookmark-outline', saveTemplate),
    may.cancel && action('danger', 'cancel', 'close-circle-outline', askWhy),
    may.void && action('danger', 'void', 'close-circle-outline', askWhy),
    may.delete && action('danger', 'delete', 'trash-outline', deleteDraft),
  ].filter((entry) => entry !== false);
}
