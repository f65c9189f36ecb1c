import { Directory, File } from 'expo-file-system';
import type { DriveFolder, DriveServices } from '../../../src/services/drive';

/** Android names what lies at a drive's root with the volume in front, as in `1A2B-3C4D:TASKDATA`. */
const nameOf = ({ name }: Directory | File) => name.slice(name.lastIndexOf(':') + 1);

// On Android a picked folder is a content address. Its children are found by listing it, never by joining paths.
function folderOf(directory: Directory): DriveFolder {
  const child = (name: string) => directory.list().find((entry) => nameOf(entry) === name);
  return {
    name: nameOf(directory),
    list: async () => directory.list().map((entry) => ({ name: nameOf(entry), isFolder: entry instanceof Directory })),
    async folder(name) {
      const found = child(name);
      return folderOf(found instanceof Directory ? found : directory.createDirectory(name));
    },
    async read(name) {
      const found = child(name);
      if (!(found instanceof File)) throw new Error(`${name} is not on the drive`);
      return found.bytes();
    },
    async write(name, bytes) {
      // Android may not shorten a file that is overwritten, and adds an extension for any other media type.
      child(name)?.delete();
      directory.createFile(name, 'application/octet-stream').write(bytes);
    },
    remove: async (name) => child(name)?.delete(),
  };
}

export const driveServices = (): DriveServices => ({
  // The picker rejects when it is cancelled, which is also how iOS reports a folder that it cannot open.
  pickDrive: () => Directory.pickDirectoryAsync().then(folderOf, () => null),
});
