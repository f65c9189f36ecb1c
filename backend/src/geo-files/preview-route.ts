import { buffer } from 'node:stream/consumers';
import { requireMember } from '../farms/repository';
import { IdParams, type Routes } from '../http/context';
import { receiveFile, wholeStream } from '../http/uploads';
import type { TaskRunner } from '../workers/pool';

/** As JSON, because one string passes between threads far faster than a million small arrays. */
type PreviewTask = { previewAsJson(bytes: Uint8Array, fileName: string): string };

/** A route that answers any member of a farm with what a worker finds in their file. It stores nothing. */
export const previewRoute =
  (url: string, summary: string, run: TaskRunner<PreviewTask>): Routes =>
  async (app, { pool }) => {
    const schema = { summary, params: IdParams, consumes: ['multipart/form-data'] };
    app.post(url, { schema }, async (request, reply) => {
      await requireMember(pool, request.user, request.params.id);
      run.prepare();
      const upload = await receiveFile(request);
      const json = await run('previewAsJson', await buffer(wholeStream(upload)), upload.filename ?? '');
      return reply.type('application/json').send(json);
    });
  };
