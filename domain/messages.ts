import type { Message } from './records';

/** A thread is named by its job's id, or is the farm's own. */
export const FARM_THREAD = 'farm';

export const threadOf = (message: Pick<Message, 'jobId'>) => message.jobId ?? FARM_THREAD;

export const writtenAt = (message: Message) => message.sentAt ?? message.createdAt;

/** Whether the server has given a message its place yet. */
type IsStamped = (message: Message) => boolean;

const byStamp = (a: Message, b: Message) => (a.createdAt < b.createdAt ? -1 : 1);

/**
 * The order in which the server received them, which is the same on every device whatever its clock says.
 * A late arrival is thus never buried above what has been read. Unsent messages follow, as they were given.
 */
export const inOrder = (messages: readonly Message[], isStamped: IsStamped) => [
  ...messages.filter(isStamped).sort(byStamp),
  ...messages.filter((message) => !isStamped(message)),
];

/** How far a user has read on one device, as the server's stamps. */
export interface ReadMarks {
  everything: string;
  byThread: Record<string, string>;
}

const WEEK_MS = 7 * 24 * 60 * 60_000;

/** On a device new to the farm, only the last week's messages count as unread. */
export const firstMarks = (now: Date): ReadMarks => ({
  everything: new Date(now.getTime() - WEEK_MS).toISOString(),
  byThread: {},
});

export const isUnread = (message: Message, userId: string, { everything, byThread }: ReadMarks) =>
  message.authorId !== userId &&
  message.createdAt > everything &&
  message.createdAt > (byThread[threadOf(message)] ?? '');

export interface ThreadSummary {
  thread: string;
  last: Message | undefined;
  unread: number;
}

/** The farm's thread, then the jobs' by their latest message. `ordered` comes from `inOrder`. */
export function summariseThreads(ordered: Message[], unread: (message: Message) => boolean): ThreadSummary[] {
  const threads = new Map<string, ThreadSummary>([[FARM_THREAD, { thread: FARM_THREAD, last: undefined, unread: 0 }]]);
  for (const message of [...ordered].reverse()) {
    const thread = threadOf(message);
    const summary = threads.get(thread) ?? { thread, last: message, unread: 0 };
    summary.last ??= message;
    if (unread(message)) summary.unread += 1;
    threads.set(thread, summary);
  }
  return [...threads.values()];
}
