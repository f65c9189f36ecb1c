import { createStore } from 'zustand/vanilla';
import type { Account, Tokens } from '../../domain/account';
import { derivedId } from '../../domain/ids';
import { ApiClient, callServer } from '../http/client';
import type { StorageServices } from '../services/device';
import { SyncEngine } from '../sync/engine';
import { oneAtATime } from '../sync/one-at-a-time';
import { Editor } from './editor';
import { MediaStore } from './media';
import { Shelf } from './shelf';
import { Workspace } from './workspace';

/** Everything that belongs to the signed-in user. */
export interface Session {
  api: ApiClient;
  workspace: Workspace;
  editor: Editor;
  media: MediaStore;
  sync: SyncEngine;
}

export type SessionState =
  { status: 'opening' } | { status: 'signedOut'; expired: boolean } | { status: 'signedIn'; session: Session };

interface StoredSession {
  serverUrl: string;
  userId: string;
  tokens: Tokens;
}

const SECRET = 'session';

/** Opens and closes sessions. Signing out leaves an account's data on the device, out of anyone else's reach. */
export class Gate {
  readonly state = createStore<SessionState>(() => ({ status: 'opening' }));

  constructor(private readonly services: StorageServices) {}

  get session(): Session | undefined {
    const state = this.state.getState();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  /** Opens the last session from the device alone. The screens and a background task may both ask. */
  readonly resume = oneAtATime(async () => {
    if (this.state.getState().status !== 'opening') return;
    const json = await this.services.secrets.read(SECRET);
    const stored = json ? (JSON.parse(json) as StoredSession) : undefined;
    if (stored?.serverUrl === this.services.serverUrl) await this.open(stored);
    if (!this.session) this.state.setState({ status: 'signedOut', expired: false }, true);
  });

  async signIn(email: string, password: string) {
    await this.enter(
      await callServer<Account & Tokens>(this.services.serverUrl, {
        url: '/auth/login',
        method: 'POST',
        data: { email, password },
      }),
    );
  }

  /** Starts a session from any reply that grants one. */
  async enter({ accessToken, refreshToken, ...account }: Account & Tokens) {
    const stored = {
      serverUrl: this.services.serverUrl,
      userId: account.user.id,
      tokens: { accessToken, refreshToken },
    };
    await this.services.secrets.write(SECRET, JSON.stringify(stored));
    await this.open(stored, account);
  }

  async signOut() {
    // Offline, the server cannot be told; the tokens leave the device either way.
    this.session?.api.post('/auth/logout').catch(() => {});
    await this.close(false);
  }

  private async close(expired: boolean) {
    this.session?.sync.stop();
    this.session?.workspace.shelf.close();
    this.state.setState({ status: 'signedOut', expired }, true);
    await this.services.secrets.remove(SECRET);
  }

  private async open(stored: StoredSession, account?: Account) {
    const { services } = this;
    const accountKey = derivedId(stored.serverUrl, stored.userId);
    const workspace = await Workspace.open(await Shelf.open(services.storage, accountKey), account);
    if (!workspace) return;

    const isCurrent = () => this.session?.api === api;
    const api: ApiClient = new ApiClient({
      ...stored,
      files: services.files,
      onRenewed: async (tokens) => {
        if (isCurrent()) await services.secrets.write(SECRET, JSON.stringify({ ...stored, tokens }));
      },
      onExpired: () => {
        // Tokens that stay behind are dead, and the next start finds that out again.
        if (isCurrent()) this.close(true).catch(() => {});
      },
    });
    const media = new MediaStore(services, accountKey, workspace.shelf, api);
    const sync = new SyncEngine({ api, workspace, media, newId: services.newId });
    const editor = new Editor(workspace, services.newId, () => sync.afterSave());
    this.state.setState({ status: 'signedIn', session: { api, workspace, editor, media, sync } }, true);
  }
}
