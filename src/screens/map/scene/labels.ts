import {
  contains,
  diagonalOf,
  extentOf,
  overlaps,
  pointInside,
  within,
  type Bounds,
} from '../../../../domain/geometry/boundary';
import { fromScreen, toScreen, type Viewport } from '../../../../domain/geometry/viewport';
import type { Position } from '../../../../domain/records/parts';
import { sizeOnScreen } from './shapes';
import type { MapField } from './types';

/** Each label is a native marker, and phones slow down with many. */
const MOST_LABELS = 60;
const SMALLEST_LABELLED = 44;
const LETTER_WIDTH = 6.6;
const LINE_HEIGHT = 15;
const PIN_RADIUS = 11;
/** How far down or up, in points, a label may move to get out of the way. */
const NUDGES = { withCaption: [0, 8], nameOnly: [0, 8, 18, -16] };
export const WIDEST_LABEL = 132;

interface PlacedLabel {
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

function place(field: MapField, { region, zoom }: Viewport, taken: Bounds[]): PlacedLabel | undefined {
  const [x, y] = toScreen(pointInside(field.boundary), zoom);
  for (const caption of new Set([field.caption, undefined])) {
    for (const nudge of caption ? NUDGES.withCaption : NUDGES.nameOnly) {
      const box = boxAround([x, y + nudge], [field.name ?? '', ...(caption ? [caption] : [])]);
      const position = fromScreen([x, y + nudge], zoom);
      if (!diagonalOf(box).every((corner) => within(region, fromScreen(corner, zoom)))) continue;
      if (taken.some((other) => overlaps(box, other)) || (nudge && !contains(field.boundary, position))) continue;
      taken.push(box);
      return { field, position, caption };
    }
  }
  return undefined;
}

/** The names that fit without touching a pin or each other: chosen fields first, then the largest. */
export function labelsInView(
  fields: readonly MapField[],
  chosen: ReadonlySet<string>,
  pins: readonly { position: Position }[],
  { region, zoom }: Viewport,
): PlacedLabel[] {
  const candidates = fields
    .filter(({ name, boundary }) => name && overlaps(region, extentOf(boundary)))
    .map((field) => {
      const { width, height } = sizeOnScreen(field.boundary, zoom);
      return { field, size: Math.sqrt(width * height), first: Number(chosen.has(field.id)) };
    })
    .filter(({ size, first }) => (first && chosen.size === 1) || size >= SMALLEST_LABELLED)
    .sort((a, b) => b.first - a.first || b.size - a.size);

  const taken = pins.map(({ position }): Bounds => {
    const [x, y] = toScreen(position, zoom);
    return [x - PIN_RADIUS, y - PIN_RADIUS, x + PIN_RADIUS, y + PIN_RADIUS];
  });
  const labels: PlacedLabel[] = [];
  for (const { field } of candidates) {
    const label = place(field, { region, zoom }, taken);
    if (label && labels.push(label) === MOST_LABELS) break;
  }
  return labels;
}
