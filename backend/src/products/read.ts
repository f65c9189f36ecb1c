import equal from 'fast-deep-equal';
import {
  productImportLimits,
  type ImportedProduct,
  type ProductColumn,
  type ProductImportOptions,
  type ProductPreview,
  type RowProblem,
} from '../../../domain/products/import';
import { mergeProduct, nameKey } from '../../../domain/products/merge';
import { readPayload } from '../../../domain/records/validate';
import { Refusal } from '../../../domain/refusal';
import { readTable, textOf, type Cell, type Table } from '../tables/read';
import { Cells, decimalMarkAmong } from './cells';
import { columnOf, matchColumns } from './headings';
import { readRow } from './row';

const decimalColumns: ProductColumn[] = ['minRate', 'maxRate', 'rateRange', 'seasonMax', 'price'];

/** A row of units beneath the headings, which has no name and no number, is read as part of them. */
function withUnitsRow(table: Table): Table {
  const units = (table.rows[0] ?? []).map((cell) => textOf(cell).replace(/^[([]|[)\]]$/g, ''));
  if (units[matchColumns(table.header).indexOf('name')] !== '' || units.some((unit) => /^\W*\d/.test(unit)))
    return table;
  return {
    header: table.header.map((heading, index) => (units[index] ? `${heading} (${units[index]})` : heading)),
    rows: table.rows.slice(1),
    rowNumbers: table.rowNumbers.slice(1),
  };
}

function checkLetters({ header, rows }: Table) {
  if ([header, ...rows].some((row) => row.some((cell) => typeof cell === 'string' && cell.includes('\ufffd')))) {
    throw new Refusal(
      'products_not_utf8',
      'Some letters in this file cannot be read. Save it as XLSX or as CSV UTF-8.',
    );
  }
}

function checkShape(row: Cell[], header: string[], name: string) {
  if (header.length && row.slice(header.length).some(textOf)) {
    throw new Refusal(
      'product_extra_cells',
      'This row has more cells than there are headings. Look for a stray separator.',
    );
  }
  if (!name) throw new Refusal('product_no_name', 'This row has no product name.');
  if ((row.length === 1 && header.length > 1) || /^(sub|grand )?totals?:?$/i.test(name)) {
    throw new Refusal('product_is_note', 'This row is a note or a total, not a product.');
  }
}

/** Adds a row to what earlier rows said of its product, unless it contradicts them. */
function combine(earlier: ImportedProduct, row: ImportedProduct): ImportedProduct {
  const unit = earlier.unit ?? row.unit;
  const combined = mergeProduct(earlier, row, unit);
  if (!equal(combined, mergeProduct(combined, earlier, unit))) {
    throw new Refusal('product_repeated', 'An earlier row gives different values for this product.');
  }
  readPayload('product', { ...combined, unit: unit ?? 'L/ha' });
  return combined;
}

function describeColumns({ header, rows }: Table, chosen: ProductImportOptions['columns']): ProductPreview['columns'] {
  const holds = chosen ?? matchColumns(header);
  return Array.from({ length: header.length || (rows[0]?.length ?? 0) }, (_, index) => ({
    heading: (header[index] ?? '').slice(0, 200),
    example: textOf(rows.slice(0, 100).find((row) => textOf(row[index]))?.[index]).slice(0, 60),
    holds: holds[index] ?? null,
  }));
}

export async function readProducts(bytes: Uint8Array, options: ProductImportOptions = {}): Promise<ProductPreview> {
  const table = withUnitsRow(await readTable(bytes, (heading) => columnOf(heading) !== null, productImportLimits));
  const { header, rows, rowNumbers } = table;
  checkLetters(table);
  const columns = describeColumns(table, options.columns);
  const places = new Map(columns.flatMap(({ holds, heading }, index) => (holds ? [[holds, { index, heading }]] : [])));
  const mark = decimalMarkAmong(
    decimalColumns.flatMap((column) => rows.map((row) => row[places.get(column)?.index ?? row.length])),
  );

  const products = new Map<string, ImportedProduct>();
  const currencies = new Set<string>();
  const skipped: RowProblem[] = [];
  const warnings: RowProblem[] = [];
  let name = '';
  for (const [index, row] of rows.entries()) {
    const problem = ({ code, message, params }: Refusal) => ({
      row: rowNumbers[index] ?? 0,
      name,
      reason: message,
      code,
      params,
    });
    if (header.length && header.every((heading, column) => heading === textOf(row[column]))) continue;
    const above = name;
    name = '';
    try {
      const cells = new Cells(row, places, mark);
      // A name in merged cells stands only in the first of its crops' rows.
      const continues = !!cells.text('crop') && !(cells.text('name') || cells.text('activeIngredient'));
      name = continues ? above : cells.text('name');
      checkShape(row, header, name);
      const earlier = products.get(nameKey(name));
      const { product, currency, needsCrop } = readRow(cells, name, (continues && earlier?.unit) || options.unit);
      products.set(nameKey(name), earlier ? combine(earlier, product) : product);
      if (currency) currencies.add(currency);
      if (needsCrop) warnings.push(problem(noCrop));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      skipped.push(problem(error));
    }
    if (products.size > productImportLimits.products) throw tooManyProducts();
  }
  return { products: [...products.values()], skipped, warnings, columns, currencies: [...currencies] };
}

const noCrop = new Refusal(
  'product_no_crop',
  'The seasonal maximum, number of uses and withholding period were left out, because the row names no crop.',
);

function tooManyProducts() {
  const limit = productImportLimits.products;
  return new Refusal('products_too_many', `A file can hold at most ${limit} products. Split it up.`, { limit }, 413);
}
