import { createStore } from 'zustand/vanilla';
import { limits } from '../../domain/limits';
import { fileTooLarge, Refusal } from '../../domain/refusal';
import type { ApiClient } from '../http/client';
import { downloadFile } from '../http/download';
import type { LocalFile, StorageServices } from '../services/device';
import { OfflineCopies } from './offline-copies';
import { Prefetcher } from './prefetcher';
import { lastPart, type Shelf } from './shelf';

type FileLabel = Omit<LocalFile, 'uri'>;

interface MediaState {
  /** The size in bytes of each file on the device. */
  held: ReadonlyMap<string, number>;
  /** How far each download under way has come, from 0 to 1. */
  progress: ReadonlyMap<string, number>;
}

const uploadKey = (fileKey: string) => `upload/${fileKey}`;

const noRoom = (cause: unknown) =>
  Promise.reject(
    Object.assign(
      new Refusal('storage_failed', 'This device could not save. Free some space and try again.', undefined, 507),
      { cause },
    ),
  );

/** One account's photos, documents and layers on this device, by file key. A key's bytes never change. */
export class MediaStore {
  readonly state = createStore<MediaState>(() => ({ held: new Map(), progress: new Map() }));
  /** Settles once `state` knows of the files left by earlier runs. */
  readonly listed: Promise<void>;
  readonly ahead = new Prefetcher(this);
  readonly copies: OfflineCopies;
  private readonly waiting: Set<string>;
  private readonly addedThisRun = new Set<string>();
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(
    private readonly services: StorageServices,
    private readonly folder: string,
    private readonly shelf: Shelf,
    private readonly api: ApiClient,
  ) {
    this.waiting = new Set(shelf.keys('upload/').map(lastPart));
    this.copies = new OfflineCopies(shelf, this);
    // Without the list, files are not marked as held, but each still opens when it is asked for.
    this.listed = this.list().catch(() => {});
  }

  /** Keeps a new file and gives its key. It is uploaded behind the first record that names the key. */
  async add(file: LocalFile | (FileLabel & { bytes: Uint8Array })): Promise<string> {
    const { files, newId } = this.services;
    const fileKey = newId();
    this.addedThisRun.add(fileKey);
    const size = await (
      'bytes' in file
        ? files.write(this.nameOf(fileKey), file.bytes).then(() => file.bytes.length)
        : files.copyIn(this.nameOf(fileKey), file.uri)
    ).catch(noRoom);
    if (size > limits.uploadBytes) {
      await files.remove(this.nameOf(fileKey));
      throw fileTooLarge();
    }
    await this.markForUpload(fileKey, file);
    this.note('held', fileKey, size);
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

  /** The file was added since the app started, so a form that is still open may hold its key. */
  isFresh(fileKey: string) {
    return this.addedThisRun.has(fileKey);
  }

  holds(fileKey: string) {
    return this.state.getState().held.has(fileKey);
  }

  async upload(farmId: string, fileKey: string) {
    const [[label], uri] = await Promise.all([
      this.shelf.read<FileLabel>([uploadKey(fileKey)]),
      this.localUri(fileKey),
    ]);
    if (!label || !uri) throw new Refusal('file_missing', 'The file is no longer on this device.');
    await this.api.upload('/media', { ...label, uri }, { farmId, fileKey });
    await this.stopWaiting(fileKey);
  }

  localUri(fileKey: string): Promise<string | null> {
    return this.services.files.uriOf(this.nameOf(fileKey));
  }

  /** The address of the device's copy, downloading it first if there is none. */
  async fetch(fileKey: string): Promise<string> {
    const kept = await this.localUri(fileKey);
    if (kept) return kept;
    const download = this.downloads.get(fileKey) ?? this.download(fileKey);
    this.downloads.set(fileKey, download);
    await download;
    return String(await this.localUri(fileKey));
  }

  async bytes(fileKey: string): Promise<Uint8Array> {
    return this.services.files.bytesAt(await this.fetch(fileKey));
  }

  /** Takes a file off the device, even its only copy: the caller has made sure that nothing needs it. */
  async remove(fileKey: string) {
    await this.services.files.remove(this.nameOf(fileKey));
    await this.stopWaiting(fileKey);
    this.note('held', fileKey, undefined);
  }

  /** Takes every one of the account's files off the device. */
  async eraseAll() {
    this.ahead.setOnline(false);
    await this.list();
    for (const fileKey of this.state.getState().held.keys()) await this.remove(fileKey);
  }

  private async list() {
    const found = (await this.services.files.list(this.folder)).map(({ name, size }) => [name, size] as const);
    this.state.setState(({ held }) => ({ held: new Map([...found, ...held]) }));
  }

  private async stopWaiting(fileKey: string) {
    if (this.waiting.has(fileKey)) await this.shelf.remove([uploadKey(fileKey)]);
    this.waiting.delete(fileKey);
  }

  private async download(fileKey: string) {
    this.note('progress', fileKey, 0);
    try {
      const bytes = await downloadFile(this.api, fileKey, (fraction) => this.note('progress', fileKey, fraction));
      await this.services.files.write(this.nameOf(fileKey), bytes).catch(noRoom);
      this.note('held', fileKey, bytes.length);
    } finally {
      this.downloads.delete(fileKey);
      this.note('progress', fileKey, undefined);
    }
  }

  private note(part: keyof MediaState, fileKey: string, value: number | undefined) {
    const next = new Map(this.state.getState()[part]);
    if (value === undefined) next.delete(fileKey);
    else next.set(fileKey, value);
    this.state.setState({ [part]: next });
  }

  private nameOf(fileKey: string) {
    return `${this.folder}/${fileKey}`;
  }
}
