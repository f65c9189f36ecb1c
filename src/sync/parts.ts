import { Refusal, type Problem } from '../../domain/refusal';
import type { ApiClient } from '../http/client';
import type { MediaStore } from '../store/media';
import type { Workspace } from '../store/workspace';

export interface SyncParts {
  api: ApiClient;
  workspace: Workspace;
  media: MediaStore;
  newId(): string;
}

/** A fault gets a plain sentence for the user, and its cause goes to the log. */
export function toProblem(error: unknown): Problem {
  if (error instanceof Refusal) return error.toProblem();
  console.error(error);
  return new Refusal('unexpected', 'Something went wrong. Try again.').toProblem();
}
