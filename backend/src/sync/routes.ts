import Type from 'typebox';
import { PushRequest } from '../../../domain/sync/protocol';
import { IdParams, type Routes } from '../http/context';
import { PAGE_ROWS, pullChanges } from './pull';
import { pushChanges } from './push';

const ChangesQuery = Type.Object({
  since: Type.Optional(Type.Union([Type.Literal(''), Type.String({ format: 'date-time' })])),
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: PAGE_ROWS })),
});

export const syncRoutes: Routes = async (app, { pool }) => {
  app.get(
    '/farms/:id/changes',
    { schema: { summary: 'One page of what changed on a farm', params: IdParams, querystring: ChangesQuery } },
    async ({ user, params, query }, reply) => {
      const page = await pullChanges(pool, user, params.id, query.since, query.limit);
      return reply.type('application/json').send(page);
    },
  );

  app.post(
    '/sync/outbox',
    { schema: { summary: 'Apply outbox items in order', body: PushRequest } },
    async ({ user, body }) => ({
      results: await pushChanges(pool, user, body.items),
    }),
  );
};
