import { Id, Name, nullable, shape, ShortText } from './parts';

export const DocumentSchema = shape({
  title: Name,
  category: ShortText,
  fileKey: Id,
  fieldId: nullable(Id),
  seasonId: nullable(Id),
  jobId: nullable(Id),
});
