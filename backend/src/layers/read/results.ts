import { numberIn, type DecimalMark } from '../../tables/numbers';
import type { Cell } from '../../tables/read';

/** The sign before a result beyond what a laboratory can measure, as in `<0.1` or `>200`. */
const BEYOND_LIMIT = /^\s*(?:([<≤])|[>≥])=?\s*/;

/**
 * A cell's number, or NaN. A result below the detection limit counts as half of that limit, and one above
 * the range as its top, since leaving out the lowest or highest samples would shift the mean.
 */
export function resultIn(cell: Cell, mark: DecimalMark): number {
  const value = numberIn(cell, mark);
  if (!Number.isNaN(value) || typeof cell !== 'string') return value;
  const beyond = BEYOND_LIMIT.exec(cell);
  return beyond ? numberIn(cell.slice(beyond[0].length), mark) / (beyond[1] ? 2 : 1) : NaN;
}
