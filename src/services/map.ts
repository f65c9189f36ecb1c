import type { ComponentType, ReactElement } from 'react';
import type { Bounds } from '../../domain/geometry/boundary';
import type { Boundary, Position } from '../../domain/records/parts';

export interface MapShape {
  id: string;
  boundary: Boundary;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export interface MapLine {
  id: string;
  path: Position[];
  colour: string;
  width: number;
  dashed?: boolean;
}

export interface MapCircle {
  id: string;
  centre: Position;
  radiusM: number;
  fill: string;
  stroke: string;
}

/** A picture stretched over the ground, north up. */
export interface MapImage {
  id: string;
  uri: string;
  bounds: Bounds;
}

/** A view centred on a position. Phones draw it once, so its id must change whenever its look does. */
export interface MapMarker {
  id: string;
  position: Position;
  view: ReactElement;
  /** Makes it a button. Without one, a press goes to the ground beneath. */
  action?: { label: string; onPress(): void; onDrop?(position: Position): void };
}

/** A map that only draws, north up. FieldsMap works out what is in view, and is the one to use in screens. */
export interface MapViewProps {
  label: string;
  /** The map moves here whenever this is a new array. It has the map's own proportions. */
  region: Bounds;
  images: MapImage[];
  shapes: MapShape[];
  lines: MapLine[];
  circles: MapCircle[];
  markers: MapMarker[];
  /** How much of the map's foot is covered. The base map's credit stays above it. */
  creditInset: number;
  /** The map sits in a page that scrolls, so it leaves the mouse wheel and one-finger drags to the page. */
  inline: boolean;
  onPress(position: Position): void;
  onMoved(region: Bounds): void;
}

export interface Fix {
  position: Position;
  accuracyM: number | null;
  /** Milliseconds since 1970. */
  at: number;
}

/** `off` means that the device's location is switched off for every app. */
export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'off';

export interface LocationService {
  /** What is allowed now. It never prompts. */
  access(): Promise<LocationAccess>;
  /** Prompts if the user has not decided yet. */
  request(): Promise<LocationAccess>;
  /** One position, prompting if need be. Null if it is not allowed, or none comes in time. */
  current(): Promise<Fix | null>;
  /** Reports fixes until the returned function is called. `trace` asks for the best that the receiver can do. */
  watch(purpose: 'show' | 'trace', onFix: (fix: Fix) => void, onLost: () => void): () => void;
  /** Null where an app cannot open its own settings, as in a browser. */
  openSettings: (() => Promise<void>) | null;
}

export const POSITION_WAIT_MS = 15_000;

export interface MapServices {
  MapView: ComponentType<MapViewProps>;
  location: LocationService;
}
