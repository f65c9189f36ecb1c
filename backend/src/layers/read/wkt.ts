import type { Places } from '../points';

/** Reads positions written as `POINT (146.5 -34.7)`. Anything else is NaN. */
export function placesFromWkt(texts: string[]): Places {
  const found = texts.map((text) => /^point ?z?m? ?\( ?(\S+) ([^\s)]+)/i.exec(text));
  return {
    longitudes: Float64Array.from(found, (match) => Number(match?.[1])),
    latitudes: Float64Array.from(found, (match) => Number(match?.[2])),
  };
}
