import Type from 'typebox';
import { Amount, listOf, Name, nullable, PositiveAmount, shape, ShortText } from './parts';

/** What a label says for one crop. Rates and the seasonal maximum are in the product's unit. */
const CropLabel = shape({
  crop: Name,
  minRate: nullable(Amount),
  maxRate: nullable(PositiveAmount),
  seasonMax: nullable(PositiveAmount),
  maxUses: nullable(Type.Integer({ minimum: 1, maximum: 1000 })),
  withholdingDays: nullable(Type.Number({ minimum: 0, maximum: 3650 })),
});
export type CropLabel = Type.Static<typeof CropLabel>;

const labelIdentity = {
  registrationNumber: ShortText,
  modeOfAction: ShortText,
  reentryHours: nullable(Type.Number({ minimum: 0, maximum: 87_600 })),
};

export const LabelFacts = shape({ ...labelIdentity, cropLabels: listOf(CropLabel, 200) });
export type LabelFacts = Type.Static<typeof LabelFacts>;

/** A job line's copy of its product, which keeps the job readable whatever becomes of the catalogue. */
export const ProductFacts = shape({
  name: ShortText,
  activeIngredient: ShortText,
  seedsPerBag: nullable(PositiveAmount),
  ...labelIdentity,
  withholdingDays: CropLabel.properties.withholdingDays,
});
export type ProductFacts = Type.Static<typeof ProductFacts>;
