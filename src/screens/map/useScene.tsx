import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { fromScreen, toScreen, type Viewport } from '../../../domain/geometry/viewport';
import type { Fix, MapCircle, MapImage, MapLine, MapMarker, MapShape } from '../../services/map';
import { faded, mapColours } from './map-theme';
import { ClusterMark, FieldLabel, PinMark, SpotMark } from './Markers';
import { clusterPins, type PinGroup } from './scene/clusters';
import { labelsInView } from './scene/labels';
import { dotsInView, fieldShapes, highlightShapes, isSpeck, shapesInView, specksInView } from './scene/shapes';
import type { MapDot, MapField, MapPin } from './scene/types';

/** Everything that a map can show. Keep each list the same object for as long as it is unchanged. */
export interface MapContent {
  fields: readonly MapField[];
  chosenIds?: readonly string[];
  /** Drawn over the fields. */
  shapes?: readonly MapShape[];
  lines?: MapLine[];
  pins?: readonly MapPin[];
  dots?: readonly MapDot[];
  /** Drawn beneath the fields, which then show only their outlines. */
  images?: MapImage[];
  /** The user's own position. */
  self?: Fix | null;
  markersIn?(viewport: Viewport): MapMarker[];
}

const NONE: never[] = [];
const NAME_BELOW_PIN = 26;

function nameOf({ count, pins }: PinGroup, zoom: number): MapMarker[] {
  const [pin] = count === 1 ? pins() : [];
  if (!pin?.named) return [];
  const [x, y] = toScreen(pin.position, zoom);
  const position = fromScreen([x, y + NAME_BELOW_PIN], zoom);
  return [{ id: `${pin.id}/${pin.label()}`, position, view: <FieldLabel name={pin.label()} /> }];
}

const withoutCaption = (field: MapField) => ({ ...field, caption: undefined });

const haloOf = ({ position, accuracyM }: Fix): MapCircle => ({
  id: 'self',
  centre: position,
  radiusM: accuracyM ?? 0,
  fill: faded(mapColours.self, 0.12),
  stroke: faded(mapColours.self, 0.25),
});

/** Turns content into what a platform's map draws: culled, simplified, labelled and clustered for one view. */
export function useScene(content: MapContent, viewport: Viewport, onPressPins: (pins: MapPin[]) => void) {
  const { t } = useTranslation();
  const { fields, chosenIds, shapes = NONE, lines = NONE, pins = NONE, dots = NONE, images = NONE, self } = content;
  const hollow = images.length > 0 || dots.length > 0;
  const chosen = useMemo(() => new Set(chosenIds), [chosenIds]);
  const plain = useMemo(() => fieldShapes(fields, hollow), [fields, hollow]);
  const highlights = useMemo(() => {
    const picked = fields.filter(({ id }) => chosen.has(id));
    return highlightShapes(picked, hollow);
  }, [fields, chosen, hollow]);
  const groupsIn = useMemo(() => clusterPins(pins), [pins]);
  const groups = useMemo(() => groupsIn(viewport), [groupsIn, viewport]);

  const drawnShapes = useMemo(() => {
    const visible = [...plain, ...highlights].filter(({ boundary }) => !isSpeck(boundary, viewport.zoom));
    return shapesInView([...visible, ...shapes], viewport);
  }, [plain, highlights, shapes, viewport]);
  const spots = useMemo(
    () => [...specksInView(fields, viewport), ...dotsInView(dots, viewport)],
    [fields, dots, viewport],
  );
  const circles = useMemo(() => (self ? [...spots, haloOf(self)] : spots), [spots, self]);
  const labels = useMemo(
    () =>
      labelsInView(hollow ? fields.map(withoutCaption) : fields, chosen, groups, viewport).map(
        ({ field: { id, name, warning }, position, caption }) => ({
          id: [id, name, caption, warning].join('/'),
          position,
          view: <FieldLabel name={name} caption={caption} warning={warning} />,
        }),
      ),
    [fields, hollow, chosen, groups, viewport],
  );

  function toMarker({ id, position, count, pins: members }: PinGroup): MapMarker {
    const [pin] = count === 1 ? members() : [];
    return {
      id: [id, count, pin?.colour, pin?.icon].join('/'),
      position,
      view: pin ? <PinMark colour={pin.colour} icon={pin.icon} /> : <ClusterMark count={count} />,
      action: { label: pin?.label() ?? t('map.pinCount', { count }), onPress: () => onPressPins(members()) },
    };
  }

  const markers: MapMarker[] = [
    ...labels,
    ...(self ? [{ id: 'self', position: self.position, view: <SpotMark colour={mapColours.self} size={18} /> }] : []),
    ...groups.flatMap((group) => nameOf(group, viewport.zoom)),
    ...groups.map(toMarker),
    ...(content.markersIn?.(viewport) ?? []),
  ];
  return { images, shapes: drawnShapes, lines, circles, markers };
}
