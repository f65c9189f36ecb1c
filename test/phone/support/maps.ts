import { createElement, useImperativeHandle } from 'react';

// react-native-maps as plain elements, whose props a test can read.

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  return createElement('MapView', props);
}

export const [Circle, Marker, Overlay, Polygon, Polyline] = ['Circle', 'Marker', 'Overlay', 'Polygon', 'Polyline'];
