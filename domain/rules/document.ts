import { can, ownsOr } from '../permissions';
import type { RecordRules } from './types';

export const documentRules: RecordRules<'document'> = {
  mayWrite: (actor, _next, stored) => can(actor.role, 'addDocuments') && ownsOr(actor, stored, 'editOthersWork'),
  references: (document) => [
    ['field', document.fieldId],
    ['season', document.seasonId],
    ['job', document.jobId],
  ],
  files: (document) => [document.fileKey],
};
