import type { DecimalMark } from '../../tables/numbers';

// A machine's file has millions of plain decimals, such as `-12.5`, and `Number` takes several times as long over each.

const MINUS = 0x2d;
const POINT = 0x2e;
const ZERO = 0x30;
const EXACT_DIGITS = 15;
const powersOfTen = Float64Array.from({ length: 256 }, (_, power) => Number(`1e${power}`));

/** The plain decimal in a stretch of bytes, or NaN if it holds anything else. */
export function decimalInBytes(bytes: Uint8Array, from: number, to: number, point = POINT): number {
  const negative = from < to && bytes[from] === MINUS;
  const start = negative ? from + 1 : from;
  let digits = 0;
  let decimals = -1;
  for (let at = start; at < to; at++) {
    const digit = (bytes[at] ?? 0) - ZERO;
    if (digit >= 0 && digit <= 9) digits = digits * 10 + digit;
    else if (digit === point - ZERO && decimals < 0) decimals = to - at - 1;
    else return NaN;
  }
  if (to - start <= (decimals < 0 ? 0 : 1)) return NaN;
  return (negative ? -digits : digits) / (powersOfTen[Math.max(0, decimals)] ?? NaN);
}

const scratch = Buffer.alloc(EXACT_DIGITS);

/** The plain decimal that a text is, or NaN if it is anything else or too long to read exactly. */
export function decimalInText(text: string, mark: DecimalMark): number {
  const { length } = text;
  if (length > EXACT_DIGITS) return NaN;
  for (let at = 0; at < length; at++) {
    const code = text.charCodeAt(at);
    if (code > ZERO + 9) return NaN;
    scratch[at] = code;
  }
  return decimalInBytes(scratch, 0, length, mark ? mark.charCodeAt(0) : -1);
}
