import type { Position } from '../records/parts';
import type { Bounds } from './boundary';
import type { Point } from './plane';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 20;
/** A lone pin or a tiny field is shown with some ground around it. */
const CLOSEST_FIT = 17.5;
const WORLD_POINTS = 256;
const EQUATOR_M = 40_075_016.686;
const RADIANS = Math.PI / 180;

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** What a map shows. At zoom 0 the world is 256 points wide, and each step doubles that. */
export interface Viewport {
  region: Bounds;
  zoom: number;
}

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** A position in screen points from the top left of the Web Mercator world. */
export function toScreen([longitude, latitude]: Position, zoom: number): Point {
  const world = WORLD_POINTS * 2 ** zoom;
  const north = Math.atanh(Math.sin(clamp(latitude, -85, 85) * RADIANS)) / (2 * Math.PI);
  return [(longitude / 360 + 0.5) * world, (0.5 - north) * world];
}

export function fromScreen([x, y]: Point, zoom: number): Position {
  const world = WORLD_POINTS * 2 ** zoom;
  return [(x / world - 0.5) * 360, Math.atan(Math.sinh((0.5 - y / world) * 2 * Math.PI)) / RADIANS];
}

export const viewportOf = (region: Bounds, { width }: Size): Viewport => ({
  region,
  zoom: clamp(Math.log2((360 * width) / (WORLD_POINTS * Math.abs(region[2] - region[0]))), MIN_ZOOM, MAX_ZOOM + 3),
});

export const metresPerPoint = (latitude: number, zoom: number) =>
  (EQUATOR_M * Math.cos(latitude * RADIANS)) / (WORLD_POINTS * 2 ** zoom);

function regionAt([west, south, east, north]: Bounds, zoom: number, size: Size, [shiftX, shiftY]: Point): Bounds {
  const [[left, bottom], [right, top]] = [toScreen([west, south], zoom), toScreen([east, north], zoom)];
  const [x, y] = [(left + right - size.width) / 2 + shiftX, (top + bottom - size.height) / 2 + shiftY];
  return [...fromScreen([x, y + size.height], zoom), ...fromScreen([x + size.width, y], zoom)];
}

/** The region in which `subject` fills the part of the map that the insets leave clear. */
export function regionFitting(subject: Bounds, size: Size, insets: Insets): Bounds {
  const [[left, bottom], [right, top]] = [toScreen([subject[0], subject[1]], 0), toScreen([subject[2], subject[3]], 0)];
  const width = Math.max(size.width - insets.left - insets.right, size.width / 4);
  const height = Math.max(size.height - insets.top - insets.bottom, size.height / 4);
  const zoom = clamp(Math.log2(Math.min(width / (right - left), height / (bottom - top))), MIN_ZOOM, CLOSEST_FIT);
  return regionAt(subject, zoom, size, [(insets.right - insets.left) / 2, (insets.bottom - insets.top) / 2]);
}

export const regionZoomed = ({ region, zoom }: Viewport, size: Size, steps: number) =>
  regionAt(region, clamp(zoom + steps, MIN_ZOOM, MAX_ZOOM), size, [0, 0]);

/** A region with a share of its own width and height added on every side. */
export function grown([west, south, east, north]: Bounds, share: number): Bounds {
  const [across, up] = [(east - west) * share, (north - south) * share];
  return [west - across, south - up, east + across, north + up];
}
