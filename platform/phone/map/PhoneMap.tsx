import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Overlay, Polygon, Polyline, type LatLng, type Region } from 'react-native-maps';
import { partsOf, type Bounds } from '../../../domain/geometry/boundary';
import type { Boundary, Position } from '../../../domain/records/parts';
import { perObject } from '../../../domain/remembered';
import type { MapMarker, MapShape, MapViewProps } from '../../../src/services/map';
import { colours } from '../../../src/theme';

const MOVE_MS = 300;
/** Long enough for a marker's text and icon to be laid out before its picture is frozen. */
const MARKER_SETTLE_MS = 500;
const CENTRE = { x: 0.5, y: 0.5 };
const DASHES = [8, 8];

const toLatLng = ([longitude, latitude]: Position) => ({ latitude, longitude });
const toPosition = ({ longitude, latitude }: LatLng): Position => [longitude, latitude];

const toRegion = ([west, south, east, north]: Bounds): Region => ({
  longitude: (west + east) / 2,
  latitude: (south + north) / 2,
  longitudeDelta: east - west,
  latitudeDelta: north - south,
});

const toBounds = ({ longitude, latitude, longitudeDelta, latitudeDelta }: Region): Bounds => [
  longitude - longitudeDelta / 2,
  latitude - latitudeDelta / 2,
  longitude + longitudeDelta / 2,
  latitude + latitudeDelta / 2,
];

/** The same arrays for as long as a boundary lives, so that a new colour sends no corner to the native map again. */
const polygonsOf = perObject((boundary: Boundary) =>
  partsOf(boundary).map(([outer = [], ...holes]) => ({
    coordinates: outer.map(toLatLng),
    holes: holes.map((hole) => hole.map(toLatLng)),
  })),
);

const Shape = memo(function Shape({ boundary, fill, stroke, strokeWidth }: MapShape) {
  return polygonsOf(boundary).map((rings, part) => (
    <Polygon key={part} {...rings} fillColor={fill} strokeColor={stroke} strokeWidth={strokeWidth} zIndex={1} />
  ));
});

function ViewMarker({ position, view, action, onPressGround }: MapMarker & { onPressGround(at: Position): void }) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), MARKER_SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTRE}
      zIndex={action ? 5 : 4}
      tracksViewChanges={!settled}
      accessibilityLabel={action?.label}
      draggable={!!action?.onDrop}
      stopPropagation
      onPress={() => (action ? action.onPress() : onPressGround(position))}
      onDragEnd={({ nativeEvent }) => action?.onDrop?.(toPosition(nativeEvent.coordinate))}
    >
      {view}
    </Marker>
  );
}

export function PhoneMap({ label, region, creditInset, inline, onPress, onMoved, ...drawn }: MapViewProps) {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) map.current?.animateToRegion(toRegion(region), MOVE_MS);
  }, [ready, region]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(region)}
      mapType="hybrid"
      mapPadding={{ top: 0, right: 0, bottom: ready ? creditInset : 0, left: 0 }}
      loadingBackgroundColor={colours.ground}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!inline}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(moved) => onMoved(toBounds(moved))}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onPress(toPosition(nativeEvent.coordinate))
      }
    >
      {drawn.images.map(({ id, uri, bounds: [west, south, east, north] }) => (
        <Overlay
          key={`${id}/${uri}`}
          image={{ uri }}
          bounds={[
            [north, east],
            [south, west],
          ]}
        />
      ))}
      {drawn.shapes.map((shape) => (
        <Shape key={shape.id} {...shape} />
      ))}
      {drawn.lines.map(({ id, path, colour, width, dashed }) => (
        <Polyline
          key={id}
          coordinates={path.map(toLatLng)}
          strokeColor={colour}
          strokeWidth={width}
          lineDashPattern={dashed ? DASHES : undefined}
          zIndex={2}
        />
      ))}
      {drawn.circles.map(({ id, centre, radiusM, fill, stroke }) => (
        <Circle key={id} center={toLatLng(centre)} radius={radiusM} fillColor={fill} strokeColor={stroke} zIndex={3} />
      ))}
      {drawn.markers.map((marker) => (
        <ViewMarker key={marker.id} {...marker} onPressGround={onPress} />
      ))}
    </MapView>
  );
}
