import { serve } from '../workers/serve';
import { readBoundaries } from './read';

const tasks = {
  previewAsJson: (bytes: Uint8Array, fileName: string) => JSON.stringify(readBoundaries(bytes, fileName)),
};
export type BoundaryTasks = typeof tasks;

export default serve(tasks);
