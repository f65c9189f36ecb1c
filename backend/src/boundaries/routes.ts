import { buffer } from 'node:stream/consumers';
import { requireMember } from '../farms/repository';
import { IdParams, type Routes } from '../http/context';
import { receiveFile, wholeStream } from '../http/uploads';
import { workerTasks } from '../workers/pool';
import type { BoundaryTasks } from './boundaries.worker';

const run = workerTasks<BoundaryTasks>(import.meta.url, 'boundaries');

export const boundaryRoutes: Routes = async (app, { pool, settings }) => {
  app.get(
    '/map/tiles',
    { config: { open: true }, schema: { summary: 'The base map for browsers', security: [] } },
    () => ({
      url: settings.MAP_TILE_URL,
      attribution: settings.MAP_TILE_ATTRIBUTION,
    }),
  );

  app.post(
    '/farms/:id/imports/boundaries',
    { schema: { summary: 'Preview the fields in a file', params: IdParams, consumes: ['multipart/form-data'] } },
    async (request, reply) => {
      await requireMember(pool, request.user, request.params.id);
      const upload = await receiveFile(request);
      const preview = await run('preview', await buffer(wholeStream(upload)), upload.filename ?? '');
      return reply.type('application/json').send(preview);
    },
  );
};
