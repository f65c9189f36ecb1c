import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fold } from '../../../../domain/search';
import { carriedCrops, currentSeason, firstSeason, followingSeason } from '../../../../domain/seasons';
import { Choice } from '../../../components/Choice';
import { DateBox } from '../../../components/DateBox';
import { TextBox } from '../../../components/TextBox';
import { Tick } from '../../../components/Tick';
import { useFarm, useSeason, useTable, useToday } from '../../../hooks/useFarm';
import { useForm } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { SetupList, type EditorProps } from './SetupList';
import { SetupSheet } from './SetupSheet';

export function SeasonsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const current = currentSeason(useTable('season').all(), useToday());
  return (
    <SetupList
      entity="season"
      icon="calendar-outline"
      ability="manageSeasons"
      order={(a, b) => b.startDate.localeCompare(a.startDate)}
      describe={({ id, startDate, endDate }) => ({
        details: [`${format.date(startDate)} – ${format.date(endDate)}`],
        pill: id === current?.id && { tone: 'success', label: t('farm.season.current') },
      })}
      Editor={SeasonEditor}
    />
  );
}

interface Values {
  name: string;
  startDate: string | null;
  endDate: string | null;
  /** The season whose crops are carried forward. */
  sourceId: string | null;
}

function SeasonEditor({ record, onClose }: EditorProps<'season'>) {
  const { t } = useTranslation();
  const { save, saveAll } = useFarm();
  const { workspace } = useSession();
  const { newId } = useServices();
  const today = useToday();
  const fields = useTable('field').all();
  // Fixed now, so that saving again after a failure does not add a second season.
  const [id] = useState(() => record?.id ?? newId());
  const others = useSeason().seasons.filter((season) => season.id !== id);
  const start = record ?? (others[0] ? followingSeason(others[0]) : firstSeason(today));
  const isTaken = (name: string) => name !== record?.name && others.some((other) => fold(other.name) === fold(name));
  const form = useForm<Values>(
    { name: start.name, startDate: start.startDate, endDate: start.endDate, sourceId: null },
    ({ name, startDate, endDate }) => ({
      name: name.trim() ? isTaken(name) && t('farm.season.taken') : t('common.required'),
      startDate: !startDate && t('common.required'),
      endDate: endDate ? !!startDate && endDate < startDate && t('farm.season.backwards') : t('common.required'),
    }),
  );
  const { name, startDate, endDate, sourceId } = form.values;
  const sources = record ? [] : others.filter((season) => carriedCrops(fields, season.id, id).length);
  const carried = sourceId ? carriedCrops(fields, sourceId, id) : [];

  async function submit() {
    if (!startDate || !endDate) return;
    // One batch with the season, whose own sync would otherwise redraw the map after every few fields.
    await workspace.batch(async () => {
      await save('season', { id, version: record?.version, name: name.trim(), startDate, endDate });
      await saveAll('field', carried);
    });
  }

  return (
    <SetupSheet entity="season" record={record} form={form} onSubmit={submit} onClose={onClose}>
      <TextBox label={t('common.name')} {...form.bind('name')} />
      <DateBox label={t('farm.season.start')} {...form.bind('startDate')} />
      <DateBox label={t('farm.season.end')} {...form.bind('endDate')} />
      {sources.length > 0 && (
        <Tick
          label={t('farm.season.carry')}
          detail={t('farm.season.carryDetail')}
          value={!!sourceId}
          onChange={(carry) => form.set({ sourceId: (carry && sources[0]?.id) || null })}
        />
      )}
      {!!sourceId && (
        <Choice
          label={t('farm.season.carryFrom')}
          hint={t('farm.season.carryCount', { count: carried.length })}
          options={sources.map((season) => ({ value: season.id, label: season.name }))}
          {...form.bind('sourceId')}
        />
      )}
    </SetupSheet>
  );
}
