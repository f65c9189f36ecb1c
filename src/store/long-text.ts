import { limits } from '../../domain/limits';
import { groupBy } from '../../domain/lists';
import { BLOCK_BREAK } from '../../domain/sync/list-text';
import { lastPart, type Shelf } from './shelf';

// Long text is stored in numbered slices, whose keys end like `003-007`. Each is read or written in a turn of its own.

/** A slice ends with the block that takes it past this length. */
const SLICE_CHARS = 60_000;

/** Is given a text part by part, none of which ends inside a block. */
type Taker = (part: string) => void;

const padded = (count: number) => String(count).padStart(3, '0');

function slice(text: string): string[] {
  const slices = [];
  for (let rest = text; rest;) {
    let end = Math.min(rest.indexOf(BLOCK_BREAK, SLICE_CHARS) + 1 || Infinity, limits.recordChars);
    // Half of a surrogate pair would not survive being stored as UTF-8.
    if (/[\udc00-\udfff]/.test(rest.charAt(end))) end -= 1;
    slices.push(rest.slice(0, end));
    rest = rest.slice(end);
  }
  return slices;
}

/** Holds back a slice that ends inside a block until the rest has come. */
function joiner(count: number, take: Taker) {
  let held = '';
  return (text: string) => {
    held += text;
    if (--count && !text.endsWith(BLOCK_BREAK)) return;
    take(held);
    held = '';
  };
}

export async function addLongText(shelf: Shelf, name: string, text: string, take: Taker = () => {}) {
  const slices = slice(text);
  const join = joiner(slices.length, take);
  const keys: string[] = [];
  for (const part of slices) {
    const key = `${name}/${padded(keys.length + 1)}-${padded(slices.length)}`;
    await shelf.add(key, part);
    keys.push(key);
    join(part);
  }
  return keys;
}

/** The keys of each text under a prefix that was written to its end, in order of name. */
export function longTexts(shelf: Shelf, prefix: string): Map<string, string[]> {
  const texts = groupBy(shelf.keys(prefix), (key) => key.slice(prefix.length, key.lastIndexOf('/')));
  return new Map([...texts].filter(([, keys]) => keys.length === Number(lastPart(keys[0]).split('-')[1])));
}

export async function readLongText(shelf: Shelf, keys: string[], take: Taker) {
  const reads = keys.map((key) => shelf.readText([key]));
  // A later read may fail before it is awaited.
  void Promise.allSettled(reads);
  const join = joiner(keys.length, take);
  for (const read of reads) {
    const [text] = await read;
    if (text === undefined) throw new Error('Part of a stored text is missing');
    join(text);
  }
}
