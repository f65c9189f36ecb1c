import Type from 'typebox';
import { rateUnits } from '../units';
import { LabelFacts } from './label';
import { Amount, AmountUnitName, Id, Name, nullable, PositiveAmount, shape, ShortText } from './parts';

export const ProductSchema = shape({
  name: Name,
  activeIngredient: ShortText,
  unit: Type.Enum(rateUnits, { default: 'L/ha' }),
  /** `spread` covers sowing too. Left blank, the rate decides whether the product goes in a tank. */
  method: nullable(Type.Enum(['spray', 'spread'])),
  labelMinRate: nullable(Amount),
  labelMaxRate: nullable(PositiveAmount),
  seedsPerBag: nullable(Type.Integer({ minimum: 1, maximum: 1e12 })),
  costPerUnit: nullable(Amount),
  costUnit: nullable(AmountUnitName),
  /** The price's ISO 4217 code. Left out, it is that of the farm on which the price is set. */
  costCurrency: Type.Optional(Type.String({ pattern: '^[A-Z]{3}$' })),
  labelDocKey: nullable(Id),
  sdsDocKey: nullable(Id),
  ...LabelFacts.properties,
});
