import type { DecimalMark } from '../../tables/numbers';

// A machine's file has millions of plain decimals, such as `-12.5`. Making a string of each for `Number` would take
// most of an import.

const SPACE = 0x20;
const MINUS = 0x2d;
const ZERO = 0x30;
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
  while (start < end && bytes[start] === SPACE) start++;
  if (start === end || startsText[bytes[start] ?? 0]) {
    values[row] = NaN;
    return true;
  }
  while (bytes[end - 1] === SPACE) end--;
  const negative = bytes[start] === MINUS;
  if (negative) start++;

  let head = 0;
  let tail = 0;
  let scale = 1;
  let decimals = -1;
  for (let at = start; at < end; at++) {
    const digit = (bytes[at] ?? 0) - ZERO;
    if (digit < 0 || digit > 9) {
      if (digit + ZERO !== mark || decimals >= 0) return false;
      decimals = end - at - 1;
    } else if (head < 1e14) {
      head = head * 10 + digit;
    } else {
      tail = tail * 10 + digit;
      scale *= 10;
    }
  }
  if (end - start <= (decimals < 0 ? 0 : 1) || end - start > MAX_BYTES || decimals > MAX_DECIMALS) return false;
  const divisor = powersOfTen[Math.max(0, decimals)] ?? 1;
  const value = scale === 1 ? head / divisor : longQuotient(head, scale, tail, divisor);
  values[row] = negative ? -value : value;
  return true;
}
