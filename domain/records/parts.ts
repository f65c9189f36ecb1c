import Type from 'typebox';
import { limits } from '../limits';
import { amountUnits, rateUnits } from '../units';

export const Id = Type.String({ pattern: '^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$' });
export const Name = Type.String({ pattern: '\\S', maxLength: limits.nameLength });
export const ShortText = Type.String({ maxLength: limits.nameLength, default: '' });
export const LongText = Type.String({ maxLength: limits.textLength, default: '' });
export const CalendarDate = Type.String({ format: 'date' });
export const Instant = Type.String({ format: 'date-time' });
export const Amount = Type.Number({ minimum: 0, maximum: 1e12 });
export const PositiveAmount = Type.Number({ exclusiveMinimum: 0, maximum: 1e12 });
export const Flag = Type.Boolean({ default: false });
export const RateUnitName = Type.Enum(rateUnits);
export const AmountUnitName = Type.Enum(amountUnits);

/** A value that may be left blank. */
export const nullable = <T extends Type.TSchema>(schema: T) => Type.Union([Type.Null(), schema], { default: null });

export const listOf = <T extends Type.TSchema>(item: T, maxItems: number) =>
  Type.Array(item, { maxItems, default: [] });

/** An object that holds nothing but the properties named. */
export const shape = <T extends Type.TProperties>(properties: T) =>
  Type.Object(properties, { additionalProperties: false });

export type Position = [longitude: number, latitude: number];

const onEarth = ([longitude, latitude]: number[]) =>
  Math.abs(longitude ?? NaN) <= 180 && Math.abs(latitude ?? NaN) <= 90;

const Position = Type.Unsafe<Position>(Type.Refine(Type.Array(Type.Number(), { minItems: 2, maxItems: 3 }), onEarth));

export const GeoPoint = shape({ type: Type.Literal('Point'), coordinates: Position });
export type GeoPoint = Type.Static<typeof GeoPoint>;

const Rings = Type.Array(Type.Array(Position), { minItems: 1 });

export const Boundary = Type.Union([
  shape({ type: Type.Literal('Polygon'), coordinates: Rings }),
  shape({ type: Type.Literal('MultiPolygon'), coordinates: Type.Array(Rings, { minItems: 1 }) }),
]);
export type Boundary = Type.Static<typeof Boundary>;

/** Who did something, and when. The name is a copy, so it outlives the account. */
export const Signature = shape({ userId: Id, name: ShortText, at: Instant });
export type Signature = Type.Static<typeof Signature>;

/** What the server adds to every record. */
export interface RecordMeta {
  id: string;
  /** Null for the records of an organisation's catalogue. */
  farmId: string | null;
  /** Present only on the records of an organisation's catalogue. */
  orgId?: string;
  authorId: string;
  authorName: string;
  /** Who made the last change. */
  editorId: string;
  version: number;
  createdAt: string;
  updatedAt: string;
}
