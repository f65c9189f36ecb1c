import { serve } from '../workers/serve';
import { readProducts } from './read';

const tasks = { readProducts };
export type ProductTasks = typeof tasks;

export default serve(tasks);
