import Type from 'typebox';
import { Boundary, Id, listOf, Name, nullable, shape, ShortText } from './parts';

export const FieldSchema = shape({
  name: Name,
  boundary: Boundary,
  areaHa: Type.Number({ default: 0, description: 'Derived from the boundary.' }),
  crop: nullable(ShortText),
  seasonId: Id,
  otherCrops: listOf(shape({ seasonId: Id, crop: Name }), 200),
  status: Type.Enum(['draft', 'active', 'archived'], { default: 'active' }),
});
