import { threadOf } from '../messages';
import { can } from '../permissions';
import type { RecordRules } from './types';

export const threadTag = (thread: string) => `thread:${thread}`;

export const messageRules: RecordRules<'message'> = {
  mayWrite: (actor, _next, stored) => can(actor.role, 'sendMessages') && (!stored || stored.authorId === actor.userId),
  references: (message) => [['job', message.jobId]],
  tags: (message) => [threadTag(threadOf(message))],
  settle: (message, { stored, now }) => ({
    ...message,
    jobId: stored ? stored.jobId : message.jobId,
    // A device whose clock runs fast cannot date a message in the future.
    sentAt: stored?.sentAt ?? (Date.parse(message.sentAt ?? now) < Date.parse(now) ? message.sentAt : now),
  }),
};
