import Type from 'typebox';
import { limits } from '../limits';
import { Id, Instant, nullable, shape } from './parts';

export const MessageSchema = shape({
  jobId: nullable(Id),
  body: Type.String({ pattern: '\\S', maxLength: limits.textLength }),
  sentAt: nullable(Instant),
});
