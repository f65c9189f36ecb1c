import { isLive } from '../jobs/chain';
import { checkLine, cropLabelFor, doseKey } from '../jobs/rate-check';
import { cropMovedTo } from '../labels/facts';
import type { Job, Payload, Product } from '../records';
import type { JobLine } from '../records/job';
import type { ProductFacts } from '../records/label';
import { Refusal } from '../refusal';
import { cropIn } from '../seasons';
import { cataloguePrice, noPrice, priceOf, seesMoney } from './prices';
import type { WriteContext } from './types';

export const factsOf = (product: Product, crop: string | null): ProductFacts => ({
  name: product.name,
  activeIngredient: product.activeIngredient,
  seedsPerBag: product.seedsPerBag,
  registrationNumber: product.registrationNumber,
  modeOfAction: product.modeOfAction,
  reentryHours: product.reentryHours,
  withholdingDays: cropLabelFor(product, crop)?.withholdingDays ?? null,
});

/** The same line in an earlier version of the job or in its parent. */
type Counterpart = JobLine & { sameDose: boolean };

function counterpart(line: JobLine, job: Payload<'job'>, other: Job | undefined, product: Product | undefined) {
  const sameProduct = other?.lines.filter(({ productId }) => productId === line.productId);
  const match = sameProduct?.find(({ id }) => id === line.id) ?? sameProduct?.[0];
  if (!other || !match) return undefined;
  return { sameDose: doseKey(match, other, product) === doseKey(line, job, product), ...match };
}

/** A reason that arrives still bearing its signature for another dose was carried along, not given for this one. */
function reasonGiven(line: JobLine, earlier: Counterpart[]): string {
  const reason = line.overrideReason.trim();
  const sources = earlier.filter(
    (other) =>
      other.overrideReason === reason && !!line.overriddenBy && other.overriddenBy?.at === line.overriddenBy.at,
  );
  return sources.length && !sources.some((other) => other.sameDose) ? '' : reason;
}

/** Gives each line its rate check, price and product facts, and demands a reason above the label. */
export function settleLines(job: Payload<'job'>, parent: Job | undefined, context: WriteContext<'job'>): JobLine[] {
  const { actor, farm, now, stored, find } = context;
  const fields = job.fieldIds.map((id) => find('field', id));
  const crops = [...new Set(fields.map((field) => (field ? cropIn(field, job.seasonId) : null)))];
  const recorded = stored?.stage === 'actual' && stored.status !== 'draft';
  const sameCrop = cropMovedTo(job, context) === undefined;
  const onPlannedField =
    job.stage === 'actual' && parent?.status !== 'draft' && job.fieldIds.every((id) => parent?.fieldIds.includes(id));

  return job.lines.map((line) => {
    const product = find('product', line.productId);
    const before = counterpart(line, job, stored, product);
    const planned = counterpart(line, job, parent, product);
    const earlier = [before, planned].filter((other) => other !== undefined);
    const unchanged = earlier.filter((other) => other.sameDose);

    // A recorded actual keeps the price, and its crop's label, that were in force when it was applied.
    const kept = recorded ? before : undefined;
    const keptLabel = sameCrop ? kept : undefined;
    const facts = keptLabel?.product ?? (product ? factsOf(product, crops[0] ?? null) : (earlier[0] ?? line).product);
    const checkedNow = product ? checkLine(line, job, product, crops) : (unchanged[0]?.rateCheck ?? 'unknown');
    const rateCheck = keptLabel?.sameDose ? keptLabel.rateCheck : checkedNow;
    const typedPrice = seesMoney(actor) ? priceOf(line) : undefined;
    const price =
      typedPrice ?? priceOf(before) ?? priceOf(planned) ?? cataloguePrice(product, farm.currency) ?? noPrice;

    // Work done as planned stands, flagged, even if the label was tightened while the operator had no signal.
    const doneAsPlanned = onPlannedField && planned?.sameDose && planned.rateCheck !== 'above';
    const accepted = doneAsPlanned || (kept?.sameDose && stored?.status === 'done');
    const overrideReason = reasonGiven(line, earlier);
    if (rateCheck === 'above' && isLive(job) && !overrideReason && !accepted) {
      const name = facts?.name ?? '';
      throw new Refusal('reason_required', `${name} is above its label rate. Give a reason to submit it.`, { name });
    }
    const signed = unchanged.find((other) => other.overrideReason === overrideReason);
    const overriddenBy = overrideReason
      ? (signed?.overriddenBy ?? { userId: actor.userId, name: actor.name, at: now })
      : null;

    return { ...line, ...price, rateCheck, overrideReason, overriddenBy, product: facts };
  });
}
