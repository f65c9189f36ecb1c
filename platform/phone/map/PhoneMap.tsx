import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';
import { partsOf } from '../../../domain/geometry/boundary';
import type { Position } from '../../../domain/records/parts';
import type { MapViewProps } from '../../../src/services/map';
import { space } from '../../../src/theme';

const toLatLng = ([longitude, latitude]: Position) => ({ latitude, longitude });
const edgePadding = { top: space.xl, right: space.xl, bottom: space.xl, left: space.xl };

export function PhoneMap({ focus, shapes, pins, onPress, onPressPin }: MapViewProps) {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready || !focus) return;
    const [west, south, east, north] = focus;
    map.current?.fitToCoordinates([toLatLng([west, south]), toLatLng([east, north])], { edgePadding, animated: false });
  }, [ready, focus]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      mapType="hybrid"
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent: { coordinate } }) => onPress?.([coordinate.longitude, coordinate.latitude])}
    >
      {shapes.flatMap(({ id, boundary, fill, stroke, strokeWidth }) =>
        partsOf(boundary).map(([outer = [], ...holes], part) => (
          <Polygon
            key={`${id}/${part}`}
            coordinates={outer.map(toLatLng)}
            holes={holes.map((hole) => hole.map(toLatLng))}
            fillColor={fill}
            strokeColor={stroke}
            strokeWidth={strokeWidth}
          />
        )),
      )}
      {pins?.map(({ id, position, colour, label }) => (
        <Marker
          key={id}
          coordinate={toLatLng(position)}
          pinColor={colour}
          accessibilityLabel={label}
          stopPropagation
          onPress={() => onPressPin?.(id)}
        />
      ))}
    </MapView>
  );
}
