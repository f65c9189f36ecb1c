import Type from 'typebox';
import type { Payload } from '../records';
import { RateUnitName } from '../records/parts';
import type { RefusalParams } from '../refusal';

export const productImportLimits = { bytes: 10 * 2 ** 20, rows: 50_000, columns: 200, products: 5000 } as const;

/** What a column of a product file can hold. */
export const productColumns = [
  'name',
  'activeIngredient',
  'unit',
  'minRate',
  'maxRate',
  'rateRange',
  'price',
  'priceUnit',
  'packSize',
  'currency',
  'seedsPerBag',
  'registrationNumber',
  'modeOfAction',
  'reentryHours',
  'crop',
  'seasonMax',
  'maxUses',
  'withholdingDays',
] as const;
export type ProductColumn = (typeof productColumns)[number];

export const ProductImportOptions = Type.Object({
  /** What each column holds, in place of what its heading suggests. */
  columns: Type.Optional(
    Type.Array(Type.Union([Type.Null(), Type.Enum(productColumns)]), { maxItems: productImportLimits.columns }),
  ),
  /** The unit of rates that name none. */
  unit: Type.Optional(RateUnitName),
});
export type ProductImportOptions = Type.Static<typeof ProductImportOptions>;

/** A product as a file gives it: blank, or with no unit, wherever the file is silent. */
export type ImportedProduct = Omit<Payload<'product'>, 'unit'> & Partial<Pick<Payload<'product'>, 'unit'>>;

export interface RowProblem {
  row: number;
  name: string;
  reason: string;
  code: string;
  params?: RefusalParams;
}

export interface ProductPreview {
  products: ImportedProduct[];
  skipped: RowProblem[];
  /** Rows that were read, less something that has no place on a product. */
  warnings: RowProblem[];
  columns: { heading: string; example: string; holds: ProductColumn | null }[];
  /** The currencies that the prices name, as ISO 4217 codes. */
  currencies: string[];
}
