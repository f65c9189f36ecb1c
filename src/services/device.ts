import type { ComponentType, ReactNode } from 'react';

/** Durable text values. A value holds at most 2 MB, and no call is atomic across keys. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null | undefined)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface SecretStore {
  read(key: string): Promise<string | null | undefined>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A file as a picker, the camera or `FileStore.uriOf` gives it. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Files under relative names, because a phone's folder can move between app updates. */
export interface FileStore {
  /** The file appears whole or not at all, as it does with `copyIn`. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Gives the file's size in bytes. */
  copyIn(name: string, uri: string): Promise<number>;
  /** An address that images, viewers and `bytesAt` can load. Null if there is no such file. */
  uriOf(name: string): Promise<string | null>;
  bytesAt(uri: string): Promise<Uint8Array>;
  /** The files directly in a folder, by their last name part. */
  list(folder: string): Promise<{ name: string; size: number }[]>;
  remove(name: string): Promise<void>;
  /** Adds a file to a form as its `file` part, without reading it into memory. */
  attach(form: FormData, file: LocalFile): Promise<void>;
  /** Hands a file to the system's share sheet, or downloads it in a browser. Neither reports the outcome. */
  share(fileName: string, bytes: Uint8Array, mimeType: string): Promise<void>;
  /** Like `share`, for something that the server sends and that may be too large for memory. */
  shareDownload(fileName: string, url: string, headers: Record<string, string>, mimeType: string): Promise<void>;
}

export interface NetworkWatcher {
  /** Reports the present state, then each change, until the returned function is called. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange(value: string | null): void;
}

export interface StorageServices {
  serverUrl: string;
  storage: KeyValueStore;
  secrets: SecretStore;
  files: FileStore;
  newId(): string;
}

export interface DeviceServices extends StorageServices {
  network: NetworkWatcher;
  DateInput: ComponentType<DateInputProps>;
  /** Holds the app back until no other copy of it is using the store. */
  SoleInstance: ComponentType<{ children: ReactNode }>;
}
