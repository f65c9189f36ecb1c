import { dateIn } from '../dates';
import { isLive, isPlan, remainingAreaHa, rivalsOf, statusIn } from '../jobs/chain';
import { can, ownsOr, type Ability, type Actor } from '../permissions';
import type { Job, Payload } from '../records';
import { stages, type Stage } from '../records/job';
import { Refusal } from '../refusal';
import { seasonTag } from '../seasons';
import { auditNeeds, auditTags, revisionsWithoutPrices, settleAudit } from './audit';
import { settleLines } from './job-lines';
import { actualsTag, chainTag } from './job-tags';
import { checkMixFiles, mixFileNeeds } from './mix-files';
import { noPrice, seesMoney } from './prices';
import type { Lookup, RecordRules, Reference, WriteContext } from './types';

type JobContent = Payload<'job'>;

export const abilityToWrite: Record<Stage, Ability> = {
  observation: 'observe',
  recommendation: 'recommend',
  work_order: 'issueWorkOrders',
  actual: 'recordActuals',
};

export const mayEditJob = (actor: Actor, job: Job) =>
  can(actor.role, abilityToWrite[job.stage]) &&
  ownsOr(actor, job, job.stage === 'actual' ? 'correctOthersActuals' : 'editOthersWork');

const parentOf = (job: JobContent, { find }: Pick<Lookup, 'find'>) =>
  job.parentJobId ? find('job', job.parentJobId) : undefined;

/** One observation can lead to several recommendations, so each of those starts a chain of its own. */
const chainIdOf = (id: string, parent: Job | undefined) =>
  parent && isPlan(parent) ? (parent.chainId ?? parent.id) : id;

const restOfChain = (job: JobContent, { id, tagged }: WriteContext<'job'>) =>
  tagged('job', chainTag(job.chainId ?? id)).filter((other) => other.id !== id);

function checkFlow(job: JobContent, parent: Job | undefined, stored: Job | undefined) {
  const submitted = stored && stored.status !== 'draft';
  if (submitted && (job.status === 'draft' || job.stage !== stored.stage || job.parentJobId !== stored.parentJobId)) {
    throw new Refusal('job_submitted', 'A submitted job cannot change its type or go back to draft.');
  }
  if (parent && (parent.id === stored?.id || stages.indexOf(parent.stage) >= stages.indexOf(job.stage))) {
    throw new Refusal('stage_order', 'A job can only follow from one at an earlier stage.');
  }
  if (stored?.stage === 'actual' && isLive(stored) && job.status === 'cancelled' && !job.cancelReason.trim()) {
    throw new Refusal('void_reason_required', 'Give a reason for voiding this record.');
  }
  if (!isLive(job)) return;
  if (job.stage !== 'observation' && !job.fieldIds.length)
    throw new Refusal('fields_required', 'Choose at least one field.');
  if (job.stage === 'actual' && job.fieldIds.length > 1)
    throw new Refusal('actual_one_field', 'An actual covers one field. Record one for each field.');
}

function withActualDefaults(job: JobContent, chain: Job[], { find, farm, now }: WriteContext<'job'>): JobContent {
  if (job.stage !== 'actual') return { ...job, appliedOn: null, treatedAreaHa: null, moreToDo: false };
  if (!isLive(job)) return job;
  const field = find('field', job.fieldIds[0] ?? '');
  return {
    ...job,
    appliedOn: job.appliedOn ?? dateIn(farm.timeZone, now),
    treatedAreaHa: job.treatedAreaHa ?? (field ? remainingAreaHa(chain, field) : null),
  };
}

/** Rivals that the stored version did not have, so a pair once accepted is not raised again. */
function newRivals(job: JobContent, context: WriteContext<'job'>) {
  const chain = restOfChain(job, context);
  const accepted = context.stored ? rivalsOf(context.stored, chain) : [];
  return rivalsOf(job, chain).filter((rival) => !accepted.includes(rival));
}

