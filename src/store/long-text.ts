import { limits } from '../../domain/limits';
import { lastPart, type Shelf } from './shelf';

// Text too long for one value is stored in numbered slices, whose keys end like `003-007`.

const padded = (count: number) => String(count).padStart(3, '0');

function slice(text: string): string[] {
  const slices = [];
  for (let start = 0; start < text.length;) {
    let end = start + limits.recordChars;
    // Half of a surrogate pair would not survive being stored as UTF-8.
    if (/[\udc00-\udfff]/.test(text.charAt(end))) end -= 1;
    slices.push(text.slice(start, end));
    start = end;
  }
  return slices;
}

export async function addLongText(shelf: Shelf, name: string, text: string) {
  const slices = slice(text);
  for (const [index, part] of slices.entries())
    await shelf.add(`${name}/${padded(index + 1)}-${padded(slices.length)}`, part);
}

/** The keys of each text under a prefix that was written to its end, in order of name. */
export function longTexts(shelf: Shelf, prefix: string): Map<string, string[]> {
  const texts = new Map<string, string[]>();
  for (const key of shelf.keys(prefix)) {
    const name = key.slice(prefix.length, key.lastIndexOf('/'));
    texts.set(name, [...(texts.get(name) ?? []), key]);
  }
  return new Map([...texts].filter(([, keys]) => keys.length === Number(lastPart(String(keys[0])).split('-')[1])));
}

export const readLongText = async (shelf: Shelf, keys: string[]) => (await shelf.readText(keys)).join('');
