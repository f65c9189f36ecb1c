import Type from 'typebox';
import { stages } from './job';
import { Flag, Id, listOf, LongText, Name, nullable, PositiveAmount, RateUnitName, shape } from './parts';

export const TemplateSchema = shape({
  name: Name,
  stage: Type.Enum(stages, { default: 'recommendation' }),
  lines: listOf(shape({ productId: Id, rate: PositiveAmount, unit: RateUnitName }), 50),
  waterRateLha: nullable(PositiveAmount),
  notes: LongText,
  sharedWithOrg: Flag,
});
