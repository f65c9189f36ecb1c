import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Paper } from '../../../domain/library';
import { useSession } from '../../hooks/useSession';

/** The best file that the device has for a paper. Opening a paper downloads it, and keeps it for use offline. */
export function usePaperFile({ slot, fileKey }: Paper) {
  const { media, sync } = useSession();
  const online = useStore(sync.state, (state) => state.online);
  const best = useStore(media.state, () => media.copies.bestFile({ slot, fileKey }));
  const progress = useStore(media.state, (state) => state.progress.get(fileKey));
  const [file, setFile] = useState<{ fileKey: string; uri: string }>();
  const [attempt, setAttempt] = useState(0);
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    let current = true;
    const show = async (key: string) => {
      const uri = await media.fetch(key);
      if (current) setFile({ fileKey: key, uri });
    };
    async function open() {
      if (best) await show(best);
      if (best === fileKey) return;
      await media.copies.keep([{ slot, fileKey }]);
      if (online) await show(fileKey);
    }
    open().catch((error: unknown) => current && setFailure({ error }));
    return () => void (current = false);
  }, [media, slot, fileKey, best, online, attempt]);

  return {
    file,
    /** There is no copy here, and no signal to fetch one. */
    stranded: !online && !best,
    progress,
    failure: progress === undefined ? failure : undefined,
    retry() {
      setFailure(undefined);
      setAttempt(attempt + 1);
    },
  };
}
