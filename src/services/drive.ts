/** A folder outside the app, such as a flash drive's. Names are exactly as `list` gives them. */
export interface DriveFolder {
  name: string;
  list(): Promise<{ name: string; isFolder: boolean }[]>;
  /** Opens a folder inside this one, making it if need be. */
  folder(name: string): Promise<DriveFolder>;
  read(name: string): Promise<Uint8Array>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file, or a folder with all that it holds. */
  remove(name: string): Promise<void>;
}

export interface DriveServices {
  /** Opens the system's folder picker. Null if nothing was picked, or there is no picker. */
  pickDrive(): Promise<DriveFolder | null>;
}
