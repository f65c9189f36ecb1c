import { useMemo } from 'react';
import { useTable } from '../../hooks/useFarm';
import { mapColours } from '../map/map-theme';

/** The farm's fields other than the one being worked on, in a colour that keeps them in the background. */
export function useNeighbours(exceptId?: string) {
  const table = useTable('field');
  return useMemo(
    () =>
      table
        .all()
        .filter(({ id, status }) => id !== exceptId && status !== 'archived')
        .map(({ id, name, boundary, areaHa }) => ({ id, name, boundary, areaHa, colour: mapColours.neighbour })),
    [table, exceptId],
  );
}
