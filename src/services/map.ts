import type { ComponentType } from 'react';
import type { Bounds } from '../../domain/geometry/boundary';
import type { Boundary, Position } from '../../domain/records/parts';

export interface MapShape {
  id: string;
  boundary: Boundary;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export interface MapPin {
  id: string;
  position: Position;
  colour: string;
  label: string;
}

export interface MapViewProps {
  /** The map moves to show these bounds whenever they change. */
  focus: Bounds | null;
  shapes: MapShape[];
  pins?: MapPin[];
  onPress?(position: Position): void;
  onPressPin?(id: string): void;
}

export interface MapServices {
  MapView: ComponentType<MapViewProps>;
}
