import { useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { announcerOf } from './announcer';

export const useInbox = () => announcerOf(useSession(), useServices().notifications).inbox;

export function useUnreadAlerts(): number {
  const inbox = useInbox();
  return useSyncExternalStore(inbox.subscribe, () => inbox.unread);
}
