import type { Boundary, Position } from '../../../../domain/records/parts';
import type { IconName } from '../../../components/Icon';

/** A Field record will do, and so will a shape that has not been saved. */
export interface MapField {
  id: string;
  boundary: Boundary;
  name?: string;
  /** The fill, as `#rrggbb`. */
  colour?: string;
  /** A second line under the name. */
  caption?: string;
  /** Outlines the field in red and marks its name. */
  warning?: boolean;
}

export interface MapPin {
  id: string;
  position: Position;
  /** Stands in from far away for a position that is slow to work out. */
  near?: Position;
  colour: string;
  /** For screen readers, and written beneath the pin if it is `named`. Most pins are in a group, and are never asked. */
  label(): string;
  named?: boolean;
  icon?: IconName;
}

/** A spot of colour that can be seen at any zoom, such as a soil sample. */
export interface MapDot {
  id: string;
  position: Position;
  colour: string;
}
