import equal from 'fast-deep-equal';
import { can } from '../permissions';
import { checkHighest } from '../prescriptions/doses';
import type { Payload } from '../records';
import { Refusal } from '../refusal';
import { cropIn } from '../seasons';
import { productTag } from './catalogue';
import type { Lookup, RecordRules, Reference } from './types';

export const controllerFilesTag = (jobId: string) => `controller-files:${jobId}`;

function refuseAboveLabel(file: Payload<'controllerFile'>, { find }: Lookup) {
  const job = find('job', file.jobId);
  const field = find('field', file.fieldId);
  if (!job) return;
  const crop = field ? cropIn(field, job.seasonId) : null;
  const above = file.rates
    .flatMap((column) => checkHighest(column, job, crop, (id) => find('product', id)))
    .find(({ check }) => check === 'above');
  if (!above) return;
  const name = above.product?.name ?? '';
  throw new Refusal('reason_required', `${name} is above its label rate. Give a reason to submit it.`, { name });
}

export const controllerFileRules: RecordRules<'controllerFile'> = {
  mayWrite: (actor) => can(actor.role, 'editControllerFiles'),
  references: (file) => [
    ['job', file.jobId],
    ['field', file.fieldId],
    ['layer', file.layerId],
    ...file.rates
      .flatMap(({ productId, mixedProductIds }) => [productId, ...mixedProductIds])
      .map((id): Reference => ['product', id]),
  ],
  files: (file) => [file.fileKey, file.mapKey],
  tags: (file) => [controllerFilesTag(file.jobId)],
  // The job may have gained a product since the file was made.
  needs: (_id, file, { find }) => find('job', file?.jobId ?? '')?.lines.map((line) => productTag(line.productId)) ?? [],

  settle(file, context) {
    const { stored, actor, now } = context;
    const overrideReason = file.overrideReason.trim();
    if (!overrideReason) refuseAboveLabel(file, context);
    // What was signed for or sent says nothing about other contents.
    const sameContent = stored?.fileKey === file.fileKey && stored.mapKey === file.mapKey;
    const before = sameContent && equal(stored.rates, file.rates) ? stored : undefined;
    const signed = before?.overrideReason === overrideReason ? before.overriddenBy : null;
    return {
      ...file,
      overrideReason,
      overriddenBy: overrideReason ? (signed ?? { userId: actor.userId, name: actor.name, at: now }) : null,
      sentToMachineAt: before?.sentToMachineAt ?? null,
      transfer: before?.transfer ?? null,
    };
  },
};
