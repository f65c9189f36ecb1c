import { fileSafe } from '../../../domain/file-names';

/** With a key before it, a name of this many characters stays within any file system's 255 bytes. */
const NAME_LENGTH = 50;

/** A user's text as part of a file name that unpacks on every system. A long one keeps its end, with any extension. */
export const safeName = (text: string) =>
  [...fileSafe(text, '-')]
    .slice(-NAME_LENGTH)
    .join('')
    .replace(/^[.\s]+|[.\s]+$/g, '') || 'file';
