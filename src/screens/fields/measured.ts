import type { Boundary } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';

type Measured<T> = { shape: T; refusal?: undefined } | { shape?: undefined; refusal: Refusal };

/** A boundary that is still being made is often not a field yet, which is no reason to stop drawing it. */
export function measured<T extends { boundary: Boundary; areaHa: number }>(measure: () => T): Measured<T> {
  try {
    return { shape: measure() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}
