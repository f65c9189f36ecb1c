import { useMemo } from 'react';
import { useStore } from 'zustand';
import { firstMarks, isUnread, threadOf, type ReadMarks } from '../../../domain/messages';
import type { Message } from '../../../domain/records';
import { useFarm } from '../../hooks/useFarm';
import { useSession } from '../../hooks/useSession';
import type { FarmView } from '../../store/farm-view';
import { KeptValue } from '../../store/kept-value';
import type { Shelf } from '../../store/shelf';

const marksByFarm = new WeakMap<FarmView, KeptValue<ReadMarks>>();

function marksOf(shelf: Shelf, view: FarmView) {
  const known = marksByFarm.get(view);
  if (known) return known;
  const marks = new KeptValue(shelf, `farm/${view.farmId}/read-marks`, firstMarks(new Date()));
  marksByFarm.set(view, marks);
  // Stored at once, or each start would move the first marks on past messages that were never read.
  change(marks, (first) => ({ ...first }));
  return marks;
}

/** A mark that cannot be stored only makes a message look unread again after a restart. */
const change = (marks: KeptValue<ReadMarks>, next: (marks: ReadMarks) => ReadMarks) =>
  void marks.change(next).catch(() => {});

/** What the user has read of the open farm's messages, on this device. */
export function useReadMarks() {
  const { view, actor } = useFarm();
  const kept = marksOf(useSession().workspace.shelf, view);
  const marks = useStore(kept.state);
  return useMemo(
    () => ({
      isUnread: (message: Message) => !!marks && isUnread(message, actor.userId, marks),
      /** Marks a thread as read up to this message. */
      markRead: (message: Message) =>
        change(kept, (old) => ({ ...old, byThread: { ...old.byThread, [threadOf(message)]: message.createdAt } })),
      /** Marks every thread as read up to this message. */
      markAllRead: ({ createdAt }: Message) =>
        change(kept, ({ byThread }) => ({
          everything: createdAt,
          byThread: Object.fromEntries(Object.entries(byThread).filter(([, stamp]) => stamp > createdAt)),
        })),
    }),
    [kept, marks, actor.userId],
  );
}
