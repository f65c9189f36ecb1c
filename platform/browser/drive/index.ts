import type { DriveFolder, DriveServices } from '../../../src/services/drive';

declare global {
  interface Window {
    /** Only browsers built on Chromium have it. */
    showDirectoryPicker?(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;
  }
}

const folderOf = (handle: FileSystemDirectoryHandle): DriveFolder => ({
  name: handle.name,
  async list() {
    const entries = [];
    for await (const { name, kind } of handle.values()) entries.push({ name, isFolder: kind === 'directory' });
    return entries;
  },
  folder: async (name) => folderOf(await handle.getDirectoryHandle(name, { create: true })),
  async read(name) {
    const file = await (await handle.getFileHandle(name)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  },
  async write(name, bytes) {
    const stream = await (await handle.getFileHandle(name, { create: true })).createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
  },
  remove: (name) => handle.removeEntry(name, { recursive: true }),
});

export const driveServices = (): DriveServices => ({
  // The picker rejects when it is cancelled, and when leave to write is refused.
  pickDrive: async () => window.showDirectoryPicker?.({ mode: 'readwrite' }).then(folderOf, () => null) ?? null,
});
