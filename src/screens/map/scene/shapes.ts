import { extentOf, mapRings, overlaps, within } from '../../../../domain/geometry/boundary';
import { simplified } from '../../../../domain/geometry/simplify';
import { grown, metresPerPoint, toScreen, type Viewport } from '../../../../domain/geometry/viewport';
import type { Boundary, Position } from '../../../../domain/records/parts';
import { keptIn, perObject } from '../../../../domain/remembered';
import type { MapCircle, MapShape } from '../../../services/map';
import { colours } from '../../../theme';
import { faded, mapColours } from '../map-theme';
import type { MapDot, MapField } from './types';

/** Drawn beyond the edges, so that a short drag uncovers no blank ground. */
const MARGIN = 0.5;
/** A field narrower than this many points would be lost to the eye, and is drawn as a dot. */
const SMALLEST_FIELD = 5;
/** A dot's radius in points, which grows as the map is zoomed in. */
const dotRadiusAt = (zoom: number) => Math.min(Math.max((zoom - 11) * 2, 4), 8);

const sizeAtZoomZero = perObject((boundary: Boundary) => {
  const [west, south, east, north] = extentOf(boundary);
  const [[left, bottom], [right, top]] = [toScreen([west, south], 0), toScreen([east, north], 0)];
  return { width: right - left, height: bottom - top };
});

/** The width and height of a boundary on screen. */
export function sizeOnScreen(boundary: Boundary, zoom: number) {
  const { width, height } = sizeAtZoomZero(boundary);
  return { width: width * 2 ** zoom, height: height * 2 ** zoom };
}

export function isSpeck(boundary: Boundary, zoom: number) {
  const { width, height } = sizeOnScreen(boundary, zoom);
  return Math.max(width, height) < SMALLEST_FIELD;
}

export function middleOf(boundary: Boundary): Position {
  const [west, south, east, north] = extentOf(boundary);
  return [(west + east) / 2, (south + north) / 2];
}

const looksOf = perObject(() => new Map<string, MapShape>());

/** Fields as shapes. `hollow` lets a layer beneath them show. One that looks as before is not drawn again. */
export const fieldShapes = (fields: readonly MapField[], hollow: boolean): MapShape[] =>
  fields.map(({ id, boundary, colour = mapColours.field, warning }) => {
    const fill = hollow ? mapColours.clear : faded(colour, 0.78);
    const stroke = warning ? colours.error : mapColours.outline;
    const before = looksOf(boundary).get(id);
    if (before?.fill === fill && before.stroke === stroke) return before;
    const shape = { id, boundary, fill, stroke, strokeWidth: warning ? 2.5 : 1.2 };
    looksOf(boundary).set(id, shape);
    return shape;
  });

/** What goes over a chosen field: a stronger fill, and a white outline with a dark casing. */
export const highlightShapes = (fields: readonly MapField[], hollow: boolean): MapShape[] =>
  fields.flatMap(({ id, boundary, colour = mapColours.chosenField, warning }) => [
    {
      id: `${id}/casing`,
      boundary,
      fill: hollow ? mapColours.clear : faded(colour, 0.6),
      stroke: warning ? colours.error : mapColours.chosenCasing,
      strokeWidth: 5.5,
    },
    { id: `${id}/chosen`, boundary, fill: mapColours.clear, stroke: mapColours.chosenOutline, strokeWidth: 2.5 },
  ]);

const outlinesOf = perObject(() => new Map<number, Boundary>());

const outlineAt = (boundary: Boundary, level: number) =>
  keptIn(outlinesOf(boundary), level, () =>
    mapRings(boundary, (ring) => {
      const fewer = simplified(ring, metresPerPoint(extentOf(boundary)[1], level) / 3);
      return fewer.length < 4 ? ring : fewer;
    }),
  );

const lastDrawn = new WeakMap<MapShape, MapShape>();

/** The shapes near the view, with no more corners than can be seen. One that has not changed is the same object. */
export function shapesInView(shapes: readonly MapShape[], { region, zoom }: Viewport): MapShape[] {
  const near = grown(region, MARGIN);
  return shapes
    .filter(({ boundary }) => overlaps(near, extentOf(boundary)))
    .map((shape) => {
      const boundary = outlineAt(shape.boundary, Math.ceil(zoom));
      const before = lastDrawn.get(shape);
      const drawn = before?.boundary === boundary ? before : { ...shape, boundary };
      lastDrawn.set(shape, drawn);
      return drawn;
    });
}

/** The dots near the view, less those that another would hide. */
export function dotsInView(dots: readonly MapDot[], { region, zoom }: Viewport): MapCircle[] {
  const radius = dotRadiusAt(zoom);
  const near = grown(region, MARGIN);
  const byCell = new Map<string, MapDot>();
  for (const dot of dots) {
    if (!within(near, dot.position)) continue;
    const [x, y] = toScreen(dot.position, zoom);
    byCell.set(`${Math.round(x / radius)} ${Math.round(y / radius)}`, dot);
  }
  return Array.from(byCell.values(), ({ id, position, colour }) => ({
    id,
    centre: position,
    radiusM: radius * metresPerPoint(position[1], zoom),
    fill: colour,
    stroke: mapColours.outline,
  }));
}

export const specksInView = (fields: readonly MapField[], viewport: Viewport) =>
  dotsInView(
    fields
      .filter(({ boundary }) => isSpeck(boundary, viewport.zoom))
      .map(({ id, boundary, colour = mapColours.field }) => ({ id, position: middleOf(boundary), colour })),
    viewport,
  );
