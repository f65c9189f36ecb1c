import Type from 'typebox';
import { Farm, FarmOptions } from '../../../domain/account';
import { PlainName, UserDetails } from '../../../domain/account-input';
import { GeoPoint, Id } from '../../../domain/records/parts';
import { inTurn } from '../accounts/in-turn';
import { IdParams, type Routes } from '../http/context';
import { eraseFromDisk } from './erase';
import { memberRoutes } from './member-routes';
import { farmOptions } from './options';
import { createFarm, deleteFarm, editFarm, onFarm } from './service';

const Details = Type.Object({
  name: PlainName,
  location: Type.Optional(Type.Union([GeoPoint, Type.Null()])),
  timeZone: Type.String({ maxLength: 64, pattern: '^[A-Za-z]', description: 'An IANA name.' }),
  currency: Type.String({ maxLength: 3, description: 'An ISO 4217 code.' }),
});

export const farmRoutes: Routes = async (app, parts) => {
  const { pool } = parts;
  await app.register(memberRoutes, parts);

  app.get(
    '/farm-options',
    {
      schema: {
        summary: 'The time zones and currencies that a farm can have',
        querystring: Type.Object({ locale: UserDetails.properties.locale }),
        response: { 200: FarmOptions },
      },
    },
    async ({ query }) => farmOptions(query.locale ?? 'en'),
  );

  app.post(
    '/farms',
    {
      schema: {
        summary: 'Create a farm, with the caller as its manager and this year as its season',
        body: Type.Object({ id: Type.Optional(Id), ...Details.properties }),
        response: { 200: Farm },
      },
    },
    (request) => inTurn(pool, request.user, (tx, user) => createFarm(tx, user, request.body)),
  );

  app.patch(
    '/farms/:id',
    {
      schema: {
        summary: 'Change a farm’s details',
        params: IdParams,
        body: Type.Partial(Details),
        response: { 200: Farm },
      },
    },
    (request) => onFarm(pool, request, 'manageFarm', (tx, farm) => editFarm(tx, farm, request.body)),
  );

  app.delete(
    '/farms/:id',
    { schema: { summary: 'Delete a farm that has no other member, with its records and files', params: IdParams } },
    async (request, reply) => {
      await eraseFromDisk(parts, await onFarm(pool, request, 'manageFarm', deleteFarm));
      return reply.status(204).send();
    },
  );
};
