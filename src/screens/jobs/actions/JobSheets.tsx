import type { Dispatch, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../../domain/limits';
import type { Job } from '../../../../domain/records';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListCard';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextBox } from '../../../components/TextBox';
import { useAction } from '../../../hooks/useAction';
import { useFarm, useOpenChains } from '../../../hooks/useFarm';
import { useForm } from '../../../hooks/useForm';
import { jobTitle } from '../JobCard';
import { useJobActions, type JobAction, type JobSheet } from './useJobActions';

interface Props {
  job: Job;
  onChange: Dispatch<SetStateAction<JobSheet | null>>;
}

const actionTones = { next: 'primary', other: 'neutral', danger: 'error' } as const;

/** A job's menu, or the question of why it is cancelled. Both use one Sheet, as iOS cannot swap one for another. */
export function JobSheets({ sheet, onChange }: { sheet: JobSheet | null; onChange: Props['onChange'] }) {
  const { t } = useTranslation();
  const job = useOpenChains().get(sheet?.jobId);
  if (!sheet || !job) return null;
  const Content = sheet.kind === 'menu' ? Menu : Cancellation;
  return (
    <Sheet title={jobTitle(t, job)} onClose={() => onChange(null)}>
      <Content job={job} onChange={onChange} />
    </Sheet>
  );
}

function Menu({ job, onChange }: Props) {
  const [choose] = useAction(async (action: JobAction) => {
    try {
      await action.run();
    } finally {
      onChange((sheet) => (sheet?.kind === 'menu' ? null : sheet));
    }
  });
  return useJobActions(job, onChange).map((action) => (
    <ListRow
      key={action.label}
      title={action.label}
      icon={action.icon}
      tone={actionTones[action.kind]}
      onPress={() => choose(action)}
    />
  ));
}

function Cancellation({ job, onChange }: Props) {
  const { t } = useTranslation();
  const { save } = useFarm();
  const kind = job.stage === 'actual' ? 'void' : 'cancel';
  const form = useForm({ reason: '' }, ({ reason }) => ({
    reason: kind === 'void' && !reason.trim() && t('common.required'),
  }));

  async function confirm() {
    if (!form.validate()) return;
    await save('job', { id: job.id, status: 'cancelled', cancelReason: form.values.reason });
    onChange(null);
  }

  return (
    <>
      <Text colour="soft">{t(`jobs.${kind}.text`)}</Text>
      <TextBox label={t(`jobs.${kind}.reason`)} multiline maxLength={limits.textLength} {...form.bind('reason')} />
      <Row wrap align="stretch">
        <Button fill look="pale" label={t('jobs.keep')} onPress={() => onChange(null)} />
        <Button fill look="danger" label={t(`jobs.actions.${kind}`)} onPress={confirm} />
      </Row>
    </>
  );
}
