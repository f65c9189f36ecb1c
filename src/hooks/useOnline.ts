import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Whether the backend can be reached, for the few actions that need it. */
export function useOnline(): boolean {
  const { network } = useServices();
  const [online, setOnline] = useState(true);
  useEffect(() => network.watch(setOnline), [network]);
  return online;
}
