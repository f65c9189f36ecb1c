import { useTranslation } from 'react-i18next';
import type { Season } from '../../../domain/records';
import type { LayerKind } from '../../../domain/records/layer';
import { limits } from '../../../domain/limits';
import { Choice } from '../../components/Choice';
import { DateBox } from '../../components/DateBox';
import { TextBox } from '../../components/TextBox';
import { useSeason } from '../../hooks/useFarm';

/** What a user says about a layer, as a form holds it. */
export interface LayerLabel {
  name: string;
  capturedOn: string | null;
  seasonId: string | null;
}

const NO_SEASON = 'none';

export const seasonIdOn = (seasons: readonly Season[], date: string) =>
  seasons.find(({ startDate, endDate }) => startDate <= date && date <= endDate)?.id ?? null;

interface Props {
  kind: LayerKind;
  value: LayerLabel;
  onChange(change: Partial<LayerLabel>): void;
  dateHint?: string;
  dateError?: string;
}

export function LayerLabelFields({ kind, value, onChange, dateHint, dateError }: Props) {
  const { t } = useTranslation();
  const { seasons } = useSeason();
  // A layer with no season of its own counts in the one that holds its date.
  const byDate = value.capturedOn && seasonIdOn(seasons, value.capturedOn);
  const seasonId = value.seasonId ?? byDate;
  const options = seasons.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <TextBox
        label={t('common.name')}
        placeholder={t(`layers.kinds.${kind}`)}
        maxLength={limits.nameLength}
        value={value.name}
        onChange={(name) => onChange({ name })}
      />
      <DateBox
        label={t(`layers.capturedOn.${kind}`)}
        hint={dateHint}
        error={dateError}
        value={value.capturedOn}
        onChange={(capturedOn) => onChange({ capturedOn, seasonId: capturedOn && seasonIdOn(seasons, capturedOn) })}
      />
      <Choice
        label={t('layers.season')}
        hint={!seasonId && kind === 'yield' ? t('layers.noSeasonHint') : undefined}
        options={byDate ? options : [...options, { value: NO_SEASON, label: t('layers.noSeason') }]}
        value={seasonId || NO_SEASON}
        onChange={(id) => onChange({ seasonId: id === NO_SEASON ? null : id })}
      />
    </>
  );
}
