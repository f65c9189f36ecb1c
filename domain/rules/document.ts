import { can, ownsOr, type Actor } from '../permissions';
import type { FarmDocument } from '../records';
import type { RecordRules } from './types';

/** Finds the documents tied to a field, a season or a job. */
export const documentsTag = (recordId: string) => `documents:${recordId}`;

export const mayEditDocument = (actor: Actor, document: FarmDocument | undefined) =>
  can(actor.role, 'addDocuments') && ownsOr(actor, document, 'editOthersWork');

export const documentRules: RecordRules<'document'> = {
  mayWrite: (actor, _next, stored) => mayEditDocument(actor, stored),
  seesAll: (viewer) => can(viewer.role, 'seeMoney'),
  // An invoice would give away the prices that staff are not sent.
  reveal: (document, viewer) =>
    document.category !== 'finance' || document.authorId === viewer.userId ? document : null,
  references: (document) => [
    ['field', document.fieldId],
    ['season', document.seasonId],
    ['job', document.jobId],
  ],
  files: (document) => [document.fileKey],
  tags: ({ fieldId, seasonId, jobId }) => [fieldId, seasonId, jobId].flatMap((id) => (id ? documentsTag(id) : [])),
};
