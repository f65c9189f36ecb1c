import { createReadStream } from 'node:fs';
import { randomUUID } from 'node:crypto';
import Type from 'typebox';
import { Check } from 'typebox/value';
import { Id } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';
import { requireMember } from '../farms/repository';
import type { Routes } from '../http/context';
import { receiveFile, textField, wholeStream } from '../http/uploads';
import { pathOf, writeToDisk } from './disk';
import { insertMedia, requireMedia } from './repository';

export const mediaRoutes: Routes = async (app, { pool, settings }) => {
  app.post('/media', { schema: { summary: 'Upload a file', consumes: ['multipart/form-data'] } }, async (request) => {
    const upload = await receiveFile(request);
    const farmId = textField(upload, 'farmId');
    const fileKey = textField(upload, 'fileKey') ?? randomUUID();
    if (!Check(Id, farmId) || !Check(Id, fileKey)) {
      throw new Refusal('bad_request', 'Send farmId, and any fileKey, as UUIDs ahead of the file.', undefined, 400);
    }
    await requireMember(pool, request.user, farmId);
    const stored = await writeToDisk(settings.MEDIA_DIR, wholeStream(upload));
    await insertMedia(pool, {
      ...stored,
      fileKey,
      farmId,
      uploaderId: request.user.id,
      name: upload.filename,
      mimeType: upload.mimetype,
    });
    return { fileKey };
  });

  app.get(
    '/media/:fileKey',
    { compress: false, schema: { summary: 'Download a file', params: Type.Object({ fileKey: Id }) } },
    async ({ user, params }, reply) => {
      const file = await requireMedia(pool, user, params.fileKey);
      return reply
        .headers({
          'content-type': file.mimeType,
          'content-length': file.size,
          'content-disposition': 'attachment',
          'content-security-policy': "sandbox; default-src 'none'",
        })
        .send(createReadStream(pathOf(settings.MEDIA_DIR, file.sha256)));
    },
  );
};
