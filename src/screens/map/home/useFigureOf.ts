import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Field } from '../../../../domain/records';
import { useEconomicsFormat } from '../../economics/useEconomicsFormat';
import type { Figures } from './FarmFigures';
import type { Basis, Metric } from './metrics';

export interface Figure {
  /** Null if it is not known. */
  value: number | null;
  text?: string;
  /** Money on the basis that was not chosen. */
  otherText?(): string;
}

const unknown: Figure = { value: null };

export const highestFirst = (a: Figure, b: Figure) => (b.value ?? -Infinity) - (a.value ?? -Infinity) || 0;

/** A field's value for a metric, and that value in the user's words and units. */
export function useFigureOf(figures: Figures | undefined, metric: Metric, basis: Basis) {
  const { t } = useTranslation();
  const show = useEconomicsFormat();
  return useCallback(
    ({ id, areaHa }: Field): Figure => {
      const economics = figures?.economics.get(id);
      if (!figures || !economics || metric === 'crop') return unknown;
      if (metric === 'yield') {
        const { yieldTHa: value, crop } = economics;
        return value === null ? unknown : { value, text: show.yield(value, crop) };
      }
      if (metric === 'jobsDue') {
        const count = figures.due().get(id) ?? 0;
        return { value: count, text: t('map.dueCount', { count }) };
      }
      const sum = economics[metric];
      if (!sum) return unknown;
      const write = metric === 'costToDate' ? show.cost : show.margin;
      const [perArea, total] = [() => write(sum, areaHa), () => write(sum)];
      // With no price at all, a cost is unknown, and must not be coloured as the cheapest.
      if (!sum.complete && !sum.amount) return { value: null, text: total() };
      return basis === 'total'
        ? { value: sum.amount, text: total(), otherText: perArea }
        : { value: sum.amount / areaHa, text: perArea(), otherText: total };
    },
    [figures, metric, basis, show, t],
  );
}
