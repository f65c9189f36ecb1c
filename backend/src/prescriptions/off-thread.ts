import { workerTasks } from '../workers/pool';
import type { PrescriptionTasks } from './prescriptions.worker';

export const offThread = workerTasks<PrescriptionTasks>(import.meta.url, 'prescriptions');
