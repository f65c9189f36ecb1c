import type pg from 'pg';
import type { User } from '../../../domain/account';
import { rulesFor } from '../../../domain/rules';
import { entityOf, rejection } from '../../../domain/sync/judge';
import { writePage } from '../../../domain/sync/page-text';
import type { Change, PushReply } from '../../../domain/sync/protocol';
import { formatStamp } from '../../../domain/sync/stamp';
import { inTransaction } from '../database/pool';
import { pageOfWrites } from './pull';
import { acknowledge, applyRun, type Results, type Run } from './run';

function intoRuns(items: Change[], results: Results) {
  const runs: Run[] = [];
  for (const item of items) {
    try {
      const catalogue = !!rulesFor(entityOf(item)).catalogue;
      let run = runs.at(-1);
      // A patch is laid over its record as its run finds it, so it cannot share a run with an earlier change to that.
      const follows = item.op === 'patch' && run?.recordIds.has(item.entityId);
      if (run?.farmId !== item.farmId || run.catalogue !== catalogue || follows) {
        run = { farmId: item.farmId, catalogue, items: [], recordIds: new Set() };
        runs.push(run);
      }
      run.items.push(item);
      run.recordIds.add(item.entityId);
    } catch (error) {
      results.set(item.id, rejection(item.id, error));
    }
  }
  return runs;
}

/** Applies outbox items in order. One that is refused does not stop those that are independent of it. */
export async function pushChanges(pool: pg.Pool, user: User, items: Change[], since?: string): Promise<PushReply> {
  const results: Results = new Map();
  const runs = intoRuns(items, results);
  let page;
  for (const run of runs) {
    try {
      const { written, actor, clock, epoch } = await inTransaction(pool, (tx) => applyRun(tx, user, run, results));
      if (runs.length === 1 && !run.catalogue && since === formatStamp(clock))
        page = pageOfWrites(written, actor, epoch);
    } catch (error) {
      for (const { id } of run.items) results.set(id, rejection(id, error));
      // What was applied before the user lost the farm is still acknowledged.
      await acknowledge(pool, user, run, results);
    }
  }
  return { results: items.flatMap((item) => results.get(item.id) ?? []), page: page && writePage(page) };
}
