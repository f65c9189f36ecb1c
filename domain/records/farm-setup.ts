import Type from 'typebox';
import { roles } from '../permissions';
import { CalendarDate, Id, Name, nullable, shape, ShortText } from './parts';

/** A person on the farm. Only the server writes these; the id is the membership's. */
export const MemberSchema = shape({
  userId: Id,
  displayName: Name,
  email: Type.String(),
  phone: ShortText,
  role: Type.Enum(roles),
});

export const SeasonSchema = shape({ name: Name, startDate: CalendarDate, endDate: CalendarDate });

export const OperatorSchema = shape({ name: Name, userId: nullable(Id), licenceNumber: ShortText });

export const assetKinds = ['sprayer', 'spreader', 'seeder', 'harvester', 'other'] as const;

export const AssetSchema = shape({
  name: Name,
  kind: Type.Enum(assetKinds, { default: 'other' }),
  tankSizeL: nullable(Type.Number({ minimum: 1, maximum: 20_000 })),
});
