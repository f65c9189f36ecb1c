import Type from 'typebox';
import { roles, type Actor, type Role } from './permissions';
import { GeoPoint, Id, Name, nullable } from './records/parts';
import { unitSystems } from './units';

export const User = Type.Object({
  id: Id,
  orgId: Id,
  displayName: Name,
  email: Type.String(),
  authSubject: Type.Optional(Type.String({ description: 'Whom tokens stand for. It never changes.' })),
  phone: Type.Optional(Type.String()),
  unitSystem: Type.Enum(unitSystems),
  locale: Type.String(),
});
export type User = Type.Static<typeof User>;

export const Farm = Type.Object({
  id: Id,
  orgId: Id,
  consultantOrgId: Type.Optional(nullable(Id)),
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

export const Invitation = Type.Object({
  id: Id,
  email: Type.String(),
  kind: Type.Enum(['farm', 'handOver', 'organisation']),
  name: Type.String({ description: 'The name of the farm or organisation.' }),
  role: nullable(Type.Enum(roles)),
  inviterName: Type.String(),
  expiresAt: Type.String(),
});
export type Invitation = Type.Static<typeof Invitation>;

export const Organisation = Type.Object({
  id: Id,
  name: Name,
  createdAt: Type.String(),
  colleagues: Type.Array(Type.Object({ id: Id, displayName: Name, email: Type.String(), admin: Type.Boolean() })),
  invitations: Type.Array(Invitation),
});
export type Organisation = Type.Static<typeof Organisation>;

export const Account = Type.Object({
  user: User,
  memberships: Type.Array(Membership),
  invitations: Type.Optional(Type.Array(Invitation, { description: 'Those that wait for this user’s answer.' })),
  epoch: Type.String({ description: 'Changes when the server is restored from a backup.' }),
});
export type Account = Type.Static<typeof Account>;

export const Tokens = Type.Object({ accessToken: Type.String(), refreshToken: Type.String() });
export type Tokens = Type.Static<typeof Tokens>;

/** The pickers' choices for a farm. Phones cannot list time zones or currencies themselves. */
const Choices = Type.Array(Type.Object({ value: Type.String(), label: Type.String(), detail: Type.String() }));
export const FarmOptions = Type.Object({ timeZones: Choices, currencies: Choices });
export type FarmOptions = Type.Static<typeof FarmOptions>;

export const actorOf = (user: User, role: Role): Actor => ({
  userId: user.id,
  name: user.displayName,
  orgId: user.orgId,
  role,
});
