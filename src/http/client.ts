import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Tokens } from '../../domain/account';
import { Refusal, type Problem } from '../../domain/refusal';
import type { FileStore, LocalFile } from '../services/device';

const REQUEST_MS = 60_000;
export const TRANSFER_MS = 20 * 60_000;

export const isUnreachable = (error: unknown) => error instanceof Refusal && error.code === 'unreachable';

export const hasStatus = (error: unknown, status: number) => error instanceof Refusal && error.status === status;

/** The server has answered, and the same request would get the same answer. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && [403, 404, 409, 413, 422].includes(error.status);

const http = create({ timeout: REQUEST_MS });

/** A proxy's error page is not in our shape, and a request for text gets its error as text too. */
function problemIn({ data, headers }: AxiosResponse<unknown>): Problem {
  const isJsonText = typeof data === 'string' && String(headers['content-type']).includes('json');
  const body = (isJsonText ? JSON.parse(data) : data) as { error?: Problem } | undefined;
  return body?.error ?? new Refusal('server_error', 'The server could not do this. Try again.').toProblem();
}

/** A request that needs no session. Every failure arrives as a Refusal. */
export async function callServer<T>(serverUrl: string, config: AxiosRequestConfig): Promise<T> {
  try {
    return (await http.request<T>({ baseURL: serverUrl, ...config })).data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    // A reply that was cut off still has its status.
    if (!error.response || error.response.status < 300)
      throw new Refusal('unreachable', 'The server cannot be reached. Check your connection.', undefined, 0);
    const { code, message, params } = problemIn(error.response);
    throw new Refusal(code, message, params, error.response.status);
  }
}

interface ClientOptions {
  serverUrl: string;
  files: FileStore;
  tokens: Tokens;
  onRenewed(tokens: Tokens): Promise<void>;
  onExpired(): void;
}

/** The backend, as one signed-in user. A 401 gets one refresh; only a refused refresh ends the session. */
export class ApiClient {
  private tokens: Tokens;
  private tokensKept = true;
  private renewal: Promise<void> | undefined;

  constructor(private readonly options: ClientOptions) {
    this.tokens = options.tokens;
  }

  get accessToken() {
    return this.tokens.accessToken;
  }

  renew(): Promise<void> {
    this.renewal ??= this.swapTokens().finally(() => (this.renewal = undefined));
    return this.renewal;
  }

  async request<T>(config: AxiosRequestConfig): Promise<T> {
    const used = this.accessToken;
    try {
      return await this.send<T>(config);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      if (used === this.accessToken) await this.renew();
      return this.send<T>(config);
    }
  }

  get<T>(url: string, params?: object) {
    return this.request<T>({ url, params });
  }

  post<T>(url: string, data: object = {}) {
    return this.request<T>({ url, data, method: 'POST' });
  }

  async upload<T>(url: string, file: LocalFile, fields: Record<string, string> = {}, config?: AxiosRequestConfig) {
    const data = new FormData();
    for (const [name, value] of Object.entries(fields)) data.append(name, value);
    await this.options.files.attach(data, file);
    return this.request<T>({
      url,
      data,
      method: 'POST',
      timeout: TRANSFER_MS,
      headers: { 'Content-Type': 'multipart/form-data' },
      ...config,
    });
  }

  private async send<T>(config: AxiosRequestConfig) {
    // Using new tokens retires the old ones, so they must be on disk first.
    if (!this.tokensKept) await this.keepTokens();
    return callServer<T>(this.options.serverUrl, {
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${this.accessToken}` },
    });
  }

  private async keepTokens() {
    await this.options.onRenewed(this.tokens);
    this.tokensKept = true;
  }

  private async swapTokens() {
    try {
      const data = { refreshToken: this.tokens.refreshToken };
      this.tokens = await callServer<Tokens>(this.options.serverUrl, { url: '/auth/refresh', method: 'POST', data });
    } catch (error) {
      if (hasStatus(error, 401)) this.options.onExpired();
      throw error;
    }
    this.tokensKept = false;
    await this.keepTokens();
  }
}
