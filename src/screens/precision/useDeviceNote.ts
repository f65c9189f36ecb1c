import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useFarm } from '../../hooks/useFarm';
import { useSession } from '../../hooks/useSession';

/** Counts writes, so that a screen in the background shows what the one in front has noted. */
const writes = createStore(() => 0);

/** A small value about the open farm that only this device keeps. */
export function useDeviceNote<T>(subject: string): [note: T | undefined, keep: (note: T | null) => Promise<void>] {
  const { shelf } = useSession().workspace;
  const name = `farm/${useFarm().farm.id}/${subject}`;
  const written = useStore(writes);
  const [read, setRead] = useState<{ name: string; note: T | undefined }>();

  useEffect(() => {
    let current = true;
    void shelf.recall<T>(name).then((note) => current && setRead({ name, note }));
    return () => void (current = false);
  }, [shelf, name, written]);

  async function keep(note: T | null) {
    setRead({ name, note: note ?? undefined });
    await shelf.keep(name, note);
    writes.setState((count) => count + 1, true);
  }
  return [read?.name === name ? read.note : undefined, keep];
}
