import { useMemo } from 'react';
import { yieldsFromLayers } from '../../../domain/layers/field-yield';
import { costsToDate, fieldEconomics, type FieldEconomics } from '../../../domain/money/economics';
import { financeTag } from '../../../domain/rules/finance';
import { useTable } from '../../hooks/useFarm';
import type { Table } from '../../store/table';

const costsByTable = new WeakMap<Table<'job'>, ReturnType<typeof costsToDate>>();

/** Jobs are summed once for every screen and season, and again only when one changes. */
function costsIn(jobs: Table<'job'>) {
  const costs = costsByTable.get(jobs) ?? costsToDate(jobs.counted());
  costsByTable.set(jobs, costs);
  return costs;
}

/** Every field's figures for a season, by field id. Show the money in them only to those who `can('seeMoney')`. */
export function useFieldEconomics(seasonId: string | undefined): ReadonlyMap<string, FieldEconomics> {
  const fields = useTable('field');
  const jobs = useTable('job');
  const finances = useTable('fieldFinance');
  const layers = useTable('layer');
  const season = useTable('season').get(seasonId);
  return useMemo(() => {
    if (!seasonId) return new Map();
    const costs = costsIn(jobs).get(seasonId);
    const yields = season && yieldsFromLayers(layers.counted(), season);
    const rows = new Map(finances.counted().map((row) => [financeTag(row), row]));
    return new Map(
      fields.all().map((field) => {
        const finance = rows.get(financeTag({ fieldId: field.id, seasonId }));
        const known = { finance, cost: costs?.get(field.id), layerYieldTHa: yields?.get(field.id) };
        return [field.id, fieldEconomics(field, seasonId, known)];
      }),
    );
  }, [fields, jobs, finances, layers, season, seasonId]);
}
