import { useMemo } from 'react';
import type { Lookup } from '../../../domain/rules/types';
import { useFarm, useTable } from '../../hooks/useFarm';

/** The open farm as the rules consult it. It is a new object whenever a job, field or product changes. */
export function useLookup(): Lookup {
  const { view } = useFarm();
  const job = useTable('job');
  const field = useTable('field');
  const product = useTable('product');
  return useMemo(() => {
    const watched: Record<string, unknown> = { job, field, product };
    const table: typeof view.table = (entity) => (watched[entity] as never) ?? view.table(entity);
    return { find: (entity, id) => table(entity).get(id), tagged: (entity, tag) => table(entity).tagged(tag) };
  }, [view, job, field, product]);
}
