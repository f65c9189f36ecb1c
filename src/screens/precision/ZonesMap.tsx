import { useMemo } from 'react';
import { boundsAround } from '../../../domain/geometry/boundary';
import type { Field } from '../../../domain/records';
import type { Boundary } from '../../../domain/records/parts';
import { FieldsMap } from '../map/FieldsMap';

const HEIGHT = 260;

/** Coloured zones on their field. Memoise `zones`. */
export function ZonesMap({ zones, field }: { zones: { boundary: Boundary; colour: string }[]; field?: Field }) {
  const content = useMemo(
    () => ({
      fields: field ? [{ id: field.id, boundary: field.boundary }] : [],
      shapes: zones.map(({ boundary, colour }, index) => ({
        id: `zone-${index}`,
        boundary,
        fill: colour,
        stroke: colour,
        strokeWidth: 1,
      })),
      focus: boundsAround(field ? [field] : zones),
    }),
    [zones, field],
  );
  return <FieldsMap height={HEIGHT} {...content} />;
}
