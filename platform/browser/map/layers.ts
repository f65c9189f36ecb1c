import * as L from 'leaflet';
import { partsOf, type Bounds } from '../../../domain/geometry/boundary';
import type { Position } from '../../../domain/records/parts';
import type { MapCircle, MapImage, MapLine, MapShape } from '../../../src/services/map';
import { mapColours } from '../../../src/screens/map/map-theme';
import type { Layer } from './LayerSet';

/** From the ground up. Each kind has a pane, so redrawing one never lifts it over another. */
export const panes = ['images', 'shapes', 'lines', 'circles'] as const;

export const toLatLng = (position: Position) => new L.LatLng(position[1], position[0]);

export function toPosition(at: L.LatLng): Position {
  const { lng, lat } = at.wrap();
  return [lng, lat];
}

export const toLatLngBounds = ([west, south, east, north]: Bounds) => L.latLngBounds([south, west], [north, east]);

export const drawImage = ({ uri, bounds }: MapImage) => L.imageOverlay(uri, toLatLngBounds(bounds), { pane: 'images' });

export const drawShape = ({ boundary, fill, stroke, strokeWidth }: MapShape) =>
  L.polygon(
    partsOf(boundary).map((rings) => rings.map((ring) => ring.map(toLatLng))),
    {
      pane: 'shapes',
      interactive: false,
      // The scene has already left out what is far from the view, and the corners that cannot be seen.
      noClip: true,
      smoothFactor: 0,
      fillColor: fill,
      fillOpacity: 1,
      color: stroke,
      weight: strokeWidth,
    },
  );

/** Leaflet's own `setStyle` writes ten attributes of each shape, where a new overlay changes one. */
export function refillShape(layer: Layer, before: MapShape, { boundary, fill, stroke, strokeWidth }: MapShape) {
  if (boundary !== before.boundary || stroke !== before.stroke || strokeWidth !== before.strokeWidth) return false;
  layer.getElement()?.setAttribute('fill', fill);
  return true;
}

export const drawLine = ({ path, colour, width, dashed }: MapLine) =>
  L.polyline(path.map(toLatLng), {
    pane: 'lines',
    interactive: false,
    color: colour,
    weight: width,
    dashArray: dashed ? '6 8' : undefined,
  });

export const drawCircle = ({ centre, radiusM, fill, stroke }: MapCircle) =>
  L.circle(toLatLng(centre), {
    pane: 'circles',
    interactive: false,
    radius: radiusM,
    fillColor: fill,
    fillOpacity: 1,
    color: stroke,
    weight: 1.5,
  });

/** Squared paper beneath any tiles. It moves with the map, so a drag over empty ground can be seen. */
export class SquaredPaper extends L.GridLayer {
  protected override createTile() {
    const tile = document.createElement('div');
    const rule = (direction: string) => `linear-gradient(to ${direction}, ${mapColours.rule} 1px, transparent 1px)`;
    tile.style.background = `${rule('right')} 0 0 / 25% 25%, ${rule('bottom')} 0 0 / 25% 25%`;
    return tile;
  }
}

const toTenth = (pixels: number) => Math.round(pixels * 10) / 10;

/** Leaflet rounds each corner to a whole pixel, which makes a pivot's circle look hand-cut. Tenths are enough. */
export class SmoothMap extends L.Map {
  override latLngToLayerPoint(at: L.LatLngExpression) {
    const { x, y } = this.project(at);
    const origin = this.getPixelOrigin();
    return new L.Point(toTenth(x - origin.x), toTenth(y - origin.y));
  }
}
