import Supercluster from 'supercluster';
import { grown, MAX_ZOOM, type Viewport } from '../../../../domain/geometry/viewport';
import type { Position } from '../../../../domain/records/parts';
import type { MapPin } from './types';

export interface PinGroup {
  id: string;
  position: Position;
  count: number;
  pins(): MapPin[];
}

/** Indexes pins once, and gives a function that lists those in a view, grouped where they would overlap. */
export function clusterPins(pins: readonly MapPin[]): (viewport: Viewport) => PinGroup[] {
  // Hundreds of pins are gathered more widely, or they would hide the fields.
  const radius = pins.length > 200 ? 96 : pins.some((pin) => pin.named) ? 64 : 36;
  const index = new Supercluster<{ pin: MapPin }>({ radius, extent: 256, maxZoom: MAX_ZOOM }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: pin.position },
    })),
  );
  return ({ region, zoom }) =>
    index.getClusters(grown(region, 0.1), Math.min(Math.round(zoom), MAX_ZOOM)).map(({ properties, geometry }) => {
      if (!('cluster' in properties)) {
        const { pin } = properties;
        return { id: pin.id, position: pin.position, count: 1, pins: () => [pin] };
      }
      return {
        id: `cluster/${properties.cluster_id}`,
        position: geometry.coordinates as Position,
        count: properties.point_count,
        pins: () => index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.pin),
      };
    });
}
