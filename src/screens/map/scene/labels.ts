import { extentOf, overlaps, pointInside, type Bounds } from '../../../../domain/geometry/boundary';
import { toScreen, type Viewport } from '../../../../domain/geometry/viewport';
import type { Position } from '../../../../domain/records/parts';
import { sizeOnScreen } from './shapes';
import type { MapField } from './types';

/** Each label is a native marker, and phones slow down with many. */
const MOST_LABELS = 60;
const SMALLEST_LABELLED = 28;
const LETTER_WIDTH = 6.6;
const LINE_HEIGHT = 15;
export const WIDEST_LABEL = 132;

export interface PlacedLabel {
  field: MapField;
  position: Position;
  /** Left out where only the name fits. */
  caption?: string;
}

function boxAround([x, y]: Position, lines: string[]): Bounds {
  const width = Math.min(Math.max(...lines.map((line) => line.length)) * LETTER_WIDTH + 10, WIDEST_LABEL);
  const height = lines.length * LINE_HEIGHT + 4;
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

/** The names that fit without touching: chosen fields first, then the largest. */
export function labelsInView(fields: readonly MapField[], chosen: ReadonlySet<string>, { region, zoom }: Viewport) {
  const candidates = fields
    .filter(({ name, boundary }) => name && overlaps(region, extentOf(boundary)))
    .map((field) => {
      const { width, height } = sizeOnScreen(field.boundary, zoom);
      return { field, size: Math.sqrt(width * height), first: Number(chosen.has(field.id)) };
    })
    .filter(({ size, first }) => first || size >= SMALLEST_LABELLED)
    .sort((a, b) => b.first - a.first || b.size - a.size);

  const labels: PlacedLabel[] = [];
  const taken: Bounds[] = [];
  for (const { field } of candidates) {
    if (labels.length === MOST_LABELS) break;
    const position = pointInside(field.boundary);
    for (const caption of new Set([field.caption, undefined])) {
      const box = boxAround(toScreen(position, zoom), [field.name ?? '', ...(caption ? [caption] : [])]);
      if (taken.some((other) => overlaps(box, other))) continue;
      taken.push(box);
      labels.push({ field, position, caption });
      break;
    }
  }
  return labels;
}
