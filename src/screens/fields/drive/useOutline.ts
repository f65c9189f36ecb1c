import { useDeferredValue, useMemo, useState } from 'react';
import { boundsOf, diagonalOf, within, type Bounds } from '../../../../domain/geometry/boundary';
import { enclose, MAX_OFFSET_M, offsetField } from '../../../../domain/geometry/enclose';
import { trackOf, type TracePoint } from '../../../../domain/geometry/track';
import { grown } from '../../../../domain/geometry/viewport';
import type { MapLine, MapShape } from '../../../services/map';
import { colours } from '../../../theme';
import { faded, mapColours } from '../../map/map-theme';
import { surroundings } from '../../map/useOwnPosition';
import { measured } from '../measured';
import type { TraceSettings } from './trace-store';

/** The field that a trace makes so far, and how to draw both. */
export function useOutline(latest: readonly TracePoint[], { side, distanceM, joined }: TraceSettings) {
  const points = useDeferredValue(latest);
  return useMemo(() => {
    const { path, gaps } = trackOf(points, joined);
    const { shape, refusal } = measured(() => {
      const { inside, clockwise } = enclose(path);
      return { ...offsetField(inside, { side, distanceM }), clockwise };
    });
    const look = { fill: faded(mapColours.chosenField, 0.45), stroke: colours.primaryDark, strokeWidth: 2.5 };
    const shapes: MapShape[] = shape ? [{ id: 'outline', boundary: shape.boundary, ...look }] : [];
    const lines: MapLine[] = [
      ...(path.length > 1 ? [{ id: 'track', path, colour: mapColours.trace, width: 3 }] : []),
      ...gaps.flatMap(({ id, line, wayBack }) => [
        { id: `${id}/under`, path: line, colour: colours.card, width: 5 },
        { id: `${id}/gap`, path: line, colour: mapColours.gap, width: 3, dashed: true },
        ...(wayBack && !joined.includes(id)
          ? [{ id: `${id}/back`, path: wayBack, colour: colours.muted, width: 2, dashed: true }]
          : []),
      ]),
    ];
    return { shape, refusal, gaps, shapes, lines };
  }, [points, side, distanceM, joined]);
}

/** Bounds that hold the whole trace. They change only when it outgrows them, so the map is not always moving. */
export function useTraceFocus(points: readonly TracePoint[], recording: boolean): Bounds | null {
  const [framed, setFramed] = useState<{ bounds: Bounds; recording: boolean }>();
  const last = points.at(-1)?.position;
  if (last && (framed?.recording !== recording || !within(framed.bounds, last))) {
    const tight = boundsOf(points.map(({ position }) => position)) ?? [...last, ...last];
    const roomy = boundsOf(diagonalOf(tight).flatMap((corner) => diagonalOf(surroundings(corner, MAX_OFFSET_M))));
    setFramed({ bounds: grown(roomy ?? tight, recording ? 0.15 : 0), recording });
  }
  return last && framed ? framed.bounds : null;
}
