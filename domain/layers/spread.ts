/** The values at the two ends of the colour scale. */
interface ValueRange {
  low: number;
  high: number;
}

type Values = Float32Array | readonly (number | null)[];

const SAMPLE_SIZE = 5000;
const TAIL = 0.02;

const isValue = (value: number | null | undefined): value is number =>
  typeof value === 'number' && !Number.isNaN(value);

/** The range that holds all but the lowest and highest 2%, which would otherwise take up most of the colours. */
export function colourRange(values: Values): ValueRange {
  let count = 0;
  for (let at = 0; at < values.length; at++) if (isValue(values[at])) count++;
  const stride = Math.ceil(count / SAMPLE_SIZE) || 1;
  const sample = new Float64Array(Math.ceil(count / stride));
  for (let at = 0, seen = 0; at < values.length; at++) {
    const value = values[at];
    if (isValue(value)) sample[Math.floor(seen++ / stride)] = value;
  }
  const tail = Math.floor(sample.sort().length * TAIL);
  return { low: sample[tail] ?? 0, high: sample[sample.length - 1 - tail] ?? 0 };
}

/** The share of the values in each of equal bands across a range. The end bands take in what lies beyond. */
export function histogram(values: Values, { low, high }: ValueRange, bands: number) {
  const counts = new Array<number>(high > low ? bands : 1).fill(0);
  const width = (high - low) / counts.length;
  let total = 0;
  for (let at = 0; at < values.length; at++) {
    const value = values[at];
    if (!isValue(value)) continue;
    const band = Math.min(counts.length - 1, Math.max(0, Math.floor((value - low) / width) || 0));
    counts[band] = (counts[band] ?? 0) + 1;
    total++;
  }
  return counts.map((count, band) => ({
    low: low + band * width,
    high: low + (band + 1) * width,
    share: count / (total || 1),
  }));
}
