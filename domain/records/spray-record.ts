import Type from 'typebox';
import {
  Amount,
  AmountUnitName,
  CalendarDate,
  Id,
  Instant,
  LongText,
  nullable,
  RateUnitName,
  shape,
  ShortText,
  Signature,
} from './parts';

export const windDirections = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

/** What an audit asks of an actual beyond its date, area and rates. All of it may be left blank. */
const SprayRecord = shape({
  startedAt: nullable(Instant),
  endedAt: nullable(Instant),
  crop: ShortText,
  growthStage: ShortText,
  target: ShortText,
  applicator: ShortText,
  licenceNumber: ShortText,
  equipment: ShortText,
  windSpeedKmh: nullable(Type.Number({ minimum: 0, maximum: 300 })),
  windDirection: nullable(Type.Enum(windDirections)),
  temperatureC: nullable(Type.Number({ minimum: -60, maximum: 70 })),
});
export type SprayRecord = Type.Static<typeof SprayRecord>;

/** A product that a job takes past a seasonal limit of its label, on one field. */
const Breach = shape({ fieldId: Id, productId: Id, limit: Type.Enum(['seasonMax', 'maxUses']) });
export type Breach = Type.Static<typeof Breach>;

/** Everything about an actual that a person can correct. */
const ActualVersion = shape({
  voided: Type.Boolean(),
  cancelReason: Type.String(),
  title: Type.String(),
  seasonId: Id,
  fieldIds: Type.Array(Id),
  appliedOn: nullable(CalendarDate),
  treatedAreaHa: nullable(Amount),
  moreToDo: Type.Boolean(),
  waterRateLha: nullable(Amount),
  lines: Type.Array(
    shape({
      productId: Id,
      name: Type.String(),
      rate: Amount,
      unit: RateUnitName,
      overrideReason: Type.String(),
      costPerUnit: nullable(Amount),
      costUnit: nullable(AmountUnitName),
    }),
  ),
  limitReason: Type.String(),
  assignments: Type.Array(shape({ operatorId: nullable(Id), assetId: nullable(Id) })),
  notes: Type.String(),
  photoKeys: Type.Array(Id),
  ...SprayRecord.properties,
});
export type ActualVersion = Type.Static<typeof ActualVersion>;

const ReplacedValues = Type.Partial(ActualVersion, { additionalProperties: false });

/** One correction: who made it, when and why, and the values that it replaced. */
const Revision = shape({ ...Signature.properties, reason: LongText, was: ReplacedValues });
export type Revision = Type.Static<typeof Revision>;

export const auditProperties = {
  spray: nullable(SprayRecord),
  limitReason: LongText,
  // Derived:
  overLimit: nullable(shape({ breaches: Type.Array(Breach), acceptedBy: nullable(Signature) })),
  revisions: Type.Array(Revision, { default: [] }),
};
