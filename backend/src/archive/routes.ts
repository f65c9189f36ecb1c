import { create as attachment } from 'content-disposition';
import Type from 'typebox';
import { dateIn } from '../../../domain/dates';
import { requireMember } from '../farms/repository';
import { IdParams, type Routes } from '../http/context';
import { safeName } from './names';
import { mediaBytesOf } from './repository';
import { streamArchive } from './stream';

export const archiveRoutes: Routes = async (app, parts) => {
  const { pool } = parts;

  app.get(
    '/farms/:id/archive/size',
    {
      schema: {
        summary: 'How many bytes of files a farm holds, which is most of its archive',
        params: IdParams,
        response: { 200: Type.Object({ mediaBytes: Type.Number() }) },
      },
    },
    async ({ user, params }) => {
      await requireMember(pool, user, params.id, 'exportFarm');
      return { mediaBytes: await mediaBytesOf(pool, params.id) };
    },
  );

  app.get(
    '/farms/:id/archive',
    {
      compress: false,
      exposeHeadRoute: false,
      config: { rateLimit: { max: 10, timeWindow: 60_000 } },
      schema: { summary: 'Download a whole farm as a ZIP file', params: IdParams, produces: ['application/zip'] },
    },
    async ({ user, params }, reply) => {
      const { actor, farm } = await requireMember(pool, user, params.id, 'exportFarm');
      const archive = await streamArchive(parts, farm, actor);
      const name = `Fieldfare ${safeName(farm.name)} ${dateIn(farm.timeZone)}.zip`;
      return reply.type('application/zip').header('content-disposition', attachment(name)).send(archive);
    },
  );
};
