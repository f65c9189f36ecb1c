import { Id, Instant, Name, nullable, shape, ShortText } from './parts';

export const ControllerFileSchema = shape({
  jobId: Id,
  fieldId: Id,
  name: ShortText,
  format: Name,
  fileKey: Id,
  sentToMachineAt: nullable(Instant),
});
