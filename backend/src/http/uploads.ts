import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { fileTooLarge, Refusal } from '../../../domain/refusal';

const brokenUpload = () =>
  new Refusal('upload_broken', 'The file did not arrive whole. Send it again.', undefined, 400);

export async function receiveFile(request: FastifyRequest): Promise<MultipartFile> {
  const upload = await request.file().catch(() => undefined);
  if (!upload) throw brokenUpload();
  return upload;
}

/** A form field that was sent ahead of the file. */
export function textField(upload: MultipartFile, name: string): string | undefined {
  const field = upload.fields[name];
  return field && 'value' in field ? String(field.value) : undefined;
}

/** An upload's bytes. The parser ends an oversized file quietly; this refuses it. */
export async function* wholeStream(upload: MultipartFile): AsyncGenerator<Buffer> {
  try {
    yield* upload.file;
  } catch {
    if (!upload.file.truncated) throw brokenUpload();
  }
  if (upload.file.truncated) throw fileTooLarge();
}
