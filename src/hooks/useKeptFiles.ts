import { useEffect, useEffectEvent, useState } from 'react';
import type { Entity } from '../../domain/records';
import type { FarmView } from '../store/farm-view';
import { watchFarms } from '../store/watch-farms';
import { useSession } from './useSession';

/**
 * Fetches files ahead for every farm kept on the device, with retries, and shields them from "free up space".
 * `select` runs again whenever records of these kinds change, and may not be shown closed chains of jobs.
 * Mount it once, above the open farm.
 */
export function useKeptFiles(entities: readonly Entity[], select: (view: FarmView) => readonly string[]) {
  const { workspace, media } = useSession();
  const [watched] = useState(() => [...entities]);
  const selectNow = useEffectEvent((views: FarmView[]) => views.flatMap((view) => select(view)));
  useEffect(() => {
    const stop = watchFarms(workspace, watched, (views) => media.ahead.want(watched, selectNow(views)));
    return () => {
      stop();
      media.ahead.want(watched, []);
    };
  }, [workspace, media, watched]);
}
