import { parseNumber, type ParsedNumber } from '../../../domain/numbers';
import { Refusal } from '../../../domain/refusal';
import type { Cell } from './read';

/** Null when the file does not show which it uses. */
export type DecimalMark = '.' | ',' | null;

/** Reads a cell by the file's decimal mark. With none, `1,500` and `1.500` are both ambiguous. */
export function parseCell(cell: Cell | undefined, mark: DecimalMark): ParsedNumber {
  if (cell !== undefined && typeof cell !== 'string') return { kind: 'number', value: numberIn(cell, mark) };
  const text = cell?.trim() ?? '';
  if (/^[-+]?\d+([.,]\d+)?e[-+]?\d\d?$/i.test(text)) return { kind: 'number', value: Number(text.replace(',', '.')) };
  if (mark) return parseNumber(text, mark === '.' ? 'en' : 'pt-BR', 'size');
  return parseNumber(text, text.includes(',') ? 'en' : 'pt-BR', 'rate');
}

/** The decimal mark of those numbers that can be read in only one way, if they agree. */
export function decimalMarkOf(cells: Iterable<Cell | undefined>): DecimalMark {
  const marks = new Set<DecimalMark>();
  for (const cell of cells) {
    const text = typeof cell === 'string' ? cell.trim() : '';
    if (!/^[-−+]?[\d.,\s'’]+$/.test(text) || /^\D?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) continue;
    const found = text.replace(/[^.,]/g, '');
    if (!found || parseCell(text, null).kind !== 'number') continue;
    // A mark that ends a number twice, as in 1,000,000, groups it.
    marks.add(found.endsWith('.') === /(.)\1$/.test(found) ? ',' : '.');
  }
  return marks.size === 1 ? ([...marks][0] ?? null) : null;
}

export function ambiguousNumber(value: string, { small: decimal, large }: { small: number; large: number }) {
  // A fourth decimal place cannot be taken for a group of thousands.
  const small = String(decimal).replace(/\.\d{3}$/, (places) => `${places}0`);
  const message = `“${value}” could mean ${small} or ${large}. Write it as one of those.`;
  return new Refusal('table_ambiguous', message, { value, small, large });
}

/** NaN for a cell that is blank or not a number. Refuses an ambiguous one. */
export function numberIn(cell: Cell, mark: DecimalMark): number {
  if (typeof cell !== 'string') return typeof cell === 'number' ? cell : cell.value;
  // Nearly every cell of a machine's file is a plain number, and there can be millions.
  const plain = mark === '.' ? +cell : cell.includes('.') ? NaN : mark ? +cell.replace(',', '.') : +cell;
  if (Number.isFinite(plain)) return plain === 0 && !cell.trim() ? NaN : plain;
  if (/[^-−+\d.,\s'’e]/i.test(cell)) return NaN;
  const parsed = parseCell(cell, mark);
  if (parsed.kind === 'ambiguous') throw ambiguousNumber(cell.trim(), parsed);
  return parsed.kind === 'number' ? parsed.value : NaN;
}
