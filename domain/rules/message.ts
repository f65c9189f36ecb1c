import { can } from '../permissions';
import type { RecordRules } from './types';

export const messageRules: RecordRules<'message'> = {
  mayWrite: (actor, _next, stored) => can(actor.role, 'sendMessages') && (!stored || stored.authorId === actor.userId),
  references: (message) => [['job', message.jobId]],
  settle: (message, { stored, now }) => ({ ...message, sentAt: stored?.sentAt ?? message.sentAt ?? now }),
};
