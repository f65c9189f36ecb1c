import { can, ownsOr } from '../permissions';
import { Refusal } from '../refusal';
import { noPrice, priceOf, seesMoney } from './prices';
import type { RecordRules } from './types';

export const productRules: RecordRules<'product'> = {
  catalogue: true,
  mayWrite: (actor, _next, stored, farm) =>
    can(actor.role, 'editProducts') &&
    (!stored || stored.orgId === actor.orgId || (stored.orgId === farm.orgId && ownsOr(actor, stored, 'manageFarm'))),
  seesAll: seesMoney,
  reveal: (product) => ({ ...product, ...noPrice }),
  files: (product) => [product.labelDocKey, product.sdsDocKey],
  settle(product) {
    const ranges = [{ minRate: product.labelMinRate, maxRate: product.labelMaxRate }, ...product.cropLabels];
    if (ranges.some(({ minRate, maxRate }) => minRate !== null && maxRate !== null && minRate > maxRate)) {
      throw new Refusal('label_range', 'The label minimum is higher than its maximum.');
    }
    return { ...product, ...priceOf(product) };
  },
};

export const templateRules: RecordRules<'template'> = {
  catalogue: true,
  // Colleagues look after a shared template together, but only its author can make it private again.
  mayWrite: (actor, next, stored) =>
    can(actor.role, 'editTemplates') && (!stored || !next || next.sharedWithOrg || stored.authorId === actor.userId),
  reveal: (template, viewer) =>
    template.authorId === viewer.userId || (template.sharedWithOrg && template.orgId === viewer.orgId)
      ? template
      : null,
  references: (template) => template.lines.map((line) => ['product', line.productId]),
  settle: (template, { find }) => ({
    ...template,
    lines: template.lines.map((line) => ({
      ...line,
      productName: find('product', line.productId)?.name ?? line.productName,
    })),
  }),
};
