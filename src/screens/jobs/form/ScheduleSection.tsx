import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { seasonOn } from '../../../../domain/jobs/season';
import { Choice } from '../../../components/Choice';
import { DateBox } from '../../../components/DateBox';
import { Panel } from '../../../components/Panel';
import { useSeason } from '../../../hooks/useFarm';
import { AssignmentPicker } from './AssignmentPicker';
import { sameDetails, type JobDetails } from './details';

export const ScheduleSection = memo(function ScheduleSection({
  form: { date, seasonId, errors, values, isActual, set },
}: {
  form: JobDetails;
}) {
  const { t } = useTranslation();
  const { seasons } = useSeason();
  const season = seasons.find(({ id }) => id === seasonId);
  const ofDate = date ? seasonOn(date, seasons, season) : season;
  const assigned = {
    value: values.assignments,
    onChange: (assignments: typeof values.assignments) => set({ assignments }),
  };

  return (
    <Panel icon="calendar-outline" title={t('jobs.schedule')}>
      {!isActual && <DateBox optional label={t('jobs.due')} value={date} onChange={(dueDate) => set({ dueDate })} />}
      {seasons.length !== 1 && (
        <Choice
          label={t('jobs.season')}
          hint={ofDate && ofDate !== season ? t('jobs.otherSeason', { name: ofDate.name }) : undefined}
          options={seasons.map(({ id, name }) => ({ value: id, label: name }))}
          value={seasonId}
          error={errors.season}
          onChange={(id) => set({ seasonId: id })}
        />
      )}
      <AssignmentPicker entity="operator" {...assigned} />
      {(values.stage !== 'observation' || values.assignments.some(({ assetId }) => assetId)) && (
        <AssignmentPicker entity="asset" {...assigned} />
      )}
    </Panel>
  );
}, sameDetails);

/** An actual's date heads its form, as yesterday's work is so often written up today. */
export function DateDoneSection({ form: { date, errors, set } }: { form: JobDetails }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <DateBox
        label={t('jobs.appliedOn')}
        value={date}
        error={errors.date}
        onChange={(appliedOn) => set({ appliedOn })}
      />
    </Panel>
  );
}
