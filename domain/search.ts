const BEYOND_ASCII = /[\u0080-\uffff]/;

/** Text without its letter case or accents, for comparing what people type. */
export const fold = (text: string) =>
  (BEYOND_ASCII.test(text) ? text.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : text).toLowerCase().trim();

/** A test for text that holds every word of a query, in any order. */
export function matcher(query: string): (text: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (text) => {
    if (!words.length) return true;
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Sorts "Field 2" before "Field 10". */
export const byName = (a: { name: string }, b: { name: string }) => collator.compare(a.name, b.name);
