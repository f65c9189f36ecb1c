import * as L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/services/map';
import { toLatLng, toPosition } from './layers';

/** React draws the content, so users' text never reaches Leaflet as HTML. */
export function LeafletMarker({ map, position, view, action }: MapMarker & { map: L.Map }) {
  const [{ marker, holder }] = useState(() => {
    const html = document.createElement('div');
    return {
      holder: html,
      marker: L.marker(toLatLng(position), {
        icon: L.divIcon({ html, className: '', iconSize: [0, 0] }),
        interactive: !!action,
        draggable: !!action?.onDrop,
        keyboard: false,
        zIndexOffset: action ? 10_000 : 0,
      }),
    };
  });
  const pressed = useEffectEvent(() => action?.onPress());
  const dropped = useEffectEvent(() => action?.onDrop?.(toPosition(marker.getLatLng())));

  useEffect(() => {
    const handlers = { click: () => pressed(), dragend: () => dropped() };
    marker.on(handlers).addTo(map);
    return () => void marker.off(handlers).remove();
  }, [map, marker]);
  useEffect(() => void marker.setLatLng(toLatLng(position)), [marker, position]);

  return createPortal(
    action ? (
      <button type="button" aria-label={action.label} style={{ ...centred, ...bare }}>
        {view}
      </button>
    ) : (
      <div style={centred}>{view}</div>
    ),
    holder,
  );
}

const centred = { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' } as const;
const bare = { padding: 0, border: 0, background: 'none', cursor: 'pointer' } as const;
