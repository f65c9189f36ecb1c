import Type from 'typebox';
import { roles, type Actor, type Role } from './permissions';
import { GeoPoint, Id, Name, nullable } from './records/parts';
import { unitSystems } from './units';

export const User = Type.Object({
  id: Id,
  orgId: Id,
  displayName: Name,
  email: Type.String(),
  unitSystem: Type.Enum(unitSystems),
  locale: Type.String(),
});
export type User = Type.Static<typeof User>;

export const Farm = Type.Object({
  id: Id,
  orgId: Id,
  name: Name,
  location: nullable(GeoPoint),
  timeZone: Type.String(),
  currency: Type.String(),
});
export type Farm = Type.Static<typeof Farm>;

export const Membership = Type.Object({
  id: Id,
  farmId: Id,
  role: Type.Enum(roles),
  farm: Farm,
  cursor: Type.String({ description: 'The stamp of the newest change on this farm.' }),
});
export type Membership = Type.Static<typeof Membership>;

export const Account = Type.Object({
  user: User,
  memberships: Type.Array(Membership),
  epoch: Type.String({ description: 'Changes when the server is restored from a backup.' }),
});
export type Account = Type.Static<typeof Account>;

export const Tokens = Type.Object({ accessToken: Type.String(), refreshToken: Type.String() });
export type Tokens = Type.Static<typeof Tokens>;

export const actorOf = (user: User, role: Role): Actor => ({
  userId: user.id,
  name: user.displayName,
  orgId: user.orgId,
  role,
});
