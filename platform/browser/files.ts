import { createStore, del, entries, get, set } from 'idb-keyval';
import type { FileStore } from '../../src/services/device';

const blobs = createStore('fieldfare-files', 'values');
const addresses = new Map<string, string>();

const blobAt = async (uri: string) => (await fetch(uri)).blob();
const toBlob = (bytes: Uint8Array, type?: string) => new Blob([bytes as Uint8Array<ArrayBuffer>], { type });

function forgetAddress(name: string) {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

async function store(name: string, blob: Blob) {
  // Stored as plain bytes, so that an uploaded page can never run under the app's origin.
  await set(name, blob.slice(0, blob.size, 'application/octet-stream'), blobs);
  forgetAddress(name);
  return blob.size;
}

function download(fileName: string, blob: Blob) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const files: FileStore = {
  write: async (name, bytes) => void (await store(name, toBlob(bytes))),
  copyIn: async (name, uri) => store(name, await blobAt(uri)),
  async uriOf(name) {
    const blob = addresses.has(name) ? undefined : await get<Blob>(name, blobs);
    if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
    return addresses.get(name) ?? null;
  },
  bytesAt: async (uri) => new Uint8Array(await (await blobAt(uri)).arrayBuffer()),
  async list(folder) {
    const all = await entries<string, Blob>(blobs);
    return all
      .filter(([name]) => name.startsWith(`${folder}/`))
      .map(([name, blob]) => ({ name: name.slice(folder.length + 1), size: blob.size }));
  },
  async remove(name) {
    await del(name, blobs);
    forgetAddress(name);
  },
  async attach(form, { uri, name, mimeType }) {
    form.append('file', new Blob([await blobAt(uri)], { type: mimeType }), name);
  },
  share: async (fileName, bytes, mimeType) => download(fileName, toBlob(bytes, mimeType)),
  async shareDownload(fileName, url, headers) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download was answered with ${response.status}`);
    download(fileName, await response.blob());
  },
};
