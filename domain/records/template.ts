import Type from 'typebox';
import { stages } from './job';
import { Flag, Id, listOf, LongText, Name, nullable, PositiveAmount, RateUnitName, shape, ShortText } from './parts';

export const MAX_TEMPLATE_LINES = 50;

const TemplateLine = shape({
  productId: Id,
  rate: PositiveAmount,
  unit: RateUnitName,
  /** Derived. A template travels to farms whose catalogues may lack the product. */
  productName: ShortText,
});

export const TemplateSchema = shape({
  name: Name,
  stage: Type.Enum(stages, { default: 'recommendation' }),
  lines: listOf(TemplateLine, MAX_TEMPLATE_LINES),
  waterRateLha: nullable(PositiveAmount),
  notes: LongText,
  sharedWithOrg: Flag,
});
