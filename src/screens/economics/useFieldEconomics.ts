import { useMemo } from 'react';
import { yieldsFromLayers } from '../../../domain/layers/field-yield';
import { costsToDate, fieldEconomics, type FieldEconomics } from '../../../domain/money/economics';
import type { Job } from '../../../domain/records';
import { keptIn, perObject } from '../../../domain/remembered';
import { financeTag } from '../../../domain/rules/finance';
import { useTable } from '../../hooks/useFarm';
import { actualsByField } from '../jobs/by-field';

const costsBySeason = perObject(() => new Map<string, ReturnType<typeof costsToDate>>());

/** A field's season is summed once for every screen, and again only when one of the field's actuals changes. */
export function seasonCost(actuals: readonly Job[] = [], fieldId: string, seasonId: string) {
  const sum = () => costsToDate(actuals.filter((job) => job.seasonId === seasonId));
  return keptIn(costsBySeason(actuals), seasonId, sum).get(seasonId)?.get(fieldId);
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
    const actuals = actualsByField(jobs, jobs.counted());
    const yields = season && yieldsFromLayers(layers.counted(), season);
    const rows = new Map(finances.counted().map((row) => [financeTag(row), row]));
    return new Map(
      fields.all().map((field) => {
        const finance = rows.get(financeTag({ fieldId: field.id, seasonId }));
        const cost = seasonCost(actuals.get(field.id), field.id, seasonId);
        const known = { finance, cost, layerYieldTHa: yields?.get(field.id) };
        return [field.id, fieldEconomics(field, seasonId, known)];
      }),
    );
  }, [fields, jobs, finances, layers, season, seasonId]);
}
