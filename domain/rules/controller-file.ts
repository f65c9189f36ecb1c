import { can } from '../permissions';
import type { RecordRules } from './types';

export const controllerFileRules: RecordRules<'controllerFile'> = {
  mayWrite: (actor) => can(actor.role, 'editControllerFiles'),
  references: (file) => [
    ['job', file.jobId],
    ['field', file.fieldId],
  ],
  files: (file) => [file.fileKey],
  settle: (file, { stored }) => ({ ...file, sentToMachineAt: stored?.sentToMachineAt ?? null }),
};
