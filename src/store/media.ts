import { limits } from '../../domain/limits';
import { fileTooLarge, Refusal } from '../../domain/refusal';
import { TRANSFER_MS, type ApiClient } from '../http/client';
import type { LocalFile, StorageServices } from '../services/device';
import { lastPart, type Shelf } from './shelf';

type FileLabel = Omit<LocalFile, 'uri'>;

const uploadKey = (fileKey: string) => `upload/${fileKey}`;

/** One account's photos, documents and layers on this device, by file key. */
export class MediaStore {
  private readonly waiting: Set<string>;
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(
    private readonly services: StorageServices,
    private readonly folder: string,
    private readonly shelf: Shelf,
    private readonly api: ApiClient,
  ) {
    this.waiting = new Set(shelf.keys('upload/').map(lastPart));
  }

  /** Keeps a new file and gives its key. It is uploaded behind the first record that names the key. */
  async add(file: LocalFile | (FileLabel & { bytes: Uint8Array })): Promise<string> {
    const { files, newId } = this.services;
    const fileKey = newId();
    const size = await ('bytes' in file
      ? files.write(this.nameOf(fileKey), file.bytes).then(() => file.bytes.length)
      : files.copyIn(this.nameOf(fileKey), file.uri));
    if (size > limits.uploadBytes) {
      await files.remove(this.nameOf(fileKey));
      throw fileTooLarge();
    }
    await this.markForUpload(fileKey, file);
    return fileKey;
  }

  async markForUpload(fileKey: string, { name, mimeType }: FileLabel) {
    if (this.waiting.has(fileKey)) return;
    await this.shelf.add(uploadKey(fileKey), JSON.stringify({ name, mimeType }));
    this.waiting.add(fileKey);
  }

  /** The server has not confirmed this file, so the device's copy is the only one. */
  isWaiting(fileKey: string) {
    return this.waiting.has(fileKey);
  }

  async upload(farmId: string, fileKey: string) {
    const [[label], uri] = await Promise.all([
      this.shelf.read<FileLabel>([uploadKey(fileKey)]),
      this.localUri(fileKey),
    ]);
    if (!label || !uri) throw new Refusal('file_missing', 'The file is no longer on this device.');
    await this.api.upload('/media', { ...label, uri }, { farmId, fileKey });
    await this.shelf.remove([uploadKey(fileKey)]);
    this.waiting.delete(fileKey);
  }

  localUri(fileKey: string): Promise<string | null> {
    return this.services.files.uriOf(this.nameOf(fileKey));
  }

  /** The address of the device's copy, downloading it first if there is none. */
  async fetch(fileKey: string, onProgress?: (fraction: number) => void): Promise<string> {
    const kept = await this.localUri(fileKey);
    if (kept) return kept;
    const download =
      this.downloads.get(fileKey) ?? this.download(fileKey, onProgress).finally(() => this.downloads.delete(fileKey));
    this.downloads.set(fileKey, download);
    await download;
    return String(await this.localUri(fileKey));
  }

  async bytes(fileKey: string): Promise<Uint8Array> {
    return this.services.files.bytesAt(await this.fetch(fileKey));
  }

  private async download(fileKey: string, onProgress?: (fraction: number) => void) {
    const body = await this.api.request<ArrayBuffer>({
      url: `/media/${fileKey}`,
      responseType: 'arraybuffer',
      timeout: TRANSFER_MS,
      onDownloadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
    });
    await this.services.files.write(this.nameOf(fileKey), new Uint8Array(body));
  }

  private nameOf(fileKey: string) {
    return `${this.folder}/${fileKey}`;
  }
}
