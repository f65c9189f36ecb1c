import { memo, startTransition, Suspense, useEffect, useMemo } from 'react';
import { jobsDueByField } from '../../../../domain/jobs/todo';
import type { FieldEconomics } from '../../../../domain/money/economics';
import { once } from '../../../../domain/remember';
import type { Restrictions } from '../../../../domain/spray/track-restrictions';
import { useSeason, useTable, useToday } from '../../../hooks/useFarm';
import { useRestrictions } from '../../audit/useRestrictions';
import { seasonCost, useFieldEconomics } from '../../economics/useFieldEconomics';
import { actualsByField, jobsByField } from '../../jobs/by-field';

/** What the farm's jobs add up to, by field id. */
export interface Figures {
  economics: ReadonlyMap<string, FieldEconomics>;
  restrictions: Restrictions;
  due(): ReadonlyMap<string, number>;
}

interface Props {
  onChange(figures: Figures): void;
}

const FIELDS_AT_A_TIME = 20;

/** Figures wait for every past job to be read. Waiting here lets the map be drawn first. */
export const FarmFigures = memo(function FarmFigures(props: Props) {
  return (
    <Suspense>
      <Workings />
      <Reporter {...props} />
    </Suspense>
  );
});

/**
 * A large farm's figures take longer than a key press may wait. React can pause between components, so each Step works
 * out a few fields, and the Reporter then finds them all remembered.
 */
function Workings() {
  const [jobs, fields] = [useTable('job'), useTable('field').all()];
  const { season } = useSeason();
  const restrictions = useRestrictions();
  const workOut = (start: number) => {
    for (const { id } of fields.slice(start, start + FIELDS_AT_A_TIME)) {
      restrictions.get(id);
      if (season) seasonCost(actualsByField(jobs).get(id), id, season.id);
    }
  };
  return (
    <>
      {fields.map((_, index) => index % FIELDS_AT_A_TIME === 0 && <Step key={index} work={() => workOut(index)} />)}
      <Step work={() => jobsByField(jobs)} />
    </>
  );
}

function Step({ work }: { work(): unknown }) {
  work();
  return null;
}

function Reporter({ onChange }: Props) {
  const jobs = useTable('job');
  const today = useToday();
  const economics = useFieldEconomics(useSeason().season?.id);
  const restrictions = useRestrictions();
  const due = useMemo(() => once(() => jobsDueByField(jobs.counted(), today)), [jobs, today]);
  useEffect(
    () => startTransition(() => onChange({ economics, restrictions, due })),
    [onChange, economics, restrictions, due],
  );
  return null;
}
