import { useEffect, useMemo } from 'react';
import { arrangeJobs, type ListTab } from '../../../../domain/jobs/list';
import type { Job } from '../../../../domain/records';
import type { Stage } from '../../../../domain/records/job';
import { perObject } from '../../../../domain/remembered';
import { fold } from '../../../../domain/search';
import { useCrash } from '../../../hooks/useCrash';
import { useFarm, useTable, useWatched } from '../../../hooks/useFarm';
import type { FarmView } from '../../../store/farm-view';
import type { Table } from '../../../store/table';
import { useOwnOperatorIds } from '../useOwnOperatorIds';

/** The words that find a job. They are folded once, not on every keystroke. */
function searchIndex(fields: Table<'field'>, operators: Table<'operator'>, assets: Table<'asset'>) {
  return perObject((job: Job) => {
    let text = `${job.title} ${job.notes} ${job.authorName}`;
    const add = (words = '') => (text += ` ${words}`);
    for (const { product } of job.lines) if (product) add(`${product.name} ${product.activeIngredient}`);
    for (const id of job.fieldIds) add(fields.get(id)?.name);
    for (const { operatorId, assetId } of job.assignments) {
      add(operators.get(operatorId)?.name);
      add(assets.get(assetId)?.name);
    }
    return fold(text);
  });
}

const jobsAndWholeness = (view: FarmView) => [view.table('job'), view.replica.hasHistory] as const;

/** The jobs under a tab, with how many each tab and each stage chip would show. */
export function useJobList(tab: ListTab, stages: Stage[], query: string) {
  const { history } = useFarm();
  const crash = useCrash();
  useEffect(() => void history().catch(crash), [history, crash]);
  const [jobs, hasHistory] = useWatched(jobsAndWholeness);
  const fields = useTable('field');
  const operators = useTable('operator');
  const assets = useTable('asset');
  const ownOperatorIds = useOwnOperatorIds();
  const arranged = useMemo(() => arrangeJobs(jobs.all(), ownOperatorIds), [jobs, ownOperatorIds]);
  const textOf = useMemo(() => searchIndex(fields, operators, assets), [fields, operators, assets]);

  const found = useMemo(() => {
    const words = fold(query).split(/\s+/).filter(Boolean);
    const matches = (job: Job) => {
      const text = textOf(job);
      return words.every((word) => text.includes(word));
    };
    const search = (list: Job[]) => (words.length ? list.filter(matches) : list);
    // Years of finished jobs are searched only on their own tab.
    const done = tab === 'done' ? search(arranged.done) : words.length ? undefined : arranged.doneInAnyOrder;
    return { todo: search(arranged.todo), done, draft: search(arranged.draft) };
  }, [arranged, textOf, query, tab]);

  return useMemo(() => {
    const shown = (job: Job) => (stages.length ? stages.includes(job.stage) : !arranged.superseded.has(job.id));
    const byTab = { todo: found.todo.filter(shown), done: found.done?.filter(shown), draft: found.draft.filter(shown) };
    const stageCounts = { observation: 0, recommendation: 0, work_order: 0, actual: 0 };
    for (const job of found[tab] ?? []) stageCounts[job.stage] += 1;
    // Closed jobs are read a moment after the farm opens, and Done shows nothing rather than part of them.
    return { byTab: { ...byTab, done: hasHistory ? byTab.done : undefined }, stageCounts, textOf };
  }, [arranged, found, tab, stages, hasHistory, textOf]);
}
