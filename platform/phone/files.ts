import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileSafe } from '../../domain/file-names';
import type { FileStore } from '../../src/services/device';
import { newId } from '../shared/ids';

const fileNamed = (name: string) => new File(Paths.document, name);

/** Fills a scratch file and then moves it into place, so that no half-written file is ever seen. */
async function place(name: string, fill: (scratch: File) => unknown) {
  const scratch = new File(Paths.cache, newId());
  const target = fileNamed(name);
  await fill(scratch);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await scratch.move(target, { overwrite: true });
  return target.size;
}

/** A file's address gives `%` and `#` a meaning, and Android cannot parse one that holds `[`, `]` or `^`. */
const UNSAFE_IN_ADDRESS = /[%#[\]^]/g;

async function share(fileName: string, mimeType: string, fill: (file: File) => unknown) {
  const file = new File(Paths.cache, 'shared', fileSafe(fileName, '-').replace(UNSAFE_IN_ADDRESS, '-'));
  file.create({ intermediates: true, overwrite: true });
  await fill(file);
  await shareAsync(file.uri, { mimeType });
}

export const files: FileStore = {
  write: async (name, bytes) => void (await place(name, (scratch) => scratch.write(bytes))),
  copyIn: (name, uri) => place(name, (scratch) => new File(uri).copy(scratch)),
  async uriOf(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : null;
  },
  bytesAt: (uri) => new File(uri).bytes(),
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name, size }) => ({ name, size: size ?? 0 })) : [];
  },
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
  async attach(form, { uri, name, mimeType }) {
    // React Native's FormData streams a file from its address.
    form.append('file', { uri, name, type: mimeType } as unknown as Blob);
  },
  share: (fileName, bytes, mimeType) => share(fileName, mimeType, (file) => file.write(bytes)),
  shareDownload: (fileName, url, headers, mimeType) =>
    share(fileName, mimeType, (file) => File.downloadFileAsync(url, file, { headers, idempotent: true })),
};
