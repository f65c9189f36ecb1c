import type { TFunction } from 'i18next';
import { within } from '../../../../domain/geometry/boundary';
import {
  cornersIn,
  insertCorner,
  moveCorner,
  type CornerAddress,
  type Sketch,
} from '../../../../domain/geometry/corners';
import { toScreen, type Viewport } from '../../../../domain/geometry/viewport';
import type { Position } from '../../../../domain/records/parts';
import type { MapMarker } from '../../../services/map';
import { colours, sizes } from '../../../theme';
import { mapColours } from '../../map/map-theme';
import { SpotMark } from '../../map/Markers';

interface Editing {
  sketch: Sketch;
  held: CornerAddress | undefined;
  onHold(corner: CornerAddress | undefined): void;
  onChange(sketch: Sketch): void;
}

const MOST_HANDLES = 80;
/** Corners closer than this on screen share one handle until the map is zoomed in. */
const HANDLE_SPACING = 28;

const keyOf = ({ part, ring, index }: CornerAddress) => `${part}/${ring}/${index}`;

/** A handle for each corner in view, and a smaller one on each long side that adds a corner there. */
export function handlesIn({ region, zoom }: Viewport, { sketch, held, onHold, onChange }: Editing, t: TFunction) {
  const apart = (a: Position, b: Position) => {
    const [from, to] = [toScreen(a, zoom), toScreen(b, zoom)];
    return Math.hypot(to[0] - from[0], to[1] - from[1]);
  };
  const handles: MapMarker[] = [];
  const hasRoom = (position: Position) =>
    handles.length < MOST_HANDLES &&
    within(region, position) &&
    handles.slice(-2).every((other) => apart(other.position, position) >= HANDLE_SPACING);

  for (const { address, position, next } of cornersIn(sketch)) {
    const isHeld = !!held && keyOf(held) === keyOf(address);
    const number = address.index + 1;
    if (isHeld || hasRoom(position)) {
      handles.push({
        id: `corner/${keyOf(address)}/${isHeld}`,
        position,
        view: <SpotMark colour={isHeld ? mapColours.gap : colours.primaryDark} size={isHeld ? 28 : 22} />,
        action: {
          label: t('fields.draw.corner', { number }),
          onPress: () => onHold(isHeld ? undefined : address),
          onDrop: (to) => onChange(moveCorner(sketch, address, to)),
        },
      });
    }
    const middle: Position = [(position[0] + next[0]) / 2, (position[1] + next[1]) / 2];
    if (hasRoom(middle) && apart(position, next) >= sizes.touch * 2) {
      const add = (at: Position) => onChange(insertCorner(sketch, { ...address, index: number }, at));
      handles.push({
        id: `side/${keyOf(address)}`,
        position: middle,
        view: <SpotMark colour={mapColours.chosenField} size={14} />,
        action: { label: t('fields.draw.addAfter', { number }), onPress: () => add(middle), onDrop: add },
      });
    }
  }
  return handles;
}
