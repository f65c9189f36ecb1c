import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import type { MultipartFile } from '@fastify/multipart';
import Type from 'typebox';
import { Check } from 'typebox/value';
import type { User } from '../../../domain/account';
import { limits } from '../../../domain/limits';
import { Id } from '../../../domain/records/parts';
import { notFound, Refusal } from '../../../domain/refusal';
import { requireMember } from '../farms/repository';
import type { Parts, Routes } from '../http/context';
import { receiveFile, textField, wholeStream } from '../http/uploads';
import { pathOf, sweepPartials, writeToDisk } from './disk';
import { downloadHeaders } from './labels';
import { insertMedia, requireKeyFree, requireMedia } from './repository';

async function storeUpload({ pool, settings }: Parts, user: User, upload: MultipartFile) {
  const farmId = textField(upload, 'farmId');
  const fileKey = textField(upload, 'fileKey') ?? randomUUID();
  if (!Check(Id, farmId) || !Check(Id, fileKey)) {
    throw new Refusal('bad_request', 'Send farmId, and any fileKey, as UUIDs ahead of the file.', undefined, 400);
  }
  await requireMember(pool, user, farmId);
  const file = { fileKey, farmId, uploaderId: user.id, name: upload.filename, mimeType: upload.mimetype };
  const stored = await writeToDisk(settings.MEDIA_DIR, wholeStream(upload), (sha256) =>
    requireKeyFree(pool, { ...file, sha256 }),
  );
  await insertMedia(pool, { ...file, ...stored });
  return { fileKey };
}

/** One range from a given offset. HTTP lets a server answer any other kind with the whole file. */
function rangeIn(header: string | undefined, size: number) {
  const [, from, to] = /^bytes=(\d+)-(\d*)$/.exec(header ?? '') ?? [];
  const range = { start: Number(from), end: Math.min(size - 1, Number(to || Infinity)) };
  return range.start <= range.end ? range : undefined;
}

export const mediaRoutes: Routes = async (app, parts) => {
  const { pool, settings } = parts;
  await sweepPartials(settings.MEDIA_DIR);

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a file',
        description: `Parts: farmId, an optional fileKey (a UUID), then a file of at most ${limits.uploadBytes / 2 ** 20} MB.`,
        consumes: ['multipart/form-data'],
        response: { 200: Type.Object({ fileKey: Id }) },
      },
    },
    async (request) => {
      const upload = await receiveFile(request);
      // A browser reads no reply until it has sent everything, so a refused file is still read to its end.
      return storeUpload(parts, request.user, upload).finally(() => upload.file.resume());
    },
  );

  app.get(
    '/media/:fileKey',
    { compress: false, schema: { summary: 'Download a file', params: Type.Object({ fileKey: Id }) } },
    async ({ user, params, headers, log }, reply) => {
      const file = await requireMedia(pool, user, params.fileKey);
      const handle = await open(pathOf(settings.MEDIA_DIR, file.sha256)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        log.warn({ fileKey: file.fileKey }, 'a stored file is missing from MEDIA_DIR');
        throw notFound();
      });
      const range = rangeIn(headers.range, file.size);
      reply.headers(downloadHeaders(file));
      if (range) {
        reply.status(206).headers({
          'content-range': `bytes ${range.start}-${range.end}/${file.size}`,
          'content-length': range.end - range.start + 1,
        });
      }
      return reply.send(handle.createReadStream(range));
    },
  );
};
