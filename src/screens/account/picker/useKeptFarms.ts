import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCrash } from '../../../hooks/useCrash';
import { useSession } from '../../../hooks/useSession';
import { hasStatus } from '../../../http/client';

/** The fields and open jobs of every farm that is whole on this device. The list is new whenever any of them changes. */
export function useKeptFarms() {
  const { workspace } = useSession();
  const crash = useCrash();
  const unread = useStore(
    workspace.state,
    useShallow(() => workspace.keptFarms.map(({ farmId }) => farmId).filter((farmId) => !workspace.view(farmId))),
  );
  const views = useStore(
    workspace.state,
    useShallow(() =>
      workspace.keptFarms.flatMap(({ farmId }) => workspace.view(farmId) ?? []).filter((view) => view.replica.whole),
    ),
  );
  const fields = useStore(
    workspace.state,
    useShallow(() => views.map((view) => view.table('field'))),
  );
  const jobs = useStore(
    workspace.state,
    useShallow(() => views.map((view) => view.table('job'))),
  );

  useEffect(() => {
    // A farm that is lost while it is being read answers 404, and simply drops out of the list.
    for (const farmId of unread)
      workspace.loadCurrent(farmId).catch((error: unknown) => hasStatus(error, 404) || crash(error));
  }, [workspace, unread, crash]);

  const farms = useMemo(
    () =>
      views.map((view, index) => ({
        view,
        fields: fields[index] ?? view.table('field'),
        jobs: jobs[index] ?? view.table('job'),
      })),
    [views, fields, jobs],
  );
  return { farms, reading: unread.length > 0 };
}

export type KeptFarm = ReturnType<typeof useKeptFarms>['farms'][number];
