import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../store/session';
import type { Profile } from '../store/workspace';
import { syncStatus } from '../sync/status';
import { useProvided } from './useServices';

export const SessionContext = createContext<Session | null>(null);

export const useSession = () => useProvided(SessionContext);

/** `select` must return something already in the profile, not a new object. */
export const useProfile = <T>(select: (profile: Profile) => T) =>
  useStore(useSession().workspace.state, ({ profile }) => select(profile));

export const useUser = () => useProfile((profile) => profile.user);

export const useOutbox = () => useStore(useSession().workspace.state, (state) => state.outbox);

export const useSyncStatus = () => syncStatus(useStore(useSession().sync.state), useOutbox());
