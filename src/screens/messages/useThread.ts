import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { inOrder } from '../../../domain/messages';
import type { Message } from '../../../domain/records';
import { threadTag } from '../../../domain/rules/message';
import { useTable } from '../../hooks/useFarm';
import { useReadMarks } from './useReadMarks';

/** One thread's messages, or with no thread all of the farm's, oldest first. */
export function useMessages(thread?: string): Message[] {
  const table = useTable('message');
  return useMemo(
    () => inOrder(thread ? table.tagged(threadTag(thread)) : table.all(), ({ id }) => table.server.byId.has(id)),
    [table, thread],
  );
}

function watchAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks a thread's messages as read while their screen is in front of the user. */
export function useMarkRead(messages: Message[]) {
  const { isUnread, markRead } = useReadMarks();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  useEffect(() => {
    const last = messages.filter(isUnread).at(-1);
    if (last && focused && inFront) markRead(last);
  }, [messages, isUnread, markRead, focused, inFront]);
}