export const jobRules: RecordRules<'job'> = {
  mayWrite: (actor, next, stored) =>
    (!next || can(actor.role, abilityToWrite[next.stage])) && (!stored || mayEditJob(actor, stored)),
  seesAll: seesMoney,
  reveal: (job) => ({
    ...job,
    lines: job.lines.map((line) => ({ ...line, ...noPrice })),
    revisions: revisionsWithoutPrices(job),
  }),
  references: (job) => [
    ['season', job.seasonId],
    ['job', job.parentJobId],
    ...job.fieldIds.map((id): Reference => ['field', id]),
    ...job.layerIds.map((id): Reference => ['layer', id]),
    ...job.lines.map((line): Reference => ['product', line.productId]),
    ...job.assignments.flatMap(({ operatorId, assetId }): Reference[] => [
      ['operator', operatorId],
      ['asset', assetId],
    ]),
  ],
  files: (job) => job.photoKeys,
  tags: (job) => [
    chainTag(job.chainId ?? job.id),
    seasonTag(job.seasonId),
    ...auditTags(job),
    ...(job.stage === 'actual' && job.status !== 'draft' ? job.fieldIds.map(actualsTag) : []),
  ],
  needs: (id, job, lookup) =>
    job
      ? [
          chainTag(chainIdOf(id, parentOf(job, lookup))),
          ...auditNeeds(id, job, lookup),
          ...mixFileNeeds(id, job, lookup),
        ]
      : [],
  isDraft: (job) => job.status === 'draft',

  settle(given, context) {
    const { id, actor, now, stored } = context;
    const parent = parentOf(given, context);
    const job = { ...given, fieldIds: [...new Set(given.fieldIds)], chainId: chainIdOf(id, parent) };
    checkFlow(job, parent, stored);
    const chain = restOfChain(job, context);
    const status = statusIn(job, chain);
    const history = stored?.history ?? [];
    const settled = {
      ...withActualDefaults(job, chain, context),
      status,
      replacedBy: status === 'cancelled' ? (stored?.replacedBy ?? null) : null,
      cancelReason: status === 'cancelled' ? job.cancelReason.trim() : '',
      createdOffline: stored?.createdOffline ?? job.createdOffline,
      lines: settleLines(job, parent, context),
      history:
        status === stored?.status ? history : [...history, { status, userId: actor.userId, name: actor.name, at: now }],
    };
    checkMixFiles(settled, context);
    return settleAudit(settled, context);
  },

  checkDelete(job) {
    if (job.status !== 'draft')
      throw new Refusal('job_not_draft', 'Only a draft can be deleted. Cancel this job instead.');
  },

  rival(job, context, onRival) {
    const answered = onRival === 'replace' || (onRival === 'both' && job.stage === 'actual');
    return answered ? undefined : newRivals(job, context)[0];
  },

  consequences(job, context, onRival) {
    const { actor, now } = context;
    const moved = (other: Job, status: Job['status']): Job => ({
      ...other,
      status,
      history: [...other.history, { status, userId: actor.userId, name: actor.name, at: now }],
    });
    const replaced = (onRival === 'replace' ? newRivals(job, context) : []).map((rival) => ({
      ...moved(rival, 'cancelled'),
      replacedBy: job.id,
    }));
    const standing = restOfChain(job, context).filter((other) => !replaced.some(({ id }) => id === other.id));
    const chain = [...standing, job];
    const parent = parentOf(job, context);
    const justSubmitted = isLive(job) && !(context.stored && isLive(context.stored));
    const answered = justSubmitted && parent?.stage === 'observation' && parent.status === 'todo' ? [parent] : [];
    return [
      ...answered.map((observation) => ({ record: moved(observation, 'done'), derived: true })),
      ...replaced.map((record) => ({ record, derived: false })),
      ...standing
        .filter((other) => statusIn(other, chain) !== other.status)
        .map((other) => ({ record: moved(other, statusIn(other, chain)), derived: true })),
    ];
  },
};
