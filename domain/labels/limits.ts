import { groupByChain } from '../jobs/chain';
import { cropLabelFor } from '../jobs/rate-check';
import type { Job, Payload } from '../records';
import type { CropLabel } from '../records/label';
import type { Breach } from '../records/spray-record';
import { chainTag } from '../rules/job-tags';
import type { Lookup } from '../rules/types';
import { cropIn } from '../seasons';
import { exceeds } from '../units';
import { seasonUse, type SeasonUse, type UseScope } from './season-use';
import { appliedTag, plannedTag } from './use-tags';

/** One product of a job on one of its fields, with what the label says for that field's crop. */
export interface LabelScope extends UseScope {
  crop: string | null;
  label: CropLabel | undefined;
}

export interface LimitCheck extends LabelScope {
  /** The season's use with this job. */
  use: SeasonUse;
  /** The limits that it passes, and whether this job adds to what was already counted. */
  passed: (Breach & { added: boolean })[];
}

type Scoped = Pick<Payload<'job'>, 'seasonId' | 'fieldIds'> & { lines: { productId: string }[] };

export function labelScopes({ seasonId, fieldIds, lines }: Scoped, { find }: Pick<Lookup, 'find'>): LabelScope[] {
  const fields = fieldIds.flatMap((id) => find('field', id) ?? []);
  return [...new Set(lines.map((line) => line.productId))]
    .flatMap((id) => find('product', id) ?? [])
    .flatMap((product) =>
      fields.map((field) => {
        const crop = cropIn(field, seasonId);
        return { seasonId, field, product, crop, label: cropLabelFor(product, crop) };
      }),
    );
}

export const hasLimits = ({ label }: LabelScope) => !!label && (label.seasonMax !== null || label.maxUses !== null);

/** The tags of the jobs that bear on a limit. The chains of open plans are named once those plans have been found. */
export function tagsToCount({ seasonId, field, product }: UseScope, { tagged }: Pick<Lookup, 'tagged'>): string[] {
  const plans = tagged('job', plannedTag(seasonId, product.id)).filter((plan) => plan.fieldIds.includes(field.id));
  return [appliedTag(seasonId, field.id, product.id), ...plans.map((plan) => chainTag(plan.chainId ?? plan.id))];
}

/** Hundreds of fields ask for the same few tags. */
export function remembering(lookup: Lookup): Lookup {
  const found = new Map<string, unknown>();
  return {
    find: lookup.find,
    tagged(entity, tag) {
      if (!found.has(tag)) found.set(tag, lookup.tagged(entity, tag));
      return found.get(tag) as never;
    },
  };
}

/** Sets the season's use, with `job` in place of its stored version, against the label's limits. */
export function checkLimit(job: Job, scope: LabelScope, lookup: Lookup, withPlanned: boolean): LimitCheck {
  const { field, product, label } = scope;
  const found = [...tagsToCount(scope, lookup), chainTag(job.chainId ?? job.id)]
    .flatMap((tag) => lookup.tagged('job', tag))
    .filter((other) => other.stage !== 'actual' || other.fieldIds.includes(field.id));
  const jobs = new Map(found.map((other) => [other.id, other]));
  const count = () => seasonUse([...groupByChain(jobs.values()).values()], scope, withPlanned);
  const before = count();
  jobs.set(job.id, job);
  const use = count();

  const measures = [
    ['seasonMax', 'total'],
    ['maxUses', 'uses'],
  ] as const;
  const passed = measures
    .filter(([limit, measure]) => exceeds(use[measure], label?.[limit] ?? Infinity))
    .map(([limit, measure]) => ({
      fieldId: field.id,
      productId: product.id,
      limit,
      added: exceeds(use[measure], before[measure]),
    }));
  return { ...scope, use, passed };
}

const isFlaggedFor = (job: Pick<Job, 'overLimit'> | undefined, { fieldId, productId, limit }: Breach) =>
  !!job?.overLimit?.breaches.some(
    (other) => other.fieldId === fieldId && other.productId === productId && other.limit === limit,
  );

/** A job answers for a limit that it adds to, or was flagged for before: not for one that later work took it past. */
export const breachesIn = (checks: LimitCheck[], earlier: (Job | undefined)[]): Breach[] =>
  checks
    .flatMap((check) => check.passed)
    .filter((breach) => breach.added || earlier.some((job) => isFlaggedFor(job, breach)))
    .map(({ added: _added, ...breach }) => breach);

/** The reason that a plan gave also covers the work order and the actuals that carry it out. */
export const inheritedReason = (breaches: Breach[], parent: Job | undefined) =>
  parent && breaches.length && breaches.every((breach) => isFlaggedFor(parent, breach)) ? parent.limitReason : '';
