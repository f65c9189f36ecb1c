import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { schemas } from '../../../../domain/records/schemas';
import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { flash } from '../../../components/prompts';
import { useTable } from '../../../hooks/useFarm';
import { LabelChecksPanel } from '../../audit/LabelChecksPanel';
import { RestrictionNotice } from '../../audit/RestrictionNotice';
import { SprayRecordFields } from '../../audit/SprayRecordFields';
import { useLabelChecks } from '../../audit/useLabelChecks';
import { useSprayRecordForm, type SprayRecordForm } from '../../audit/useSprayRecordForm';
import { ResumedNotice, useKeptWhileTyping, useResumedValues } from '../unfinished/Resumable';
import { useSaveJob } from '../useSaveJob';
import { draftsOf } from './drafts';
import { FieldsSection } from './FieldsSection';
import { CorrectionSection, NotesSection } from './NotesSection';
import { PositionSection } from './PositionSection';
import { ProductsSection } from './ProductsSection';
import { DateDoneSection, ScheduleSection } from './ScheduleSection';
import { TypeSection } from './TypeSection';
import { useJobForm, type Intent } from './useJobForm';
import type { JobSource, JobValues } from './values';

interface Props {
  title: string;
  subtitle?: string;
  source: JobSource;
  /** Makes it the record of a plan: the type is settled, and the fields are chosen among these. */
  planFieldIds?: string[];
  notice?: ReactNode;
  onSaved(): void;
}

interface Kept {
  job: JobValues;
  spray: SprayRecordForm['values'] | undefined;
}

/** After the form has appeared, and before its user can have started on it. */
const LULL_MS = 100;

/** A module runs when it is first used, so the first save would otherwise wait for the schemas to be built. */
function loadSchemasSoon() {
  const timer = setTimeout(() => schemas.job, LULL_MS);
  return () => clearTimeout(timer);
}

/** The one form for writing any job, recording a plan's actuals and correcting an actual. It goes in a Resumable. */
export function JobForm({ title, subtitle, source, planFieldIds, notice, onSaved }: Props) {
  const { t } = useTranslation();
  const jobs = useTable('job');
  const { saveAll } = useSaveJob();
  const resumed = useResumedValues<Kept>();
  const form = useJobForm(source, resumed?.job);
  const { values, seasonId, date, isActual } = form;
  const { stage, fieldIds, assignments, appliedOn, limitReason } = values;
  const { id, parentJobId } = source;
  const [addingPhotos, setAddingPhotos] = useState(false);

  const parts = Object.fromEntries(form.parts.flatMap((part) => (part.coverage ? [[part.id, part.coverage]] : [])));
  const checks = useLabelChecks({ ...form.mix, id, parentJobId, stage, seasonId, fieldIds, limitReason, date, parts });
  const sprayed = isActual && values.lines.length > 0;
  const spray = useSprayRecordForm({ job: jobs.get(id) ?? form.parent, assignments, appliedOn, seasonId, fieldIds });
  const resumeSpray = useEffectEvent(() => resumed?.spray && spray.set(resumed.spray));
  useEffect(() => resumeSpray(), []);
  useEffect(() => loadSchemasSoon(), []);

  const kept: Kept = { job: values, spray: spray.changed ? spray.values : undefined };
  const label = [t(`common.stages.${stage}`), values.title || subtitle, form.parts[0]?.field?.name];
  const release = useKeptWhileTyping(kept, form.changed || spray.changed, label.filter(Boolean).join(' · '));

  async function save(intent: Intent) {
    const valid = [form.validate(intent), intent === 'draft' || checks.validate(), !sprayed || spray.validate()];
    if (valid.includes(false)) return;
    // A try that failed part way has already saved some of the fields.
    const unsaved = draftsOf(form, source, intent).filter((draft) => draft.id === values.id || !jobs.get(draft.id));
    const record = sprayed ? spray.read() : null;
    await saveAll(unsaved.map((draft) => ({ ...draft, spray: record })));
    release();
    flash(t(`jobs.saved.${form.submitted ? 'changes' : intent === 'draft' ? 'draft' : stage}`));
    onSaved();
  }

  const notes = <NotesSection form={form} adding={addingPhotos} onAdding={setAddingPhotos} />;
  const scouting = stage === 'observation';
  return (
    <Page
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {!form.submitted && (
            <Button
              fill
              look="pale"
              label={t('jobs.saveDraft')}
              disabled={addingPhotos}
              onPress={() => save('draft')}
            />
          )}
          <Button fill label={t('jobs.submit')} disabled={addingPhotos} onPress={() => save('submit')} />
        </>
      }
    >
      <ResumedNotice />
      {notice}
      {form.recorded && <CorrectionSection form={form} />}
      {!form.submitted && !planFieldIds && <TypeSection form={form} />}
      {isActual && <DateDoneSection form={form} />}
      {scouting && notes}
      <FieldsSection form={form} among={planFieldIds} />
      {!isActual && <RestrictionNotice fieldIds={fieldIds} entryOnly={scouting || values.lines.length > 0} />}
      {(!scouting || values.lines.length > 0 || !!values.water.text) && <ProductsSection form={form} />}
      <LabelChecksPanel checks={checks} onReason={(reason) => form.set({ limitReason: reason })} />
      {(scouting || !!values.location) && <PositionSection form={form} locate={scouting && !id} />}
      <ScheduleSection form={form} />
      {sprayed && <SprayRecordFields form={spray} />}
      {!scouting && notes}
    </Page>
  );
}
