import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { colourFor, NO_DATA_COLOUR } from '../../../../domain/colour-scale';
import { jobsDueByField } from '../../../../domain/jobs/todo';
import { countsInSeason, type FieldEconomics } from '../../../../domain/money/economics';
import { yieldUnit } from '../../../../domain/money/yield';
import type { Field } from '../../../../domain/records';
import { byName } from '../../../../domain/search';
import type { Restriction } from '../../../../domain/spray/restrictions';
import { useSeason, useTable, useToday } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { useRestrictions } from '../../audit/useRestrictions';
import { useEconomicsFormat } from '../../economics/useEconomicsFormat';
import { useFieldEconomics } from '../../economics/useFieldEconomics';
import { mapColours } from '../map-theme';
import type { MapField } from '../scene/types';
import { cropColours } from './crop-colours';
import type { Basis, Metric } from './metrics';

interface Figure {
  /** Null if it is not known. */
  value: number | null;
  text?: string;
  /** Money on the basis that was not chosen. */
  otherText?: string;
}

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
  scale?: { min: number; max: number; low?: string; high?: string };
}

function useFigures(metric: Metric, basis: Basis) {
  const { t } = useTranslation();
  const show = useEconomicsFormat();
  const jobs = useTable('job');
  const today = useToday();
  return useMemo((): ((economics: FieldEconomics) => Figure) => {
    if (metric === 'crop') return () => ({ value: null });
    if (metric === 'yield') {
      return ({ yieldTHa: value, crop }) => ({ value, text: value === null ? undefined : show.yield(value, crop) });
    }
    if (metric === 'jobsDue') {
      const due = jobsDueByField(jobs.counted(), today);
      return ({ field }) => {
        const count = due.get(field.id) ?? 0;
        return { value: count, text: t('map.dueCount', { count }) };
      };
    }
    const write = metric === 'costToDate' ? show.cost : show.margin;
    return ({ field, [metric]: sum }) => {
      if (!sum) return { value: null };
      const [perArea, total] = [write(sum, field.areaHa), write(sum)];
      // With no price at all, a cost is unknown, and must not be coloured as the cheapest.
      if (!sum.complete && !sum.amount) return { value: null, text: total };
      return basis === 'total'
        ? { value: sum.amount, text: total, otherText: perArea }
        : { value: sum.amount / field.areaHa, text: perArea, otherText: total };
    };
  }, [metric, basis, jobs, today, show, t]);
}

/** The season's fields, coloured and ranked by one figure. */
export function useComparison(metric: Metric, basis: Basis, withArchived: boolean): Comparison {
  const { t } = useTranslation();
  const { unitSystem } = useFormat();
  const show = useEconomicsFormat();
  const fields = useTable('field');
  const economics = useFieldEconomics(useSeason().season?.id);
  const restrictions = useRestrictions();
  const figureOf = useFigures(metric, basis);
  const colourOfCrop = useMemo(() => cropColours(fields.all()), [fields]);

  return useMemo(() => {
    const ranked = [...economics.values()]
      .filter((each) => withArchived || each.field.status !== 'archived' || countsInSeason(each))
      .map((each) => ({ field: each.field, crop: each.crop, ...figureOf(each) }))
      .sort((a, b) => (b.value ?? -Infinity) - (a.value ?? -Infinity) || byName(a.field, b.field));
    const valued = ranked.filter(({ value }) => value !== null);
    const [highest, lowest] = [valued[0], valued.at(-1)];
    const [min, max] = [lowest?.value ?? 0, highest?.value ?? 0];
    const uncropped = ranked.some(({ crop }) => crop) ? NO_DATA_COLOUR : mapColours.field;

    const rows = ranked.map((row): ComparedField => {
      const { id, name, boundary, status } = row.field;
      const restriction = restrictions.get(id);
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
    return { metric, rows, scale: highest && { min, max, low, high } };
  }, [metric, withArchived, economics, restrictions, figureOf, colourOfCrop, unitSystem, show, t]);
}
