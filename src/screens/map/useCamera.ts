import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Bounds } from '../../../domain/geometry/boundary';
import { regionFitting, regionZoomed, viewportOf, type Insets, type Size } from '../../../domain/geometry/viewport';

const WORLD: Bounds = [-150, -50, 170, 65];

/** Where a map is told to go, and what it shows. It goes to `focus` whenever those numbers or its own width change. */
export function useCamera(focus: Bounds | null, insets: Insets) {
  const [size, setSize] = useState<Size>();
  const [fitted, setFitted] = useState<string>();
  const [target, setTarget] = useState<Bounds>();
  const [region, setRegion] = useState<Bounds>();

  function goTo(next: Bounds) {
    setTarget(next);
    setRegion(next);
  }
  const show = (subject: Bounds) => size && goTo(regionFitting(subject, size, insets));

  const wanted = size && `${size.width} ${focus}`;
  if (wanted !== fitted) {
    setFitted(wanted);
    show(focus ?? WORLD);
  }

  const viewport = useMemo(() => size && region && viewportOf(region, size), [region, size]);
  return {
    target,
    viewport,
    show,
    zoomBy: (steps: number) => size && viewport && goTo(regionZoomed(viewport, size, steps)),
    onMoved: setRegion,
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      const hidden = !layout.width || !layout.height;
      if (!hidden && (layout.width !== size?.width || layout.height !== size.height)) setSize(layout);
    },
  };
}
