import 'leaflet/dist/leaflet.css';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Position } from '../../../domain/records/parts';
import type { MapViewProps } from '../../../src/services/map';
import { colours, space } from '../../../src/theme';

export function LeafletMap({ focus, shapes, pins, onPress, onPressPin }: MapViewProps) {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const pressed = useEffectEvent((position: Position) => onPress?.(position));
  const pinPressed = useEffectEvent((id: string) => onPressPin?.(id));

  useEffect(() => {
    if (!element.current) return;
    const created = L.map(element.current, {
      preferCanvas: true,
      zoomControl: false,
      attributionControl: false,
      zoomSnap: 0.25,
      maxZoom: 20,
    });
    created.setView([0, 0], 2).on('click', ({ latlng }) => pressed([latlng.lng, latlng.lat]));
    const resizing = new ResizeObserver(() => created.invalidateSize());
    resizing.observe(element.current);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (!focus) return;
    const [west, south, east, north] = focus;
    map?.fitBounds(L.latLngBounds([south, west], [north, east]), {
      padding: [space.xl, space.xl],
      maxZoom: 17,
      animate: false,
    });
  }, [map, focus]);

  useEffect(() => {
    if (!map) return;
    const drawn = L.layerGroup([
      ...shapes.map(({ boundary, fill, stroke, strokeWidth }) =>
        L.geoJSON(boundary, {
          interactive: false,
          style: { fillColor: fill, fillOpacity: 1, color: stroke, weight: strokeWidth },
        }),
      ),
      ...(pins ?? []).map(({ id, position: [longitude, latitude], colour }) =>
        L.circleMarker([latitude, longitude], {
          radius: 9,
          color: colours.card,
          fillColor: colour,
          fillOpacity: 1,
          bubblingMouseEvents: false,
        }).on('click', () => pinPressed(id)),
      ),
    ]).addTo(map);
    return () => void drawn.remove();
  }, [map, shapes, pins]);

  return <div ref={element} style={{ position: 'absolute', inset: 0, zIndex: 0, background: colours.ground }} />;
}
