import equal from 'fast-deep-equal';
import { isLive, isPlan } from '../jobs/chain';
import { cropMovedTo } from '../labels/facts';
import {
  breachesIn,
  checkLimit,
  hasLimits,
  inheritedReason,
  labelScopes,
  remembering,
  tagsToCount,
} from '../labels/limits';
import { appliedTag, plannedTag } from '../labels/use-tags';
import type { Job, Payload } from '../records';
import type { Signature } from '../records/parts';
import type { Breach } from '../records/spray-record';
import { Refusal } from '../refusal';
import { cropIn } from '../seasons';
import { blankSprayRecord, crewOf, isApplication } from '../spray/record';
import { revisionsAfter } from '../spray/revisions';
import { noPrice } from './prices';
import type { Lookup, WriteContext } from './types';

type JobContent = Payload<'job'>;
type Context = WriteContext<'job'>;

const usesProducts = (job: JobContent) => isLive(job) && job.stage !== 'observation';

const usage = (job: JobContent) => [
  usesProducts(job),
  job.seasonId,
  job.fieldIds,
  job.lines.map(({ productId, rate, unit }) => [productId, rate, unit]),
  job.waterRateLha,
  job.appliedOn,
  job.treatedAreaHa,
  job.moreToDo,
];

/** An edit that leaves the use of products alone is not checked again, so nothing is loaded for it. */
const sameUsage = (job: JobContent, stored: Job | undefined) => !!stored && equal(usage(job), usage(stored));

export function auditTags(job: Job): string[] {
  if (!usesProducts(job) || (isPlan(job) && job.status === 'done')) return [];
  return job.lines.map(({ productId }) =>
    isPlan(job) ? plannedTag(job.seasonId, productId) : appliedTag(job.seasonId, job.fieldIds[0] ?? '', productId),
  );
}

export function auditNeeds(id: string, job: JobContent, lookup: Lookup): string[] {
  if (!usesProducts(job) || sameUsage(job, lookup.find('job', id))) return [];
  const scopes = labelScopes(job, lookup).filter(hasLimits);
  const known = remembering(lookup);
  return scopes.flatMap((scope) => [plannedTag(scope.seasonId, scope.product.id), ...tagsToCount(scope, known)]);
}

export const revisionsWithoutPrices = ({ revisions }: Job) =>
  revisions.map((revision) => {
    const lines = revision.was.lines?.map((line) => ({ ...line, ...noPrice }));
    return lines ? { ...revision, was: { ...revision.was, lines } } : revision;
  });

function breachesOf(job: JobContent, parent: Job | undefined, context: Context): Breach[] {
  const { id, stored } = context;
  if (!usesProducts(job)) return [];
  if (sameUsage(job, stored)) return stored?.overLimit?.breaches ?? [];
  const known = remembering(context);
  // An actual is flagged for what was really applied, never for what is only planned.
  const checks = labelScopes(job, context)
    .filter(hasLimits)
    .map((scope) => checkLimit({ ...job, id } as Job, scope, known, isPlan(job)));
  return breachesIn(checks, [stored, parent]);
}

/** Refusing work that has been done, or the plan that it followed, would keep it off the record. */
const hasHappened = (job: JobContent, { pushedWith }: Context) =>
  [job, ...(pushedWith?.() ?? [])].some(
    (other) => other.stage === 'actual' && isLive(other) && other.chainId === job.chainId,
  );

function settleLimits(job: JobContent, signature: Signature, context: Context) {
  const { find, stored } = context;
  const parent = find('job', job.parentJobId ?? '');
  const breaches = breachesOf(job, parent, context);
  const limitReason = job.limitReason.trim() || inheritedReason(breaches, parent);
  const [first] = breaches;
  if (!first) return { limitReason, overLimit: null };
  if (!limitReason && !sameUsage(job, stored) && !hasHappened(job, context)) {
    const name = find('product', first.productId)?.name ?? '';
    const field = find('field', first.fieldId)?.name ?? '';
    const message = `${name} would pass its seasonal limit on ${field}. Give a reason to submit it.`;
    throw new Refusal('limit_reason_required', message, { name, field });
  }
  // A reason can be reworded but not taken back while the limit stays passed.
  const reason = limitReason || (stored?.limitReason ?? '');
  const signed = [stored, parent].find((other) => other?.overLimit && other.limitReason === reason);
  const acceptedBy = reason ? (signed?.overLimit?.acceptedBy ?? signature) : null;
  return { limitReason: reason, overLimit: { breaches, acceptedBy } };
}

function settleSpray(job: JobContent, context: Context) {
  if (job.stage !== 'actual') return null;
  const [start, end] = [job.spray?.startedAt, job.spray?.endedAt].map((at) => (at ? Date.parse(at) : undefined));
  if (!((start ?? -Infinity) <= (end ?? Infinity)))
    throw new Refusal('spray_times', 'An application cannot end before it starts.');

  const crop = cropMovedTo(job, context);
  if (crop !== undefined && job.spray && job.spray.crop === context.stored?.spray?.crop) return { ...job.spray, crop };

  const recorded = context.stored && context.stored.status !== 'draft';
  if (recorded || !isLive(job) || !isApplication(job)) return job.spray;
  const spray = job.spray ?? { ...blankSprayRecord, ...crewOf(job.assignments, context.actor, context) };
  const field = context.find('field', job.fieldIds[0] ?? '');
  return { ...spray, crop: spray.crop || (field && cropIn(field, job.seasonId)) || '' };
}

/** The last step of settling a job: seasonal limits, the spray record's defaults, and the trail of corrections. */
export function settleAudit(job: JobContent, context: Context): JobContent {
  const { actor, now, stored } = context;
  const signature = { userId: actor.userId, name: actor.name, at: now };
  const settled = { ...job, ...settleLimits(job, signature, context), spray: settleSpray(job, context) };
  return { ...settled, revisions: revisionsAfter(settled, stored, signature) };
}
