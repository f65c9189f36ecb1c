import type { FarmDocument, Product } from './records';

/** A label, a safety data sheet or a farm document. Its `slot` stays the same when its file is replaced. */
export interface Paper {
  slot: string;
  fileKey: string;
}

export const sheetKinds = ['label', 'sds'] as const;
export type SheetKind = (typeof sheetKinds)[number];

export function sheetOf(product: Product, kind: SheetKind): Paper | undefined {
  const fileKey = product[`${kind}DocKey`];
  return fileKey ? { slot: `${product.id}.${kind}`, fileKey } : undefined;
}

export const sheetsOf = (product: Product) => sheetKinds.flatMap((kind) => sheetOf(product, kind) ?? []);

export const paperOf = (document: FarmDocument): Paper => ({ slot: document.id, fileKey: document.fileKey });
