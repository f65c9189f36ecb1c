import { sumOf } from '../lists';
import type { Position } from '../records/parts';
import { spanInMetres } from './grid';

/** One nutrient or property, with a value or a blank for each sample. */
export interface SampleMeasure {
  name: string;
  unit: string;
  values: (number | null)[];
}

export interface Samples {
  positions: Position[];
  names: string[];
  measures: SampleMeasure[];
}

/** The index of the sample nearest a position. */
export function nearestSample({ positions }: Samples, to: Position): number {
  const distances = positions.map((position) => Math.hypot(...spanInMetres([...position, ...to])));
  return distances.indexOf(Math.min(...distances));
}

export const filledValues = ({ values }: SampleMeasure) => values.filter((value) => value !== null);

export function meanOf(measure: SampleMeasure): number {
  const filled = filledValues(measure);
  return sumOf(filled) / filled.length;
}
