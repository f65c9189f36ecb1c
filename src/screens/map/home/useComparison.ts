import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { colourFor, NO_DATA_COLOUR } from '../../../../domain/colour-scale';
import { countsInSeason } from '../../../../domain/money/economics';
import { yieldUnit } from '../../../../domain/money/yield';
import type { Field } from '../../../../domain/records';
import { byName } from '../../../../domain/search';
import { cropIn } from '../../../../domain/seasons';
import type { Restriction } from '../../../../domain/spray/restrictions';
import { useSeason, useTable } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { useEconomicsFormat } from '../../economics/useEconomicsFormat';
import { mapColours } from '../map-theme';
import type { MapField } from '../scene/types';
import { cropColours } from './crop-colours';
import type { Figures } from './FarmFigures';
import type { Basis, Metric } from './metrics';
import { useFigureOf, type Figure } from './useFigureOf';

/** A field as both the map and the list show it. */
export interface ComparedField extends MapField, Figure {
  field: Field;
  crop: string | null;
  colour: string;
  restriction: Restriction | undefined;
}

export interface Comparison {
  metric: Metric;
  /** Highest first, then those with no figure by name. */
  rows: ComparedField[];
  loading: boolean;
  scale?: { min: number; max: number; low?: string; high?: string };
}

/** The season's fields, coloured and ranked by one figure. */
export function useComparison(
  figures: Figures | undefined,
  metric: Metric,
  basis: Basis,
  withArchived: boolean,
): Comparison {
  const { t } = useTranslation();
  const { unitSystem } = useFormat();
  const show = useEconomicsFormat();
  const fields = useTable('field');
  const { season } = useSeason();
  const figureOf = useFigureOf(figures, metric, basis);
  const colourOfCrop = useMemo(() => cropColours(fields.all()), [fields]);

  return useMemo(() => {
    const isShown = ({ id, status }: Field) => {
      const economics = figures?.economics.get(id);
      return withArchived || status !== 'archived' || (!!economics && countsInSeason(economics));
    };
    const ranked = fields
      .all()
      .filter(isShown)
      .map((field) => ({ field, crop: cropIn(field, season?.id ?? field.seasonId), ...figureOf(field) }))
      .sort((a, b) => (b.value ?? -Infinity) - (a.value ?? -Infinity) || byName(a.field, b.field));
    const valued = ranked.filter(({ value }) => value !== null);
    const [highest, lowest] = [valued[0], valued.at(-1)];
    const [min, max] = [lowest?.value ?? 0, highest?.value ?? 0];
    const uncropped = ranked.some(({ crop }) => crop) ? NO_DATA_COLOUR : mapColours.field;

    const rows = ranked.map((row): ComparedField => {
      const { id, name, boundary, status } = row.field;
      const restriction = figures?.restrictions.get(id);
      const warning = !!restriction?.entry.until;
      const cropLine = status === 'active' ? (row.crop ?? undefined) : t(`common.statuses.${status}`);
      const wait = warning ? t('audit.noEntry') : restriction?.harvest.until && t('audit.noHarvest');
      const look =
        metric === 'crop'
          ? { colour: row.crop ? colourOfCrop(row.crop) : uncropped, caption: wait || cropLine }
          : { colour: colourFor(row.value, min, max), caption: row.text };
      return { ...row, ...look, id, name, boundary, restriction, warning };
    });

    // Fields are ranked by weight, and bushels of different crops weigh differently.
    const units = new Set(metric === 'yield' ? valued.map(({ crop }) => yieldUnit(unitSystem, crop).tHa) : []);
    const [low, high] = units.size > 1 ? [show.yield(min, null), show.yield(max, null)] : [lowest?.text, highest?.text];
    return { metric, rows, loading: !figures, scale: highest && { min, max, low, high } };
  }, [metric, withArchived, fields, season, figures, figureOf, colourOfCrop, unitSystem, show, t]);
}
