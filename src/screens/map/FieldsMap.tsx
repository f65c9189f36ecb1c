import { use, useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { boundsAround, boundsOf, diagonalOf, type Bounds } from '../../../domain/geometry/boundary';
import type { Insets, Viewport } from '../../../domain/geometry/viewport';
import type { Position } from '../../../domain/records/parts';
import { CardList } from '../../components/CardList';
import { Stack } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { Sheet } from '../../components/Sheet';
import { FarmContext } from '../../hooks/useFarm';
import { useServices } from '../../hooks/useServices';
import { useWide } from '../../hooks/useWide';
import type { MapViewProps } from '../../services/map';
import { colours, radii, space } from '../../theme';
import { MapButton } from './MapButton';
import { ScaleBar } from './ScaleBar';
import { fieldAt } from './scene/hit';
import type { MapPin } from './scene/types';
import { useCamera } from './useCamera';
import { useScene, type MapContent } from './useScene';

export interface MapHandle {
  show(subject: Bounds): void;
  viewport: Viewport | undefined;
}

interface Props extends MapContent {
  /** Makes it a rounded card of this height, for a page that scrolls. Otherwise it fills its parent. */
  height?: number;
  /** What to show. By default that is the fields, or whatever else there is, or the farm. */
  focus?: Bounds | null;
  /** Room to leave around the focus, for whatever floats over the map. */
  insets?: Partial<Insets>;
  /** How much of the map's foot is tucked beneath a sheet. */
  tucked?: number;
  /** MapButtons, stacked at the top right. */
  controls?: ReactNode;
  /** Every press on the ground, with the field there if there is one. */
  onPress?(position: Position, fieldId: string | undefined): void;
  onPressField?(id: string): void;
  onPressPin?(id: string): void;
  /** Called when the map is given a size, which is when it is drawn. */
  onShown?(): void;
  ref?: Ref<MapHandle>;
}

/** Pins that are still together this close are listed, since zooming in would not part them. */
const LIST_FROM_ZOOM = 17;
const MARGINS = { top: space.xl, right: space.xl, bottom: space.xl + space.md, left: space.xl };
const ROOM_FOR_NAMES = { top: 48, right: 72, bottom: 48, left: 72 };

/** The one map that screens use. */
export function FieldsMap(props: Props) {
  const {
    height,
    focus,
    insets,
    tucked = 0,
    controls,
    onPress,
    onPressField,
    onPressPin,
    onShown,
    ref,
    ...content
  } = props;
  const { t } = useTranslation();
  const wide = useWide();
  const margins = content.pins?.some((pin) => pin.named) ? ROOM_FOR_NAMES : MARGINS;
  const subject = useSubject(content);
  const { target, viewport, show, zoomBy, onMoved, onLayout } = useCamera(focus ?? subject, { ...margins, ...insets });
  const [listed, setListed] = useState<MapPin[]>();
  useImperativeHandle(ref, () => ({ show, viewport }));

  function pressGround(position: Position) {
    const field = viewport && fieldAt(content.fields, position, viewport.zoom);
    if (field) onPressField?.(field.id);
    onPress?.(position, field?.id);
  }

  function pressPins(pins: MapPin[]) {
    const around = boundsOf(pins.map((pin) => pin.position));
    setListed(undefined);
    if (pins[0] && pins.length === 1) onPressPin?.(pins[0].id);
    else if (around && viewport && viewport.zoom < LIST_FROM_ZOOM) show(around);
    else if (onPressPin) setListed(pins);
  }

  return (
    <View
      onLayout={(event) => {
        onLayout(event);
        onShown?.();
      }}
      style={[styles.map, height ? [styles.card, { height }] : styles.fill]}
    >
      {target && viewport && (
        <>
          <Scene
            content={content}
            viewport={viewport}
            label={t('common.tabs.map')}
            region={target}
            creditInset={tucked}
            inline={!!height && !onPress}
            onPress={pressGround}
            onPressPins={pressPins}
            onMoved={onMoved}
          />
          <ScaleBar
            viewport={viewport}
            style={height ? styles.cardScale : { left: space.lg, bottom: tucked + SCALE_LIFT }}
          />
        </>
      )}
      <Stack gap="sm" style={styles.controls}>
        {controls}
        {wide && <MapButton icon="add" label={t('map.zoomIn')} onPress={() => zoomBy(1)} />}
        {wide && <MapButton icon="remove" label={t('map.zoomOut')} onPress={() => zoomBy(-1)} />}
      </Stack>
      {listed && (
        <Sheet tall title={t('map.pinCount', { count: listed.length })} onClose={() => setListed(undefined)}>
          <CardList
            items={listed}
            keyOf={(pin) => pin.id}
            render={(pin) => (
              <ListCard icon={pin.icon ?? 'location'} title={pin.label()} onPress={() => pressPins([pin])} />
            )}
            empty={null}
          />
        </Sheet>
      )}
    </View>
  );
}

function useSubject({ fields, shapes, pins, dots, images }: MapContent) {
  const home = use(FarmContext)?.farm.location;
  return useMemo(
    () =>
      boundsAround(fields) ??
      boundsAround(shapes ?? []) ??
      boundsOf([
        ...[...(pins ?? []), ...(dots ?? [])].map(({ position }) => position),
        ...(images ?? []).flatMap(({ bounds }) => diagonalOf(bounds)),
      ]) ??
      boundsOf(home ? [home.coordinates] : []),
    [fields, shapes, pins, dots, images, home],
  );
}

interface SceneProps extends Omit<MapViewProps, keyof ReturnType<typeof useScene>> {
  content: MapContent;
  viewport: Viewport;
  onPressPins(pins: MapPin[]): void;
}

function Scene({ content, viewport, onPressPins, ...view }: SceneProps) {
  const { MapView } = useServices();
  return <MapView {...view} {...useScene(content, viewport, onPressPins)} />;
}

/** Clears the logo that a phone's base map puts in its bottom left corner. */
const SCALE_LIFT = 32;

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colours.ground },
  fill: { flex: 1 },
  card: { borderRadius: radii.md, borderWidth: 1, borderColor: colours.border },
  cardScale: { left: space.sm, top: space.sm },
  controls: { position: 'absolute', top: space.md, right: space.md, pointerEvents: 'box-none' },
});
