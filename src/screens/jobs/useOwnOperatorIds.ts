import { useMemo } from 'react';
import { useFarm, useTable } from '../../hooks/useFarm';

/** The operators that are linked to the signed-in member. */
export function useOwnOperatorIds(): ReadonlySet<string> {
  const { userId } = useFarm().actor;
  const operators = useTable('operator');
  return useMemo(
    () => new Set(operators.all().flatMap((operator) => (operator.userId === userId ? operator.id : []))),
    [operators, userId],
  );
}
