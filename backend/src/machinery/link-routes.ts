import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type pg from 'pg';
import Type from 'typebox';
import type { MachineryStatus } from '../../../domain/prescriptions/machinery';
import { Refusal } from '../../../domain/refusal';
import { requireMember } from '../farms/repository';
import { IdParams } from '../http/context';
import type { Links } from './links';
import { problems } from './problems';
import { returnPage } from './return-page';

export const RETURN_PATH = '/machinery/callback';

const Return = Type.Object({ state: Type.Optional(Type.String()), code: Type.Optional(Type.String()) });

async function statusOf(links: Links, farmId: string): Promise<MachineryStatus> {
  try {
    const account = links.account(farmId);
    return { state: 'linked', machines: await account.machines(), connectUrl: await account.connectUrl() };
  } catch (error) {
    const needsLink = [problems.unlinked().code, problems.lapsed().code];
    if (error instanceof Refusal && needsLink.includes(error.code)) return { state: 'unlinked' };
    throw error;
  }
}

export const linkRoutes: FastifyPluginAsyncTypebox<{ pool: pg.Pool; links: Links | null }> = async (
  app,
  { pool, links },
) => {
  app.get(
    '/farms/:id/machinery',
    { schema: { summary: 'Whether a machinery account is linked, and its machines', params: IdParams } },
    async ({ user, params }): Promise<MachineryStatus> => {
      await requireMember(pool, user, params.id, 'sendToMachine');
      return links ? statusOf(links, params.id) : { state: 'off' };
    },
  );

  app.post(
    '/farms/:id/machinery/link',
    { schema: { summary: 'Start linking a machinery account', params: IdParams } },
    async ({ user, params }) => {
      await requireMember(pool, user, params.id, 'linkMachinery');
      if (!links) throw problems.off();
      return { url: await links.begin(params.id, user.id) };
    },
  );

  app.delete(
    '/farms/:id/machinery/link',
    { schema: { summary: 'Forget the linked machinery account', params: IdParams } },
    async ({ user, params }, reply) => {
      await requireMember(pool, user, params.id, 'linkMachinery');
      await links?.remove(params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    RETURN_PATH,
    {
      config: { open: true },
      // Keeps the sign-in code, which is in the address, out of the request log.
      logLevel: 'error',
      schema: { summary: 'Where the machinery platform sends the browser back to', querystring: Return },
    },
    async ({ query: { state, code }, headers }, reply) => {
      const page = (done: boolean) =>
        reply
          .status(done ? 200 : 400)
          .type('text/html; charset=utf-8')
          .send(returnPage(done, headers['accept-language']));
      if (!links) return page(false);
      // The step that connects organisations comes back with neither.
      if (!state) return page(!code);
      try {
        const farmId = await links.finish(state, code);
        const connectUrl = farmId && (await links.account(farmId).connectUrl());
        return connectUrl ? reply.redirect(connectUrl) : page(!!farmId);
      } catch (error) {
        if (error instanceof Refusal) return page(false);
        throw error;
      }
    },
  );
};
