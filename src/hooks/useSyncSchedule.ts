import { useEffect } from 'react';
import { AppState } from 'react-native';
import { keepInSync } from '../sync/schedule';
import { useServices } from './useServices';
import { useSession } from './useSession';

function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

export function useSyncSchedule() {
  const { network } = useServices();
  const { sync } = useSession();
  useEffect(() => keepInSync(sync, { network, onForeground }), [sync, network]);
}
