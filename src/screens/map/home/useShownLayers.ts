import { useMemo } from 'react';
import { isInSeason, newestFirst } from '../../../../domain/layers/field-yield';
import type { Layer } from '../../../../domain/records';
import { useSeason, useTable } from '../../../hooks/useFarm';
import { useLayerDrawing } from '../../layers/useLayerDrawing';

export const allToggles = ['yield', 'sampling', 'jobs', 'observations', 'archived'] as const;
export type Toggle = (typeof allToggles)[number];

/** The season's yield layers, and each field's latest soil samples up to its end: soil is not sampled every year. */
export function useSeasonLayers(): Record<Layer['kind'], Layer[]> {
  const table = useTable('layer');
  const { season } = useSeason();
  return useMemo(() => {
    if (!season) return { yield: [], sampling: [] };
    const oldestFirst = newestFirst(table.all()).reverse();
    const sampled = oldestFirst.filter(({ kind, capturedOn }) => kind === 'sampling' && capturedOn <= season.endDate);
    return {
      yield: oldestFirst.filter((layer) => layer.kind === 'yield' && isInSeason(layer, season)),
      sampling: [...new Map(sampled.map((layer) => [layer.fieldId, layer])).values()],
    };
  }, [table, season]);
}

/** The drawing of the layers that are switched on, for the fields on the map. */
export function useShownLayers(toggles: readonly Toggle[], fields: readonly { id: string }[]) {
  const { yield: yields, sampling } = useSeasonLayers();
  const table = useTable('layer');
  const onMap = new Set(fields.map(({ id }) => id));
  // Joined, so that the drawing is kept when fields are only recoloured.
  const ids = [...yields, ...sampling]
    .filter(({ kind, fieldId }) => toggles.includes(kind) && onMap.has(fieldId))
    .map(({ id }) => id)
    .join();
  return useLayerDrawing(useMemo(() => table.pick(ids.split(',')), [table, ids]));
}
