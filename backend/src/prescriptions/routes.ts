import { buffer } from 'node:stream/consumers';
import { requireMember } from '../farms/repository';
import { IdParams, type Routes } from '../http/context';
import { receiveFile, wholeStream } from '../http/uploads';
import { offThread } from './off-thread';

export const prescriptionRoutes: Routes = async (app, { pool }) => {
  app.post(
    '/farms/:id/imports/prescription',
    { schema: { summary: 'Preview the rates in a file', params: IdParams, consumes: ['multipart/form-data'] } },
    async (request, reply) => {
      await requireMember(pool, request.user, request.params.id);
      const upload = await receiveFile(request);
      const json = await offThread('previewAsJson', await buffer(wholeStream(upload)), upload.filename ?? '');
      return reply.type('application/json').send(json);
    },
  );
};
