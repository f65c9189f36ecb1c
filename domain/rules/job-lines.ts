import { isLive } from '../jobs/chain';
import { checkRate, cropLabelFor } from '../jobs/rate-check';
import type { Job, Payload, Product } from '../records';
import type { JobLine } from '../records/job';
import type { ProductFacts } from '../records/label';
import { Refusal } from '../refusal';
import { cropIn } from '../seasons';
import { noPrice, priceOf, seesMoney } from './prices';
import type { WriteContext } from './types';

const factsOf = (product: Product, crop: string | null): ProductFacts => ({
  name: product.name,
  activeIngredient: product.activeIngredient,
  seedsPerBag: product.seedsPerBag,
  registrationNumber: product.registrationNumber,
  modeOfAction: product.modeOfAction,
  reentryHours: product.reentryHours,
  withholdingDays: cropLabelFor(product, crop)?.withholdingDays ?? null,
});

function counterpart(line: JobLine, job: Job | undefined) {
  const sameProduct = job?.lines.filter((other) => other.productId === line.productId);
  return sameProduct?.find((other) => other.id === line.id) ?? sameProduct?.[0];
}

/** Gives each line its rate check, price and product facts, and demands a reason above the label. */
export function settleLines(
  job: Payload<'job'>,
  parent: Job | undefined,
  { actor, now, stored, find }: WriteContext<'job'>,
): JobLine[] {
  const crops = job.fieldIds
    .map((id) => find('field', id))
    .map((field) => (field ? cropIn(field, job.seasonId) : null));
  const recorded = stored?.stage === 'actual' && stored.status !== 'draft';

  return job.lines.map((line) => {
    const product = find('product', line.productId);
    const before = counterpart(line, stored);
    const planned = counterpart(line, parent);
    const sameRate = (other: JobLine | undefined): other is JobLine =>
      other?.rate === line.rate && other.unit === line.unit;

    // A recorded actual keeps the label and price that were in force when it was applied.
    const kept = recorded ? before : undefined;
    const facts =
      kept?.product ?? (product ? factsOf(product, crops[0] ?? null) : ((before ?? planned)?.product ?? null));
    const rateCheck =
      sameRate(kept) && stored?.waterRateLha === job.waterRateLha
        ? kept.rateCheck
        : checkRate(line, product, job.waterRateLha, crops);
    const typedPrice = seesMoney(actor) ? priceOf(line) : undefined;
    const price = typedPrice ?? priceOf(before) ?? priceOf(planned) ?? priceOf(product) ?? noPrice;

    const overrideReason = line.overrideReason.trim();
    if (rateCheck === 'above' && isLive(job) && !overrideReason) {
      const name = facts?.name ?? '';
      throw new Refusal('reason_required', `${name} is above its label rate. Give a reason to submit it.`, { name });
    }
    const signed = [before, planned].filter(sameRate).find((other) => other.overrideReason === overrideReason);
    const overriddenBy = overrideReason
      ? (signed?.overriddenBy ?? { userId: actor.userId, name: actor.name, at: now })
      : null;

    return { ...line, ...price, rateCheck, overrideReason, overriddenBy, product: facts };
  });
}
