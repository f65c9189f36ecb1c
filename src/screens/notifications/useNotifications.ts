import { useEffect } from 'react';
import { useGate, useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { openFarm } from '../../navigation/open-farm';
import type { NotificationTarget } from '../../services/notifications';
import type { Workspace } from '../../store/workspace';
import { announcerOf } from './announcer';

export async function openTarget(workspace: Workspace, { farmId, jobId }: NotificationTarget) {
  if (!workspace.profile.memberships.some((membership) => membership.farmId === farmId)) return;
  await openFarm(
    workspace,
    farmId,
    jobId ? { name: 'JobDetail', params: { jobId } } : { name: 'Notifications', params: undefined },
  );
}

/** Pulls whenever the NotificationService hears that something changed, announces the news, and follows taps. */
export function useNotifications() {
  const { notifications, serverUrl } = useServices();
  const gate = useGate();
  const session = useSession();
  useEffect(() => {
    const { api, workspace, sync } = session;
    announcerOf(session, notifications);
    const stops = [
      notifications.onMessage(({ farmId }) => void (farmId ? sync.syncFarms([farmId]) : sync.syncAll())),
      notifications.onOpen((target) => void openTarget(workspace, target)),
      notifications.register({
        serverUrl,
        accessToken: () => api.accessToken,
        renewToken: () => api.renew(),
        farms: () =>
          workspace.keptFarms.map(({ farmId }) => ({ farmId, cursor: workspace.view(farmId)?.replica.mark?.cursor })),
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      // The next person on a shared tablet must not find this one's notifications.
      if (!gate.session) void Promise.allSettled([notifications.dismissAll(), notifications.setBadgeCount(0)]);
    };
  }, [notifications, serverUrl, gate, session]);
}
