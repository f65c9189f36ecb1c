import Type from 'typebox';
import { writePage } from '../../../domain/sync/page-text';
import { PushRequest } from '../../../domain/sync/protocol';
import { IdParams, type Routes } from '../http/context';
import { requireEpoch } from './epoch';
import { PAGE_ROWS, pageAsJson, pullChanges } from './pull';
import { pushChanges } from './push';

const Stamp = Type.String({ format: 'date-time', pattern: '^[12]\\d{3}-.{5}T.{6}[0-5][\\d.]+(Z|[+-]\\d\\d:\\d\\d)$' });

const ChangesQuery = Type.Object({
  since: Type.Optional(Type.Union([Type.Literal(''), Stamp])),
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: PAGE_ROWS })),
  layout: Type.Optional(
    Type.Enum(['json', 'lines', 'columns'], {
      description:
        '`lines` gives each kind of record a line. `columns` also packs them, and is the form that the app stores.',
    }),
  ),
  historyBefore: Type.Optional(Type.Union([Type.Literal('now'), Stamp])),
  historySince: Type.Optional(Stamp),
});

export const syncRoutes: Routes = async (app, { pool }) => {
  app.get(
    '/farms/:id/changes',
    { schema: { summary: 'One page of what changed on a farm', params: IdParams, querystring: ChangesQuery } },
    async ({ user, params, query }, reply) => {
      if (query.layout && query.layout !== 'json') return writePage(await pullChanges(pool, user, params.id, query));
      const page = await pullChanges(pool, user, params.id, { since: query.since, limit: query.limit });
      return reply.type('application/json').send(pageAsJson(page));
    },
  );

  app.post(
    '/sync/outbox',
    { schema: { summary: 'Apply outbox items in order', body: PushRequest } },
    async ({ user, body }) => {
      if (body.epoch) await requireEpoch(pool, body.epoch);
      return pushChanges(pool, user, body.items, body.since);
    },
  );
};
