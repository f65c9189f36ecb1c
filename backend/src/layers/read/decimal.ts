import { Byte } from '../../tables/bytes';
import type { DecimalMark } from '../../tables/numbers';

// A machine's file has millions of plain decimals, such as `-12.5`. Making a string of each for `Number` would take
// most of an import.

/** As many digits as one number always holds exactly. */
const HEAD_BYTES = 15;
/** Within these, the arithmetic below rounds exactly as `Number` does. */
const MAX_BYTES = 24;
const MAX_DECIMALS = 20;
const powersOfTen = Float64Array.from({ length: MAX_DECIMALS + 1 }, (_, power) => Number(`1e${power}`));
/** Stars fill a shapefile's blank numbers. */
const startsText = Uint8Array.from({ length: 256 }, (_, byte) => Number(/[a-z*]/i.test(String.fromCharCode(byte))));

export const markByte = (mark: DecimalMark) => mark?.charCodeAt(0) ?? -1;

/** The first 26 bits of a number. */
function upperHalf(value: number) {
  const spread = value * (2 ** 27 + 1);
  return spread - (spread - value);
}

/** What `a * b` loses to rounding, by Dekker's method. */
function productError(a: number, b: number) {
  const aUpper = upperHalf(a);
  const bUpper = upperHalf(b);
  return aUpper * bUpper - a * b + aUpper * (b - bUpper) + (a - aUpper) * bUpper + (a - aUpper) * (b - bUpper);
}

/** `(head * scale + tail) / divisor`, rounded only once, for digits that are too many for one number to hold. */
function longQuotient(head: number, scale: number, tail: number, divisor: number) {
  const most = head * scale;
  const rest = productError(head, scale) + tail;
  const quotient = (most + rest) / divisor;
  const remainder = most - quotient * divisor + rest - productError(quotient, divisor);
  return quotient + remainder / divisor;
}

/**
 * Reads a stretch of bytes into `values[row]` if it is a plain decimal, or as NaN if it is blank or a word.
 * False if it is anything else. It stores the number itself, because V8 allocates for each one that is returned.
 */
export function readPlain(bytes: Buffer, from: number, to: number, mark: number, values: Float64Array, row: number) {
  let start = from;
  let end = to;
  while (start < end && bytes[start] === Byte.Space) start++;
  if (start === end || startsText[bytes[start] ?? 0]) {
    values[row] = NaN;
    return true;
  }
  while (bytes[end - 1] === Byte.Space) end--;
  const negative = bytes[start] === Byte.Minus;
  if (negative) start++;

  const split = Math.min(end, start + HEAD_BYTES);
  let head = 0;
  let point = -1;
  for (let at = start; at < split; at++) {
    const digit = (bytes[at] ?? 0) - Byte.Zero;
    if (digit >= 0 && digit <= 9) head = head * 10 + digit;
    else if (digit + Byte.Zero === mark && point < 0) point = at;
    else return false;
  }
  let tail = 0;
  for (let at = split; at < end; at++) {
    const digit = (bytes[at] ?? 0) - Byte.Zero;
    if (digit < 0 || digit > 9) return false;
    tail = tail * 10 + digit;
  }
  const decimals = point < 0 ? 0 : end - point - 1;
  if (end - start <= (point < 0 ? 0 : 1) || end - start > MAX_BYTES || decimals > MAX_DECIMALS) return false;
  const divisor = powersOfTen[decimals] ?? 1;
  const value = split === end ? head / divisor : longQuotient(head, powersOfTen[end - split] ?? 1, tail, divisor);
  values[row] = negative ? -value : value;
  return true;
}
