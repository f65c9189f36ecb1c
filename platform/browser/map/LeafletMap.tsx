import 'leaflet/dist/leaflet.css';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '../../../domain/geometry/viewport';
import type { MapViewProps } from '../../../src/services/map';
import { colours } from '../../../src/theme';
import { BaseTiles } from './BaseTiles';
import {
  drawCircle,
  drawImage,
  drawLine,
  drawShape,
  panes,
  SmoothMap,
  SquaredPaper,
  toLatLngBounds,
  toPosition,
} from './layers';
import { LeafletMarker } from './LeafletMarker';

/** Leaflet ends a zoom on a timer of 250 ms, which throws if the map has gone by then. */
const ZOOM_END_MS = 300;

/** Keeps a layer on the map for each item, and redraws only the items that are new objects. */
function useLayers<T>(map: L.Map | undefined, items: T[], draw: (item: T) => L.Path | L.ImageOverlay) {
  const drawn = useRef(new Map<T, L.Path | L.ImageOverlay>());
  useEffect(() => {
    const layers = drawn.current;
    return () => layers.clear();
  }, [map]);
  useEffect(() => {
    if (!map) return;
    const [layers, wanted] = [drawn.current, new Set(items)];
    for (const [item, layer] of layers) {
      if (!wanted.has(item) && layers.delete(item)) layer.remove();
    }
    let added = false;
    for (const item of items) {
      const layer = layers.get(item);
      if (!layer) layers.set(item, draw(item).addTo(map));
      else if (added) layer.bringToFront();
      added ||= !layer;
    }
  }, [map, items, draw]);
}

export function LeafletMap({ label, region, creditInset, inline, onPress, onMoved, ...drawn }: MapViewProps) {
  const frame = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const firstRegion = useEffectEvent(() => region);
  const pressed = useEffectEvent((at: L.LatLng) => onPress(toPosition(at)));
  const moved = useEffectEvent((to: L.LatLngBounds) =>
    onMoved([to.getWest(), to.getSouth(), to.getEast(), to.getNorth()]),
  );

  useEffect(() => {
    if (!frame.current) return;
    const element = frame.current.appendChild(document.createElement('div'));
    Object.assign(element.style, { height: '100%', background: colours.ground });
    const created = new SmoothMap(element, {
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      scrollWheelZoom: !inline,
      dragging: !(inline && L.Browser.mobile),
      wheelPxPerZoomLevel: 30,
      zoomSnap: 0,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
    }).fitBounds(toLatLngBounds(firstRegion()));
    panes.forEach((name, index) => (created.createPane(name).style.zIndex = String(401 + index)));
    new SquaredPaper({ maxZoom: MAX_ZOOM }).addTo(created);
    const handlers: L.LeafletEventHandlerFnMap = {
      click: ({ latlng }) => pressed(latlng),
      moveend: () => moved(created.getBounds()),
    };
    created.on(handlers);
    // A screen behind another has no size, and the map must be as it was left when it returns.
    const resizing = new ResizeObserver(() => element.clientHeight && created.invalidateSize());
    resizing.observe(element);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.off(handlers);
      element.remove();
      setTimeout(() => created.remove(), ZOOM_END_MS);
    };
  }, [inline]);

  useEffect(() => {
    if (map?.getContainer().clientHeight) map.invalidateSize();
    map?.fitBounds(toLatLngBounds(region), { animate: false });
  }, [map, region]);
  useLayers(map, drawn.images, drawImage);
  useLayers(map, drawn.shapes, drawShape);
  useLayers(map, drawn.lines, drawLine);
  useLayers(map, drawn.circles, drawCircle);

  return (
    <>
      <div ref={frame} role="application" aria-label={label} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      {map && <BaseTiles map={map} creditInset={creditInset} />}
      {map && drawn.markers.map((marker) => <LeafletMarker key={marker.id} map={map} {...marker} />)}
    </>
  );
}
