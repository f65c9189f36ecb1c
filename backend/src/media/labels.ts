import { create as attachment } from 'content-disposition';
import { limits } from '../../../domain/limits';
import { FILE_SIZE_HEADER, PLAIN_BYTES, viewerFor } from '../../../domain/media';

/** Control characters, half surrogate pairs, and the marks that can make `exe.pdf` of `fdp.exe`. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;

/** An uploader's name for a file, without folders. A long one keeps its end, which holds the extension. */
export function plainName(given: string | undefined): string {
  const name = (given ?? '').replace(UNPRINTABLE, '').replace(/^.*[/\\]/s, '');
  return (
    [...name]
      .slice(-limits.nameLength)
      .join('')
      .replace(/^[.\s]+/, '') || 'file'
  );
}

export function plainType(given: string): string {
  const type = given.toLowerCase();
  return /^[\w.+-]{1,127}\/[\w.+-]{1,127}$/.test(type) ? type : PLAIN_BYTES;
}

/** The type, the disposition and the policy would each alone keep an uploaded page from running as ours. */
export const downloadHeaders = (file: { name: string; mimeType: string; size: number }) => ({
  'content-type': viewerFor(file.mimeType) ? file.mimeType : PLAIN_BYTES,
  'content-disposition': attachment(file.name),
  'content-security-policy': "sandbox; default-src 'none'",
  'content-length': file.size,
  [FILE_SIZE_HEADER]: file.size,
  'access-control-expose-headers': FILE_SIZE_HEADER,
});
