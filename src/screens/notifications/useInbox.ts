import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { announcerOf } from './announcer';

export const useInbox = () => announcerOf(useSession(), useServices().notifications).inbox;

/** For a job's screen: however the user got there, they have now seen what its alerts had to tell. */
export function useJobSeen(jobId: string) {
  const inbox = useInbox();
  useFocusEffect(useCallback(() => void inbox.markRead(jobId), [inbox, jobId]));
}

export function useUnreadAlerts(): number {
  const inbox = useInbox();
  return useSyncExternalStore(inbox.subscribe, () => inbox.unread);
}
