import { can, type Actor } from '../permissions';
import type { Job } from '../records';
import { abilityToWrite, mayEditJob } from '../rules/job';
import { isLive, isPlan, liveWorkOrder, openFieldIds } from './chain';

/** What a person may do with a job as it now stands. */
export function actionsOn(job: Job, chain: readonly Job[], actor: Actor) {
  const own = mayEditJob(actor, job);
  const toDo = job.status === 'todo';
  const hasOpenFields = isPlan(job) && openFieldIds(job, chain).length > 0;
  const observation = job.stage === 'observation';
  return {
    edit: own && job.status !== 'cancelled',
    approve: toDo && job.stage === 'recommendation' && !liveWorkOrder(chain) && can(actor.role, 'issueWorkOrders'),
    record: hasOpenFields && can(actor.role, 'recordActuals'),
    recommend: observation && isLive(job) && can(actor.role, 'recommend'),
    close: observation && toDo && own,
    duplicate: can(actor.role, abilityToWrite[job.stage]),
    cancel: own && (observation ? isLive(job) : hasOpenFields),
    void: own && job.stage === 'actual' && isLive(job),
    delete: own && job.status === 'draft',
  };
}
