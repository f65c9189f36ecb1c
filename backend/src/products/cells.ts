import { limits } from '../../../domain/limits';
import type { ProductColumn } from '../../../domain/products/import';
import { Refusal } from '../../../domain/refusal';
import { ambiguousNumber, decimalMarkOf, parseCell, type DecimalMark } from '../tables/numbers';
import { textOf, type Cell } from '../tables/read';

const BLANK = /^([-–—?.]*|#?n\/?a|n\.a\.|n\/?d|s\/d|nan|null|none|unknown)$/i;
const NUMBER = /^[-−+]?[.,]?\d(?:[\d.,'’]|\s(?=\d{3}))*(?:e[-+]?\d+)?/i;

export const badValue = (value: string, column: string) =>
  new Refusal('product_bad_value', `“${value}” is not a usable value for “${column}”.`, { value, column });

export const unknownUnit = (unit: string) =>
  new Refusal('product_unknown_unit', `The unit in “${unit}” is not known. Write it like L/ha, kg or t.`, { unit });

/** The decimal mark of the numbers in some cells, whatever units and signs stand beside them. */
export const decimalMarkAmong = (cells: (Cell | undefined)[]) =>
  decimalMarkOf(cells.flatMap((cell) => (typeof cell === 'string' && cell.slice(0, 100).match(/\d[\d.,]*\d/g)) || []));

/** One row of a file, read by what its columns hold. */
export class Cells {
  constructor(
    private readonly row: Cell[],
    private readonly columns: ReadonlyMap<ProductColumn, { index: number; heading: string }>,
    private readonly mark: DecimalMark,
  ) {}

  heading(column: ProductColumn): string {
    return this.columns.get(column)?.heading ?? '';
  }

  /** Empty for a blank, and for the marks that people write in place of one. */
  text(column: ProductColumn): string {
    const text = textOf(this.cell(column));
    if (text.length > limits.nameLength) throw badValue(`${text.slice(0, 30)}…`, this.heading(column));
    return BLANK.test(text) ? '' : text;
  }

  /** Splits a cell, or a part of it, into its number and the words after it. */
  amount(column: ProductColumn, text = this.text(column)) {
    const digits = NUMBER.exec(text)?.[0] ?? '';
    const cell = this.cell(column);
    const parsed = parseCell(typeof cell === 'string' ? digits : cell, this.mark);
    const unusable = () => badValue(this.text(column), this.heading(column));
    if (parsed.kind === 'empty' || parsed.kind === 'invalid') throw unusable();
    return {
      words: text.slice(digits.length).trim(),
      /** `80,000` is plain for something counted in whole numbers, whatever the file's decimal mark. */
      value({ counted = false, positive = false, max = 1e12 } = {}): number {
        const grouped = counted && typeof cell === 'string' && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
        if (parsed.kind === 'ambiguous' && !grouped) throw ambiguousNumber(digits, parsed);
        const value = parsed.kind === 'number' && !grouped ? parsed.value : Number(digits.replace(/\D/, ''));
        if (value < 0 || value > max || (positive && !value)) throw unusable();
        return value;
      },
    };
  }

  private cell(column: ProductColumn) {
    return this.row[this.columns.get(column)?.index ?? this.row.length];
  }
}
