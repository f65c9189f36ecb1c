import { limits } from './limits';

export type RefusalParams = Record<string, string | number>;

/** A refusal as it travels. Apps translate `code` with `params`; `message` is the English text. */
export interface Problem {
  code: string;
  message: string;
  params?: RefusalParams;
}

/** Something the user asked for that the rules do not allow, as opposed to a fault. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly params?: RefusalParams,
    readonly status = 422,
  ) {
    super(message);
  }

  toProblem(): Problem {
    return { code: this.code, message: this.message, params: this.params };
  }
}

/** What the caller may not see is answered exactly like what does not exist. */
export const notFound = () =>
  new Refusal('not_found', 'This does not exist, or you have no access to it.', undefined, 404);

export const forbidden = () => new Refusal('forbidden', 'Your role on this farm does not allow this.', undefined, 403);

export function fileTooLarge(maxBytes: number = limits.uploadBytes) {
  const megabytes = maxBytes / 2 ** 20;
  return new Refusal('file_too_large', `The file is too large. The limit is ${megabytes} MB.`, { megabytes }, 413);
}
