import Type from 'typebox';
import { ProductFacts } from './label';
import {
  Amount,
  AmountUnitName,
  CalendarDate,
  Flag,
  GeoPoint,
  Id,
  listOf,
  LongText,
  nullable,
  PositiveAmount,
  RateUnitName,
  shape,
  ShortText,
  Signature,
} from './parts';
import { auditProperties } from './spray-record';

export const stages = ['observation', 'recommendation', 'work_order', 'actual'] as const;
export type Stage = (typeof stages)[number];

const JobStatus = Type.Enum(['draft', 'todo', 'done', 'cancelled']);
export type JobStatus = Type.Static<typeof JobStatus>;

const RateCheck = Type.Enum(['ok', 'below', 'above', 'unknown'], { default: 'unknown' });
export type RateCheck = Type.Static<typeof RateCheck>;

export const JobLine = shape({
  id: Id,
  productId: Id,
  rate: PositiveAmount,
  unit: RateUnitName,
  costPerUnit: nullable(Amount),
  costUnit: nullable(AmountUnitName),
  overrideReason: LongText,
  // Derived:
  rateCheck: RateCheck,
  overriddenBy: nullable(Signature),
  product: nullable(ProductFacts),
});
export type JobLine = Type.Static<typeof JobLine>;

export const MAX_LINES = 50;
export const MAX_PHOTOS = 50;

export const JobSchema = shape({
  seasonId: Id,
  stage: Type.Enum(stages),
  status: JobStatus,
  parentJobId: nullable(Id),
  title: ShortText,
  fieldIds: listOf(Id, 2000),
  dueDate: nullable(CalendarDate),
  waterRateLha: nullable(PositiveAmount),
  notes: LongText,
  location: nullable(GeoPoint),
  createdOffline: Flag,
  lines: listOf(JobLine, MAX_LINES),
  assignments: listOf(shape({ operatorId: nullable(Id), assetId: nullable(Id) }), 100),
  photoKeys: listOf(Id, MAX_PHOTOS),
  layerIds: listOf(Id, 2000),
  cancelReason: LongText,
  // Actuals only:
  appliedOn: nullable(CalendarDate),
  treatedAreaHa: nullable(PositiveAmount),
  moreToDo: Flag,
  correctionReason: LongText,
  ...auditProperties,
  // Derived:
  chainId: nullable(Id),
  replacedBy: nullable(Id),
  history: listOf(shape({ status: JobStatus, ...Signature.properties }), 1000),
});
