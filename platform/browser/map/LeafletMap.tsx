import 'leaflet/dist/leaflet.css';
import * as L from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { Bounds } from '../../../domain/geometry/boundary';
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
  refillShape,
  SmoothMap,
  SquaredPaper,
  toLatLngBounds,
  toPosition,
} from './layers';
import { LayerSet } from './LayerSet';
import { LeafletMarker } from './LeafletMarker';

/** Leaflet ends a zoom on a timer of 250 ms, which throws if the map has gone by then. */
const ZOOM_END_MS = 300;

/** Shows a region and what is drawn on it. Moving the map projects every layer, so it moves when it has fewest. */
function useDrawing(
  map: L.Map | undefined,
  region: Bounds,
  { images, shapes, lines, circles }: Pick<MapViewProps, (typeof panes)[number]>,
) {
  const sets = useMemo(
    () =>
      map && {
        images: new LayerSet(map, drawImage),
        shapes: new LayerSet(map, drawShape, refillShape),
        lines: new LayerSet(map, drawLine),
        circles: new LayerSet(map, drawCircle),
      },
    [map],
  );
  const step = useCallback(
    (name: 'prune' | 'fill') => {
      sets?.images[name](images);
      sets?.shapes[name](shapes);
      sets?.lines[name](lines);
      sets?.circles[name](circles);
    },
    [sets, images, shapes, lines, circles],
  );
  useEffect(() => step('prune'), [step]);
  useEffect(() => {
    if (map?.getContainer().clientHeight) map.invalidateSize();
    map?.fitBounds(toLatLngBounds(region), { animate: false });
  }, [map, region]);
  useEffect(() => step('fill'), [step]);
}

export function LeafletMap({ label, region, creditInset, inline, onPress, onMoved, ...drawn }: MapViewProps) {
  const frame = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const pressed = useEffectEvent((at: L.LatLng) => onPress(toPosition(at)));
  const moved = useEffectEvent((to: L.LatLngBounds) =>
    onMoved([to.getWest(), to.getSouth(), to.getEast(), to.getNorth()]),
  );

  useLayoutEffect(() => {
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
    });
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

  useDrawing(map, region, drawn);

  return (
    <>
      <div ref={frame} role="application" aria-label={label} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      {map && <BaseTiles map={map} creditInset={creditInset} />}
      {map && drawn.markers.map((marker) => <LeafletMarker key={marker.id} map={map} {...marker} />)}
    </>
  );
}
