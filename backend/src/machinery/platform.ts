import type { Machine } from '../../../domain/prescriptions/machinery';

export interface PlatformTokens {
  accessToken: string;
  refreshToken: string;
  /** Milliseconds since 1970. */
  expiresAt: number;
}

/** Gives an access token: a new one, if `refused` is the one in use. */
export type TokenSource = (refused?: string) => Promise<string>;

export type Progress = 'sent' | 'delivered' | 'rejected';

/** What Fieldfare needs of a machinery platform. Every failure is one of the Refusals in `problems`. */
export interface MachinePlatform {
  /** The folder that a shapefile must be in, inside the zip that is sent. */
  shapefileFolder: readonly string[];
  signInUrl(state: string): string;
  redeem(code: string): Promise<PlatformTokens>;
  refresh(refreshToken: string): Promise<PlatformTokens>;
  account(token: TokenSource, signal: AbortSignal): PlatformAccount;
}

/** `maybeMade` says that an earlier call may have gone through unanswered, so its result is looked for first. */
export interface PlatformAccount {
  /** Where the user connects the organisations that are not connected yet, if there are any. */
  connectUrl(): Promise<string | null>;
  machines(): Promise<Machine[]>;
  createFile(organisationId: string, name: string, maybeMade: boolean): Promise<string>;
  upload(fileId: string, bytes: Uint8Array): Promise<void>;
  transfer(machine: Machine, fileId: string, maybeMade: boolean): Promise<string>;
  progress(transferId: string): Promise<Progress>;
}
