import { XMLParser } from 'fast-xml-parser';
import type { NamedFile } from '../geo-files/unzip';

/** A spreadsheet's number as it shows in a percentage format: 0.25 for a stored 0.0025. */
export class Percentage {
  constructor(readonly value: number) {}

  toString() {
    return `${this.value}%`;
  }
}

interface Styles {
  styleSheet?: {
    numFmts?: { numFmt?: { numFmtId?: string; formatCode?: string }[] };
    cellXfs?: { xf?: { numFmtId?: string }[] };
  };
}

const BUILT_IN_FORMATS = ['9', '10'];
/** A `%` that is quoted, escaped or in brackets is only printed, and scales nothing. */
const LITERALS = /"[^"]*"|\[[^[\]]*\]|[\\_*]./g;
/** A cell from its opening tag, past any formula, to the end of its value. */
const CELL = /(<(?:\w+:)?c\s[^<>]*>)\s*(?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?\s*)?<(?:\w+:)?v>[^<]+/g;

function percentStyles(xml: Buffer): boolean[] {
  const isArray = (name: string) => name === 'numFmt' || name === 'xf';
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true, isArray });
  const { numFmts, cellXfs } = (parser.parse(xml) as Styles).styleSheet ?? {};
  const own = numFmts?.numFmt?.filter(({ formatCode }) => formatCode?.replace(LITERALS, '').includes('%')) ?? [];
  const formats = new Set([...BUILT_IN_FORMATS, ...own.map(({ numFmtId }) => numFmtId)]);
  return cellXfs?.xf?.map(({ numFmtId = '0' }) => formats.has(numFmtId)) ?? [];
}

/** The parser tells nothing of a cell's format, so each number shown as a percentage gets a `%` for `storedNumber`. */
export function markPercentages(parts: NamedFile[]): NamedFile[] {
  const styles = parts.find(({ path }) => path.endsWith('/styles.xml'));
  const isPercent = styles ? percentStyles(styles.bytes) : [];
  if (!isPercent.includes(true)) return parts;
  function mark(cell: string, tag: string) {
    const style = Number(/\ss\s*=\s*["'](\d+)/.exec(tag)?.[1] ?? 0);
    return isPercent[style] && !/\st\s*=\s*["'][^n]/.test(tag) ? `${cell}%` : cell;
  }
  return parts.map(({ path, bytes }) => ({
    path,
    bytes: bytes.includes('sheetData') ? Buffer.from(bytes.toString('latin1').replace(CELL, mark), 'latin1') : bytes,
  }));
}

export function storedNumber(text: string): number | Percentage {
  const value = Number(text.replace(/%$/, ''));
  if (Number.isNaN(value)) throw new RangeError('A cell that should hold a number does not');
  return text.endsWith('%') ? new Percentage(Number((value * 100).toPrecision(15))) : value;
}
