import { useMemo } from 'react';
import { useTable } from '../../hooks/useFarm';
import { useReadMarks } from './useReadMarks';

/** How many of the open farm's messages the user has yet to read. */
export function useUnreadMessages(): number {
  const table = useTable('message');
  const { isUnread } = useReadMarks();
  return useMemo(() => table.all().filter(isUnread).length, [table, isUnread]);
}
