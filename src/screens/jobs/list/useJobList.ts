import { useMemo } from 'react';
import { arrangeJobs, type ListTab } from '../../../../domain/jobs/list';
import type { Job } from '../../../../domain/records';
import type { Stage } from '../../../../domain/records/job';
import { fold } from '../../../../domain/search';
import { useFarm, useOpenChains, useTable } from '../../../hooks/useFarm';
import type { Table } from '../../../store/table';
import { useOwnOperatorIds } from '../useOwnOperatorIds';

/** The words that find a job. They are folded once, not on every keystroke. */
function searchIndex(fields: Table<'field'>, operators: Table<'operator'>, assets: Table<'asset'>) {
  const known = new WeakMap<Job, string>();
  return (job: Job) => {
    const text =
      known.get(job) ??
      fold(
        [
          job.title,
          job.notes,
          job.authorName,
          ...job.lines.flatMap(({ product }) => [product?.name, product?.activeIngredient]),
          ...job.fieldIds.map((id) => fields.get(id)?.name),
          ...job.assignments.flatMap((to) => [operators.get(to.operatorId)?.name, assets.get(to.assetId)?.name]),
        ].join(' '),
      );
    known.set(job, text);
    return text;
  };
}

/** The jobs under a tab, with how many each tab and each stage chip would show. */
export function useJobList(tab: ListTab, stages: Stage[], query: string) {
  const jobs = useOpenChains();
  const { hasHistory } = useFarm().view.replica;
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
    return { byTab: { ...byTab, done: hasHistory ? byTab.done : undefined }, stageCounts };
  }, [arranged, found, tab, stages, hasHistory]);
}
