import Type from 'typebox';
import type { Bounds } from '../geometry/boundary';
import { CalendarDate, Id, nullable, shape, ShortText } from './parts';

export const layerKinds = ['yield', 'sampling'] as const;
export type LayerKind = (typeof layerKinds)[number];

export const Degrees = Type.Number({ minimum: -180, maximum: 180 });
export const Edges = Type.Unsafe<Bounds>(Type.Array(Degrees, { minItems: 4, maxItems: 4 }));

const Count = Type.Integer({ minimum: 0, maximum: 1e9, default: 0 });

export const LayerSchema = shape({
  fieldId: Id,
  kind: Type.Enum(layerKinds),
  name: ShortText,
  fileKey: Id,
  /** A picture of a yield grid, and where it lies. */
  imageKey: nullable(Id),
  imageBounds: nullable(Edges),
  capturedOn: CalendarDate,
  /** Null leaves it to `capturedOn` to say which season this is. */
  seasonId: nullable(Id),
  crop: nullable(ShortText),
  /** The column that `summaryValue` is the mean of. */
  measure: ShortText,
  summaryValue: Type.Number({ minimum: -1e12, maximum: 1e12 }),
  unit: ShortText,
  pointCount: Count,
  removedCount: Count,
  coverage: Type.Number({ exclusiveMinimum: 0, maximum: 1, default: 1, description: 'The share of the field mapped.' }),
});
