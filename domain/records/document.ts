import Type from 'typebox';
import { PLAIN_BYTES } from '../media';
import { Id, Name, nullable, shape, ShortText } from './parts';

export const documentCategories = ['test', 'certificate', 'contract', 'finance', 'map', 'photo', 'other'] as const;
export type DocumentCategory = (typeof documentCategories)[number];

export const DocumentSchema = shape({
  title: Name,
  category: Type.Enum(documentCategories, { default: 'other' }),
  fileKey: Id,
  fileName: ShortText,
  mimeType: Type.String({ maxLength: 255, default: PLAIN_BYTES }),
  fileSize: nullable(Type.Integer({ minimum: 0 })),
  // With none of these, the document is about the whole farm.
  fieldId: nullable(Id),
  seasonId: nullable(Id),
  jobId: nullable(Id),
});
