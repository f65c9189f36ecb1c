import { remembered } from './remembered';

export type ParsedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'empty' }
  | { kind: 'invalid' }
  | { kind: 'ambiguous'; small: number; large: number };

/**
 * How to read one separator before exactly three digits, as in `1,500`.
 * A `size` (a tank, a budget) is commonly in the thousands, so the language's own grouping mark
 * groups. A `rate` could be either, and a guess would be a thousandfold overdose.
 */
export type NumberKind = 'rate' | 'size';

export const decimalMark = remembered((locale: string) => ((1.5).toLocaleString(locale).includes(',') ? ',' : '.'));

/** Reads a number as people type it, with either decimal mark and any usual grouping. */
export function parseNumber(typed: string, locale: string, kind: NumberKind = 'rate'): ParsedNumber {
  const trimmed = typed.trim();
  if (!trimmed) return { kind: 'empty' };
  const sign = /^[-−]/.test(trimmed) ? -1 : 1;
  const text = trimmed.replace(/^[-−+]/, '').replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  const asDecimal = sign * Number(text.replace(',', '.'));
  const asGrouped = sign * Number(text.replace(/[.,]/g, ''));

  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    if (text.includes(decimalMark(locale))) return { kind: 'number', value: asDecimal };
    return kind === 'size'
      ? { kind: 'number', value: asGrouped }
      : { kind: 'ambiguous', small: asDecimal, large: asGrouped };
  }
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text) && Number.isFinite(asDecimal)) return { kind: 'number', value: asDecimal };

  const grouped = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(text);
  if (!grouped?.[1]) return { kind: 'invalid' };
  return { kind: 'number', value: sign * Number(`${grouped[1].replace(/[.,]/g, '')}.${grouped[3] ?? 0}`) };
}

/** A number as an input shows it: ungrouped, so that `parseNumber` reads it back unchanged. */
export function numberToInput(value: number | null | undefined, locale: string): string {
  if (value === null || value === undefined) return '';
  return value.toLocaleString(locale, { useGrouping: false, maximumSignificantDigits: 12 });
}
