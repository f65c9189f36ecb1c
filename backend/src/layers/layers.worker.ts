import { serve } from '../workers/serve';
import { makeLayers } from './make';
import { previewFile } from './preview';

const tasks = { previewFile, makeLayers };
export type LayerTasks = typeof tasks;

export default serve(tasks);
