import { useTranslation } from 'react-i18next';
import { limits } from '../../../../domain/limits';
import { Panel } from '../../../components/Panel';
import { TextBox } from '../../../components/TextBox';
import { PhotoInput } from '../../scouting/PhotoInput';
import type { JobFormState } from './useJobForm';

interface Props {
  form: JobFormState;
  adding: boolean;
  onAdding(adding: boolean): void;
}

export function NotesSection({ form: { values, errors, set }, ...photos }: Props) {
  const { t } = useTranslation();
  return (
    <Panel icon="document-text-outline" title={t('jobs.notesAndPhotos')}>
      <TextBox label={t('jobs.title')} value={values.title} error={errors.title} onChange={(title) => set({ title })} />
      <TextBox
        multiline
        label={t('jobs.notes')}
        value={values.notes}
        error={errors.notes}
        onChange={(notes) => set({ notes })}
      />
      <PhotoInput value={values.photoKeys} onChange={(photoKeys) => set({ photoKeys })} {...photos} />
    </Panel>
  );
}

export function CorrectionSection({ form: { values, errors, set } }: { form: JobFormState }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <TextBox
        label={t('jobs.correctionReason')}
        hint={t('jobs.correctionHint')}
        maxLength={limits.textLength}
        value={values.correctionReason}
        error={errors.correction}
        onChange={(correctionReason) => set({ correctionReason })}
      />
    </Panel>
  );
}
