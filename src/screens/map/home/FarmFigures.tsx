import { useIsFocused } from '@react-navigation/native';
import { Suspense, useLayoutEffect, useMemo } from 'react';
import { jobsDueByField } from '../../../../domain/jobs/todo';
import type { FieldEconomics } from '../../../../domain/money/economics';
import type { Restriction } from '../../../../domain/spray/restrictions';
import { useSeason, useTable, useToday } from '../../../hooks/useFarm';
import { useRestrictions } from '../../audit/useRestrictions';
import { useFieldEconomics } from '../../economics/useFieldEconomics';

/** What the farm's jobs add up to, by field id. */
export interface Figures {
  economics: ReadonlyMap<string, FieldEconomics>;
  restrictions: ReadonlyMap<string, Restriction>;
  due: ReadonlyMap<string, number>;
}

interface Props {
  onChange(figures: Figures): void;
}

/** Figures wait for every past job to be read. Waiting here lets the map be drawn first, and rest while it is hidden. */
export function FarmFigures(props: Props) {
  return <Suspense>{useIsFocused() && <Reporter {...props} />}</Suspense>;
}

function Reporter({ onChange }: Props) {
  const jobs = useTable('job');
  const today = useToday();
  const economics = useFieldEconomics(useSeason().season?.id);
  const restrictions = useRestrictions();
  const due = useMemo(() => jobsDueByField(jobs.counted(), today), [jobs, today]);
  useLayoutEffect(() => onChange({ economics, restrictions, due }), [onChange, economics, restrictions, due]);
  return null;
}
