import Supercluster from 'supercluster';
import { grown, MAX_ZOOM, type Viewport } from '../../../../domain/geometry/viewport';
import type { Position } from '../../../../domain/records/parts';
import { keptIn } from '../../../../domain/remembered';
import type { MapPin } from './types';

export interface PinGroup {
  id: string;
  position: Position;
  count: number;
  pins(): MapPin[];
}

/** From this far out, a group of many pins spans several kilometres. */
const FAR_ZOOM = 11;

/** Gives a function that lists the pins in a view, grouped where they would overlap. */
export function clusterPins(pins: readonly MapPin[]): (viewport: Viewport) => PinGroup[] {
  // Hundreds of pins are gathered more widely, or they would hide the fields.
  const many = pins.length > 200;
  const radius = many ? 96 : pins.some((pin) => pin.named) ? 64 : 36;
  const pointsAt = (level: number) =>
    pins.map((pin) => ({
      type: 'Feature' as const,
      properties: { pin },
      geometry: { type: 'Point' as const, coordinates: (many && level <= FAR_ZOOM && pin.near) || pin.position },
    }));
  // Indexing all twenty zoom levels takes ten times as long as the one that is looked at.
  const levels = new Map<number, Supercluster<{ pin: MapPin }>>();
  const indexAt = (level: number) =>
    new Supercluster<{ pin: MapPin }>({ radius, extent: 256, minZoom: level, maxZoom: level }).load(pointsAt(level));

  return ({ region, zoom }) => {
    const level = Math.min(Math.round(zoom), MAX_ZOOM);
    const index = keptIn(levels, level, indexAt);
    return index.getClusters(grown(region, 0.1), level).map(({ properties, geometry }) => {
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
  };
}
