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
import { highestFirst, useFigureOf, type Figure } from './useFigureOf';

/** A field as both the map and the list show it. */
export interface ComparedField extends MapField, Figure {
  field: Field;
  crop: string | null;
  colour: string;
  restriction: Restriction | undefined;
}

export interface Comparison {
  metric: Metric;
  /** By name whatever the metric, so that a map has only to recolour them. */
  rows: ComparedField[];
  loading: boolean;
  scale?: { min: number; max: number; low?: string; high?: string };
}

/** The season's fields, coloured by one figure. */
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
  const named = useMemo(() => [...fields.all()].sort(byName), [fields]);

  return useMemo(() => {
    const isShown = ({ id, status }: Field) => {
      const economics = figures?.economics.get(id);
      return withArchived || status !== 'archived' || (!!economics && countsInSeason(economics));
    };
    const shown = named
      .filter(isShown)
      .map((field) => ({ field, crop: cropIn(field, season?.id ?? field.seasonId), figure: figureOf(field) }));
    const valued = shown.filter(({ figure }) => figure.value !== null);
    const ranked = valued.map(({ figure }) => figure).sort(highestFirst);
    const [highest, lowest] = [ranked[0], ranked.at(-1)];
    const [min, max] = [lowest?.value ?? 0, highest?.value ?? 0];
    const uncropped = shown.some(({ crop }) => crop) ? NO_DATA_COLOUR : mapColours.field;

    const rows = shown.map(({ field, crop, figure: { value, text, otherText } }): ComparedField => {
      const { id, name, boundary, status } = field;
      const restriction = figures?.restrictions.get(id);
      const warning = !!restriction?.entry.until;
      const cropLine = status === 'active' ? (crop ?? undefined) : t(`common.statuses.${status}`);
      const wait = warning ? t('audit.noEntry') : restriction?.harvest.until && t('audit.noHarvest');
      const { colour, caption } =
        metric === 'crop'
          ? { colour: crop ? colourOfCrop(crop) : uncropped, caption: wait || cropLine }
          : { colour: colourFor(value, min, max), caption: text };
      return { id, name, boundary, field, crop, value, text, otherText, colour, caption, restriction, warning };
    });

    // Fields are ranked by weight, and bushels of different crops weigh differently.
    const units = new Set(metric === 'yield' ? valued.map(({ crop }) => yieldUnit(unitSystem, crop).tHa) : []);
    const [low, high] = units.size > 1 ? [show.yield(min, null), show.yield(max, null)] : [lowest?.text, highest?.text];
    return { metric, rows, loading: !figures, scale: highest && { min, max, low, high } };
  }, [metric, withArchived, named, season, figures, figureOf, colourOfCrop, unitSystem, show, t]);
}
