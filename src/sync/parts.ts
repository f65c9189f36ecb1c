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

export const toProblem = (error: unknown): Problem =>
  (error instanceof Refusal ? error : new Refusal('unexpected', 'Something went wrong. Try again.')).toProblem();
