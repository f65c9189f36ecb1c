import equal from 'fast-deep-equal';
import type { Farm } from '../account';
import { can, ownsOr, type Actor } from '../permissions';
import type { Payload, Product } from '../records';
import { Refusal } from '../refusal';
import { noPrice, priceOf, seesMoney } from './prices';
import type { RecordRules } from './types';

/** The organisation whose catalogue takes the products and templates that someone adds on a farm. */
export const catalogueOf = (actor: Actor, farm: { orgId?: string }) =>
  can(actor.role, 'bringCatalogue') ? actor.orgId : farm.orgId;

export const mayEditProduct = (actor: Actor, stored: Product | undefined, farm: Farm) =>
  can(actor.role, 'editProducts') &&
  (!stored || stored.orgId === actor.orgId || (stored.orgId === farm.orgId && ownsOr(actor, stored, 'manageFarm')));

export function checkLabelRanges(product: Pick<Payload<'product'>, 'labelMinRate' | 'labelMaxRate' | 'cropLabels'>) {
  const ranges = [{ minRate: product.labelMinRate, maxRate: product.labelMaxRate }, ...product.cropLabels];
  if (ranges.some(({ minRate, maxRate }) => minRate !== null && maxRate !== null && minRate > maxRate)) {
    throw new Refusal('label_range', 'The label minimum is higher than its maximum.');
  }
}

export const productTag = (productId: string) => `product:${productId}`;

export const productRules: RecordRules<'product'> = {
  catalogue: true,
  mayWrite: (actor, _next, stored, farm) => mayEditProduct(actor, stored, farm),
  seesAll: seesMoney,
  reveal: (product) => ({ ...product, ...noPrice }),
  files: (product) => [product.labelDocKey, product.sdsDocKey],
  tags: (product) => [productTag(product.id)],
  settle(product, { farm, stored }) {
    checkLabelRanges(product);
    const price = priceOf(product);
    const kept = equal(price, priceOf(stored)) ? stored?.costCurrency : undefined;
    return { ...product, ...price, costCurrency: price && (product.costCurrency ?? kept ?? farm.currency) };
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
