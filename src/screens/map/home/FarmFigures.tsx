import { memo, startTransition, Suspense, useLayoutEffect, useMemo, useRef } from 'react';
import { jobsDueByField } from '../../../../domain/jobs/todo';
import type { FieldEconomics } from '../../../../domain/money/economics';
import type { Field } from '../../../../domain/records';
import { once } from '../../../../domain/remembered';
import type { Restrictions } from '../../../../domain/spray/track-restrictions';
import { InSteps } from '../../../components/InSteps';
import { useSeason, useTable, useToday } from '../../../hooks/useFarm';
import { useRestrictions } from '../../audit/useRestrictions';
import { seasonCost, useFieldEconomics } from '../../economics/useFieldEconomics';
import { actualsByField } from '../../jobs/by-field';

/** What the farm's jobs add up to, by field id. */
export interface Figures {
  economics: ReadonlyMap<string, FieldEconomics>;
  restrictions: Restrictions;
  due(): ReadonlyMap<string, number>;
}

interface Props {
  onChange(figures: Figures): void;
}

/** Figures wait for every past job to be read. Waiting here lets the map be drawn first. */
export const FarmFigures = memo(function FarmFigures(props: Props) {
  return (
    <Suspense>
      <Workings />
      <Reporter {...props} />
    </Suspense>
  );
});

/** Works out a few fields at a time, so that the Reporter and a field's own screen find them remembered. */
function Workings() {
  const [jobs, fields] = [useTable('job'), useTable('field')];
  const { season } = useSeason();
  const restrictions = useRestrictions();
  function workOut({ id }: Field) {
    restrictions.get(id);
    if (season) seasonCost(actualsByField(jobs).get(id), id, season.id);
  }
  return <InSteps items={fields.all()} atATime={10} work={workOut} />;
}

function Reporter({ onChange }: Props) {
  const jobs = useTable('job');
  const today = useToday();
  const seasonId = useSeason().season?.id;
  const economics = useFieldEconomics(seasonId);
  const restrictions = useRestrictions();
  const due = useMemo(() => once(() => jobsDueByField(jobs.counted(), today)), [jobs, today]);
  const reportedSeasonId = useRef(seasonId);
  useLayoutEffect(() => {
    const report = () => onChange({ economics, restrictions, due });
    // One season's figures must not be seen under another's name, even for a frame.
    if (seasonId === reportedSeasonId.current) startTransition(report);
    else report();
    reportedSeasonId.current = seasonId;
  }, [onChange, seasonId, economics, restrictions, due]);
  return null;
}
