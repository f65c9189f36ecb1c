import { serve } from '../workers/serve';
import { readBoundaries } from './read';

const tasks = {
  /** As JSON, because one string passes between threads far faster than a million small arrays. */
  preview: (bytes: Uint8Array, fileName: string) => JSON.stringify(readBoundaries(bytes, fileName)),
};
export type BoundaryTasks = typeof tasks;

export default serve(tasks);
